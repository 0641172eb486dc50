import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useEntitlementQuery } from '@/features/premium';
import { ProfileProvider, useProfileQuery } from '@/features/profile';
import { Loaded } from '@/shared/ui/Loaded';

export function RootStack(): ReactElement {
  const profile = useProfileQuery();
  const entitlement = useEntitlementQuery();
  return (
    <Loaded query={profile}>
      {(owner) =>
        entitlement.isPending || (
          <ProfileProvider profile={owner}>
            <Stack screenOptions={{ headerShown: false }}>
              <Stack.Protected guard={owner !== null}>
                <Stack.Screen name="(main)" />
              </Stack.Protected>
              <Stack.Protected guard={owner === null}>
                <Stack.Screen name="onboarding" />
              </Stack.Protected>
            </Stack>
          </ProfileProvider>
        )
      }
    </Loaded>
  );
}
