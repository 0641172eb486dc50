import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { UnsavedResult } from '../components/result/UnsavedResult';
import { Aborted } from '../components/run/Aborted';
import { CameraStage } from '../components/run/CameraStage';
import { type TestOrder, WithTestSubject } from '../components/WithTestSubject';
import { useTestRunner } from '../hooks/useTestRunner';

export function TestRunScreen(): ReactElement {
  return <WithTestSubject>{(order) => <Run {...order} />}</WithTestSubject>;
}

function Run({ protocol, ...subject }: TestOrder): ReactElement {
  const { alias } = subject;
  const runner = useTestRunner(protocol);
  const stage = useStore(runner.store, (state) => state.stage);
  if (stage.name === 'result') return <UnsavedResult measured={stage.test} alias={alias} />;
  if (stage.name === 'aborted')
    return <Aborted protocol={runner.protocol} reason={stage.reason} alias={alias} onAgain={runner.reset} />;
  return <CameraStage runner={runner} {...subject} />;
}
