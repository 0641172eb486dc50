import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PremiumGate } from '@/features/premium';
import { type DayKey, dayOf, MINUTE_MS } from '@/shared/domain/day';
import { countLimit, PROTOCOL_IDS, type ProtocolId, protocolOf, PROTOCOLS } from '@/shared/domain/protocol';
import { parseDecimal } from '@/shared/domain/typedNumber';
import { useNow } from '@/shared/hooks/useNow';
import { FormChoice, FormNumber } from '@/shared/ui/form/controls';
import { FormDay } from '@/shared/ui/form/FormDay';
import { FormScreen } from '@/shared/ui/form/FormScreen';

import { type TestOrder, WithTestSubject } from '../components/WithTestSubject';
import { buildHandTest, datedOn } from '../domain/buildKickTest';
import { setsOf } from '../domain/timetable';
import { useSaveTest } from '../hooks/mutations';

interface HandEntry {
  protocol: ProtocolId;
  day: DayKey;
  /** As typed, with room for the longest protocol. */
  counts: string[];
}

const MOST_SETS = Math.max(...PROTOCOL_IDS.map((id) => PROTOCOLS[id].sets));

export function HandTestScreen(): ReactElement {
  return (
    <PremiumGate>
      <WithTestSubject>{(order) => <HandForm {...order} />}</WithTestSubject>
    </PremiumGate>
  );
}

function HandForm({ protocol: offered, alias, subjectAt }: TestOrder): ReactElement {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const today = dayOf(now);
  const [id] = useState(randomUUID);
  const { write } = useSaveTest();
  const form = useForm<HandEntry>({
    defaultValues: { protocol: offered.id, day: today, counts: Array<string>(MOST_SETS).fill('') },
  });
  const { control } = form;
  const protocol = protocolOf(useWatch({ control, name: 'protocol' }));

  async function save({ day, counts }: HandEntry): Promise<boolean> {
    if (!subjectAt) return false;
    const dated = datedOn(day, now);
    const kicks = setsOf(protocol).map(({ set }) => parseDecimal(counts[set]) ?? 0);
    return write(buildHandTest({ id, protocol, ...dated, ...subjectAt(dated.startedAt) }, kicks));
  }

  return (
    <FormScreen
      form={form}
      eyebrow={alias}
      title={t('kickTest.hand.title')}
      subtitle={t('kickTest.hand.subtitle')}
      save={save}
      onSaved={() => router.replace(`/result/${id}`)}
    >
      <FormChoice
        control={control}
        name="protocol"
        label={t('common.tabs.test')}
        options={PROTOCOL_IDS.map((value) => ({ value, label: t(`protocol.${value}`) }))}
      />
      <FormDay control={control} name="day" today={today} />
      {setsOf(protocol).map(({ set }) => (
        <FormNumber
          key={`${protocol.id}${set}`}
          control={control}
          name={`counts.${set}`}
          label={t('kickTest.set', { n: set + 1 })}
          limit={countLimit(protocol)}
        />
      ))}
    </FormScreen>
  );
}
