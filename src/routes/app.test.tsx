import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { i18n } from '@/i18n';
import { repository } from '@/infrastructure/database';
import { archiveOf } from '@/test/archiveOf';
import { generateHistory } from '@/test/history';

// Browser flows never load the phone's tabs, sheets, gestures and drawings. This walk does, on the real routes.

jest.mock('react-native-ble-plx', () => ({ State: {} }));
jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  VisionCamera: { cameraPermissionStatus: 'authorized' },
}));
jest.mock('@/features/kick-test/components/camera/CameraFeed', () => ({ CameraFeed: () => null }));

let app;

const settle = () => act(() => jest.advanceTimersByTimeAsync(300));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function press(name, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

async function open(path) {
  await act(async () => router.navigate(path));
  await settle();
  await settle();
  const shown = {
    path: app.getPathname(),
    crashed: screen.queryByText(i18n.t('common.crashed.title')) !== null,
    titled: screen.queryAllByRole('heading').length > 0,
  };
  expect(shown).toEqual({ path, crashed: false, titled: true });
}

test('every screen opens without an error, from onboarding on, empty and then full', async () => {
  const errors = jest.spyOn(console, 'error');
  // react-native-modal draws a deprecation warning from React Native.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  app = renderRouter('src/app');
  await app;
  await settle();
  await settle();

  await press('Get started');
  await press('Male', 'radio');
  await type(/^Birth year/, '2000');
  await press(/^Metric/, 'radio');
  await type(/^Weight/, '68');
  await type(/^Height/, '175');
  await press('Continue');
  await press('Continue');
  await press(/^Continue without/);
  expect(await repository.profile.get()).toMatchObject({ birthYear: 2000 });

  const tabs = ['/status', '/test', '/history', '/club', '/'];
  for (const path of tabs) await open(path);
  await open('/premium');
  await press(/^Start Premium/);

  await act(() =>
    repository.archive.merge(archiveOf(generateHistory({ years: 0.1, athletes: 1, tests: 3 }))),
  );
  const [session] = await repository.sessions.list();
  const [test] = await repository.tests.list(null);
  const [athlete] = await repository.athletes.list();
  for (const path of tabs) await open(path);
  for (const path of [
    ...[`/session/${session.id}`, `/day/${session.day}`, `/result/${test.id}`, `/athlete/${athlete.id}`],
    ...[
      '/check-in',
      '/recovery',
      '/log-past',
      `/edit-session/${session.id}`,
      '/watch-files',
      '/athlete-form',
      '/roster',
      '/testing-night',
      '/open-test',
      `/share-test/${test.id}`,
      '/test-by-hand',
      '/competition',
      '/test-run',
      '/restore',
      '/settings',
    ],
    ...['profile', 'language', 'devices', 'health', 'data'].map((page) => `/settings/${page}`),
  ]) {
    await open(path);
    await act(async () => router.back());
  }

  await open('/workout');
  await press(/^Kyorugi/);
  await press('Finish');
  await press(/^6 /, 'radio');
  await press('Save session');
  expect((await repository.sessions.list())[0]).toMatchObject({ type: 'kyorugi', rpe: 6 });

  await press('Add notes');
  await type('Notes', 'Sharp');
  await press('Cancel');
  await press('Discard');
  expect(screen.queryByDisplayValue('Sharp')).toBeNull();
  expect(errors.mock.calls).toEqual([]);
}, 180_000);
