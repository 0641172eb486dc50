import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { routeTotals, type Course, type RunType } from '@/shared/domain/runLegs';
import { breakNotes } from '@/shared/presentation/runNotes';

/** What to say beside the field in which a finished run's distance can be typed. */
export function useDistanceHint(): (type: RunType, course: Course) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (type, course) => {
    if (type === 'run_treadmill') return t('run.treadmill.typedHint');
    const distance = format.measure('distance', routeTotals(course).metres, 2);
    return [...breakNotes(course.routeBreaks, t, format), t('run.typedHint', { distance })].join(' ');
  };
}
