import { router } from 'expo-router';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/i18n';
import { joined } from '@/shared/presentation/joined';
import { AppText } from '@/shared/ui/AppText';
import { Button } from '@/shared/ui/Button';
import { IconTile } from '@/shared/ui/Icon';
import { Card, HStack } from '@/shared/ui/layout';
import { space } from '@/theme/metrics';

import { areCopies, IMPORT_LOAD_PER_MIN } from '../domain/importedLoad';
import type { CountedImport } from '../domain/readiness.types';
import { useToggleImport } from '../hooks/mutations';

/** Another app's workout, to rate or leave out. `others` are the rest of that day's. */
export function ImportRow({
  workout,
  others,
}: {
  workout: CountedImport;
  others: readonly CountedImport[];
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { write } = useToggleImport();
  const name = workout.sourceName || t('readiness.import.unnamed');
  const summary = joined([
    format.time(workout),
    format.duration((workout.endedAt - workout.startedAt) / 1000),
  ]);
  const state = workout.reduced && t(`readiness.import.reduced.${workout.reduced}`);
  const counts = workout.load > 0;
  // A copy adds nothing either way, so there is nothing to choose.
  if (!counts && workout.reduced !== 'excluded')
    return <AppText kind="caption">{joined([name, summary, state])}</AppText>;

  const copies = others.filter((other) => other !== workout && areCopies(workout, other));
  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <HStack style={styles.head}>
        <IconTile icon={Watch} tone="info" />
        <View style={styles.grow}>
          <AppText kind="label">{name}</AppText>
          <AppText kind="caption">{joined([summary, state])}</AppText>
        </View>
        <View style={styles.load}>
          <AppText kind="button">{format.number(workout.load)}</AppText>
          <AppText kind="caption">{t('common.load')}</AppText>
        </View>
      </HStack>
      {counts && (
        <AppText kind="caption">
          {t('readiness.import.note', { load: IMPORT_LOAD_PER_MIN })}
          {copies.length > 0 &&
            ` ${t('readiness.import.copies', { apps: copies.map(({ sourceName }) => sourceName).join(', ') })}`}
        </AppText>
      )}
      <HStack>
        <Button
          kind="secondary"
          label={t('readiness.import.rate')}
          onPress={() => router.push({ pathname: '/rate', params: { id: workout.id } })}
          style={styles.grow}
        />
        <Button
          kind="quiet"
          label={t(counts ? 'readiness.import.leaveOut' : 'readiness.import.count')}
          onPress={() => void write(workout)}
          style={styles.grow}
        />
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm + space.xs, gap: space.sm },
  head: { gap: space.sm + space.xs },
  grow: { flex: 1 },
  load: { alignItems: 'flex-end' },
});
