import { useEffect, useState, type ReactElement } from 'react';

import { usePremium } from '@/features/premium';
import { MAIN_PROTOCOL } from '@/shared/domain/protocol';

import { useSquad } from '../hooks/queries';

/** By then the first screen has read what it needs. */
const AFTER_LAUNCH_MS = 600;

function Reader(): null {
  useSquad(MAIN_PROTOCOL.id);
  return null;
}

/** Keeps the table read, so that a large club's tab opens filled. */
export function SquadAhead(): ReactElement | null {
  const premium = usePremium();
  const [launched, setLaunched] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLaunched(true), AFTER_LAUNCH_MS);
    return () => clearTimeout(timer);
  }, []);
  return premium && launched ? <Reader /> : null;
}
