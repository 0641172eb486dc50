import { createContext, use, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

import { space } from '@/theme/metrics';

type Reveal = (part: View) => void;

const RevealContext = createContext<Reveal | null>(null);

/** Scrolls a part of the screen or sheet into view. Of one that is too tall, it shows the end. */
export const useReveal = (): Reveal | null => use(RevealContext);

/** The scrolling body of a screen or a sheet. */
export function Scroller({
  contentStyle,
  children,
}: {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewHeight = useRef(0);

  const reveal: Reveal = (part) => {
    if (!content.current) return;
    part.measureLayout(content.current, (_left, top, _width, height) => {
      const y = Math.max(0, top - space.xxl, top + height + space.xl - viewHeight.current);
      scroller.current?.scrollTo({ y, animated: false });
    });
  };

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => (viewHeight.current = nativeEvent.layout.height)}
    >
      <View ref={content} collapsable={false} style={contentStyle}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
