import { formatFor, showLanguage } from '.';

const inLanguage = (language) => {
  showLanguage(language);
  return formatFor(language);
};

it('writes numbers the local way', () => {
  expect(inLanguage('en').number(1234.56, 1)).toBe('1,234.6');
  expect(inLanguage('vi').number(1234.56, 1)).toBe('1.234,6');
  expect(inLanguage('es').typed(72.5)).toBe('72,5');
  expect(inLanguage('en').typed(1994)).toBe('1994');
  expect(inLanguage('en').percent(25, 1)).toBe('25.0%');
});

it('gives no sign to what is shown as zero', () => {
  expect([-0.4, 0.4, -3, 3].map((value) => inLanguage('en').signed(value))).toEqual(['0', '0', '−3', '+3']);
});

it('shows a record at the day and time of the place where it was made', () => {
  const seoul = { startedAt: Date.parse('2026-03-10T00:30+09:00'), utcOffsetMin: 540 };
  expect(inLanguage('fr').time(seoul)).toMatch(/^0?0:30$/);
  expect(inLanguage('en').day('2026-03-10', 'short')).toBe('Mar 10');
});

it('never rounds a duration to 60 of a smaller unit', () => {
  expect([45, 59.7, 3590, 3900].map(inLanguage('en').duration)).toEqual([
    '45 s',
    '1 min',
    '1 h',
    '1 h 5 min',
  ]);
  expect(inLanguage('ko').duration(3900)).toBe('1시간 5분');
});
