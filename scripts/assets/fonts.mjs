import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';

const from = 'node_modules/pretendard/dist';
const to = 'assets/generated/fonts';

const range = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, i) => String.fromCodePoint(first + i));
// Latin with Vietnamese, punctuation, subscripts, arrows and mathematical signs.
const LATIN = [...range(0x20, 0x36f), ...range(0x1e00, 0x1eff), ...range(0x2000, 0x22ff)].join('');

mkdirSync(to, { recursive: true });
for (const weight of ['Regular', 'Bold', 'ExtraBold']) {
  const name = `Pretendard-${weight}`;
  copyFileSync(`${from}/public/static/${name}.otf`, `${to}/${name}.otf`);
  // A browser starts on the small Latin cut, and fetches the whole font only when it has other text to draw.
  copyFileSync(`${from}/web/static/woff2/${name}.woff2`, `${to}/${name}.woff2`);
  const latin = await subsetFont(readFileSync(`${to}/${name}.otf`), LATIN, { targetFormat: 'woff2' });
  writeFileSync(`${to}/${name}-Latin.woff2`, latin);
}
