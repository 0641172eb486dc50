import { reportHtml, reportName } from './reportHtml';

const TYPED = 'A<1> & Đỗ';
const context = { name: TYPED, language: 'vi', fontCss: '', noData: 'none', footer: '' };

it('typed text stays text in every kind of block', () => {
  const blocks = [
    {
      kind: 'verdict',
      tone: 'good',
      label: TYPED,
      value: TYPED,
      title: TYPED,
      lines: [TYPED],
      tags: [TYPED],
    },
    { kind: 'stats', stats: [{ label: TYPED, value: TYPED, unit: TYPED, note: TYPED }] },
    { kind: 'ring', fraction: 0.5, color: 'good', value: TYPED, title: TYPED, text: TYPED },
    { kind: 'bars', bars: [{ label: TYPED, value: TYPED, fraction: 1, color: 'good' }] },
    { kind: 'table', head: [TYPED], rows: [[TYPED]] },
    {
      kind: 'chart',
      draw: () => ({ width: 1, height: 1, shapes: [{ kind: 'text', x: 0, y: 0, text: TYPED }] }),
      legend: [{ label: TYPED, color: 'good' }],
    },
    { kind: 'remarks', remarks: [{ title: TYPED, text: TYPED }] },
    { kind: 'text', text: TYPED },
  ];
  const html = reportHtml(
    [{ eyebrow: TYPED, title: TYPED, subtitle: TYPED, sections: [{ title: TYPED, blocks }] }],
    context,
  );
  expect(html).not.toContain('<1>');
  expect(html.split('A&#60;1&#62; &#38; Đỗ')).toHaveLength(27);
});

it('prints the details after everything else, apart', () => {
  const sections = [
    { title: 'Tables', detail: true, blocks: [] },
    { title: 'Notes', blocks: [] },
  ];
  expect(reportHtml([{ sections }], context)).toMatch(/Notes.*<aside>.*Tables/);
});

it('names the file without a character that a path or URI would misread', () => {
  expect(reportName({ title: `../${TYPED} #1`, subtitle: 'Wed, Jan 6 · 9:30' })).toBe(
    'A 1 & Đỗ 1 Wed Jan 6 9 30',
  );
});
