import Constants from 'expo-constants';
import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Database from 'lucide-react-native/icons/database';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Languages from 'lucide-react-native/icons/languages';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePremium } from '@/features/premium';
import { LANGUAGE_NAMES, useProfile } from '@/features/profile';
import { useFormat } from '@/i18n';
import { AppText } from '@/shared/ui/AppText';
import { VStack } from '@/shared/ui/layout';
import { Row } from '@/shared/ui/Row';
import { Screen } from '@/shared/ui/Screen';

import { ErrorLogRow } from '../components/ErrorLogRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { birthYear, weightKg, heightCm, language } = useProfile();
  const premium = usePremium();
  const rows = [
    {
      to: '/settings/profile',
      icon: User,
      title: t('profile.title'),
      detail: `${birthYear} · ${format.measure('weight', weightKg)} · ${format.stature(heightCm)}`,
    },
    {
      to: '/settings/language',
      icon: Languages,
      title: t('profile.languageAndUnits'),
      detail: `${LANGUAGE_NAMES[language]} · ${t(`profile.units.${format.units}`)}`,
    },
    {
      to: '/settings/devices',
      icon: Bluetooth,
      title: t('settings.devices.title'),
      detail: t('settings.devices.detail'),
    },
    {
      to: '/settings/health',
      icon: HeartPulse,
      title: t('settings.health.title'),
      detail: t('settings.health.detail'),
    },
    {
      to: '/premium',
      icon: Award,
      title: t('settings.subscription'),
      detail: t(premium ? 'premium.active' : 'settings.free'),
    },
    {
      to: '/settings/data',
      icon: Database,
      title: t('settings.data.title'),
      detail: t('settings.data.detail'),
    },
  ] as const;

  return (
    <Screen back width="form" title={t('common.settings')}>
      <VStack gap="sm">
        {rows.map(({ to, ...row }) => (
          <Row key={to} {...row} onPress={() => router.push(to)} />
        ))}
        <ErrorLogRow />
      </VStack>
      <AppText kind="caption" centered>
        {`${t('common.appName')} ${Constants.expoConfig?.version ?? ''}\n${t('settings.notMedical')}`}
      </AppText>
    </Screen>
  );
}
