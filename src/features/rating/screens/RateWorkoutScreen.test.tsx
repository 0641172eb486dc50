import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { repository } from '@/infrastructure/database';
import { definePreference } from '@/infrastructure/preferences';
import { healthStore } from '@/native/health-store';
import { aProfile, anImportedWorkout } from '@/test/records';
import { renderScreens } from '@/test/renderScreen';

import { RateWorkoutScreen } from './RateWorkoutScreen';

jest.mock('@/native/health-store', () => ({ healthStore: { read: jest.fn() } }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'one' }));

it("makes a session with the store's pulse for those minutes, and does not write it back", async () => {
  const workout = anImportedWorkout({ id: 'run', type: 'run_outdoor' });
  await repository.profile.save(aProfile());
  await repository.health.merge({ days: [], workouts: [workout] });
  definePreference('health.connected', false).set(true);
  // Every five seconds, from a minute before the half hour to a minute after it.
  const instants = Array.from({ length: 384 }, (_, step) => workout.startedAt - 60_000 + step * 5000);
  healthStore.read.mockResolvedValue(instants.map((at) => ({ start: at, end: at, value: 150 })));

  await renderScreens(
    { rate: RateWorkoutScreen, 'session/[id]': () => null },
    { url: '/rate?id=run', profile: aProfile() },
  );
  await screen.findByText('The session takes 30 min of pulse from the health store.');
  await fireEvent.press(screen.getByRole('radio', { name: /^6 / }));
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(async () =>
    expect(await repository.sessions.list()).toMatchObject([
      {
        type: 'run_outdoor',
        startedAt: workout.startedAt,
        endedAt: workout.endedAt,
        load: expect.closeTo(3 * 16.74, 1),
      },
    ]),
  );
  expect(await repository.health.pendingExports()).toEqual([]);
});
