import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/i18n';
import type { SessionSummary } from '@/shared/domain/session.types';
import { joined } from '@/shared/presentation/joined';

import { AppText } from './AppText';
import { Row } from './Row';
import { SESSION_ICONS } from './sessionIcons';

/** Opens the session's report. `dated` shows the day in place of the time, for a list that spans days. */
export function SessionRow({ session, dated }: { session: SessionSummary; dated?: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const detail = joined([
    dated ? format.day(session.day) : format.time(session),
    format.duration((session.endedAt - session.startedAt) / 1000),
    session.distanceM && format.measure('distance', session.distanceM, 2),
    session.rounds && t('common.rounds', { count: session.rounds }),
    session.rpe === null ? session.trimp === null && t('watchFiles.unrated.short') : `RPE ${session.rpe}`,
  ]);
  return (
    <Row
      icon={SESSION_ICONS[session.type]}
      title={t(`common.sessionType.${session.type}`)}
      detail={detail}
      trailing={
        <View style={styles.load}>
          <AppText kind="button">{format.number(session.load)}</AppText>
          <AppText kind="caption">{t('common.load')}</AppText>
        </View>
      }
      onPress={() => router.push(`/session/${session.id}`)}
    />
  );
}

const styles = StyleSheet.create({ load: { alignItems: 'flex-end' } });
