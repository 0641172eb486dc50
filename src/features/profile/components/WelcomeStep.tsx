import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { usePreference } from '@/infrastructure/preferences';
import { Button } from '@/shared/ui/Button';
import { Choices } from '@/shared/ui/Choices';
import { Field } from '@/shared/ui/form/TextField';
import { VStack } from '@/shared/ui/layout';
import { Row } from '@/shared/ui/Row';
import { Screen } from '@/shared/ui/Screen';
import { radius } from '@/theme/metrics';

import { useRoleChoice } from '../hooks/useRoleChoice';
import { chooseLanguage } from '../store/language.store';
import { onboardingRole } from '../store/onboarding.store';
import { LanguageChoice } from './LanguageChoice';

const PROMISES = [
  { key: 'readiness', icon: Gauge },
  { key: 'test', icon: Zap },
  { key: 'privacy', icon: ShieldCheck },
] as const;

export function WelcomeStep({ onNext }: { onNext(): void }): ReactElement {
  const { t } = useTranslation();
  const role = usePreference(onboardingRole);
  const roleChoice = useRoleChoice();
  return (
    <Screen
      width="form"
      eyebrow={t('common.appName')}
      title={t('profile.welcome.title')}
      action={<Image aria-hidden alt="" source={require('@/assets/images/mark.png')} style={styles.mark} />}
      footer={
        <>
          <Button label={t('profile.welcome.start')} onPress={onNext} />
          <Button kind="quiet" label={t('profile.welcome.restore')} onPress={() => router.push('/restore')} />
        </>
      }
    >
      <Field label={roleChoice.label}>
        <Choices {...roleChoice} value={role} onChange={onboardingRole.set} />
      </Field>
      <VStack gap="sm">
        {PROMISES.map(({ key, icon }) => (
          <Row
            key={key}
            icon={icon}
            title={t(`profile.welcome.${key}.title`)}
            detail={t(`profile.welcome.${key}.detail`)}
          />
        ))}
      </VStack>
      <LanguageChoice onChange={chooseLanguage} />
    </Screen>
  );
}

const styles = StyleSheet.create({ mark: { width: 72, height: 72, borderRadius: radius.card } });
