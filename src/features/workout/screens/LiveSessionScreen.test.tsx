import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Text } from 'react-native';

import { repository } from '@/infrastructure/database';
import { speak } from '@/native/cues';
import { aProfile } from '@/test/records';
import { renderScreens } from '@/test/renderScreen';

import { isWorkoutLive, LiveSessionScreen, startWorkout } from '..';
import { closeWorkout } from '../services/liveWorkout';

jest.mock('@/native/cues', () => ({ speak: jest.fn(), buzz: jest.fn(), useStayAwake: jest.fn() }));

const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));
const tick = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
/** The wall clock moves and no timer fires, as while the screen is locked. */
const lock = (seconds) => jest.setSystemTime(Date.now() + seconds * 1000);

async function start(type) {
  const screens = { live: LiveSessionScreen, 'session/[id]': () => <Text>Report</Text> };
  await renderScreens(screens, { profile: aProfile() });
  await act(() => startWorkout(type, 'none'));
  await tick(0);
}

beforeEach(async () => {
  jest.restoreAllMocks();
  closeWorkout();
  await repository.archive.wipe();
});

it('keeps the session after a failed write, and a retry saves it once', async () => {
  const save = jest.spyOn(repository.sessions, 'save').mockRejectedValueOnce(new Error('disk full'));
  await start('kibon');
  lock(3600);
  await press('Finish');
  await press(/^6 /, 'radio');
  await fireEvent.changeText(screen.getByLabelText('Notes'), ' Sharp today ');
  await press('Save session');
  expect(await screen.findByText(/^Could not save/)).toBeTruthy();
  expect([isWorkoutLive(), await repository.sessions.list()]).toEqual([true, []]);

  lock(600);
  await press('Save session');
  expect(await screen.findByText('Report')).toBeTruthy();
  expect([isWorkoutLive(), save.mock.calls.length]).toEqual([false, 2]);
  expect(await repository.sessions.list()).toMatchObject([
    { activeSec: 3600, load: 36, notes: 'Sharp today' },
  ]);
});

it('writes one session when Finish and Save are tapped twice', async () => {
  const save = jest.spyOn(repository.sessions, 'save');
  await start('poomsae');
  await press('Finish');
  await press('Finish');
  await press(/^0 /, 'radio');
  const { onClick } = screen.getByRole('button', { name: 'Save session' }).props;
  const tap = () => onClick({ nativeEvent: {} });
  await act(() => [tap(), tap()]);
  expect(await screen.findByText('Report')).toBeTruthy();
  expect(save).toHaveBeenCalledTimes(1);
  expect(await repository.sessions.list()).toMatchObject([{ rpe: 0 }]);
});

it('asks before a gesture or the hardware key discards, and starts no second session', async () => {
  await start('strength');
  expect(await startWorkout('kyorugi', 'watch')).toBe(false);
  await act(() => router.back());
  await press('Keep session');
  expect(isWorkoutLive()).toBe(true);
  await act(() => router.back());
  await press('Discard');
  expect([isWorkoutLive(), screen.queryByText('Finish'), await repository.sessions.list()]).toEqual([
    false,
    null,
    [],
  ]);
});

it('field case 12: calls a round on time, and stays silent about one that ended during a lock', async () => {
  await start('kyorugi');
  await press('2:00', 'radio');
  await press('Start round 1');
  lock(300);
  await tick(250);
  expect(screen.getByLabelText('Time: 5:00')).toBeTruthy();
  expect(speak).not.toHaveBeenCalled();

  await press('Start round 2');
  for (const seconds of [110, 10]) {
    lock(seconds);
    await tick(250);
  }
  expect(speak.mock.calls.map(([text]) => text)).toEqual(['Ten seconds', 'Time']);
});
