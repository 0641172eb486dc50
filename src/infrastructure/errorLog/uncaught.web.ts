import { logError } from '.';

export function logUncaughtErrors(): void {
  window.addEventListener('error', ({ error, message }) => logError('uncaught', error ?? message));
  window.addEventListener('unhandledrejection', ({ reason }) => logError('uncaught', reason));
}
