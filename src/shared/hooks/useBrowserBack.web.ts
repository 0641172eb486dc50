import { useNavigation, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

const guards = new Set<(event: PopStateEvent) => void>();

/** Call at start-up. Listeners on `window` run in the order they were added, and the router's must come later. */
export function listenBeforeRouter(): void {
  window.addEventListener('popstate', (event) => guards.forEach((guard) => guard(event)));
}

/** Holds the page against the browser's Back, which resets the navigator without asking, and against a reload. */
export function useBrowserBack(guarded: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  const pathname = usePathname();
  const askToLeave = useEffectEvent(onBack);

  useEffect(() => {
    if (!guarded) return undefined;

    let returning = false;
    const holdPage = (event: PopStateEvent): void => {
      const onPage = location.pathname === pathname;
      // The router also pops to this page, when a screen above it closes.
      if (!navigation.isFocused() || (onPage && !returning)) return;
      event.stopImmediatePropagation();
      // Step forward again. That step fires this handler once more, back on the guarded page.
      returning = !onPage;
      if (onPage) askToLeave();
      else history.forward();
    };
    const confirmUnload = (event: BeforeUnloadEvent): void => event.preventDefault();

    guards.add(holdPage);
    window.addEventListener('beforeunload', confirmUnload);
    return () => {
      guards.delete(holdPage);
      window.removeEventListener('beforeunload', confirmUnload);
    };
  }, [guarded, navigation, pathname]);
}
