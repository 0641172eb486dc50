import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { chooseHeartRateSource, currentHeartRateSource } from '@/features/heart-rate';
import type { HrSource } from '@/shared/domain/heartRate.types';
import { SESSION_TYPES, type SessionType } from '@/shared/domain/session.types';
import { Button } from '@/shared/ui/Button';
import { VStack } from '@/shared/ui/layout';
import { Row } from '@/shared/ui/Row';
import { SESSION_ICONS } from '@/shared/ui/sessionIcons';
import { Sheet } from '@/shared/ui/Sheet';

/** An outdoor run waits for its permission and its first fix, so it can only open a class. */
const PART_TYPES = SESSION_TYPES.filter((type) => type !== 'run_outdoor');

interface Props {
  /** The source with which the class began. */
  hrSource: HrSource;
  onChoose(type: SessionType): void;
  onClose(): void;
}

export function NextPartSheet({ hrSource, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [withPulse, setWithPulse] = useState(() => currentHeartRateSource() !== 'none');

  function choose(type: SessionType): void {
    if (hrSource !== 'none') chooseHeartRateSource(withPulse ? hrSource : 'none');
    onChoose(type);
    onClose();
  }

  return (
    <Sheet
      visible
      title={t('workout.class.next')}
      message={t('workout.class.message')}
      onClose={onClose}
      footer={<Button kind="secondary" label={t('common.cancel')} onPress={onClose} />}
    >
      <VStack gap="sm">
        {hrSource !== 'none' && (
          <Row
            checkbox
            title={t('workout.class.withPulse')}
            detail={t('workout.class.withPulseHint')}
            selected={withPulse}
            onPress={() => setWithPulse(!withPulse)}
          />
        )}
        {PART_TYPES.map((type) => (
          <Row
            key={type}
            icon={SESSION_ICONS[type]}
            title={t(`common.sessionType.${type}`)}
            onPress={() => choose(type)}
          />
        ))}
      </VStack>
    </Sheet>
  );
}
