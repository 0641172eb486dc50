import { expect, type Page } from '@playwright/test';

interface StrapState {
  bpm: number;
  rrMs: number[];
  /** `gone` refuses connections. `silent` keeps the one it has, sends nothing and answers no other. */
  link: 'up' | 'gone' | 'silent';
  radio: 'on' | 'off' | 'refused';
  attempts: number;
}

type StrapWindow = Window & { strap: StrapState & { hangUp(): void } };

/** Runs in the page. It beats on the page's own timers, so it follows Playwright's clock. */
function installStrap(initial: StrapState) {
  const strap = { ...initial, hangUp };
  let timer: number | undefined;
  let beats = 0;

  function beat() {
    if (strap.link !== 'up') return;
    const rr = strap.rrMs.length ? strap.rrMs[beats++ % strap.rrMs.length] : 60_000 / strap.bpm;
    const units = Math.round((rr * 1024) / 1000);
    measurement.value = new DataView(Uint8Array.of(0x16, strap.bpm, units & 0xff, units >> 8).buffer);
    measurement.dispatchEvent(new Event('characteristicvaluechanged'));
  }

  function hangUp() {
    if (timer === undefined) return;
    clearInterval(timer);
    timer = undefined;
    device.dispatchEvent(new Event('gattserverdisconnected'));
  }

  const measurement = Object.assign(new EventTarget(), {
    value: undefined as DataView | undefined,
    async startNotifications() {
      timer = window.setInterval(beat, 1000);
      beat();
    },
  });
  const gatt = {
    async connect() {
      strap.attempts++;
      if (strap.link === 'gone') throw new DOMException('Connection failed.', 'NetworkError');
      if (strap.link === 'silent') await new Promise(() => {});
    },
    disconnect: hangUp,
    getPrimaryService: async () => ({ getCharacteristic: async () => measurement }),
  };
  const device = Object.assign(new EventTarget(), { id: 'strap-1', name: 'Test strap', gatt });
  const bluetooth = {
    getAvailability: async () => strap.radio !== 'off',
    getDevices: async () => [device],
    async requestDevice() {
      if (strap.radio === 'refused') throw new DOMException('Blocked.', 'SecurityError');
      return device;
    },
  };
  Object.defineProperty(navigator, 'bluetooth', { value: bluetooth, configurable: true });
  Object.assign(window, { strap });
}

/** Puts a chest strap in the browser's Web Bluetooth. Call it before the first `goto`. */
export async function fakeStrap(page: Page, { bpm = 150, rrMs = [] as number[] } = {}) {
  const initial: StrapState = { bpm, rrMs, link: 'up', radio: 'on', attempts: 0 };
  await page.addInitScript(installStrap, initial);
  const set = (change: Partial<StrapState>) =>
    page.evaluate((values) => {
      const { strap } = window as unknown as StrapWindow;
      Object.assign(strap, values);
      if (strap.link === 'gone') strap.hangUp();
    }, change);

  return {
    setBpm: (value: number) => set({ bpm: value }),
    /** One interval a beat, in a loop. */
    setRr: (values: number[]) => set({ rrMs: values }),
    setRadio: (radio: StrapState['radio']) => set({ radio }),
    drop: () => set({ link: 'gone' }),
    goSilent: () => set({ link: 'silent' }),
    comeBack: () => set({ link: 'up' }),
    attempts: () => page.evaluate(() => (window as unknown as StrapWindow).strap.attempts),
  };
}

/** Pairs the strap on a screen that has the source picker, and waits for its pulse. */
export async function pairStrap(page: Page) {
  const choice = page.getByRole('radio', { name: 'Chest strap' });
  const find = page.getByRole('button', { name: 'Find a strap' });
  await expect(choice.or(find).first()).toBeVisible();
  if (await choice.isVisible()) await choice.click();
  await find.click();
  await expect(page.getByText(/Connected · \d+ bpm/).filter({ visible: true })).toBeVisible();
}
