import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import type { DayKey } from '@/shared/domain/day';
import { joined } from '@/shared/presentation/joined';
import { Choices } from '@/shared/ui/Choices';
import { DayPicker } from '@/shared/ui/DayPicker';
import { Field } from '@/shared/ui/form/TextField';

import type { Reading } from '../domain/entries';
import { SOMEONE_NEW, type Lookalike } from '../domain/plan';
import type { Answers } from '../domain/roster.types';
import { questionText } from '../presentation/problemText';

interface Props {
  reading: Reading;
  answers: Answers;
  today: DayKey;
  onAnswer(answers: Answers): void;
}

/** What the file leaves open. A guess that is not sure is not shown as chosen. */
export function Questions({ reading, answers, today, onAnswer }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {reading.questions.map((question) => {
        const { topic, options, guess, sure } = question;
        const label = questionText(question, t);
        return (
          <Field key={topic} label={label}>
            <Choices
              label={label}
              options={options.map((value) => ({
                value,
                label: t(
                  value === 'male' || value === 'female'
                    ? `common.sex.${value}`
                    : `club.roster.answer.${value}`,
                ),
              }))}
              value={answers[topic] ?? (sure ? guess : null)}
              onChange={(answer) => onAnswer({ ...answers, [topic]: answer })}
            />
          </Field>
        );
      })}
      {reading.undated && (
        <Field label={t('club.roster.ask.testDay')}>
          <DayPicker
            value={answers.testDay ?? null}
            max={today}
            onChange={(testDay) => onAnswer({ ...answers, testDay })}
          />
        </Field>
      )}
    </>
  );
}

export function WhoIsThis({
  lookalike: { entry, candidates },
  value,
  onChange,
}: {
  lookalike: Lookalike;
  value: string | null;
  onChange(identity: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const label = t('club.roster.ask.who', {
    row: entry.row,
    alias: joined([entry.alias, entry.body.birthYear]),
  });
  const options = candidates.map(({ id, alias, birthYear, weightKg }) => ({
    value: id,
    label: joined([alias, birthYear, format.measure('weight', weightKg)]),
  }));
  return (
    <Field label={label}>
      <Choices
        label={label}
        options={[...options, { value: SOMEONE_NEW, label: t('club.new') }]}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
