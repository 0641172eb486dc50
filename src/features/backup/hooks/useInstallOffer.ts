export interface InstallOffer {
  /** Opens the browser's own install dialog. Null where the user has to find it in a menu, as in Safari. */
  install: (() => void) | null;
}

/** Null where the app is installed, as it always is on a phone. */
export const useInstallOffer = (): InstallOffer | null => null;

export function listenForInstallOffer(): void {}
