/** The fields that sessions and tests share. */
import type { Physiology } from '@/shared/domain/heartRate.types';
import { TEXT_LIMITS } from '@/shared/domain/limits';

import { amount, anyNumber, bulky, flag, object, orNull, text, textThat } from './field';
import { body } from './people';
import { seriesCodec } from './series';

export const TIME = { field: 't', scale: 1, advances: true } as const;

export const hrSeries = seriesCodec([TIME, { field: 'bpm', scale: 1, advances: false }]);

export const hrSamples = bulky(textThat(hrSeries.isWhole, 'Broken heart-rate series'));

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
