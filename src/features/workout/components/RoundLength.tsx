import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { definePreference, usePreference } from '@/infrastructure/preferences';
import { clockText } from '@/shared/presentation/clockText';
import { LIMITS } from '@/shared/domain/limits';
import { Choices } from '@/shared/ui/Choices';
import { Field } from '@/shared/ui/form/TextField';

import { NumberSheet } from '@/shared/ui/form/NumberSheet';

const PRESETS_SEC = [90, 120];

/** In seconds, kept for the next session. */
export const roundLength = definePreference<number | null>('roundLength', null);

export function RoundLength({ onChange }: { onChange(lengthSec: number | null): void }): ReactElement {
  const { t } = useTranslation();
  const length = usePreference(roundLength);
  const [typing, setTyping] = useState(false);
  const label = t('workout.rounds.length');
  const typed = length !== null && !PRESETS_SEC.includes(length);

  function choose(lengthSec: number | null): void {
    roundLength.set(lengthSec);
    onChange(lengthSec);
  }

  return (
    <Field label={label} hint={length ? t('workout.rounds.lengthHint') : undefined}>
      <Choices<number | 'off' | 'other'>
        label={label}
        options={[
          { value: 'off', label: t('workout.rounds.untimed') },
          ...PRESETS_SEC.map((value) => ({ value, label: clockText(value) })),
          { value: 'other', label: typed ? clockText(length) : t('workout.other') },
        ]}
        value={typed ? 'other' : (length ?? 'off')}
        onChange={(value) => (value === 'other' ? setTyping(true) : choose(value === 'off' ? null : value))}
      />
      {typing && (
        <NumberSheet
          title={t('workout.rounds.otherLength')}
          label={label}
          unit={t('workout.seconds')}
          limit={LIMITS.roundSec}
          initial={length}
          onSubmit={choose}
          onClose={() => setTyping(false)}
        />
      )}
    </Field>
  );
}
