import { router } from 'expo-router';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import type { KickTestSummary } from '@/shared/domain/kickTest.types';
import { MAIN_PROTOCOL } from '@/shared/domain/protocol';
import { joined } from '@/shared/presentation/joined';

import { Row } from './Row';

export function TestRow({ test, isBaseline }: { test: KickTestSummary; isBaseline?: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const fatigue = test.protocol.id === MAIN_PROTOCOL.id ? test.fatigueIndexPct : null;
  const detail = joined([
    format.day(test.day, 'date'),
    fatigue !== null && `${t('kickTest.figure.fatigue')} ${format.percent(fatigue, 1)}`,
    test.source !== 'camera' && t(`kickTest.source.${test.source}`),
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
