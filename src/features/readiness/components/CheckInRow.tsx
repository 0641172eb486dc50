import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { Row } from '@/shared/ui/Row';

import type { ReadinessDay } from '../domain/readiness.types';
import { readMetric } from '../presentation/statusSeries';
import { metricText } from '../presentation/wording';

/** Asks for the check-in until the morning has readings, from either source, and then shows them. */
export function CheckInRow({ today }: { today: ReadinessDay }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const known = (['sleep', 'restingHr', 'hrv'] as const).flatMap((metric) => {
    const { value } = readMetric(metric, today);
    return value === null ? [] : metricText(metric, value, format);
  });
  if (today.unwell) known.push(t('readiness.checkIn.unwell'));
  const open = (): void => router.push('/check-in');

  return known.length ? (
    <Row
      icon={CircleCheck}
      tone="good"
      title={t('readiness.today.checkIn')}
      detail={known.join(' · ')}
      onPress={open}
    />
  ) : (
    <Row
      icon={Sunrise}
      title={t('readiness.today.checkIn')}
      detail={t('readiness.today.checkInPrompt')}
      onPress={open}
    />
  );
}
