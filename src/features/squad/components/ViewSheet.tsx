import type { ReactElement } from 'react';

import { useWording } from '@/features/kick-test';
import { SEXES } from '@/shared/domain/person.types';
import type { ProtocolId } from '@/shared/domain/protocol';
import { Button } from '@/shared/ui/Button';
import { Choices, type ChoicesProps } from '@/shared/ui/Choices';
import { Field } from '@/shared/ui/form/TextField';
import { Sheet } from '@/shared/ui/Sheet';

import { AGE_BANDS, sortedBy, type SquadView } from '../domain/squad';
import { squadColumns } from '../presentation/columns';

const Choice = <Value extends string>(props: ChoicesProps<Value>): ReactElement => (
  <Field label={props.label}>
    <Choices {...props} />
  </Field>
);

interface Props {
  protocol: ProtocolId;
  view: SquadView;
  onView(view: SquadView): void;
  onClose(): void;
}

export function ViewSheet({ protocol, view, onView, onClose }: Props): ReactElement {
  const words = useWording();
  const { t } = words;
  const all = { value: 'all', label: t('club.squad.all') } as const;
  return (
    <Sheet
      visible
      title={t('club.squad.view')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Choice
        label={t('profile.sex')}
        options={[all, ...SEXES.map((value) => ({ value, label: t(`common.sex.${value}`) }))]}
        value={view.sex}
        onChange={(sex) => onView({ ...view, sex })}
      />
      <Choice
        label={t('club.squad.age')}
        options={[all, ...AGE_BANDS.map((value) => ({ value, label: t(`club.squad.band.${value}`) }))]}
        value={view.band}
        onChange={(band) => onView({ ...view, band })}
      />
      <Choice<SquadView['sort']>
        label={t('club.squad.sort')}
        options={[
          { value: 'name', label: t('club.squad.athlete') },
          ...squadColumns(protocol, words).map(({ key, heading }) => ({ value: key, label: heading })),
        ]}
        value={view.sort}
        onChange={(sort) => onView(sortedBy(view, sort))}
      />
    </Sheet>
  );
}
