import { QueryClientProvider } from '@tanstack/react-query';
import { renderRouter } from 'expo-router/testing-library';
import { Stack } from 'expo-router';
import type { ComponentType } from 'react';

import '@/i18n';
import { ProfileProvider } from '@/features/profile';
import { storedReads } from '@/infrastructure/query';
import type { Profile } from '@/shared/domain/person.types';
import { ToastHost } from '@/shared/ui/toast';

/** Renders screens by route name inside the app's providers, with Jest's fake timers on. */
export async function renderScreens(
  screens: Record<string, ComponentType>,
  { url = '/', profile = null as Profile | null } = {},
) {
  storedReads.clear();
  const Layout = () => (
    <QueryClientProvider client={storedReads}>
      <ProfileProvider profile={profile}>
        <Stack screenOptions={{ headerShown: false }} />
      </ProfileProvider>
      <ToastHost />
    </QueryClientProvider>
  );
  await renderRouter({ _layout: Layout, index: () => null, ...screens }, { initialUrl: url });
}
