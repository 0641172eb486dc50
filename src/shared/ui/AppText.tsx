import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/theme/palette';
import { typography, type TextKind } from '@/theme/typography';
import { usePalette } from '@/theme/usePalette';

interface Props extends TextProps {
  kind?: TextKind;
  color?: ColorName;
  centered?: boolean;
}

const COLOR_OF: Partial<Record<TextKind, ColorName>> = {
  eyebrow: 'accent',
  subtitle: 'secondary',
  caption: 'secondary',
};
// Figures are already large, and would leave their box at the biggest system text sizes.
const SCALE_CAP: Partial<Record<TextKind, number>> = { display: 1, figure: 1.4, title: 1.5 };
const HEADING_LEVEL: Partial<Record<TextKind, number>> = { title: 1, heading: 2 };

export function AppText({ kind = 'body', color, centered, style, ...props }: Props): ReactElement {
  const palette = usePalette();
  const level = HEADING_LEVEL[kind];
  return (
    <Text
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={SCALE_CAP[kind] ?? 2}
      lineBreakStrategyIOS="hangul-word"
      style={[
        typography[kind],
        { color: palette[color ?? COLOR_OF[kind] ?? 'ink'] },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
