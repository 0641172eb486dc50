import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormat } from '@/i18n';
import { clockText } from '@/shared/presentation/clockText';
import { joined } from '@/shared/presentation/joined';
import { Button } from '@/shared/ui/Button';
import { Columns, HStack, VStack } from '@/shared/ui/layout';
import { Notice } from '@/shared/ui/Notice';
import { Row } from '@/shared/ui/Row';
import { Screen } from '@/shared/ui/Screen';
import { kicksWithin, type SetStart, startProblem } from '../domain/setStarts';
import { STAGE } from './FrameView';
import type { StepProps } from './step.types';

const NUDGE_MS = 500;

interface Props extends StepProps {
  starts: SetStart[];
  /** For each clip, the times of the kicks that count. */
  kicks: number[][];
}

export function StartsStep({ video, eyebrow, starts, kicks }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { clips, answers } = useStore(video.store);
  const { slowdown } = answers;
  const [chosen, setChosen] = useState(0);
  const player = useRef<HTMLVideoElement>(null);
  const { at } = starts[chosen];
  const { file, firstFrameMs } = clips[starts[chosen].clip].clip;

  useEffect(() => {
    const url = URL.createObjectURL(file);
    player.current?.setAttribute('src', url);
    return () => URL.revokeObjectURL(url);
  }, [file]);
  useEffect(() => {
    if (player.current) player.current.currentTime = (firstFrameMs + at * slowdown) / 1000;
  }, [file, firstFrameMs, at, slowdown]);

  const problems = starts.map((start, set) =>
    startProblem(start, starts[set - 1], clips[start.clip].clip.playsMs / slowdown, video.protocol),
  );
  const move = (to: number) => video.moveStart(chosen, to);

  const controls = (
    <VStack gap="sm">
      <video ref={player} controls playsInline aria-label={file.name} style={STAGE} />
      <HStack>
        {[-NUDGE_MS, NUDGE_MS].map((ms) => (
          <Button
            key={ms}
            repeats
            kind="secondary"
            label={t('common.duration.seconds', { s: format.signed(ms / 1000, 1) })}
            onPress={() => move(at + ms)}
          />
        ))}
        <Button
          kind="secondary"
          label={t('videoTest.starts.here')}
          style={{ flex: 1 }}
          onPress={() => move((1000 * (player.current?.currentTime ?? 0) - firstFrameMs) / slowdown)}
        />
      </HStack>
    </VStack>
  );

  const rows = starts.map((start, set) => {
    const problem = problems[set];
    const played = Math.round((firstFrameMs + start.at * slowdown) / 100) / 10;
    const time = clockText(Math.floor(played)) + format.number(played % 1, 1).slice(1);
    const count = kicksWithin(kicks[start.clip], start.at, video.protocol);
    return (
      <VStack key={set} gap="xs">
        <Row
          title={t('videoTest.set', { n: set + 1 })}
          detail={joined([t('videoTest.starts.at', { time }), t('common.kicks', { count })])}
          selected={set === chosen}
          onPress={() => setChosen(set)}
        />
        {problem && (
          <Notice
            tone={problem.kind === 'overlap' ? 'low' : 'fair'}
            message={t(`videoTest.starts.${problem.kind}`, {
              seconds: Math.round(problem.ms / 1000),
              rest: video.protocol.restMs / 1000,
            })}
          />
        )}
      </VStack>
    );
  });

  return (
    <Screen
      back={() => video.store.setState({ step: { name: 'setUp' } })}
      eyebrow={eyebrow}
      title={t('videoTest.starts.title')}
      subtitle={t('videoTest.starts.subtitle')}
      footer={
        <Button
          label={t('videoTest.starts.result')}
          disabled={problems.some((problem) => problem?.kind === 'overlap')}
          onPress={video.finish}
        />
      }
    >
      <Columns first={controls} second={<VStack gap="sm">{rows}</VStack>} />
    </Screen>
  );
}
