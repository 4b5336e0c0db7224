export { NotFoundScreen as default } from '../src/features/navigation/not-found-screen';
