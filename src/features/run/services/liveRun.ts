import { formatFor, i18n } from '@/i18n';
import { buzz, speak } from '@/native/cues';
import type { RunType } from '@/shared/domain/runLegs';
import type { Split } from '@/shared/domain/splits';

import { createRunRecorder, type RunRecorder } from '../store/run.store';
import { followLocation } from './followLocation';

/** The part of a live session that is the run. Its session calls `setActive` and `recording`, and shows `RunPanel`. */
export interface LiveRun extends RunRecorder {
  type: RunType;
  /** True at Start and when a Finish is taken back. False at Finish and Discard. */
  setActive(isActive: boolean): void;
}

function announce(number: number, { seconds, hasGap }: Split): void {
  const { t, language } = i18n;
  const whole = Math.round(seconds);
  const mark = t(`run.spoken.${formatFor(language).units}`, { n: number });
  const time: string[] = [t('run.spoken.minutes', { count: Math.floor(whole / 60) })];
  if (whole % 60) time.push(t('run.spoken.seconds', { count: whole % 60 }));
  buzz('signal');
  speak(hasGap ? mark : `${mark} ${time.join(' ')}`, language);
}

/** It works without a screen, since a locked phone draws none. */
export function createLiveRun(type: RunType, elapsedMs: () => number): LiveRun {
  const recorder = createRunRecorder(elapsedMs, formatFor(i18n.language).unit('distance').size);
  const { store } = recorder;
  let stopFollowing: (() => void) | undefined;

  store.subscribe(({ progress: { splits } }, before) => {
    if (stopFollowing && splits.length > before.progress.splits.length)
      announce(splits.length, splits[splits.length - 1]);
  });

  return {
    ...recorder,
    type,
    setActive(isActive) {
      if (type !== 'run_outdoor' || isActive === Boolean(stopFollowing)) return;
      stopFollowing?.();
      stopFollowing = isActive
        ? followLocation(recorder.addPositions, (access) => store.setState({ access }))
        : undefined;
      recorder.setFinished(!isActive);
    },
  };
}
