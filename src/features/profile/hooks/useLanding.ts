import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useProfile } from './useProfile';

/** Opens Club in place of Today for a coach: after onboarding, and at a launch that no link directs. */
export function useLanding(): void {
  const { role } = useProfile();
  const path = usePathname();
  const landed = useRef(false);
  useEffect(() => {
    if (landed.current || path === '/onboarding') return;
    landed.current = true;
    if (role === 'coach' && path === '/') router.navigate('/club');
  }, [path, role]);
}
