import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { type KickTest, LEGS, type Ruling } from '@/shared/domain/kickTest.types';
import { sum } from '@/shared/domain/numbers';
import { joined } from '@/shared/presentation/joined';
import { AppText } from '@/shared/ui/AppText';
import { Button, IconButton } from '@/shared/ui/Button';
import { Choices } from '@/shared/ui/Choices';
import { UnsavedSheet } from '@/shared/ui/form/UnsavedSheet';
import { HStack, VStack } from '@/shared/ui/layout';
import { Sheet } from '@/shared/ui/Sheet';

import { cameraCount } from '../../domain/metrics';
import { asShown, type Attempt, attemptsOf, missedAfter, withRuling } from '../../domain/review';
import { setsOf } from '../../domain/timetable';
import { useWording } from '../../hooks/useWording';
import { metricWording, setName } from '../../presentation/metricWording';
import { KickPlayer } from './KickPlayer';

interface Props {
  test: KickTest;
  /** It opens on the kick at this time, or else on the first. */
  from: number;
  onCorrected(test: KickTest): Promise<boolean>;
  onClose(): void;
}

/** Steps from kick to kick, and gathers a coach's rulings until they are applied together. */
export function KickReview({ test: given, from, onCorrected, onClose }: Props): ReactElement {
  const words = useWording();
  const { t, format } = words;
  const [corrected, setCorrected] = useState<KickTest | null>(null);
  const [shownAt, setShownAt] = useState(from);
  const [asking, setAsking] = useState(false);
  const test = corrected ?? given;
  const attempts = attemptsOf(test);
  const index = Math.max(
    0,
    attempts.findLastIndex((attempt) => attempt.t <= shownAt),
  );
  const kick = attempts[index];
  const missed = missedAfter(test, kick);

  function rule(ruling: Ruling) {
    setCorrected(withRuling(test, ruling));
    setShownAt(ruling.t);
  }

  async function finish() {
    if (!corrected || (await onCorrected(corrected))) onClose();
  }

  const step = (by: number, icon: typeof Plus, label: string) => (
    <IconButton
      repeats
      icon={icon}
      label={label}
      disabled={!attempts[index + by]}
      onPress={() => setShownAt(attempts[index + by].t)}
    />
  );
  const seconds = format.number((kick.t - setsOf(test.protocol)[kick.set].start) / 1000, 1);
  return (
    <Sheet
      visible
      title={joined([
        t('kickTest.review.kick', { n: index + 1, of: attempts.length }),
        setName(kick.set, words),
        `${seconds} s`,
      ])}
      onClose={() => (corrected ? setAsking(true) : onClose())}
      footer={
        <>
          <HStack>
            {step(-1, ChevronLeft, t('kickTest.review.previous'))}
            <AppText kind="label" centered aria-live="polite" style={styles.grow}>
              {t('kickTest.review.totals', {
                total: test.totalKicks,
                camera: sum(test.sets.map(cameraCount)),
              })}
            </AppText>
            {step(1, ChevronRight, t('kickTest.review.next'))}
          </HStack>
          <Button label={t(corrected ? 'kickTest.review.apply' : 'common.done')} onPress={finish} />
        </>
      }
    >
      <VStack gap="sm">
        <KickPlayer key={kick.t} kick={asShown(kick, test)} body={test.body} />
        <KickFigures kick={asShown(kick, test)} />
        <Choices
          label={t('kickTest.review.ruling')}
          options={[
            { value: 'counts', label: t('kickTest.review.counts') },
            { value: 'not', label: t(`kickTest.review.${kick.camera ? 'doesNotCount' : 'remove'}`) },
          ]}
          value={kick.counts ? 'counts' : 'not'}
          onChange={(value) => rule({ ...kick, counts: value === 'counts' })}
        />
        <Choices
          label={t('kickTest.review.leg')}
          options={LEGS.map((leg) => ({ value: leg, label: t(`kickTest.leg.${leg}`) }))}
          value={kick.leg}
          onChange={(leg) => rule({ ...kick, leg })}
        />
        <Button
          kind="quiet"
          icon={Plus}
          label={t('kickTest.review.add')}
          disabled={!missed}
          onPress={() => missed && rule(missed)}
        />
      </VStack>
      <UnsavedSheet guard={{ asking, stay: () => setAsking(false), leave: onClose }} />
    </Sheet>
  );
}

function KickFigures({ kick }: { kick: Attempt }): ReactElement {
  const words = useWording();
  const { t } = words;
  const { camera, doubt } = kick;
  const values = [
    ['velocity', kick.velocityMs],
    ['height', kick.heightCm],
    ['power', kick.powerW],
  ] as const;
  const figures = values.map(([metric, value]) => {
    const { print, unit } = metricWording(metric, words);
    return value !== null && `${print(value)} ${unit}`;
  });
  const call =
    camera &&
    t(`kickTest.review.camera.${camera.tooLow ? 'tooLow' : 'counted'}`, {
      leg: t(`kickTest.leg.${camera.leg}`),
    });
  return (
    <VStack gap="hair" style={styles.figures}>
      <AppText kind="label" centered>
        {camera ? joined(figures) || t('common.noData') : t('kickTest.review.added')}
      </AppText>
      <AppText kind="caption" centered>
        {joined([call, doubt && t(`measuring.doubt.${doubt}`)])}
      </AppText>
    </VStack>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 }, figures: { minHeight: 42 } });
