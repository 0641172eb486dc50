import { router } from 'expo-router';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import type { KickTestSummary } from '@/shared/domain/kickTest.types';
import { joined } from '@/shared/presentation/joined';

import { Row } from './Row';

export function TestRow({ test, isBaseline }: { test: KickTestSummary; isBaseline?: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const detail = joined([
    format.day(test.day, 'date'),
    test.fatigueIndexPct !== null && t('common.fatigue', { value: format.percent(test.fatigueIndexPct, 1) }),
    isBaseline && t('common.baseline'),
    test.flagged && t('common.flagged'),
  ]);
  return (
    <Row
      icon={Zap}
      tone={test.flagged ? 'fair' : 'info'}
      title={joined([t(`protocol.${test.protocol.id}`), t('common.kicks', { count: test.totalKicks })])}
      detail={detail}
      onPress={() => router.push(`/result/${test.id}`)}
    />
  );
}
