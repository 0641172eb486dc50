import type { ReactElement } from 'react';

import type { LiveRun } from '../services/liveRun';
import { OutdoorPanel } from './OutdoorPanel';
import { TreadmillPanel } from './TreadmillPanel';

export const RunPanel = ({ run }: { run: LiveRun }): ReactElement =>
  run.type === 'run_outdoor' ? <OutdoorPanel run={run} /> : <TreadmillPanel run={run} />;
