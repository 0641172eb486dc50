import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '@/shared/domain/limits';
import { isPractised } from '@/shared/domain/practice';
import { FormMeasure } from '@/shared/ui/form/controls';
import { Section } from '@/shared/ui/layout';

import { isTooFast } from '../../domain/plausible';
import { durationMsOf, typedDistanceOf, type FormBasis, type SessionForm } from '../../domain/sessionForm';
import { PracticeList } from '../practice/PracticeList';
import { SetsEditor } from '../strength/SetsEditor';
import { RoundFields } from './RoundFields';

const CHANGED = { shouldDirty: true };

/** What the chosen type adds to the form: rounds, sets, what was practised, or a distance. */
export function TypeFields({
  form,
  basis,
}: {
  form: UseFormReturn<SessionForm>;
  basis: FormBasis;
}): ReactElement | null {
  const { t } = useTranslation();
  const { control } = form;
  const [type, sets, practice] = useWatch({ control, name: ['type', 'strengthSets', 'practice'] });

  function checkSpeed(_: number, values: SessionForm): string | undefined {
    const [metres, durationMs] = [typedDistanceOf(values, basis), durationMsOf(values, basis)];
    return metres && durationMs && isTooFast(metres, durationMs) ? t('workout.past.tooFast') : undefined;
  }

  if (!type) return null;
  if (type === 'kyorugi') return <RoundFields control={control} basis={basis} />;
  if (isPractised(type))
    return (
      <PracticeList
        folded
        type={type}
        practice={practice}
        onChange={(changed) => form.setValue('practice', changed, CHANGED)}
      />
    );
  if (type === 'strength')
    return (
      <Section title={t('workout.strength.sets')}>
        <SetsEditor
          sets={sets}
          until={basis.was ? basis.was.startedAt - 1 : undefined}
          onChange={(changed) => form.setValue('strengthSets', changed, CHANGED)}
        />
      </Section>
    );
  return (
    <FormMeasure
      control={control}
      name="distance"
      label={t('workout.distance')}
      quantity="distance"
      limit={LIMITS.distanceM}
      check={checkSpeed}
      optional
    />
  );
}
