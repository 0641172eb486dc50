import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { locationSource } from '../native/location';
import { refusalOf, type LocationRefusal } from '../native/location.types';

interface Access {
  refusal: LocationRefusal | null;
  /** Shows the system's prompt where it still can. Resolves true with access. */
  request(): Promise<boolean>;
}

/** Checked again on each return to the app, which is when the user comes back from Settings. */
export function useLocationAccess(): Access {
  const [refusal, setRefusal] = useState<LocationRefusal | null>(null);

  useEffect(() => {
    const check = (): void => void locationSource.check().then(refusalOf).then(setRefusal);
    check();
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && check());
    return () => foreground.remove();
  }, []);

  return {
    refusal,
    async request() {
      const access = await locationSource.request();
      setRefusal(refusalOf(access));
      return access === 'granted';
    },
  };
}
