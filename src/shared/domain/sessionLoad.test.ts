import { aSession, steadyHeartRate } from '@/test/records';

import { withFigures } from './sessionFigures';
import { sessionLoad } from './sessionLoad';

it.each([
  [null, 0, 36, 'rpe'],
  [20, 0.96, 20, 'trimp'],
  [20, 0.75, 29, 'mixed'],
  [70, 0.5, 88, 'mixed'],
])(
  'an hour at RPE 6 with a TRIMP of %s over a share of %s has a load of %s',
  (trimp, coverage, load, loadSource) => {
    expect(sessionLoad({ trimp, coverage }, 6, 3_600_000)).toEqual({ load, loadSource });
  },
);

it.each(['pause', 'ride'])('gives the minutes of a %s no effort load', (cause) => {
  const session = aSession({ routeBreaks: [{ start: 2_400_000, end: 4_000_000, cause }] });
  expect(withFigures(session).load).toBe(24);
  expect(withFigures({ ...session, hrSamples: steadyHeartRate(150, 2400) }).loadSource).toBe('trimp');
});
