export { ErrorScreen as ErrorBoundary } from '@/features/navigation/error-screen';
export {
  RootLayout as default,
  ROOT_LAYOUT_SETTINGS as unstable_settings,
} from '@/features/navigation/root-layout';
