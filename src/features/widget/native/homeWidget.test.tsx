import { createWidget } from 'expo-widgets';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import { formatFor, i18n } from '@/i18n';

import { widgetPlan } from '../presentation/widgetPlan';
import * as android from './homeWidget.android';

const mockWidget = { updateTimeline: jest.fn() };
jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => mockWidget) }));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  requestWidgetUpdate: async () => {},
}));

const ios = jest.requireActual('./homeWidget.ios');
const evening = new Date('2026-03-10T21:00');
const midnight = new Date('2026-03-11T00:00');
const plan = widgetPlan(
  { advice: 'kyorugi', recoveryBand: 'good', today: { day: '2026-03-10', recovery: 82 } },
  i18n.t,
  formatFor('en'),
);
const TODAY = ['Tue, Mar 10', 'Kyorugi', '82', 'Recovery: Good'];
const EXPIRED = ['Today', 'Open the app for today’s advice'];

beforeEach(() => jest.useFakeTimers({ now: evening }));

it('on Android, shows the day’s advice until midnight and never after', async () => {
  async function redraw() {
    const renderWidget = jest.fn();
    await android.redrawWidget({ renderWidget });
    return buildWidgetTree(renderWidget.mock.lastCall[0].dark)
      .children.map(({ props }) => props.text)
      .filter(Boolean);
  }
  await android.showOnHomeScreen(plan);
  expect(await redraw()).toEqual(TODAY);
  jest.setSystemTime(midnight);
  expect(await redraw()).toEqual(EXPIRED);
});

it('on iOS, hands over a timeline that expires at midnight, with a layout that runs outside the app', async () => {
  await ios.showOnHomeScreen(plan);
  const timeline = mockWidget.updateTimeline.mock.lastCall[0];
  expect(timeline.map(({ date }) => date)).toEqual([evening, midnight]);

  // The extension evaluates the layout's text with only SwiftUI's names in scope.
  const children = (_type, props) => props.children;
  const names = [
    'Spacer',
    'Text',
    'VStack',
    'containerBackground',
    'font',
    'foregroundStyle',
    'frame',
    'lineLimit',
    'minimumScaleFactor',
  ];
  const layout = require('node:vm').runInNewContext(`(${createWidget.mock.lastCall[1]})`, {
    ...Object.fromEntries(names.map((name) => [name, () => name])),
    ...Object.fromEntries(['_jsx', '_jsxs', '_jsxDEV'].map((name) => [name, children])),
  });
  expect(timeline.map(({ props }) => layout(props, {}).filter(Boolean))).toEqual([TODAY, EXPIRED]);
  expect(layout({}, {})).toBeUndefined();
});
