import { parseSleep, typedSleep } from './typedSleep';

it.each([
  '7,5',
  '7.5',
  '7.30',
  '7,30 h',
  ' 7:30 ',
  '7h30',
  '7 h 30 min',
  '7H30M',
  '7.5 hours',
  '7:30 h',
  '７：３０',
  '450 min',
  '7시간 30분',
  '7 giờ 30 phút',
  '7g30',
  '7,5 horas',
])('reads %s as 450 minutes', (text) => expect(parseSleep(text)).toBe(450));

it.each(['', 'long', '7:75', '7,2,5', '-7', '7:30:15', '7.5h30'])('refuses "%s"', (text) =>
  expect(parseSleep(text)).toBeNull(),
);

it('takes two digits after a point as minutes, but for the quarters of an hour', () => {
  expect(['7.05', '7.45', '7.50', '7.25', '7.75'].map(parseSleep)).toEqual([425, 465, 470, 435, 465]);
});

it('reads back what it writes', () => {
  expect([425, 480, 59].map((minutes) => parseSleep(typedSleep(minutes)))).toEqual([425, 480, 59]);
});
