import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Text } from 'react-native';

import { repository } from '@/infrastructure/database';
import { ringBell } from '@/native/bell';
import { aProfile } from '@/test/records';
import { renderScreens } from '@/test/renderScreen';

import { isWorkoutLive, LiveSessionScreen, startWorkout, useWorkoutDraft } from '..';
import { closeWorkout } from '../services/liveWorkout';

jest.mock('@/native/cues', () => ({ speak: jest.fn(), buzz: jest.fn(), useStayAwake: jest.fn() }));

const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));
const tick = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
/** The wall clock moves and no timer fires, as while the screen is locked. */
const lock = (seconds) => jest.setSystemTime(Date.now() + seconds * 1000);

const SCREENS = { live: LiveSessionScreen, 'session/[id]': () => <Text>Report</Text> };

function Launch() {
  useWorkoutDraft();
  return null;
}

/** As Android does it: an open modal takes the key, and otherwise the listeners do, newest first. */
function hardwareBack() {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => {
    const modal = screen.container.queryAll(({ type }) => type === 'Modal').at(-1);
    return act(() =>
      modal ? modal.props.onRequestClose() : [...listeners].reverse().some((listener) => listener()),
    );
  };
}

async function start(type) {
  await renderScreens(SCREENS, { profile: aProfile() });
  await act(() => startWorkout(type, 'none'));
  await tick(0);
}

beforeEach(async () => {
  jest.restoreAllMocks();
  closeWorkout();
  await repository.archive.wipe();
});

it('keeps the session after a failed write, and a retry saves it once', async () => {
  const save = jest.spyOn(repository.sessions, 'saveDrafted').mockRejectedValueOnce(new Error('disk full'));
  await start('kibon');
  lock(360);
  await press('Finish');
  await press(/^6 /, 'radio');
  await fireEvent.changeText(screen.getByLabelText('Notes'), ' Sharp today ');
  await press('Save session');
  expect(await screen.findByText(/^Could not save/)).toBeTruthy();
  expect([isWorkoutLive(), await repository.sessions.list()]).toEqual([true, []]);

  lock(60);
  await press('Save session');
  expect(await screen.findByText('Report')).toBeTruthy();
  expect([isWorkoutLive(), save.mock.calls.length]).toEqual([false, 2]);
  expect(await repository.sessions.list()).toMatchObject([
    { activeSec: 360, load: 3.6, notes: 'Sharp today' },
  ]);
});

it('writes one session when Finish and Save are tapped twice', async () => {
  const save = jest.spyOn(repository.sessions, 'saveDrafted');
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

it('asks before a gesture discards, and starts no second session', async () => {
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

it('asks on the hardware Back key, in the session and in its effort sheet, and takes Back again as Keep', async () => {
  const back = hardwareBack();
  await start('kibon');
  const isAsking = () => screen.queryByText('Discard session?') !== null;
  await back();
  expect(isAsking()).toBe(true);
  await back();
  expect([isAsking(), isWorkoutLive()]).toEqual([false, true]);

  await press('Finish');
  await back();
  await press('Discard');
  await tick(0);
  expect([isWorkoutLive(), await repository.drafts.get('session')]).toEqual([false, null]);
});

it('keeps a draft from Finish on, and reopens its effort sheet at the next launch', async () => {
  await start('kibon');
  lock(300);
  await press('Finish');
  await press('Resume training');
  await tick(0);
  expect(await repository.drafts.get('session')).toBeNull();
  lock(300);
  await press('Finish');
  await tick(0);
  closeWorkout();
  await screen.unmount();

  await renderScreens({ ...SCREENS, index: Launch }, { profile: aProfile() });
  await fireEvent.press(await screen.findByRole('radio', { name: /^5 / }));
  await tick(0);
  await press('Save session');
  expect(await screen.findByText('Report')).toBeTruthy();
  expect([await repository.sessions.list(), await repository.drafts.get('session')]).toMatchObject([
    [{ activeSec: 600, load: 5 }],
    null,
  ]);
});

it('rings on time with no screen drawn, and stays silent about what passed without a tick', async () => {
  await start('kyorugi');
  await press('Start round 1');
  lock(150);
  await tick(250);
  expect(screen.getByLabelText('Time: 2:30')).toBeTruthy();
  await screen.unmount();
  ringBell.mockClear();
  await tick(400_000);
  expect(ringBell.mock.calls.join()).toBe('start,warning,end,start,warning,end');
});

it('rings when the rest after a set is over', async () => {
  await start('strength');
  await press('Add exercise');
  await press('Plank', 'radio');
  await fireEvent.changeText(screen.getByLabelText('Hold'), '45');
  await press('Add');
  await screen.findByLabelText('Rest left: 1:30');
  await screen.unmount();
  ringBell.mockClear();
  await tick(89_000);
  expect(ringBell).not.toHaveBeenCalled();
  await tick(1500);
  expect(ringBell).toHaveBeenCalledTimes(1);
});
