import { palettes } from '@/theme/palette';

/** A4 and its margin, in points. */
export const PAGE = { width: 595, height: 842, margin: 42 };

/** The width between the margins, in CSS pixels. */
export const CONTENT_WIDTH = Math.floor(((PAGE.width - 2 * PAGE.margin) * 96) / 72);

const { ink, secondary, hairline, accent } = palettes.light;

// Space only ever stands above an element, so nothing can spill onto a blank last page. The "made with" line is
// in the header for the same reason.
export const PAGE_CSS = `
@page { size: A4; margin: ${PAGE.margin}pt; }
* { margin: 0; box-sizing: border-box; }
body { font: 12.5px/1.45 Regular, sans-serif; color: ${ink}; word-break: keep-all; overflow-wrap: break-word; }
h1, h2, h3, b, strong, td + td { font-family: Bold, sans-serif; font-weight: normal; }
h1 { font-size: 26px; line-height: 1.25; }
h2 { font-size: 15px; border-bottom: 1px solid ${hairline}; padding-bottom: 3px; break-after: avoid; }
h3 { font-size: 56px; line-height: 1; }
strong { font-size: 19px; }
small, figcaption, th { font-size: 11px; font-weight: normal; color: ${secondary}; }
small { display: block; white-space: pre-line; }
p { white-space: pre-wrap; }
svg { max-width: 100%; vertical-align: middle; }
header { border-bottom: 3px solid ${accent}; padding-bottom: 8px; }
header b { color: ${accent}; font-size: 11px; letter-spacing: 0.6px; text-transform: uppercase; }
section { margin-top: 16px; break-inside: avoid; }
section.long { break-inside: auto; }
section > * + * { margin-top: 8px; }
aside, article + article { break-before: page; }
.verdict { display: flex; align-items: center; gap: 24px; border: 2px solid; border-radius: 8px; padding: 12px 16px; }
.verdict > * { flex: none; }
.verdict > :nth-child(2) { flex: 1; }
.stats { display: grid; grid-template-columns: repeat(4, 1fr); gap: 10px; }
.ring { display: flex; align-items: center; gap: 16px; }
.ring svg { flex: none; }
.remark { border-left: 3px solid; padding-left: 8px; white-space: normal; }
.remark b { display: block; }
table { width: 100%; table-layout: fixed; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: 3px 0 3px 8px; text-align: right; }
th:first-child, td:first-child { width: 30%; padding-left: 0; text-align: left; }
td { border-top: 1px solid ${hairline}; }
.bars td { border: 0; }
.bars td:nth-child(2) { width: 52%; }
figcaption span { margin-right: 14px; }
`;
