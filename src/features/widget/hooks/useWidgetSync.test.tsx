import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { showLanguage } from '@/i18n';
import { repository } from '@/infrastructure/database';
import { storedReads } from '@/infrastructure/query';
import { dayOf } from '@/shared/domain/day';
import { aCheckIn, aProfile } from '@/test/records';
import { palettes } from '@/theme/palette';

import { showOnHomeScreen } from '../native/homeWidget';
import { useWidgetSync } from './useWidgetSync';

jest.mock('../native/homeWidget', () => ({ showOnHomeScreen: jest.fn(async () => {}) }));

const wrapper = ({ children }) => <QueryClientProvider client={storedReads}>{children}</QueryClientProvider>;
const shown = () => showOnHomeScreen.mock.lastCall?.[0].current;

async function launch() {
  storedReads.clear();
  storedReads.setQueryDefaults([], { gcTime: Infinity });
  showOnHomeScreen.mockClear();
  showLanguage('en');
  await repository.profile.save(aProfile());
  await repository.checkIns.save(
    aCheckIn({ day: dayOf(Date.now()), sleepMin: 384, restingHr: null, hrvMs: null, hrvKind: null }),
  );
  const hook = await renderHook(useWidgetSync, { wrapper });
  await waitFor(() => expect(shown()).toBeDefined());
  return hook;
}

it('shows the advice and the score in its colour, in the app’s language', async () => {
  await launch();
  expect(shown()).toMatchObject({
    advice: 'Kyorugi',
    score: '80',
    scoreLabel: 'Good · From sleep only',
    colors: { dark: { score: palettes.dark.good } },
  });
  await act(async () => showLanguage('ko'));
  expect(shown().heading).toMatch(/월/);
});

it('outlives the app’s window, but not the data', async () => {
  await (await launch()).unmount();
  await repository.profile.get();
  expect(shown().score).toBe('80');

  const hook = await launch();
  await repository.archive.wipe();
  await hook.unmount();
  await waitFor(() =>
    expect(shown()).toMatchObject({ score: '', advice: 'Open the app for today’s advice' }),
  );
});
