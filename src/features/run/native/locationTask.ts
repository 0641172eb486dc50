// A plain watch stops when the screen locks. A task goes on, and needs only while-in-use location if it starts in front.
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { i18n } from '@/i18n';
import { logError } from '@/infrastructure/errorLog';

import { positionOf, type LocationSource } from './location.types';

const TASK = 'outdoor-run';
/** iOS says this while it has no position yet, and keeps trying. */
const POSITION_UNKNOWN = 0;

let watcher: { onPositions: Parameters<LocationSource['watch']>[0]; onFault(): void } | undefined;
let steps: Promise<unknown> = Promise.resolve();

const start = (): Promise<void> =>
  Location.startLocationUpdatesAsync(TASK, {
    accuracy: Location.Accuracy.BestForNavigation,
    activityType: Location.ActivityType.Fitness,
    timeInterval: 1000,
    distanceInterval: 0,
    // iOS would pause at the first long stop, and could not begin again from a pocket.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: i18n.t('run.notice.title'),
      notificationBody: i18n.t('run.notice.text'),
      killServiceOnDestroy: true,
    },
  });

/** Starts or stops the task, as is wanted by then. So one watcher can take over from another without a break. */
function settle(): void {
  steps = steps
    .then(async () => {
      if (watcher) await start();
      else if (await Location.hasStartedLocationUpdatesAsync(TASK))
        await Location.stopLocationUpdatesAsync(TASK);
    })
    .catch((error: unknown) => {
      logError('location.task', error);
      watcher?.onFault();
    });
}

defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data, error }) => {
  // The system restores the task of an app that was killed in a run, though the run is gone.
  if (!watcher) return settle();
  if (data?.locations?.length) watcher.onPositions(data.locations.map(positionOf));
  if (!error || error.code === POSITION_UNKNOWN) return;
  logError('location.task', new Error(error.message));
  watcher.onFault();
});

export const watchInBackground: LocationSource['watch'] = (onPositions, onFault) => {
  const mine = { onPositions, onFault };
  watcher = mine;
  settle();
  return () => {
    if (watcher !== mine) return;
    watcher = undefined;
    settle();
  };
};
