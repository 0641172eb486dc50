import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';

import { AppText } from '@/shared/ui/AppText';
import type { ColorName } from '@/theme/palette';

interface Props extends TextProps {
  size: number;
  color?: ColorName;
}

/** Text for the black stage, sized by its box to be read from across the mat. */
export function StageText({ size, color = 'onStage', style, ...props }: Props): ReactElement {
  return (
    <AppText
      kind="display"
      centered
      color={color}
      style={[{ fontSize: size, lineHeight: Math.round(size * (size > 80 ? 1.04 : 1.2)) }, style]}
      {...props}
    />
  );
}
