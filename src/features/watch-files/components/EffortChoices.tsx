import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { effortKey, RPE_LEVELS } from '@/shared/domain/effort';
import { Choices } from '@/shared/ui/Choices';
import { Field } from '@/shared/ui/form/TextField';

interface Props {
  value: number | null;
  hint?: string;
  onChange(rpe: number): void;
}

export function EffortChoices({ value, hint, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const label = t('watchFiles.effort');
  const options = RPE_LEVELS.map((rpe) => ({ value: rpe, label: `${rpe} ${t(effortKey(rpe))}` }));
  return (
    <Field label={label} hint={hint}>
      <Choices<number> label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
