/** The fields that sessions and tests share. */
import type { Physiology } from '@/shared/domain/heartRate.types';
import { TEXT_LIMITS } from '@/shared/domain/limits';

import { amount, anyNumber, bulky, flag, object, orNull, text, textThat, within } from './field';
import { body } from './people';
import { seriesCodec } from './series';

export const TIME = { field: 't', scale: 1, advances: true } as const;

export const hrSeries = seriesCodec([TIME, { field: 'bpm', scale: 1, advances: false }]);

export const hrSamples = bulky(textThat(hrSeries.isWhole, 'Broken heart-rate series'));

/** Far more than a week at the top of zone 5. */
export const load = within({ min: 0, max: 100_000 });

export const notes = orNull(text(TEXT_LIMITS.notes));

export const physiology = bulky(
  object<Physiology>({
    sex: body.sex,
    weightKg: amount,
    hrRest: amount,
    hrRestAssumed: flag,
    hrMax: amount,
    hrMaxAssumed: flag,
    vo2Max: anyNumber,
  }),
);
