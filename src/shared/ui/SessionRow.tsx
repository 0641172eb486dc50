import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/i18n';
import type { SessionSummary } from '@/shared/domain/session.types';
import { totalLoad, totalSeconds } from '@/shared/domain/sessionList';
import { joined } from '@/shared/presentation/joined';
import { classTitle, startText } from '@/shared/presentation/sessionLine';

import { AppText } from './AppText';
import { Row } from './Row';
import { SESSION_ICONS } from './sessionIcons';

function Load({ sessions }: { sessions: readonly SessionSummary[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View style={styles.load}>
      <AppText kind="button">{format.number(totalLoad(sessions))}</AppText>
      <AppText kind="caption">{t('common.load')}</AppText>
    </View>
  );
}

/** Opens the session's report. `dated` shows the day in place of the time, for a list that spans days. */
export function SessionRow({ session, dated }: { session: SessionSummary; dated?: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, type, day, distanceM, rounds, rpe, trimp } = session;
  return (
    <Row
      icon={SESSION_ICONS[type]}
      title={joined([
        t(`common.sessionType.${type}`),
        distanceM && format.measure('distance', distanceM, 2),
        rounds && t('common.rounds', { count: rounds }),
      ])}
      detail={joined([
        dated ? format.day(day) : startText(session, format),
        format.duration(totalSeconds([session])),
        rpe === null ? trimp === null && t('watchFiles.unrated.short') : `RPE\u00a0${rpe}`,
      ])}
      trailing={<Load sessions={[session]} />}
      chevron={false}
      onPress={() => router.push(`/session/${id}`)}
    />
  );
}

/** One of `groupByClass`'s groups: a class as one row, or a session by itself. */
export function ClassRow({
  parts,
  dated,
}: {
  parts: readonly SessionSummary[];
  dated?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [first] = parts;
  if (parts.length === 1) return <SessionRow session={first} dated={dated} />;
  return (
    <Row
      icon={Layers}
      title={classTitle(parts, t)}
      detail={joined([
        dated ? format.day(first.day) : startText(first, format),
        format.duration(totalSeconds(parts)),
        t('common.class'),
      ])}
      trailing={<Load sessions={parts} />}
      chevron={false}
      onPress={() => router.push(`/class/${first.classId}`)}
    />
  );
}

const styles = StyleSheet.create({ load: { alignItems: 'flex-end' } });
