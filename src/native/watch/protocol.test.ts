import { readWatchMessage } from './protocol';

const at = 1_800_000_000_000.5;

it.each([
  { type: 'start', mode: 'workout' },
  { type: 'start', mode: 'pulseOnly' },
  { type: 'pulse', bpm: 149.6 },
  { type: 'stopped' },
])('reads %j, until it is stale', (message) => {
  expect(readWatchMessage({ ...message, at, id: 'added by the library' }, at + 3000)).toEqual({
    ...message,
    at,
  });
  expect(readWatchMessage({ ...message, at }, at + 16_000)).toBeNull();
});

it.each([
  null,
  'start',
  { type: 'start', at },
  { type: 'start', mode: 'yoga', at },
  { type: 'pulse', bpm: '150', at },
  { type: 'stopped' },
])('ignores %j', (raw) => expect(readWatchMessage(raw, at)).toBeNull());
