/** Phones have no browser history: every way back there passes through the navigator. */
export function useBrowserBack(_guarded: boolean, _onBack: () => void): void {}
