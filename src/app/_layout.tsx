export { AppRoot as default, CrashScreen as ErrorBoundary } from '@/routes';
