export { ArrowScreen as default } from '../src/features/arrow/arrow-screen';
