import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { KickTest } from '@/shared/domain/kickTest.types';
import { countLimit } from '@/shared/domain/protocol';
import { parseDecimal } from '@/shared/domain/typedNumber';
import { Button } from '@/shared/ui/Button';
import { FormNumber } from '@/shared/ui/form/controls';
import { Sheet } from '@/shared/ui/Sheet';

import { withCounts } from '../../domain/buildKickTest';
import { cameraCount } from '../../domain/metrics';

interface Props {
  test: KickTest;
  onCorrected(test: KickTest): Promise<boolean>;
  onClose(): void;
}

export function CountSheet({ test, onCorrected, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { counts: test.sets.map(({ kicks }) => String(kicks)) },
  });
  const apply = handleSubmit(async ({ counts }) => {
    const typed = test.sets.map(({ kicks }, set) => parseDecimal(counts[set]) ?? kicks);
    if (await onCorrected(withCounts(test, typed))) onClose();
  });
  const filmed = test.source !== 'hand';
  return (
    <Sheet
      visible
      title={t('kickTest.result.correct')}
      message={filmed ? t('kickTest.result.correctMessage') : undefined}
      onClose={onClose}
      footer={
        <>
          <Button label={t('kickTest.result.apply')} onPress={apply} />
          <Button kind="secondary" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      {test.sets.map((counted, set) => (
        <FormNumber
          key={set}
          control={control}
          name={`counts.${set}`}
          label={t('kickTest.set', { n: set + 1 })}
          hint={filmed ? t('kickTest.result.cameraCounted', { n: cameraCount(counted) }) : undefined}
          limit={countLimit(test.protocol)}
          selectTextOnFocus
        />
      ))}
    </Sheet>
  );
}
