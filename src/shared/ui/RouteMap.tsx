import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { fitRoute, routeDrawing, tilesUnder } from '@/shared/presentation/routeDrawing';
import type { RoutePoint } from '@/shared/domain/session.types';
import { radius } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { bundledTile } from './bundledTiles';
import { DrawingView, WithWidth } from './charts/DrawingView';

interface Props {
  route: readonly RoutePoint[];
  /** Says in words what the map shows. It stands in for the map while the route is empty. */
  label: string;
  height: number;
}

function Layers({ route, width, height }: Omit<Props, 'label'> & { width: number }): ReactElement {
  const tiles = tilesUnder(fitRoute(route, { width, height }), bundledTile);
  return (
    <View aria-hidden>
      {tiles.map(({ key, image, left, top, size }) => (
        <Image key={key} source={image} style={[styles.tile, { left, top, width: size, height: size }]} />
      ))}
      <DrawingView drawing={routeDrawing(route, { width, height })} />
    </View>
  );
}

/** A route with its scale bar, as wide as its parent, over whatever tiles the build has. */
export function RouteMap({ route, label, height }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.map, { height, backgroundColor: palette.sunken }]}
    >
      {route.length ? (
        <WithWidth>{(width) => <Layers route={route} width={width} height={height} />}</WithWidth>
      ) : (
        <AppText kind="subtitle" centered>
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { justifyContent: 'center', overflow: 'hidden', borderRadius: radius.card },
  // Faded, so that the route and the scale bar stand out in light and dark.
  tile: { position: 'absolute', opacity: 0.45 },
});
