import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { paceText } from '@/shared/presentation/clockText';
import { AppText } from '@/shared/ui/AppText';
import { Badge } from '@/shared/ui/Badge';
import { Card, Columns } from '@/shared/ui/layout';
import { RouteMap } from '@/shared/ui/RouteMap';
import { StatGrid } from '@/shared/ui/StatGrid';

import { currentStretch } from '../domain/runTracker';
import { useElapsed } from '../hooks/useElapsed';
import { refusalOf, type LocationAccess } from '../native/location.types';
import { followLocation } from '../services/followLocation';
import type { Workout } from '../store/workout.store';
import { LocationNotice } from './LocationNotice';
import { RunFigures } from './RunFigures';

const SIGNAL_LOST_MS = 15_000;
const MAP_HEIGHT = 230;

function Figures({ workout }: { workout: Workout }): ReactElement {
  const run = useStore(workout.store, (state) => state.run);
  const elapsedMs = useElapsed(workout);
  const current = currentStretch(run, elapsedMs);
  // The distance is a few fixes behind the clock, so the average takes the time that goes with it.
  const seconds = (current ? run.recent.until : elapsedMs) / 1000;
  return <RunFigures whole={{ metres: run.metres, seconds }} current={current} />;
}

function Signal({ workout }: { workout: Workout }): ReactElement {
  const { t } = useTranslation();
  const lastFixMs = useStore(workout.store, (state) => state.lastFixMs);
  const elapsedMs = useElapsed(workout);
  if (lastFixMs !== null && elapsedMs - lastFixMs < SIGNAL_LOST_MS)
    return <Badge tone="good" icon={LocateFixed} label={t('workout.run.gps.good')} />;
  const label = t(lastFixMs === null ? 'workout.run.gps.searching' : 'workout.run.gps.lost');
  return <Badge tone="fair" icon={LocateOff} label={label} />;
}

function LiveMap({ workout }: { workout: Workout }): ReactElement {
  const { t } = useTranslation();
  const sketch = useStore(workout.store, (state) => state.run.sketch);
  const label = t(sketch.length ? 'workout.run.route' : 'workout.run.noRoute');
  return <RouteMap route={sketch} label={label} height={MAP_HEIGHT} />;
}

function Splits({ workout }: { workout: Workout }): ReactElement {
  const { t } = useTranslation();
  const splits = useStore(workout.store, (state) => state.run.splits);
  const stats = splits.map(({ seconds, metres }, index) => ({
    label: `${index + 1} km`,
    value: paceText(seconds, metres),
  }));
  return (
    <Card title={t('workout.run.splits')}>
      {stats.length ? (
        <StatGrid columns={4} stats={stats.reverse()} />
      ) : (
        <AppText kind="subtitle">{t('workout.run.noSplits')}</AppText>
      )}
    </Card>
  );
}

export function OutdoorPanel({ workout }: { workout: Workout }): ReactElement {
  const { t } = useTranslation();
  const running = useStore(workout.store, (state) => state.finishedMs === null);
  const [access, setAccess] = useState<LocationAccess>('granted');
  const refusal = refusalOf(access);
  useEffect(() => (running ? followLocation(workout, setAccess) : undefined), [running, workout]);

  return (
    <>
      <Figures workout={workout} />
      {refusal ? <LocationNotice refusal={refusal} /> : <Signal workout={workout} />}
      <Columns first={<LiveMap workout={workout} />} second={<Splits workout={workout} />} />
      <AppText kind="caption">{t('workout.run.keepOpen')}</AppText>
    </>
  );
}
