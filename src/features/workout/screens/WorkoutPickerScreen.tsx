import { router, useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeartRatePicker } from '@/features/heart-rate';
import { GpsWaitSheet, LocationNotice, useLocationAccess } from '@/features/run';
import { SESSION_TYPES, type SessionType } from '@/shared/domain/session.types';
import { Field } from '@/shared/ui/form/TextField';
import { VStack } from '@/shared/ui/layout';
import { Row } from '@/shared/ui/Row';
import { Screen } from '@/shared/ui/Screen';
import { SESSION_ICONS } from '@/shared/ui/sessionIcons';

import { openWorkout } from '../services/liveWorkout';

export function WorkoutPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { refusal, request } = useLocationAccess();
  const [awaitsGps, setAwaitsGps] = useState(false);

  // A browser's prompt can be answered long after the athlete has moved on.
  const findGps = async (): Promise<void> => setAwaitsGps((await request()) && navigation.isFocused());

  function start(type: SessionType): void {
    if (!navigation.isFocused()) return;
    setAwaitsGps(false);
    openWorkout(type);
    // The picker leaves the history, so that Back from the session or its report leads to Today.
    router.replace('/live');
  }

  const types = SESSION_TYPES.map((type) => {
    const blockedBy = type === 'run_outdoor' ? refusal : null;
    return (
      <VStack key={type} gap="sm">
        <Row
          icon={SESSION_ICONS[type]}
          title={t(`common.sessionType.${type}`)}
          detail={t(blockedBy ? 'workout.picker.needsLocation' : `workout.picker.detail.${type}`)}
          disabled={blockedBy !== null}
          onPress={() => (type === 'run_outdoor' ? findGps() : start(type))}
        />
        {blockedBy && <LocationNotice refusal={blockedBy} onRetry={request} />}
      </VStack>
    );
  });

  return (
    <Screen back width="form" title={t('workout.picker.title')}>
      <Field label={t('devices.source.label')}>
        <HeartRatePicker />
      </Field>
      <VStack gap="sm">{types}</VStack>
      {awaitsGps && <GpsWaitSheet onStart={() => start('run_outdoor')} onClose={() => setAwaitsGps(false)} />}
    </Screen>
  );
}
