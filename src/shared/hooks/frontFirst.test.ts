import { inTurn, showRead } from './frontFirst';

jest.useFakeTimers();

function covered(read) {
  const screen = {
    isFocused: () => false,
    addListener: (_, listener) => ((screen.focus = listener), () => {}),
  };
  showRead(read, screen);
  const run = jest.fn();
  void inTurn(read, run);
  return {
    screen,
    hasRunAfter: (ms) => jest.advanceTimersByTimeAsync(ms).then(() => run.mock.calls.length === 1),
  };
}

it('holds the read of a covered screen back for half a second', async () => {
  const { hasRunAfter } = covered('a');
  expect([await hasRunAfter(499), await hasRunAfter(1)]).toEqual([false, true]);
});

it('lets it go when its screen comes to the front, or a new screen wants it', async () => {
  const [returned, shared] = [covered('b'), covered('c')];
  returned.screen.focus();
  showRead('c');
  expect([await returned.hasRunAfter(0), await shared.hasRunAfter(0)]).toEqual([true, true]);
});

it('holds nothing back that work outside the screens shares', async () => {
  showRead('d');
  expect(await covered('d').hasRunAfter(0)).toBe(true);
});
