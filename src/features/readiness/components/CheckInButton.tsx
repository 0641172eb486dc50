import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui/Button';

import type { ReadinessDay } from '../domain/readiness.types';

export function CheckInButton({ day, kind }: { day: ReadinessDay; kind?: 'secondary' }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      kind={kind}
      icon={Pencil}
      label={t(day.checkedIn ? 'readiness.checkIn.edit' : 'readiness.checkIn.add')}
      onPress={() => router.push(`/check-in?day=${day.day}`)}
    />
  );
}
