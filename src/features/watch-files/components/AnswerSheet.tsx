import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { SESSION_TYPES, type SessionType } from '@/shared/domain/session.types';
import { Button } from '@/shared/ui/Button';
import { Choices } from '@/shared/ui/Choices';
import { Field } from '@/shared/ui/form/TextField';
import { Sheet } from '@/shared/ui/Sheet';

import type { Answer, Found } from '../domain/found';
import { EffortChoices } from './EffortChoices';

interface Props {
  found: Found;
  /** How many others take the same type. */
  alike: number;
  /** Null when no type was chosen. */
  onClose(answer: Answer | null): void;
}

export function AnswerSheet({ found, alike, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [type, setType] = useState<SessionType | 'out' | null>(
    found.isUnanswered ? null : (found.type ?? 'out'),
  );
  const [rpe, setRpe] = useState(found.rpe);
  const close = (): void => onClose(type && { type: type === 'out' ? null : type, rpe });
  const label = t('watchFiles.type');
  const options = [
    ...SESSION_TYPES.map((value) => ({ value, label: t(`common.sessionType.${value}`) })),
    { value: 'out' as const, label: t('watchFiles.leaveOut') },
  ];

  return (
    <Sheet
      visible
      title={`${format.day(found.day, 'date')} · ${format.time(found)}`}
      message={[found.sport, format.duration(found.timerMs / 1000)].filter(Boolean).join(' · ')}
      onClose={close}
      footer={<Button label={t('common.done')} disabled={type === null} onPress={close} />}
    >
      <Field label={label} hint={alike ? t('watchFiles.alike', { count: alike }) : undefined}>
        <Choices<SessionType | 'out'> label={label} options={options} value={type} onChange={setType} />
      </Field>
      {type !== 'out' && (
        <EffortChoices
          value={rpe}
          onChange={setRpe}
          hint={t(found.hasPulse ? 'watchFiles.effortOptional' : 'watchFiles.effortNeeded')}
        />
      )}
    </Sheet>
  );
}
