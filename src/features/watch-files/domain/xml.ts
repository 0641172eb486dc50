import { XMLParser } from 'fast-xml-parser';

/** An element by the lower-case names of its children and attributes, without their prefixes. */
export type Node = string | undefined | Node[] | { [name: string]: Node };

/** Every element at the end of a path. */
export const all = (node: Node, ...path: string[]): Node[] =>
  path.reduce<Node[]>(
    (nodes, name) =>
      nodes.flatMap((each) => (typeof each === 'object' && !Array.isArray(each) && each[name]) || []),
    [node],
  );

export function text(node: Node, ...path: string[]): string {
  const [found] = all(node, ...path);
  return typeof found === 'string' ? found : found ? text(found, '#text') : '';
}

/** Some apps write the decimal comma of the phone's language. */
export const number = (node: Node, ...path: string[]): number =>
  Number(text(node, ...path).replace(',', '.') || NaN);

const lowerCase = (name: string): string => name.toLowerCase();

export const parse = (xml: string): Node =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    parseTagValue: false,
    processEntities: false,
    // Otherwise it spells out the path of every element.
    jPath: false,
    transformTagName: lowerCase,
    transformAttributeName: lowerCase,
  }).parse(xml);

const POINTS_A_PIECE = 250;

/**
 * Takes a file's track points out in pieces, and leaves `<piece>n</piece>` for each. Parsed whole, a long run would
 * hold the screen still for seconds on a phone.
 */
export function cutPoints(xml: string): { outline: string; pieces: string[] } {
  const [outline, pieces]: string[][] = [[], []];
  let [kept, start, end, count] = [0, 0, 0, 0];
  let openedAt: number | undefined;

  function cut(): void {
    if (!count) return;
    outline.push(xml.slice(kept, start), `<piece>${pieces.push(xml.slice(start, end)) - 1}</piece>`);
    [kept, count] = [end, 0];
  }

  const tags = /<(\/?)(?:\w+:)?(?:trackpoint|trkpt)(?:\s[^<>]*)?>/gi;
  for (let tag = tags.exec(xml); tag; tag = tags.exec(xml)) {
    if (!tag[1]) openedAt = tag.index;
    else if (openedAt !== undefined) {
      if (count === POINTS_A_PIECE || xml.slice(end, openedAt).trim()) cut();
      if (!count++) start = openedAt;
      [end, openedAt] = [tags.lastIndex, undefined];
    }
  }
  cut();
  return { outline: outline.join('') + xml.slice(kept), pieces };
}
