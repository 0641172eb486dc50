import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { UNIT_SYSTEMS, type UnitSystem } from '@/shared/domain/units';
import { Choices } from '@/shared/ui/Choices';

export function UnitsChoice({ onChange }: { onChange(units: UnitSystem): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Choices
      label={t('profile.units.title')}
      options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`profile.units.${value}`) }))}
      value={useFormat().units}
      onChange={onChange}
    />
  );
}
