import { useWrite, type Writer } from '@/shared/hooks/useWrite';

import type { Selection } from '../presentation/squadReport';
import { exportSquadCsv } from '../services/squadFiles';

export const useExportCsv = (): Writer<Selection> => useWrite('squad.csv', exportSquadCsv);
