// Only what the app's Hermes, or Expo on top of it, has and the command-line one lacks. Anything else must fail here.
declare const print: (text: string) => void;

function at(this: ArrayLike<unknown>, index: number): unknown {
  return this[index < 0 ? this.length + index : index];
}
for (const { prototype } of [Array, String, Object.getPrototypeOf(Uint8Array)])
  Object.defineProperty(prototype, 'at', { value: at });

function TextEncoder(): object {
  return {
    encode: (text: string) =>
      Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0)),
  };
}

function TextDecoder(): object {
  const escaped = (byte: number): string => `%${byte.toString(16).padStart(2, '0')}`;
  return { decode: (bytes = new Uint8Array()) => decodeURIComponent(Array.from(bytes, escaped).join('')) };
}

Object.assign(globalThis, {
  TextEncoder,
  TextDecoder,
  global: globalThis,
  console: { log: print },
  performance: { now: Date.now },
});

export {};
