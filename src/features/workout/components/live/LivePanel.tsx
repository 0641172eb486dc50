import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { RunPanel } from '@/features/run';
import { buzz } from '@/native/cues';
import { isPractised } from '@/shared/domain/practice';

import { setRest } from '../../store/timers.store';
import type { Workout } from '../../store/workout.store';
import { PracticeList } from '../practice/PracticeList';
import { RoundsPanel } from '../rounds/RoundsPanel';
import { RestLength } from '../strength/RestTimer';
import { SetsEditor } from '../strength/SetsEditor';

/** What a live session's type adds to the time and the pulse. */
export function LivePanel({ workout }: { workout: Workout }): ReactElement {
  const sets = useStore(workout.store, (state) => state.strengthSets);
  const practice = useStore(workout.store, (state) => state.practice);
  const { type, sensors } = workout;

  if (sensors.run) return <RunPanel run={sensors.run} />;
  if (isPractised(type))
    return <PracticeList type={type} practice={practice} onChange={workout.setPractice} />;
  if (type === 'kyorugi') return <RoundsPanel workout={workout} />;
  return (
    <>
      <SetsEditor
        live
        sets={sets}
        onChange={(changed) => {
          buzz('tick');
          workout.setSets(changed);
          if (changed.length > sets.length) workout.startRest(setRest.get() || null);
        }}
      />
      {sets.length > 0 && <RestLength workout={workout} />}
    </>
  );
}
