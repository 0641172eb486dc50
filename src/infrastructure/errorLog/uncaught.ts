import { logError } from '.';

/** Logs what no code caught, before React Native deals with it as usual. */
export function logUncaughtErrors(): void {
  const usual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    logError('uncaught', error);
    usual(error, isFatal);
  });
}
