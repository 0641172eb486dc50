import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Text that leaves the window or is cut off, and controls too small for a thumb. */
export function layoutFaults(page: Page) {
  return page.evaluate(() => {
    const faults: string[] = [];
    const inFront = (element: Element) =>
      element.checkVisibility() && !element.closest('[aria-hidden="true"]');
    const name = (element: Element) => (element.ariaLabel ?? element.textContent ?? '').slice(0, 40);

    for (const control of document.querySelectorAll(
      'button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=tab], [role=link]',
    )) {
      const { offsetWidth: width, offsetHeight: height } = control as HTMLElement;
      if (inFront(control) && Math.min(width, height) < 48)
        faults.push(`small target ${width}×${height}: ${name(control)}`);
    }

    const scrollsSideways = (element: Element | null): boolean =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    for (const text of document.querySelectorAll('[dir=auto]')) {
      if (!inFront(text) || text.matches('input, textarea') || scrollsSideways(text)) continue;
      const { left, right } = text.getBoundingClientRect();
      if (left < -1 || right > innerWidth + 1 || text.scrollWidth > text.clientWidth + 1)
        faults.push(`overflow: ${name(text)}`);
    }
    return faults;
  });
}

/** Nothing serious for axe, nothing overflowing, and every target 48 px. The page's clock must be running. */
export async function expectSoundScreen(page: Page) {
  // A sheet that is still fading in has too little contrast, so a finding must last to count.
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 160)} ${failureSummary}`),
      );
    expect([...serious, ...(await layoutFaults(page))]).toEqual([]);
  }).toPass({ timeout: 20_000 });
}
