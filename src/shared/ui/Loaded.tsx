import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { Button } from './Button';
import { Notice } from './Notice';
import { Screen } from './Screen';

export type Reading<T> = Pick<UseQueryResult<T>, 'data' | 'isError'> & { refetch(): unknown };

interface Props<T> {
  query: Reading<T>;
  children(data: T): ReactNode;
}

/** Shows a read's data, or that it is under way, or that it failed. */
export function Loaded<T>({ query, children }: Props<T>): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  if (query.isError) {
    return (
      <Notice tone="low" message={t('common.readFailed')}>
        <Button kind="secondary" label={t('common.retry')} onPress={query.refetch} />
      </Notice>
    );
  }
  if (query.data === undefined)
    return (
      <ActivityIndicator aria-label={t('common.loading')} color={palette.accent} style={styles.spinner} />
    );
  return children(query.data);
}

/** For a screen about one record: `children` draws the whole screen once the record is there. */
export function LoadedRecord<T>({
  query,
  children,
}: Pick<Props<T | null>, 'query'> & Pick<Props<T>, 'children'>): ReactNode {
  const { t } = useTranslation();
  if (query.data) return children(query.data);
  if (query.data === null) return <MissingScreen />;
  return (
    <Screen back title={t('common.loading')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

export function MissingScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen back width="form" title={t('common.missing.title')} subtitle={t('common.missing.message')}>
      <Button label={t('common.toToday')} onPress={() => router.dismissTo('/')} />
    </Screen>
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.xl } });
