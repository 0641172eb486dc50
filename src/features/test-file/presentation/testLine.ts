import type { Wording } from '@/features/kick-test';
import type { KickTestSummary } from '@/shared/domain/kickTest.types';
import { joined } from '@/shared/presentation/joined';

export const testLine = ({ protocol, totalKicks, day }: KickTestSummary, { t, format }: Wording): string =>
  joined([t(`protocol.${protocol.id}`), t('common.kicks', { count: totalKicks }), format.day(day, 'date')]);
