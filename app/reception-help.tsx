export { ReceptionHelpScreen as default } from '@/features/arrow/help/reception-help-screen';
