import { expect, type Page } from '@playwright/test';

export interface Printed {
  text: string;
  /** The pages as Chromium prints them. */
  pdf: Buffer;
}

/** Presses the export button, and takes the document that the app hands to the browser's print dialog. */
export async function exportPdf(page: Page, label = 'Export PDF'): Promise<Printed> {
  const printed = page.evaluate(
    () =>
      new Promise<string>((resolve) => {
        const capture = ({ target }: Event) => {
          const view = target instanceof HTMLIFrameElement && target.contentWindow;
          if (!view) return;
          view.print = () => {
            resolve(`<!doctype html>${view.document.documentElement.outerHTML}`);
            view.dispatchEvent(new Event('afterprint'));
          };
        };
        document.addEventListener('load', capture, { capture: true });
      }),
  );
  await page.getByRole('button', { name: label }).click();
  const body = await printed;

  const paper = await page.context().newPage();
  const url = new URL('/printed', page.url()).href;
  await paper.route(url, (route) => route.fulfill({ contentType: 'text/html', body }));
  await paper.goto(url);
  await paper.evaluate(() => document.fonts.ready);
  await expect(paper.locator('h1').first()).toBeVisible();
  const result = {
    text: await paper.locator('body').innerText(),
    pdf: await paper.pdf({ preferCSSPageSize: true }),
  };
  await paper.close();
  return result;
}
