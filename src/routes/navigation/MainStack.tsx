import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useHealthSync } from '@/features/health';
import { useReopenedTest } from '@/features/kick-test';
import { useBillingSync } from '@/features/premium';
import { useLanding } from '@/features/profile';
import { SquadAhead } from '@/features/squad';
import { useWatchLink } from '@/features/watch';
import { useWidgetSync } from '@/features/widget';
import { useWorkoutDraft } from '@/features/workout';

/** A screen opened by a link or a reload still has the tabs under it. */
export const mainStackSettings = { anchor: '(tabs)' };

function BackgroundWork(): null {
  useLanding();
  useBillingSync();
  useHealthSync();
  useWidgetSync();
  useWatchLink();
  useReopenedTest();
  useWorkoutDraft();
  return null;
}

export function MainStack(): ReactElement {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <BackgroundWork />
      <SquadAhead />
    </>
  );
}
