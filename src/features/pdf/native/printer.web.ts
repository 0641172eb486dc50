import { fontUrl } from '@/theme/fonts.web';

const FAMILIES = ['Regular', 'Bold'];

export const PRINTER_CSS = FAMILIES.map(
  (family) => `@font-face { font-family: ${family}; src: url(${fontUrl(`Pretendard-${family}`)}); }`,
).join('');

let frame: HTMLIFrameElement | undefined;

/** Opens the browser's print dialog, where "Save as PDF" writes the file. */
export async function printReport(html: string, name: string): Promise<void> {
  frame?.remove();
  const page = Object.assign(document.createElement('iframe'), {
    srcdoc: html,
    title: name,
    ariaHidden: 'true',
    tabIndex: -1,
  });
  page.style.cssText = 'position:fixed;width:0;height:0;border:0';
  frame = page;
  await new Promise((loaded) => {
    page.onload = loaded;
    document.body.append(page);
  });

  const view = page.contentWindow;
  if (!view) throw new Error('The print page did not open.');
  // Offline, the system font prints instead.
  await Promise.allSettled(FAMILIES.map((family) => view.document.fonts.load(`1em ${family}`)));

  // Chrome names the file after the top page.
  const { title } = document;
  document.title = name;
  view.onafterprint = () => {
    document.title = title;
    page.remove();
  };
  view.print();
}
