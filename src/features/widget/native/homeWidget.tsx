import type { WidgetPlan } from '../domain/widgetPlan';

/** A browser has no home screen. */
export const showOnHomeScreen: ((plan: WidgetPlan) => Promise<void>) | null = null;
