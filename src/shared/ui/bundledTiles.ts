import type { ImageSourcePropType } from 'react-native';

let paths: Set<string> | undefined;

/** The tile `z/x/y`, if this build has it. Metro lists the folder when it bundles. */
export function bundledTile(key: string): ImageSourcePropType | undefined {
  const tiles = require.context('../../../assets/tiles', true, /\.png$/);
  paths ??= new Set(tiles.keys());
  const path = `./${key}.png`;
  return paths.has(path) ? tiles<ImageSourcePropType>(path) : undefined;
}
