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

it('writes dates as the region does, in the chosen language', () => {
  const dateIn = (language, region) =>
    formatFor(language, { region, units: 'metric' }).day('2027-01-02', 'date');
  expect([dateIn('en', 'GB'), dateIn('en', 'US'), dateIn('fr', 'US')]).toEqual([
    '2 Jan 2027',
    'Jan 2, 2027',
    '2 janv. 2027',
  ]);
});

it('shows stored metric values in either system', () => {
  const figures = (units) => {
    const format = formatFor('en', { region: 'US', units });
    return [format.measure('weight', 72.5), format.stature(175.26), format.measure('distance', 5000, 2)];
  };
  expect(figures('metric')).toEqual(['72.5 kg', '175.26 cm', '5.00 km']);
  expect(figures('imperial')).toEqual(['159.8 lb', '5 ft 9 in', '3.11 mi']);
});

it("rounds a half up, even where the engine's formatter would round it to even", () => {
  const { NumberFormat } = Intl;
  const halfEven = jest
    .spyOn(Intl, 'NumberFormat')
    .mockImplementation(
      (locale, options) => new NumberFormat(locale, { ...options, roundingMode: 'halfEven' }),
    );
  const format = formatFor('en', { region: 'NZ', units: 'metric' });
  expect([format.number(72.5), format.signed(-0.25, 1), format.percent(12.5), format.typed(0.125)]).toEqual([
    '73',
    '−0.3',
    '13%',
    '0.13',
  ]);
  halfEven.mockRestore();
});
