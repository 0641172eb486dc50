import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';

import { useHeartRate } from '@/features/heart-rate';
import { NO_VALUE } from '@/shared/presentation/clockText';
import { Icon } from '@/shared/ui/Icon';
import { HStack } from '@/shared/ui/layout';

import { StageText } from './StageText';

export function StagePulse(): ReactElement | null {
  const { status, bpm } = useHeartRate();
  if (status === 'off') return null;
  return (
    <HStack>
      <Icon icon={Heart} color="onStage" size={24} />
      <StageText size={28}>{`${bpm ?? NO_VALUE} bpm`}</StageText>
    </HStack>
  );
}
