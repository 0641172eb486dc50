import type { WidgetPlan } from '../presentation/widgetPlan';

/** A browser has no home screen. */
export const showOnHomeScreen: ((plan: WidgetPlan) => Promise<void>) | null = null;
