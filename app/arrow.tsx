export { ArrowScreen as default } from '@/features/arrow/arrow-screen';
