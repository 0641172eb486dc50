// The library calls these components as plain functions, where the compiler's hooks would throw.
'use no memo';

import type { ReactElement } from 'react';
import {
  FlexWidget,
  requestWidgetUpdate,
  TextWidget,
  type HexColor,
  type WidgetRepresentation,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';

import { i18n } from '@/i18n';
import { definePreference, loadPreferences } from '@/infrastructure/preferences';
import { space } from '@/theme/metrics';

import { cardAt, emptyPlan, type Scheme, type WidgetCard, type WidgetPlan } from '../presentation/widgetPlan';
import { name } from './widget.json';

const storedPlan = definePreference<WidgetPlan | null>('widget.plan', null);

function layout({ heading, advice, score, scoreLabel, colors }: WidgetCard, scheme: Scheme): ReactElement {
  const color = colors[scheme] as Record<keyof WidgetCard['colors'][Scheme], HexColor>;
  const line = (text: string, fontSize: number, ink: HexColor): ReactElement => (
    <TextWidget text={text} style={{ fontSize, fontWeight: 'bold', color: ink }} />
  );
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={[heading, advice, scoreLabel, score].filter(Boolean).join(', ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        padding: space.md,
        borderRadius: space.md,
        backgroundColor: color.ground,
      }}
    >
      {line(heading, 12, color.secondary)}
      {line(advice, 18, color.ink)}
      {score ? line(score, 36, color.score) : null}
      {line(scoreLabel, 12, color.score)}
    </FlexWidget>
  );
}

function draw(): WidgetRepresentation {
  const card = cardAt(storedPlan.get() ?? emptyPlan(i18n.t), Date.now());
  return { light: layout(card, 'light'), dark: layout(card, 'dark') };
}

export async function showOnHomeScreen(plan: WidgetPlan): Promise<void> {
  storedPlan.set(plan);
  await requestWidgetUpdate({ widgetName: name, renderWidget: draw });
}

/** Android calls this when a widget is placed or resized and every half hour, with the app open or not. */
export async function redrawWidget({ renderWidget }: WidgetTaskHandlerProps): Promise<void> {
  if (!storedPlan.get()) await loadPreferences();
  renderWidget(draw());
}
