import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Minus from 'lucide-react-native/icons/minus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { List } from '@/shared/ui/List';
import { Notice } from '@/shared/ui/Notice';
import { Row } from '@/shared/ui/Row';
import { SESSION_ICONS } from '@/shared/ui/sessionIcons';
import { space } from '@/theme/metrics';

import { alike, type Answer, type Found, type Scan } from '../domain/found';
import { AnswerSheet } from './AnswerSheet';

const FAULTS_NAMED = 20;

function FoundRow({ found, onPress }: { found: Found; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { effect, type, rpe, sport, distanceM, hasPulse, isUnanswered } = found;
  const facts = [
    format.day(found.day, 'date'),
    format.time(found),
    format.duration(found.timerMs / 1000),
    distanceM && format.measure('distance', distanceM, 2),
  ].filter(Boolean);
  const detail = (...more: string[]): string => [...facts, ...more.filter(Boolean)].join(' · ');

  if (effect !== 'new')
    return (
      <Row
        icon={effect === 'pulse' ? HeartPulse : Minus}
        title={t(`watchFiles.effect.${effect}`)}
        detail={detail()}
      />
    );
  if (isUnanswered)
    return (
      <Row
        icon={CircleQuestionMark}
        tone="fair"
        title={t('watchFiles.chooseType')}
        detail={detail(sport)}
        onPress={onPress}
      />
    );
  if (!type)
    return <Row icon={Minus} title={t('watchFiles.leftOut')} detail={detail(sport)} onPress={onPress} />;
  const effort = rpe === null ? t(hasPulse ? 'watchFiles.withPulse' : 'watchFiles.noEffort') : `RPE ${rpe}`;
  return (
    <Row
      icon={SESSION_ICONS[type]}
      title={t(`common.sessionType.${type}`)}
      detail={detail(effort)}
      onPress={onPress}
    />
  );
}

function Faults({ faults }: Pick<Scan, 'faults'>): ReactElement {
  const { t } = useTranslation();
  const lines = faults
    .slice(0, FAULTS_NAMED)
    .map(({ name, fault }) => `${name}: ${t(`watchFiles.fault.${fault}`)}`);
  if (faults.length > FAULTS_NAMED)
    lines.push(t('watchFiles.moreFaults', { count: faults.length - FAULTS_NAMED }));
  return (
    <Notice tone="low" title={t('watchFiles.faults', { count: faults.length })} message={lines.join('\n')} />
  );
}

export function FoundList({
  scan: { found, faults },
  onAnswer,
}: {
  scan: Scan;
  onAnswer(one: Found, answer: Answer): void;
}): ReactElement {
  const [asked, setAsked] = useState<Found | null>(null);
  return (
    <>
      <List
        data={found}
        keyExtractor={({ place }) => place}
        renderItem={({ item }) => <FoundRow found={item} onPress={() => setAsked(item)} />}
        ListHeaderComponentStyle={faults.length > 0 && { paddingBottom: space.sm }}
        ListHeaderComponent={faults.length ? <Faults faults={faults} /> : null}
      />
      {asked && (
        <AnswerSheet
          found={asked}
          alike={alike(found, asked).length}
          onClose={(answer) => {
            if (answer) onAnswer(asked, answer);
            setAsked(null);
          }}
        />
      )}
    </>
  );
}
