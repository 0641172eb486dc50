import type { TFunction } from 'i18next';

import type { Format } from '@/i18n/format';
import type { Label, Loss } from '@/infrastructure/database/records/mend';
import type { Profile } from '@/shared/domain/person.types';

export const labelText = ({ kind, name, day }: Label, t: TFunction, format: Format): string =>
  [t(`data.record.${kind}`), name, day && format.day(day, 'date')].filter(Boolean).join(' · ');

export function lossText(loss: Loss, t: TFunction, format: Format): string {
  const { kind, extent, day, until, place } = loss;
  const where = place ? ` (${place})` : '';
  if (extent !== 'several') return t(`data.loss.${extent}`, { record: labelText(loss, t, format) }) + where;
  const days =
    day || until
      ? ` · ${[day, until].map((edge) => (edge ? format.day(edge, 'date') : '…')).join(' – ')}`
      : '';
  return t('data.loss.several', { record: labelText({ kind }, t, format) + days }) + where;
}

export const profileText = (profile: Profile, t: TFunction, format: Format): string =>
  [
    t(`common.sex.${profile.sex}`),
    profile.birthYear,
    format.measure('weight', profile.weightKg),
    format.stature(profile.heightCm),
    (profile.hrRest ?? profile.hrMax) && `${profile.hrRest ?? '…'}–${profile.hrMax ?? '…'} bpm`,
  ]
    .filter(Boolean)
    .join(' · ');
