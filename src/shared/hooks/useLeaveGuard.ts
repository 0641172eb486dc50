import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { goBack } from '@/shared/ui/goBack';

import { useBrowserBack } from './useBrowserBack';

export interface LeaveGuard {
  /** The user tried to leave: show the question. */
  asking: boolean;
  /** Shows the question from a control of the screen's own. */
  ask(): void;
  stay(): void;
  /** Drops the guard, then navigates: by `go` if given, else where the user was going, else back. */
  leave(go?: () => void): void;
}

/** While `guarded`, every way off the screen asks first: button, gesture, hardware key and browser. */
export function useLeaveGuard(guarded: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [attempt, setAttempt] = useState<{ go: () => void } | null>(null);
  const [exit, setExit] = useState<{ go: () => void } | null>(null);
  const holding = guarded && !exit;
  const ask = (): void => setAttempt({ go: goBack });

  usePreventRemove(holding, ({ data }) => setAttempt({ go: () => navigation.dispatch(data.action) }));
  useBrowserBack(holding, ask);
  useEffect(() => exit?.go(), [exit]);

  return {
    asking: attempt !== null,
    ask,
    stay: () => setAttempt(null),
    leave(go) {
      const next = go ?? attempt?.go ?? goBack;
      setExit((current) => current ?? { go: () => void next() });
      setAttempt(null);
    },
  };
}
