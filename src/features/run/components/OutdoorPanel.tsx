import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useFormat } from '@/i18n';
import { buzz } from '@/native/cues';
import { currentStretch } from '@/shared/domain/gps/runTracker';
import { breakSeconds } from '@/shared/domain/runLegs';
import { paceText } from '@/shared/presentation/clockText';
import { breakNotes } from '@/shared/presentation/runNotes';
import { AppText } from '@/shared/ui/AppText';
import { Badge } from '@/shared/ui/Badge';
import { Button } from '@/shared/ui/Button';
import { Card, Columns } from '@/shared/ui/layout';
import { Notice } from '@/shared/ui/Notice';
import { RouteMap } from '@/shared/ui/RouteMap';
import { StatGrid } from '@/shared/ui/StatGrid';

import { useRunTime } from '../hooks/useRunTime';
import { locationSource } from '../native/location';
import { refusalOf } from '../native/location.types';
import type { LiveRun } from '../services/liveRun';
import { LocationNotice } from './LocationNotice';
import { RunFigures } from './RunFigures';

const SIGNAL_LOST_MS = 15_000;
const MAP_HEIGHT = 230;

interface Props {
  run: LiveRun;
}

function Figures({ run }: Props): ReactElement {
  const { progress, isPaused } = useStore(run.store);
  const elapsedMs = useRunTime(run);
  return (
    <RunFigures
      metres={progress.metres}
      movingSec={progress.sound.seconds + breakSeconds(progress.sketch.routeBreaks, 'lost')}
      average={progress.sound}
      current={isPaused ? null : currentStretch(progress, elapsedMs)}
    />
  );
}

function Signal({ run }: Props): ReactElement {
  const { t } = useTranslation();
  const { lastFixMs, isPaused, access } = useStore(run.store);
  const elapsedMs = useRunTime(run);
  const refusal = refusalOf(access);
  if (refusal) return <LocationNotice refusal={refusal} />;
  if (isPaused) return <Badge tone="info" icon={Pause} label={t('run.paused')} />;
  if (lastFixMs !== null && elapsedMs - lastFixMs < SIGNAL_LOST_MS)
    return <Badge tone="good" icon={LocateFixed} label={t('run.gps.good')} />;
  return (
    <Badge
      tone="fair"
      icon={LocateOff}
      label={t(lastFixMs === null ? 'run.gps.searching' : 'run.gps.lost')}
    />
  );
}

function PauseButton({ run }: Props): ReactElement {
  const { t } = useTranslation();
  const isPaused = useStore(run.store, (state) => state.isPaused);
  function toggle(): void {
    buzz('signal');
    run.setPaused(!isPaused);
  }
  return (
    <Button
      kind="secondary"
      icon={isPaused ? Play : Pause}
      label={t(isPaused ? 'run.resume' : 'run.pause')}
      onPress={toggle}
    />
  );
}

function LiveMap({ run }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { sketch, metres } = useStore(run.store, (state) => state.progress);
  const notes = breakNotes(sketch.routeBreaks, t, format).join(' ');
  return (
    <>
      <RouteMap
        course={metres ? sketch : null}
        label={t(metres ? 'run.route' : 'run.noRoute')}
        height={MAP_HEIGHT}
      />
      {notes ? <Notice tone="fair" message={`${notes} ${t('run.note.typeLater')}`} /> : null}
    </>
  );
}

function Splits({ run }: Props): ReactElement {
  const { t } = useTranslation();
  const { symbol, size } = useFormat().unit('distance');
  const splits = useStore(run.store, (state) => state.progress.splits);
  const stats = splits.map(({ seconds, metres }, index) => ({
    label: `${index + 1} ${symbol}`,
    value: paceText(seconds, metres, size),
  }));
  return (
    <Card title={t('run.splits')}>
      {stats.length ? (
        <StatGrid columns={4} stats={stats.reverse()} />
      ) : (
        <AppText kind="subtitle">{t('run.noSplits', { unit: symbol })}</AppText>
      )}
    </Card>
  );
}

export function OutdoorPanel({ run }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Figures run={run} />
      <Signal run={run} />
      <PauseButton run={run} />
      <Columns first={<LiveMap run={run} />} second={<Splits run={run} />} />
      <AppText kind="caption">{t(locationSource.worksLocked ? 'run.mayLock' : 'run.keepOpen')}</AppText>
    </>
  );
}
