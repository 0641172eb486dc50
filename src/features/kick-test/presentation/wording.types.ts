import type { TFunction } from 'i18next';

import type { Format } from '@/i18n/format';

/** The reader's language. */
export interface Wording {
  t: TFunction;
  format: Format;
}
