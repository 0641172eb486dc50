import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/shared/ui/Icon';
import { font } from '@/theme/fonts';
import { usePalette } from '@/theme/usePalette';

import { TABS } from './tabs';

/** Below this, a fifth of the width is too little for the longest label. */
const NARROW_PX = 350;

export function MainTabs(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  // The bar pads itself by the inset, inside its height.
  const { bottom } = useSafeAreaInsets();
  const narrow = useWindowDimensions().width < NARROW_PX;
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.accent,
        tabBarInactiveTintColor: palette.secondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: font.bold,
          fontWeight: 'normal',
          fontSize: narrow ? 10 : 11,
          lineHeight: 16,
          marginHorizontal: -5,
        },
        tabBarStyle: { height: 60 + bottom, backgroundColor: palette.ground, borderColor: palette.hairline },
      }}
    >
      {TABS.map(({ route, label, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(label),
            tabBarIcon: ({ focused }) => <Icon icon={icon} color={focused ? 'accent' : 'secondary'} />,
          }}
        />
      ))}
    </Tabs>
  );
}
