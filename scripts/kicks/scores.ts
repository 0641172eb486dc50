/** The figures last reached, as the scorer prints them. Lower them when the counter improves. */
export const RECORDED = {
  sets: { countPct: 0, worstCountPct: 0, wrongLegPct: 0, velocityPct: 3.3, heightCm: 2.5 },
  clips: { missed: 0, extra: 0, 'wrong leg': 0 },
};

/** What is wrong with the scorer's closing line: each figure that is absent, or worse than the recorded one. */
export function setbacks(output: string, recorded: Record<string, number>): string[] {
  const summary = output.trim().split('\n').pop() ?? '';
  return Object.entries(recorded).flatMap(([name, best]) => {
    const figure = new RegExp(`\\b${name} ([\\d.]+)`).exec(summary)?.[1];
    if (figure === undefined) return `the scorer printed no ${name}`;
    return Number(figure) > best ? `${name} is ${figure}, worse than the recorded ${best}` : [];
  });
}
