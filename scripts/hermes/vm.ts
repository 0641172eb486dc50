// What the worklet stand-in takes from `node:vm`. A release evaluates each worklet's stored code just so.
export const createContext = (): null => null;

export const runInContext = (code: string): unknown => (0, eval)(code);
