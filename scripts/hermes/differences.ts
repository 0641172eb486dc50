/** The engines' `exp` and `sin` differ in the last bit, which can move a 32-bit float by one step. */
const TOLERANCE = 1e-6;

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** Each place where two JSON values differ. */
export function differences(node: unknown, hermes: unknown, path: string): string[] {
  if (isRecord(node) && isRecord(hermes))
    return Object.keys({ ...node, ...hermes }).flatMap((key) =>
      differences(node[key], hermes[key], `${path}.${key}`),
    );
  const isSame =
    typeof node === 'number' && typeof hermes === 'number'
      ? Math.abs(node - hermes) <= (Number.isInteger(node) ? 0 : TOLERANCE * Math.max(1, Math.abs(node)))
      : node === hermes;
  return isSame ? [] : [`${path}: ${JSON.stringify(node)} in Node, ${JSON.stringify(hermes)} in Hermes`];
}
