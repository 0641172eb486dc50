/** Has the browser keep the app's files. Only a production build has the service worker that does so. */
export async function keepOffline(): Promise<void> {
  if (!__DEV__) await navigator.serviceWorker?.register('/sw.js');
}
