import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { exportCsv } from '@/features/backup/services/exportCsv';
import { i18n } from '@/i18n';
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
jest.mock('@/shared/domain/protocol', () => {
  const protocol = jest.requireActual('@/shared/domain/protocol');
  protocol.PROTOCOLS['2x20'] = { sets: 2, setMs: 20_000, restMs: 15_000, recoveryMs: 0 };
  return protocol;
});

const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));

const film = (script, until = () => false) =>
  act(() => {
    for (const frame of createKicker({ script, fps: 20 }).frames()) {
      if (until()) return;
      jest.advanceTimersByTime(50);
      mockCamera.onPose({ ...frame, t: performance.now() });
    }
  });

it('runs, shows, saves and exports a protocol that has only a definition and a name', async () => {
  i18n.addResource('en', 'translation', 'protocol.2x20', 'Two sets');
  const { setMs, restMs } = PROTOCOLS['2x20'];
  await repository.entitlement.save({ plan: 'annual', premiumUntil: Date.now() + 86_400_000 });
  await renderScreens(
    { 'test-run': TestRunScreen, 'result/[id]': SavedTestScreen },
    { url: '/test-run?protocol=2x20', profile: aProfile() },
  );
  await screen.findByText('Two sets');
  await act(() => mockCamera.onStatus({ state: 'running', fps: 20, model: 'full', settled: true }));
  await press(/Warm-up done/, 'checkbox');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled());
  await press('Start');
  await film([{ stand: 15_000 }], () => speak.mock.calls.some(([text]) => text === 'Get ready'));

  await film([{ stand: 5000 }, { kicks: 20, overMs: setMs }, { stand: restMs + 100 }]);
  expect(screen.getByText('Set 2 of 2')).toBeVisible();
  await film([{ kicks: 15, overMs: setMs - 100 }, { stand: 200 }]);
  expect(await screen.findByText('25.0%')).toBeVisible();
  expect(screen.queryByText(/Set 3|Heart-rate recovery|Estimated VO₂/)).toBeNull();
  const spoken = speak.mock.calls.map(([text]) => text);
  expect(spoken.filter((text) => /Go!|Stop|complete|Thirty/.test(text))).toEqual([
    'Go!',
    'Stop. Rest',
    'Go!',
    'Test complete',
  ]);

  await screen.findByText('Coach’s notes');
  await press('Save');
  await screen.findByText('This test is the baseline.');
  expect(await repository.tests.list(null)).toMatchObject([
    { protocol: { id: '2x20', sets: 2, setMs, restMs }, sets: [{ kicks: 20 }, { kicks: 15 }] },
  ]);
  expect(await repository.tests.baseline(null, '3x45')).toBeNull();
  expect((await repository.readiness.inputs()).ownerTests).toMatchObject([{ setsRetest: false }]);

  let csv = '';
  files.exportText.mockImplementation(async (_name, _type, produce) => produce((text) => (csv += text)));
  await exportCsv('tests');
  const [head, row] = csv.split('\r\n').map((line) => line.split(','));
  expect(['protocol', 'set2_kicks', 'set3_kicks'].map((name) => row[head.indexOf(name)])).toEqual([
    '2x20',
    '15',
    '',
  ]);
});
