export { ErrorScreen as ErrorBoundary } from '../src/features/navigation/error-screen';
export {
  RootLayout as default,
  ROOT_LAYOUT_SETTINGS as unstable_settings,
} from '../src/features/navigation/root-layout';
