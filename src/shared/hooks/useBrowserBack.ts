// Phones have no browser history: every way back there passes through the navigator.

export function listenBeforeRouter(): void {}

export function useBrowserBack(_guarded: boolean, _onBack: () => void): void {}
