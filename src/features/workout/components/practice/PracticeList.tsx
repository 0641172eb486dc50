import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/i18n';
import { TEXT_LIMITS } from '@/shared/domain/limits';
import { neglected, stillKnown, SYLLABUS, type PracticeType } from '@/shared/domain/practice';
import type { Practice } from '@/shared/domain/session.types';
import { nameKey, tidyName } from '@/shared/domain/typedText';
import { useToday } from '@/shared/hooks/useNow';
import { neglectedText, practiceName } from '@/shared/presentation/practiceText';
import { Button } from '@/shared/ui/Button';
import { FormText } from '@/shared/ui/form/controls';
import { FormSheet } from '@/shared/ui/form/FormSheet';
import { Section } from '@/shared/ui/layout';
import { Notice } from '@/shared/ui/Notice';

import { useLastPractised } from '../../hooks/queries';
import { PracticeRow } from './PracticeRow';

function OwnEntrySheet({
  onSubmit,
  onClose,
}: {
  onSubmit(name: string): void;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { name: '' } });
  return (
    <FormSheet
      form={form}
      title={t('workout.practice.addOwn')}
      submitLabel={t('workout.strength.add')}
      onSubmit={({ name }) => onSubmit(tidyName(name))}
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="name"
        label={t('workout.practice.name')}
        max={TEXT_LIMITS.exercise}
        autoFocus
      />
    </FormSheet>
  );
}

interface Props {
  type: PracticeType;
  practice: Practice[];
  onChange(practice: Practice[]): void;
  /** In a form, only what is ticked shows until the list is asked for. */
  folded?: boolean;
}

export function PracticeList({ type, practice, onChange, folded = false }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const history = stillKnown(useLastPractised(type), today);
  const [isOpen, setIsOpen] = useState(!folded);
  const [adding, setAdding] = useState(false);

  const items = [
    ...new Set<string>([...SYLLABUS[type], ...[...history, ...practice].map(({ item }) => item)]),
  ];
  // A tick leaves it in the notice, so that the list does not move under the thumb.
  const overdue = folded ? [] : neglected(history, [], today);
  const repeatsOf = (item: string): number => practice.find((each) => each.item === item)?.repeats ?? 0;

  function put(item: string, repeats: number): void {
    const listed = repeatsOf(item) ? practice : [...practice, { item, repeats }];
    onChange(
      listed.map((each) => (each.item === item ? { item, repeats } : each)).filter((each) => each.repeats),
    );
  }

  function addOwn(name: string): void {
    const item = items.find((known) => nameKey(practiceName(known, t)) === nameKey(name)) ?? name;
    put(item, repeatsOf(item) || 1);
  }

  function lastText(item: string): string | undefined {
    const day = history.find((each) => each.item === item)?.day;
    return day && t('workout.practice.last', { day: format.day(day, 'date') });
  }

  return (
    <Section title={t('workout.practice.title')}>
      {overdue.length > 0 && (
        <Notice title={t('workout.practice.neglected')} message={neglectedText(overdue, t)} />
      )}
      <View>
        {items
          .filter((item) => isOpen || repeatsOf(item))
          .map((item) => (
            <PracticeRow
              key={item}
              name={practiceName(item, t)}
              detail={lastText(item)}
              repeats={repeatsOf(item)}
              onChange={(repeats) => put(item, repeats)}
            />
          ))}
      </View>
      {isOpen ? (
        <Button
          kind="secondary"
          icon={Plus}
          label={t('workout.practice.addOwn')}
          onPress={() => setAdding(true)}
        />
      ) : (
        <Button
          kind="secondary"
          icon={ListChecks}
          label={t('workout.practice.choose')}
          onPress={() => setIsOpen(true)}
        />
      )}
      {adding && <OwnEntrySheet onSubmit={addOwn} onClose={() => setAdding(false)} />}
    </Section>
  );
}
