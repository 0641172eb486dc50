import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/i18n';
import { buzz, speak } from '@/native/cues';

import { cueBetween, type RoundClock } from '../domain/roundClock';

/** Calls the last ten seconds and the end of a timed round, as the session's time passes them. */
export function useRoundCues(clock: RoundClock, elapsedMs: number): void {
  const { t } = useTranslation();
  const language = useLanguage();
  const lastTick = useRef(elapsedMs);

  const onTick = useEffectEvent((tick: number) => {
    const cue = cueBetween(clock, lastTick.current, tick);
    lastTick.current = tick;
    if (!cue) return;
    buzz(cue === 'time' ? 'done' : 'signal');
    speak(t(`workout.rounds.cue.${cue}`), language);
  });
  useEffect(() => onTick(elapsedMs), [elapsedMs]);
}
