import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { exportCsv } from '@/features/backup/services/exportCsv';
import { repository } from '@/infrastructure/database';
import { files } from '@/infrastructure/files';
import { speak } from '@/native/cues';
import { PROTOCOLS } from '@/shared/domain/protocol';
import { createKicker } from '@/test/kicker';
import { aProfile } from '@/test/records';
import { renderScreens } from '@/test/renderScreen';

import { SavedTestScreen } from './SavedTestScreen';
import { TestRunScreen } from './TestRunScreen';

let mockCamera;
jest.mock('../components/camera/PoseCamera', () => ({ PoseCamera: (props) => void (mockCamera = props) }));
jest.mock('../native/cameraPermission', () => ({}));
jest.mock('react-native-ble-plx', () => ({ State: {} }));
jest.mock('@/native/cues');
jest.mock('@/infrastructure/files', () => ({ files: { exportText: jest.fn() } }));

const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));

const film = (script, until = () => false) =>
  act(() => {
    for (const frame of createKicker({ script, fps: 20 }).frames()) {
      if (until()) return;
      jest.advanceTimersByTime(50);
      mockCamera.onPose({ ...frame, t: performance.now() });
    }
  });

it('guides, shows, saves and exports a short test by its own protocol', async () => {
  const { setMs, restMs } = PROTOCOLS['fskt-mult'];
  await repository.entitlement.save({ plan: 'annual', premiumUntil: Date.now() + 86_400_000 });
  await renderScreens(
    { 'test-run': TestRunScreen, 'result/[id]': SavedTestScreen },
    { url: '/test-run?protocol=fskt-mult', profile: aProfile() },
  );
  await screen.findByText('FSKT-mult');
  await act(() => mockCamera.onStatus({ state: 'running', fps: 20, model: 'full', settled: true }));
  await press(/Warm-up done/, 'checkbox');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled());
  await press('Start');
  await film([{ stand: 15_000 }], () => speak.mock.calls.some(([text]) => text === 'Get ready'));

  await film([{ stand: 5000 }, { kicks: 10, overMs: setMs }, { stand: restMs + 100 }]);
  expect(screen.getByText('Set 2 of 5')).toBeVisible();
  expect(screen.getByText('To beat: 10')).toBeVisible();
  await film([9, 9, 8, 8].flatMap((kicks) => [{ kicks, overMs: setMs - 100 }, { stand: restMs + 100 }]));
  expect(await screen.findByText('12.0%')).toBeVisible();
  const spoken = speak.mock.calls.map(([text]) => text);
  expect(spoken.filter((text) => /Go!|Stop|complete|Thirty/.test(text))).toEqual([
    ...Array(4).fill(['Go!', 'Stop. Rest']).flat(),
    'Go!',
    'Stop. Test complete',
  ]);

  await screen.findByText('Coach’s notes');
  await press('Save');
  await screen.findByText('This test is the baseline.');
  expect(await repository.tests.baseline(null, '3x45')).toBeNull();
  expect((await repository.readiness.inputs()).ownerTests).toMatchObject([{ setsRetest: false }]);

  let csv = '';
  files.exportText.mockImplementation(async (_name, _type, produce) => produce((text) => (csv += text)));
  await exportCsv('tests');
  const [head, row] = csv.split('\r\n').map((line) => line.split(','));
  expect(['protocol', 'set1_kicks', 'set5_kicks'].map((name) => row[head.indexOf(name)])).toEqual([
    'fskt-mult',
    '10',
    '8',
  ]);
});
