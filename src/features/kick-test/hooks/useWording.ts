import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';

import type { Wording } from '../presentation/wording.types';

export function useWording(): Wording {
  const { t } = useTranslation();
  const format = useFormat();
  return { t, format };
}
