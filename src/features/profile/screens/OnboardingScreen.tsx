import { randomUUID } from 'expo-crypto';
import { useFocusEffect } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';

import { useHealthAccess } from '@/features/health';
import { useFormat, useLanguage } from '@/i18n';
import { usePreference } from '@/infrastructure/preferences';
import type { UnitSystem } from '@/shared/domain/units';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/Screen';

import { BodyFields, HeartRateFields } from '../components/personFields';
import { UnitsChoice } from '../components/UnitsChoice';
import { WelcomeStep } from '../components/WelcomeStep';
import { personForm, readDetails } from '../domain/personForm';
import { useSaveProfile } from '../hooks/mutations';
import { onboardingDraft, onboardingRole, onboardingStep, stepsFor } from '../store/onboarding.store';
import { chooseUnits } from '../store/units.store';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const health = useHealthAccess();
  const { write, writing } = useSaveProfile();
  const draft = usePreference(onboardingDraft);
  const resumedAt = usePreference(onboardingStep);
  // Measures that were typed in other units are asked for again.
  const step = resumedAt !== 'welcome' && draft && draft.units !== format.units ? 'body' : resumedAt;
  const role = usePreference(onboardingRole);
  const steps = stepsFor(role);
  const index = steps.indexOf(step);
  const { control, handleSubmit, subscribe, getValues, reset } = useForm({
    defaultValues: draft?.units === format.units ? draft : personForm({}, format),
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => onboardingDraft.set({ ...values }),
      }),
    [subscribe],
  );

  const next = (): void => onboardingStep.set(steps[index + 1]);
  const back = (): void => onboardingStep.set(steps[index - 1]);

  useFocusEffect(() => {
    if (Platform.OS !== 'android' || index === 0) return undefined;
    return BackHandler.addEventListener('hardwareBackPress', () => (back(), true)).remove;
  });

  // A number that was typed under the wrong unit stays as typed: that is how the wrong unit gets noticed.
  function switchUnits(units: UnitSystem): void {
    chooseUnits(units);
    reset({ ...getValues(), units });
  }

  async function finish(): Promise<void> {
    await write({ id: randomUUID(), language, role, ...readDetails(getValues()) });
  }

  if (step === 'welcome') return <WelcomeStep onNext={next} />;

  const healthActions = (
    <>
      {health.available && (
        <Button label={t('profile.health.connect')} onPress={() => health.connect().then(finish)} />
      )}
      <Button
        kind={health.available ? 'secondary' : 'primary'}
        label={t('profile.health.skip')}
        busy={writing}
        onPress={finish}
      />
    </>
  );

  return (
    <Screen
      key={step}
      width="form"
      back={back}
      eyebrow={role === 'coach' ? undefined : t('profile.step', { step: index, steps: steps.length - 1 })}
      title={t(`profile.${step}.title`)}
      subtitle={t(role === 'coach' ? 'profile.role.coachBody' : `profile.${step}.subtitle`)}
      footer={
        step === 'health' ? (
          healthActions
        ) : (
          <Button
            label={t('common.continue')}
            busy={writing}
            onPress={handleSubmit(index === steps.length - 1 ? finish : next)}
          />
        )
      }
    >
      {step === 'body' && <BodyFields control={control} units={<UnitsChoice onChange={switchUnits} />} />}
      {step === 'heartRate' && <HeartRateFields control={control} />}
      {step === 'health' && (
        <Notice
          icon={HeartPulse}
          message={t(health.available ? 'profile.health.detail' : 'profile.health.unavailable')}
        />
      )}
    </Screen>
  );
}
