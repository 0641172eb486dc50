import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type AccessibilityActionEvent, type ViewProps } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';

import { clamp } from '@/shared/domain/numbers';

/** A drag is a scrub once it has gone this far sideways, and the page's scroll if it goes this far up or down first. */
const SLOP = 8;

const STEPS: Record<string, number | undefined> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowLeft: -1,
  ArrowUp: 1,
  ArrowDown: -1,
  Home: -Infinity,
  End: Infinity,
};
const OPENERS = ['activate', 'Enter', ' '];
const READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }];

interface Props {
  label: string;
  hint?: string;
  /** The chosen day and its value, for a screen reader. */
  valueText: string;
  count: number;
  index: number;
  indexAt(x: number): number;
  onChoose(index: number): void;
  onOpen(index: number): void;
  children: ReactNode;
}

/** Makes a chart a slider over its days: by finger, mouse, keyboard or screen reader. */
export function DayScrubber({
  label,
  hint,
  valueText,
  count,
  index,
  indexAt,
  onChoose,
  onOpen,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();

  const scrub = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onUpdate(({ x }) => onChoose(indexAt(x)))
    .onEnd(({ x }, lifted) => lifted && onChoose(indexAt(x)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SLOP)
    // In a browser Enter also arrives here, as a tap on the middle of the chart.
    .onEnd(({ x, pointerType }, tapped) => tapped && pointerType !== PointerType.KEY && onOpen(indexAt(x)));

  function obey(command: string): boolean {
    const step = STEPS[command];
    if (step) onChoose(clamp(index + step, 0, count - 1));
    else if (OPENERS.includes(command)) onOpen(index);
    else return false;
    return true;
  }

  const commands = Platform.select<ViewProps>({
    web: { onKeyDown: (event: KeyboardEvent) => obey(event.key) && event.preventDefault() } as ViewProps,
    default: {
      accessibilityRole: 'adjustable',
      accessibilityHint: hint ?? t('readiness.status.chartHint'),
      accessibilityActions: READER_ACTIONS,
      onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) => void obey(nativeEvent.actionName),
    },
  });

  return (
    <GestureDetector gesture={Gesture.Race(scrub, tap)} touchAction="pan-y">
      <View
        accessible
        role="slider"
        tabIndex={0}
        collapsable={false}
        aria-label={label}
        aria-valuemin={1}
        aria-valuemax={count}
        aria-valuenow={index + 1}
        aria-valuetext={valueText}
        {...commands}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
