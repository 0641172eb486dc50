import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '@/shared/ui/Notice';
import { LONGEST_CLIP_MIN } from '../domain/clip';
import type { VideoTest } from '../services/videoTest';

export function ProblemNotice({ video: { store, protocol } }: { video: VideoTest }): ReactElement | null {
  const { t } = useTranslation();
  const problem = useStore(store, (state) => state.problem);
  if (!problem) return null;
  const { kind, name = '' } = problem;
  const figures = { name, sets: protocol.sets, seconds: protocol.setMs / 1000, minutes: LONGEST_CLIP_MIN };
  const key =
    protocol.sets === 1 && (kind === 'count' || kind === 'tooShort') ? (`${kind}One` as const) : kind;
  return <Notice tone="low" message={t(`videoTest.problem.${key}`, figures)} />;
}
