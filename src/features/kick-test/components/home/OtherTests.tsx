import { router } from 'expo-router';
import Film from 'lucide-react-native/icons/film';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Section } from '@/shared/ui/layout';
import { Row } from '@/shared/ui/Row';

const SHORT_TESTS = [
  { protocol: 'fskt-10', icon: Timer },
  { protocol: 'fskt-mult', icon: Repeat },
] as const;

/** Every way to a result but the camera's 3×45, for a Club athlete or else for the owner. */
export function OtherTests({ athleteId }: { athleteId?: string }): ReactElement {
  const { t } = useTranslation();
  const params = athleteId === undefined ? {} : { athleteId };
  return (
    <Section title={t('kickTest.home.other')}>
      {SHORT_TESTS.map(({ protocol, icon }) => (
        <Row
          key={protocol}
          icon={icon}
          title={t(`protocol.${protocol}`)}
          detail={t(`kickTest.home.about.${protocol}`)}
          onPress={() => router.push({ pathname: '/test-run', params: { ...params, protocol } })}
        />
      ))}
      {Platform.OS === 'web' && (
        <Row
          icon={Film}
          title={t('videoTest.entry')}
          detail={t('videoTest.about')}
          onPress={() => router.push({ pathname: '/test-video', params })}
        />
      )}
      <Row
        icon={Pencil}
        title={t('kickTest.hand.title')}
        detail={t('kickTest.hand.about')}
        onPress={() => router.push({ pathname: '/test-by-hand', params })}
      />
    </Section>
  );
}
