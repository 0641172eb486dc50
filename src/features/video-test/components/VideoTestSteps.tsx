import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { type TestOrder, UnsavedResult } from '@/features/kick-test';
import { createVideoTest } from '../services/videoTest';
import { PickStep } from './PickStep';
import { ReadingStep } from './ReadingStep';
import { SetUpStep } from './SetUpStep';
import { StartsStep } from './StartsStep';

export default function VideoTestSteps({ protocol, alias, subjectAt }: TestOrder): ReactElement {
  const { t } = useTranslation();
  const [video] = useState(() => createVideoTest(protocol));
  const step = useStore(video.store, (state) => state.step);
  const reading = useStore(video.store, (state) => state.reading !== null);
  const finished = step.name === 'result';
  // The readers go with the last step that needs them.
  useEffect(() => (finished ? undefined : video.close), [video, finished]);

  const name = t(`protocol.${protocol.id}`);
  const common = { video, eyebrow: alias === undefined ? name : `${name} · ${alias}` };
  if (step.name === 'result') return <UnsavedResult measured={step.test} alias={alias} />;
  if (reading) return <ReadingStep {...common} />;
  if (step.name === 'starts') return <StartsStep {...common} starts={step.starts} kicks={step.kicks} />;
  if (step.name === 'pick') return <PickStep {...common} />;
  return (
    <SetUpStep {...common} onAnalyse={subjectAt ? (answers) => video.findSets(answers, subjectAt) : null} />
  );
}
