import { useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path, Rect, Text } from 'react-native-svg';

import { svgAttributes, type Drawing } from '@/shared/presentation/charts/drawing';
import { font } from '@/theme/fonts';
import { usePalette } from '@/theme/usePalette';

const ELEMENTS = { path: Path, line: Line, rect: Rect, circle: Circle };

/** Paints a drawing. It is silent to a screen reader, so whatever holds it gives the label. */
export function DrawingView({ drawing: { width, height, shapes } }: { drawing: Drawing }): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        {shapes.map((shape, index) => {
          const attributes = svgAttributes(shape, palette, font);
          if (shape.kind === 'text')
            return (
              <Text key={index} {...attributes}>
                {shape.text}
              </Text>
            );
          const Element = ELEMENTS[shape.kind];
          return <Element key={index} {...attributes} />;
        })}
      </Svg>
    </View>
  );
}

/** Gives its children the width that it was given, before the first paint. */
export function WithWidth({ children }: { children(width: number): ReactNode }): ReactElement {
  const box = useRef<View>(null);
  const [width, setWidth] = useState(0);
  // A hidden screen measures 0, which must not make it draw again when it returns.
  const keep = (measured: number): void => setWidth((known) => Math.floor(measured) || known);
  useLayoutEffect(() => keep(box.current?.getBoundingClientRect?.().width ?? 0), []);
  return (
    <View ref={box} onLayout={({ nativeEvent }) => keep(nativeEvent.layout.width)}>
      {width > 0 && children(width)}
    </View>
  );
}

/** A drawing as wide as its parent. `label` says in words what it shows. */
export function Chart({ label, draw }: { label: string; draw(width: number): Drawing }): ReactElement {
  return (
    <View accessible role="img" aria-label={label}>
      <WithWidth>{(width) => <DrawingView drawing={draw(width)} />}</WithWidth>
    </View>
  );
}
