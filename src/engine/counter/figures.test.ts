import { withFigures } from './figures';

const BODY = { heightCm: 180, weightKg: 70, legLengthCm: 100 };
const USUAL = { peak: 10, sustained: 8 };

function middleOfSet(speed) {
  const kicks = Array.from({ length: 11 }, (_, i) => ({
    kick: {
      t: 600 * i,
      leg: 'left',
      tooLow: false,
      velocityMs: null,
      heightCm: null,
      powerW: null,
      doubt: null,
    },
    measurement: {
      speed: i === 5 ? speed : USUAL,
      height: 1.2,
      riseMs: 250,
      doubt: null,
      legPx: 200,
      standingY: 400,
    },
  }));
  return withFigures(kicks, BODY)[5];
}

test('a fast kick keeps its own peak', () => {
  expect(middleOfSet({ peak: 15, sustained: 9 })).toMatchObject({ velocityMs: 15, doubt: null });
});

test('a spike is read again from its sustained speed', () => {
  expect(middleOfSet({ peak: 20, sustained: 9 })).toMatchObject({ velocityMs: 11.25, doubt: null });
});

test('a spike that lasts is withheld', () => {
  expect(middleOfSet({ peak: 20, sustained: 16 })).toMatchObject({ velocityMs: null, doubt: 'lostFoot' });
});
