import { NativeTabs } from 'expo-router/unstable-native-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePalette } from '@/theme/usePalette';

import { TABS } from './tabs';

export function MainTabs(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <NativeTabs
      backgroundColor={palette.ground}
      indicatorColor={palette.accentTint}
      tintColor={palette.accent}
      labelVisibilityMode="labeled"
    >
      {TABS.map(({ route, label, sf, md }) => (
        <NativeTabs.Trigger key={route} name={route}>
          <NativeTabs.Trigger.Label>{t(label)}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon sf={sf} md={md} />
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
