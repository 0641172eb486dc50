import type { KickTest, KickTestSummary } from '@/shared/domain/kickTest.types';
import { sum } from '@/shared/domain/numbers';
import { MAIN_PROTOCOL } from '@/shared/domain/protocol';
import { joined } from '@/shared/presentation/joined';
import type { Verdict } from '@/shared/presentation/report.types';

import { bandOf } from '../domain/bands';
import { canBeBaseline, leadOf, type Standing } from '../domain/comparison';
import { cameraCount } from '../domain/metrics';
import { flagOf } from '../domain/trackingQuality';
import { setBarsDrawing } from './charts';
import { changeText, setName } from './metricWording';
import type { Wording } from './wording.types';

type Judgement = Pick<Verdict, 'tone' | 'title' | 'lines' | 'triumph'>;

const TONES = { better: 'good', same: 'info', worse: 'fair' } as const;

/** The camera is the usual source, and goes without saying. */
export const sourceMark = ({ source }: KickTestSummary, { t }: Wording): string =>
  source === 'camera' ? '' : t(`kickTest.source.${source}`);

function flagLines({ sets }: KickTest, words: Wording): string[] {
  return (['lost', 'slow'] as const).flatMap((cause) => {
    const flagged = sets.filter((set) => set.flagged && (flagOf(set) ?? 'lost') === cause);
    if (flagged.length === 0) return [];
    return words.t(`kickTest.verdict.${cause}`, {
      sets: flagged.map((set) => setName(sets.indexOf(set), words)).join(', '),
      fps: Math.floor(Math.min(...flagged.map(({ fps, slowestFps = fps }) => slowestFps))),
    });
  });
}

function unsound(test: KickTest, words: Wording): Judgement {
  const { t } = words;
  const setsRetest = test.athleteId === null && test.protocol.id === MAIN_PROTOCOL.id;
  const consequence = t(`kickTest.verdict.${setsRetest ? 'notBaselineOrRetest' : 'notBaseline'}`);
  const title = test.flagged
    ? t('common.flagged')
    : t(`kickTest.verdict.${test.totalKicks ? 'incomplete' : 'none'}`);
  return { tone: 'fair', title, lines: [...flagLines(test, words), consequence] };
}

function judge({ comparisons, baseline, best }: Standing, words: Wording): Judgement {
  const { t } = words;
  const lines = comparisons.map(({ kind, change, reference }) => {
    const against = t(`kickTest.compare.against.${kind}`, { change: changeText(change, words) });
    return `${against} (${joined([reference.totalKicks, sourceMark(reference, words)])})`;
  });
  if (baseline === 'this') lines.push(t('kickTest.result.baselineChosen'));
  if (baseline === 'later') lines.push(t('kickTest.verdict.laterBaseline'));
  if (baseline === 'none') lines.push(t('kickTest.verdict.onceSaved'));

  if (best) return { tone: 'good', triumph: true, title: t(`kickTest.verdict.best.${best}`), lines };
  const lead = leadOf(comparisons);
  if (!lead) return { tone: 'info', title: t('kickTest.verdict.first'), lines };
  const { kind, change } = lead;
  const { verdict } = change;
  return {
    tone: TONES[verdict],
    title: t(verdict === 'worse' ? `kickTest.verdict.worse.${kind}` : `kickTest.verdict.${verdict}`),
    lines,
  };
}

/** The total, and what it means. `standing` is null until the subject's other tests are read. */
export function verdictOf(test: KickTest, standing: Standing | null, words: Wording): Verdict {
  const { t } = words;
  const pending: Judgement = { tone: 'info', lines: [] };
  const judgement = !canBeBaseline(test) ? unsound(test, words) : standing ? judge(standing, words) : pending;
  const band = bandOf(test);
  const corrected = test.source !== 'hand' && test.sets.some((set) => set.kicks !== cameraCount(set));
  return {
    kind: 'verdict',
    label: t('kickTest.figure.totalKicks'),
    value: String(test.totalKicks),
    ...judgement,
    tags: [
      band ? t('kickTest.verdict.band', { band: t(`kickTest.band.${band}`) }) : '',
      sourceMark(test, words),
      corrected ? t('kickTest.result.cameraCounted', { n: sum(test.sets.map(cameraCount)) }) : '',
    ].filter(Boolean),
    chart:
      test.sets.length > 1
        ? {
            label: test.sets.map(({ kicks }, set) => `${setName(set, words)}: ${kicks}`).join(', '),
            draw: (width) => setBarsDrawing(test, judgement.tone, words, width),
          }
        : undefined,
  };
}
