export {
  MainStack as default,
  CrashScreen as ErrorBoundary,
  mainStackSettings as unstable_settings,
} from '@/routes';
