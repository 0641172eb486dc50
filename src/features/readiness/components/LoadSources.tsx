import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/i18n';
import { effortMinutes } from '@/shared/domain/sessionLoad';
import { AppText } from '@/shared/ui/AppText';
import { Card, HStack } from '@/shared/ui/layout';

import { IMPORT_LOAD_PER_MIN } from '../domain/importedLoad';
import type { CountedImport } from '../domain/readiness.types';
import type { Training } from '../hooks/useTraining';

/** The day's load, line by line, with how each figure was reached. */
export function LoadSources({
  training,
  imports,
}: {
  training: Training;
  imports: readonly CountedImport[];
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const lines = [
    ...training.sessions.map((session) => ({
      record: session,
      name: t(`common.sessionType.${session.type}`),
      source:
        session.loadSource === 'trimp'
          ? t('readiness.day.trimp')
          : session.rpe === null
            ? t('watchFiles.unrated.short')
            : (session.loadSource === 'mixed' ? 'TRIMP + ' : '') +
              t('readiness.day.rpe', {
                rpe: session.rpe,
                minutes: format.number(effortMinutes(session)),
              }),
    })),
    ...training.tests.map((test) => ({
      record: test,
      name: t(`protocol.${test.protocol.id}`),
      source: t(test.load === test.trimp ? 'readiness.day.trimp' : 'readiness.day.testEffort'),
    })),
    ...imports
      .filter((workout) => workout.load > 0)
      .map((workout) => ({
        record: workout,
        name: workout.sourceName,
        source: t('readiness.day.importSource', {
          minutes: format.number(workout.load / IMPORT_LOAD_PER_MIN),
          load: IMPORT_LOAD_PER_MIN,
        }),
      })),
  ].sort((a, b) => a.record.startedAt - b.record.startedAt);
  if (!lines.length) return null;

  return (
    <Card title={t('readiness.day.sources')}>
      {lines.map(({ record, name, source }) => (
        <HStack key={record.id} accessible>
          <View style={styles.grow}>
            <AppText kind="label">{name}</AppText>
            <AppText kind="caption">{source}</AppText>
          </View>
          <AppText kind="button">{format.number(record.load)}</AppText>
        </HStack>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
