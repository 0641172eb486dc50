import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useReadiness } from '@/features/readiness';
import { i18n, useFormat } from '@/i18n';
import { repository } from '@/infrastructure/database';
import { logError } from '@/infrastructure/errorLog';

import { emptyPlan, widgetPlan } from '../presentation/widgetPlan';
import { showOnHomeScreen } from '../native/homeWidget';

/** A widget that cannot be drawn must not disturb the app. */
const note = (error: unknown): void => logError('widget.draw', error);

/** Android also unmounts the app when its window closes, and the widget must outlive that. */
async function clearIfDeleted(): Promise<void> {
  if (showOnHomeScreen && !(await repository.profile.get())) await showOnHomeScreen(emptyPlan(i18n.t));
}

export function useWidgetSync(): void {
  const { t } = useTranslation();
  const format = useFormat();
  const readiness = useReadiness().data;

  useEffect(() => {
    if (readiness) showOnHomeScreen?.(widgetPlan(readiness, t, format)).catch(note);
  }, [readiness, t, format]);

  useEffect(() => () => void clearIfDeleted().catch(note), []);
}
