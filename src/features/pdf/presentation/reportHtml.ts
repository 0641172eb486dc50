import { svgAttributes, type Drawing, type Shape } from '@/shared/presentation/charts/drawing';
import { legendSwatch } from '@/shared/presentation/charts/marker';
import { ringDrawing } from '@/shared/presentation/charts/ring';
import type { Report, ReportBlock, ReportSection } from '@/shared/presentation/report.types';
import { palettes, type ColorName } from '@/theme/palette';

import { CONTENT_WIDTH, PAGE_CSS } from './page';

export interface PrintContext {
  /** The document's title. */
  name: string;
  language: string;
  /** Supplies the families `Regular` and `Bold`, or styles the system font in their place. */
  fontCss: string;
  noData: string;
  footer: string;
}

const palette = palettes.light;
const VERDICT_CHART_WIDTH = 180;
const FONT = { regular: 'Regular, sans-serif', bold: 'Bold, sans-serif' };

const escape = (text: string | number): string =>
  String(text).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
const each = <T>(items: readonly T[], html: (item: T) => string): string => items.map(html).join('');
const tag = (name: string, text: string | undefined, color?: ColorName): string =>
  text ? `<${name}${color ? ` style="color:${palette[color]}"` : ''}>${escape(text)}</${name}>` : '';

function shapeSvg(shape: Shape): string {
  const attributes = Object.entries(svgAttributes(shape, palette, FONT)).map(([name, value]) =>
    value === undefined ? '' : ` ${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${escape(value)}"`,
  );
  return `<${shape.kind}${attributes.join('')}>${shape.kind === 'text' ? escape(shape.text) : ''}</${shape.kind}>`;
}

const svg = ({ width, height, shapes }: Drawing): string =>
  `<svg width="${width}" viewBox="0 0 ${width} ${height}">${each(shapes, shapeSvg)}</svg>`;

// Bars are SVG, because iOS prints no CSS background.
function barSvg(fraction: number, fill: ColorName): string {
  const [width, height] = [CONTENT_WIDTH / 2, 8];
  const track: Shape = { kind: 'rect', x: 0, y: 0, width, height, rx: 4, fill: 'sunken' };
  return svg({ width, height, shapes: [track, { ...track, width: width * fraction, fill }] });
}

function blockHtml(block: ReportBlock, noData: string): string {
  switch (block.kind) {
    case 'verdict': {
      const { label, value, title, tone, lines, tags, chart } = block;
      const meaning = `${tag('strong', title, tone)}${each(lines, (line) => tag('p', line))}${tag('b', tags.join(' · '))}`;
      return `<div class="verdict" style="border-color:${palette[tone]}"><div>${tag('small', label)}${tag('h3', value)}</div><div>${meaning}</div>${chart ? svg(chart.draw(VERDICT_CHART_WIDTH)) : ''}</div>`;
    }
    case 'stats':
      return `<div class="stats">${each(block.stats, ({ label, value, unit, note, color }) => {
        const figure =
          value === null
            ? tag('b', noData, 'secondary')
            : `${tag('strong', value, color)} ${escape(unit ?? '')}`;
        return `<div>${tag('small', label)}${figure}${tag('small', note)}</div>`;
      })}</div>`;
    case 'ring': {
      const ring = ringDrawing(block.fraction, block.color, 84);
      ring.shapes.push({
        kind: 'text',
        x: 42,
        y: 49,
        text: block.value,
        size: 19,
        bold: true,
        anchor: 'middle',
        fill: 'ink',
      });
      return `<div class="ring">${svg(ring)}<div>${tag('strong', block.title, block.color)}${tag('p', block.text)}</div></div>`;
    }
    case 'bars':
      return `<table class="bars">${each(block.bars, ({ label, value, fraction, color }) => `<tr>${tag('td', label)}<td>${barSvg(fraction, color)}</td>${tag('td', value)}</tr>`)}</table>`;
    case 'table': {
      const row = (name: string, cells: string[]): string =>
        `<tr>${each(cells, (cell) => tag(name, cell || ' '))}</tr>`;
      return `<table><thead>${row('th', block.head)}</thead>${each(block.rows, (cells) => row('td', cells))}</table>`;
    }
    case 'chart':
      return `<figure>${svg(block.draw(CONTENT_WIDTH))}<figcaption>${each(block.legend ?? [], (item) => `<span>${svg(legendSwatch(item))}${escape(item.label)}</span>`)}</figcaption></figure>`;
    case 'remarks':
      return each(
        block.remarks,
        ({ title, text, tone = 'info' }) =>
          `<p class="remark" style="border-color:${palette[tone]}">${tag('b', title)} ${escape(text)}</p>`,
      );
    case 'text':
      return tag(block.small ? 'small' : 'p', block.text);
  }
}

function articleHtml(report: Report, { noData, footer }: PrintContext): string {
  const leading = report.sections.filter(({ detail }) => !detail);
  const details = report.sections.filter(({ detail }) => detail);
  const sectionHtml = ({ title, blocks }: ReportSection): string => {
    const long = blocks.some(
      (block) =>
        (block.kind === 'table' && block.rows.length > 12) ||
        (block.kind === 'bars' && block.bars.length > 12),
    );
    return `<section${long ? ' class="long"' : ''}>${tag('h2', title)}${each(blocks, (block) => blockHtml(block, noData))}</section>`;
  };
  const appendix = details.length > 0 ? `<aside>${each(details, sectionHtml)}</aside>` : '';
  const sections = each(leading, sectionHtml) + appendix;
  const header = `<header>${tag('b', report.eyebrow)}${tag('h1', report.title)}${tag('p', report.subtitle)}${tag('small', footer)}</header>`;
  return `<article>${header}${sections}</article>`;
}

/** The one template behind every PDF. Each report begins a page, and all text in it is escaped here. */
export function reportHtml(reports: Report[], context: PrintContext): string {
  const { name, language, fontCss } = context;
  return `<!doctype html><html lang="${language}"><head><meta charset="utf-8">${tag('title', name)}<style>${fontCss}${PAGE_CSS}</style></head><body>${each(reports, (report) => articleHtml(report, context))}</body></html>`;
}

/** What the file is called, without anything that a file system refuses. */
export const reportName = ({ title, subtitle }: Pick<Report, 'title' | 'subtitle'>): string =>
  [...`${title} ${subtitle}`.replace(/[\\/:*?"<>|#%·,.\s]+/g, ' ').trim()].slice(0, 60).join('').trim();
