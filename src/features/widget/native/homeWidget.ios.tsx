'use no memo';

import { Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import { cardAt, type WidgetCard, type WidgetPlan } from '../presentation/widgetPlan';
import { name } from './widget.json';

/** The widget extension runs this function's text, so it can use nothing from outside itself but SwiftUI. */
function Layout(card: Partial<WidgetCard>, { colorScheme }: WidgetEnvironment): ReactElement {
  'widget';
  // The gallery's placeholder has no card.
  if (!card.colors) return <Spacer />;
  const colors = card.colors[colorScheme ?? 'light'];
  const line = (text: string | undefined, size: number, color: string, lines: number): ReactElement => (
    <Text
      modifiers={[
        font({ size, weight: 'bold' }),
        foregroundStyle(color),
        lineLimit(lines),
        minimumScaleFactor(0.7),
      ]}
    >
      {text}
    </Text>
  );
  return (
    <VStack
      alignment="leading"
      spacing={2}
      modifiers={[
        frame({ maxWidth: 1000, alignment: 'leading' }),
        containerBackground(colors.ground, 'widget'),
      ]}
    >
      {line(card.heading, 12, colors.secondary, 1)}
      {line(card.advice, 18, colors.ink, card.scoreLabel ? 2 : 4)}
      <Spacer />
      {line(card.score, 36, colors.score, 1)}
      {line(card.scoreLabel, 12, colors.score, 2)}
    </VStack>
  );
}

export async function showOnHomeScreen(plan: WidgetPlan): Promise<void> {
  const now = Date.now();
  const instants = plan.until > now ? [now, plan.until] : [now];
  createWidget(name, Layout).updateTimeline(
    instants.map((at) => ({ date: new Date(at), props: cardAt(plan, at) })),
  );
}
