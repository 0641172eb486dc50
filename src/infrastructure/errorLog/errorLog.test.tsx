import AsyncStorage from '@react-native-async-storage/async-storage';

import { errorLog, logError } from '.';
import { describeError } from './describeError';
import { clearErrorLog, keepErrorLog } from './storedLog';

beforeEach(clearErrorLog);

it('keeps what went wrong and where', () => {
  function connectStrap() {
    return Object.assign(new TypeError("Device isn't connected"), { errorCode: 205 });
  }
  expect(describeError(connectStrap())).toMatch(/^TypeError 205: Device isn't connected \(in connectStrap/);
  expect(describeError('disk I-O error')).toBe('disk I-O error');
  expect([null, undefined, { alias: 'Minji' }].map(describeError)).toEqual(['', '', '']);
});

it.each([
  `Unexpected token 'x', ..."alias":"Minji Kim","w"... is not valid JSON`,
  `No column named 'Minji Kim'`,
  'Cannot open file:///var/mobile/Results for Minji Kim.pdf',
  'Cannot open C:\\Users\\Minji Kim',
  'Device F4:5E:AB:12:34:56 was disconnected',
  'No fix near 37.5665, 126.978',
  'Cannot write to minji@example.org',
  'No athlete 민지',
  'Invalid: [{ path: alias, input: Minji }]',
])("takes the user's own out of %s", (message) => {
  const cause = describeError(new Error(message));
  expect(cause).toContain(message.split(' ')[0]);
  expect(cause).not.toMatch(/minji|kim|민지|F4|37|126/i);
});

it('holds the latest hundred, and counts a repeat in one entry', () => {
  for (let n = 0; n < 150; n++) {
    logError(`place${n}`, 'once');
    logError('strap.connect', 'again');
  }
  const log = errorLog.getState();
  expect([log.length, log[0].place]).toEqual([100, 'place51']);
  expect(log[99]).toMatchObject({ place: 'strap.connect', times: 150 });
});

it('outlasts a launch, with errors from before it was read, until it is cleared', async () => {
  await AsyncStorage.setItem('errorLog', JSON.stringify([{ at: 1, times: 1, place: 'earlier', cause: 'x' }]));
  logError('startUp', 'y');
  await keepErrorLog();
  const stored = async () => JSON.parse(await AsyncStorage.getItem('errorLog'));
  expect(await stored()).toMatchObject([{ place: 'earlier' }, { place: 'startUp' }]);
  clearErrorLog();
  expect(await stored()).toBeNull();
});
