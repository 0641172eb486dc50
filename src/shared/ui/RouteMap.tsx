import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useFormat } from '@/i18n';
import { fitRoute, routeDrawing, tilesUnder } from '@/shared/presentation/routeDrawing';
import type { Course } from '@/shared/domain/runLegs';
import { radius } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { bundledTile } from './bundledTiles';
import { DrawingView, WithWidth } from './charts/DrawingView';

interface Props {
  course: Course | null;
  /** Says in words what the map shows. It stands in for the map while there is no route. */
  label: string;
  height: number;
}

function Layers({ course, width, height }: { course: Course; width: number; height: number }): ReactElement {
  const { units } = useFormat();
  const tiles = tilesUnder(fitRoute(course.route, { width, height }), bundledTile);
  return (
    <View aria-hidden>
      {tiles.map(({ key, image, left, top, size }) => (
        <Image key={key} source={image} style={[styles.tile, { left, top, width: size, height: size }]} />
      ))}
      <DrawingView drawing={routeDrawing(course, { width, height }, units)} />
    </View>
  );
}

/** A route with its scale bar, as wide as its parent, over whatever tiles the build has. */
export function RouteMap({ course, label, height }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.map, { height, backgroundColor: palette.sunken }]}
    >
      {course ? (
        <WithWidth>{(width) => <Layers course={course} width={width} height={height} />}</WithWidth>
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
