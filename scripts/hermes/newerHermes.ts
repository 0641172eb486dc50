// Only what the app's Hermes, or Expo on top of it, has and the command-line one lacks. Anything else must fail here.
declare const print: (text: string) => void;

function at(this: ArrayLike<unknown>, index: number): unknown {
  return this[index < 0 ? this.length + index : index];
}
for (const { prototype } of [Array, String, Object.getPrototypeOf(Uint8Array)])
  Object.defineProperty(prototype, 'at', { value: at });

Object.assign(globalThis, { global: globalThis, console: { log: print }, performance: { now: Date.now } });

export {};
