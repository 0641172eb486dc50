import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { Row } from '@/shared/ui/Row';

import type { Readiness } from '../domain/readiness.types';
import { nextTestText } from '../presentation/wording';

/** When the retest falls and why, or the offer of a first test. */
export function NextTest({ readiness, onPress }: { readiness: Readiness; onPress?(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return <Row icon={CalendarClock} tone="info" {...nextTestText(readiness, t, format)} onPress={onPress} />;
}
