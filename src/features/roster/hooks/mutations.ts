import { useWrite, type Writer } from '@/shared/hooks/useWrite';

import type { Arrival } from '../domain/plan';
import { saveRoster } from '../services/saveRoster';

export const useSaveRoster = (): Writer<Arrival[]> => useWrite('roster.save', saveRoster);
