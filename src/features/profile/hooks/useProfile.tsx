import type { UseQueryResult } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { repository } from '@/infrastructure/database';
import type { Profile } from '@/shared/domain/person.types';
import { useStored } from '@/shared/hooks/useStored';

import { chooseLanguage } from '../store/language.store';
import { forgetOnboarding } from '../store/onboarding.store';

const OwnerContext = createContext<Profile | null>(null);

export const useProfileQuery = (): UseQueryResult<Profile | null> =>
  useStored(['profile'], ['profile'], () => repository.profile.get());

export function ProfileProvider({
  profile,
  children,
}: {
  profile: Profile | null;
  children: ReactNode;
}): ReactElement {
  // After "Delete all data" the owner's screens render once more before the navigator drops them.
  const [owner, setOwner] = useState(profile);
  if (profile && profile !== owner) setOwner(profile);

  const language = profile?.language;
  useEffect(() => {
    if (!language) return;
    chooseLanguage(language);
    forgetOnboarding();
  }, [language]);

  return <OwnerContext value={profile ?? owner}>{children}</OwnerContext>;
}

/** The owner, on any screen after onboarding. */
export function useProfile(): Profile {
  const profile = use(OwnerContext);
  if (!profile) throw new Error('This screen needs a profile.');
  return profile;
}
