import { MAIN_PROTOCOL } from '@/shared/domain/protocol';
import type { Quantity } from '@/shared/domain/units';
import { NO_VALUE } from '@/shared/presentation/clockText';
import type { KickTest } from '@/shared/domain/kickTest.types';
import { sum } from '@/shared/domain/numbers';
import type { Remark, ReportBlock, Stat } from '@/shared/presentation/report.types';

import { isMinor } from '../domain/buildKickTest';
import { comparisonsOf, type References } from '../domain/comparison';
import { overall, type SetFigure } from '../domain/metrics';
import { totalDrawing } from './charts';
import type { Wording } from './wording.types';

/** How each of the camera's figures is named and printed. Watts are the same everywhere. */
const SET_FIGURES: Record<
  SetFigure,
  { name: 'velocity' | 'power' | 'height'; quantity?: Quantity; digits: number }
> = {
  avgVelocityMs: { name: 'velocity', quantity: 'kickSpeed', digits: 1 },
  avgPowerW: { name: 'power', digits: 0 },
  impactHeightCm: { name: 'height', quantity: 'length', digits: 0 },
};

export const FIGURE_KEYS = Object.keys(SET_FIGURES) as SetFigure[];

export function figureWording(figure: SetFigure, { t, format }: Wording) {
  const { name, quantity, digits } = SET_FIGURES[figure];
  return {
    name,
    label: t(`kickTest.figure.${name}`),
    unit: quantity ? format.unit(quantity).symbol : 'W',
    print: (value: number): string =>
      quantity ? format.amount(quantity, value, digits) : format.number(value, digits),
  };
}

const VERDICT_TONES = { better: 'good', same: 'info', worse: 'fair' } as const;

function cameraStat({ sets, body }: KickTest, figure: SetFigure, { t, format }: Wording): Stat {
  const { name, label, unit, print } = figureWording(figure, { t, format });
  const value = overall(sets, figure);
  if (value === null) {
    const doubt = sets.find((set) => set[figure] === null && set.doubt)?.doubt;
    return { label, value, note: t(doubt ? `measuring.doubt.${doubt}` : 'kickTest.withheld.noKicks') };
  }
  const note = t(`kickTest.note.${name}`, { perKg: format.number(value / body.weightKg, 1) });
  return { label, value: print(value), unit, note };
}

function countStats({ sets, fatigueIndexPct, asymmetryPct }: KickTest, { t, format }: Wording): Stat[] {
  const share = (label: string, pct: number | null, note: string): Stat =>
    pct === null
      ? { label, value: null, note: t('kickTest.withheld.noKicks') }
      : { label, value: format.percent(pct, 1), note };
  const legs = { left: sum(sets.map((set) => set.leftKicks)), right: sum(sets.map((set) => set.rightKicks)) };
  return [
    ...(sets.length > 1
      ? [share(t('kickTest.figure.fatigue'), fatigueIndexPct, t('kickTest.note.fatigue'))]
      : []),
    share(t('kickTest.figure.asymmetry'), asymmetryPct, t('kickTest.note.asymmetry', legs)),
  ];
}

function pulseStats(test: KickTest, { t, format }: Wording): Stat[] {
  const noRecovery = test.kcal === null ? 'noPulse' : 'noFreshPulse';
  const noVo2 = isMinor(test) ? 'minor' : test.hrRecovery === null ? noRecovery : 'flagged';
  const figures = [
    { name: 'recovery', value: test.hrRecovery, unit: 'bpm', why: noRecovery },
    { name: 'vo2', value: test.vo2Est, unit: 'ml/kg/min', why: noVo2 },
    { name: 'calories', value: test.kcal, unit: 'kcal', why: 'noPulse' },
  ] as const;
  const measures = {
    recovery: test.protocol.recoveryMs > 0,
    vo2: test.protocol.id === MAIN_PROTOCOL.id,
    calories: true,
  };
  return figures
    .filter(({ name }) => measures[name])
    .map(({ name, value, unit, why }) => ({
      label: t(`kickTest.figure.${name}`),
      value: value === null ? null : format.number(value),
      unit,
      note:
        value === null
          ? t(`kickTest.withheld.${why}`)
          : t(`kickTest.note.${name}`, {
              from: test.hrEndSet3 ?? NO_VALUE,
              to: test.hrEndRest3 ?? NO_VALUE,
              seconds: test.protocol.recoveryMs / 1000,
            }),
    }));
}

function verdicts(test: KickTest, references: References, { t, format }: Wording): Remark[] {
  if (test.flagged) return [{ tone: 'fair', title: t('common.flagged'), text: t('kickTest.note.flagged') }];
  const own: Remark[] =
    references.baseline?.id === test.id ? [{ text: t('kickTest.result.baselineChosen') }] : [];
  const changes = comparisonsOf(test, references).flatMap(({ kind, change }, index, [first]): Remark[] => {
    const repeats = index > 0 && change?.verdict === 'same' && first.change?.verdict === 'same';
    if (!change || repeats) return [];
    const { verdict, pct } = change;
    const amount = verdict === 'same' ? t('kickTest.compare.same') : signedPercent(pct, format);
    return [
      { tone: VERDICT_TONES[verdict], text: t(`kickTest.compare.against.${kind}`, { change: amount }) },
    ];
  });
  return [...own, ...changes];
}

export const signedPercent = (pct: number, format: Wording['format']): string =>
  (pct > 0 ? '+' : pct < 0 ? '−' : '') + format.percent(Math.abs(pct), 1);

/** The total, how it compares, and each of the test's figures or the reason that it is withheld. */
export function headlineBlocks(test: KickTest, references: References, words: Wording): ReportBlock[] {
  const remarks = verdicts(test, references, words);
  return [
    {
      kind: 'chart',
      label: `${words.t('kickTest.figure.totalKicks')}: ${test.totalKicks}`,
      draw: (width) => totalDrawing(test, words, width),
    },
    ...(remarks.length > 0 ? [{ kind: 'remarks' as const, remarks }] : []),
    {
      kind: 'stats',
      stats: [
        ...countStats(test, words),
        ...FIGURE_KEYS.map((figure) => cameraStat(test, figure, words)),
        ...pulseStats(test, words),
      ],
    },
  ];
}
