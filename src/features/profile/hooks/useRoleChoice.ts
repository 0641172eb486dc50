import { useTranslation } from 'react-i18next';

import { APP_ROLES, type AppRole } from '@/shared/domain/person.types';
import type { ChoicesProps } from '@/shared/ui/Choices';

export function useRoleChoice(): Pick<ChoicesProps<AppRole>, 'label' | 'options'> {
  const { t } = useTranslation();
  return {
    label: t('profile.role.title'),
    options: APP_ROLES.map((value) => ({ value, label: t(`profile.role.${value}`) })),
  };
}
