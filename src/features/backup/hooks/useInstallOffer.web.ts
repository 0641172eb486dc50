import { create } from 'zustand';

import { logError } from '@/infrastructure/errorLog';

import type { InstallOffer } from './useInstallOffer';

const useOffer = create<InstallOffer | null>(() =>
  matchMedia('(display-mode: standalone)').matches ? null : { install: null },
);

export const useInstallOffer = (): InstallOffer | null => useOffer();

/** Chromium makes its offer once, soon after the page has loaded, and each offer is good for one dialog. */
export function listenForInstallOffer(): void {
  window.addEventListener('beforeinstallprompt', (offer) => {
    const install = (): void => {
      useOffer.setState({ install: null }, true);
      (offer as Event & { prompt(): Promise<unknown> }).prompt().catch((error) => logError('install', error));
    };
    useOffer.setState({ install }, true);
  });
  window.addEventListener('appinstalled', () => useOffer.setState(null, true));
}
