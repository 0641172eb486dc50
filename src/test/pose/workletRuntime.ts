import { createContext, runInContext } from 'node:vm';

/**
 * Stands in for a worklet runtime: a separate global object, on which a worklet is rebuilt from the code and the
 * captured values that Babel stored. Anything not captured, not yet defined or not a worklet throws, as on a phone.
 * `shared` says which values pass by reference, as native objects do.
 */
export function createWorkletRuntime(shared: (value: unknown) => boolean) {
  const context = createContext({ performance });
  const originals = new WeakMap();

  function copy(value: unknown): unknown {
    if (shared(value)) return value;
    if (typeof value === 'function') {
      const { __initData, __closure } = value as { __initData?: { code: string }; __closure?: object };
      if (__initData)
        return runInContext(`(${__initData.code})`, context).bind({ __closure: copy(__closure) });
      const remote = () => {
        throw new Error(`${value.name} is not a worklet.`);
      };
      originals.set(remote, value);
      return remote;
    }
    if (Array.isArray(value)) return value.map(copy);
    if (value === null || typeof value !== 'object') return value;
    return Object.freeze(Object.fromEntries(Object.entries(value).map(([key, item]) => [key, copy(item)])));
  }

  return { copy, originalOf: (remote: object) => originals.get(remote) };
}
