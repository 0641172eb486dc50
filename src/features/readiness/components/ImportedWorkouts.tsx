import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { AppText } from '@/shared/ui/AppText';
import { Section } from '@/shared/ui/layout';
import { Row } from '@/shared/ui/Row';

import { IMPORT_LOAD_PER_MIN } from '../domain/importedLoad';
import type { CountedImport } from '../domain/readiness.types';
import { useToggleImport } from '../hooks/mutations';

export function ImportedWorkouts({ imports }: { imports: readonly CountedImport[] }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { write } = useToggleImport();
  if (!imports.length) return null;

  return (
    <Section title={t('readiness.day.imported')}>
      <AppText kind="caption">{t('readiness.day.importedNote', { load: IMPORT_LOAD_PER_MIN })}</AppText>
      {imports.map((workout) => {
        const detail = [
          format.time(workout),
          format.duration((workout.endedAt - workout.startedAt) / 1000),
          workout.load > 0 && t('readiness.day.total', { load: format.number(workout.load) }),
          workout.reduced && t(`readiness.day.reduced.${workout.reduced}`),
        ];
        // A copy adds nothing either way, so there is nothing to choose.
        const isChoice = workout.load > 0 || workout.reduced === 'excluded';
        const toggle = (): void => void write(workout);
        return (
          <Row
            key={workout.id}
            title={workout.sourceName}
            detail={detail.filter(Boolean).join(' · ')}
            {...(isChoice && { checkbox: true, selected: !workout.excluded, onPress: toggle })}
          />
        );
      })}
    </Section>
  );
}
