import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { repository } from '@/infrastructure/database';
import { builtKickTest } from '@/test/builtKickTest';
import { renderScreens } from '@/test/renderScreen';

import { keepDraft, readDraft } from '../../services/draft';
import { UnsavedResult } from './UnsavedResult';

it('stores nothing of a free user’s result, not even a draft', async () => {
  await renderScreens({ index: () => <UnsavedResult measured={builtKickTest()} /> });
  await screen.findByText('Coach’s notes');
  expect(await repository.drafts.get('test')).toBeNull();
});

it('keeps the result on screen through a failed write, and saves it once on the next try', async () => {
  await repository.entitlement.save({ plan: 'annual', premiumUntil: Date.now() + 86_400_000 });
  jest.spyOn(repository.tests, 'save').mockRejectedValueOnce(new Error('disk full'));
  const test = builtKickTest();
  await renderScreens({
    index: () => <UnsavedResult measured={test} />,
    'result/[id]': () => <Text>Stored</Text>,
  });
  await screen.findByText('Coach’s notes');

  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByText('25.0%')).toBeVisible();
  expect(await repository.tests.list(null)).toEqual([]);
  expect(await readDraft()).toEqual(test);

  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText('Stored');
  expect(await repository.tests.list(null)).toHaveLength(1);
  expect(await repository.tests.get(test.id)).toEqual(test);
  expect(await repository.drafts.get('test')).toBeNull();

  // As if the app had been killed between the two writes.
  await keepDraft(test);
  expect(await readDraft()).toBeNull();
});
