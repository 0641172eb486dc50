import { useMutation } from '@tanstack/react-query';
import Activity from 'lucide-react-native/icons/activity';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import Upload from 'lucide-react-native/icons/upload';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { usePreference } from '@/infrastructure/preferences';
import type { HealthMetric, HealthStore } from '@/native/health-store';
import { datedAt, dayOf } from '@/shared/domain/day';
import { Button } from '@/shared/ui/Button';
import { Section } from '@/shared/ui/layout';
import { Notice } from '@/shared/ui/Notice';
import { Row } from '@/shared/ui/Row';
import { Screen } from '@/shared/ui/Screen';
import { showToast } from '@/shared/ui/toast';
import type { Tone } from '@/theme/palette';

import { useHealthAccess } from '../hooks/useHealthAccess';
import { usePendingExports } from '../hooks/usePendingExports';
import { importHealth } from '../services/importHealth';
import { healthConnected, lastSync, type LastSync } from '../store/health.store';

const METRICS = [
  ['sleep', Moon],
  ['hrv', Activity],
  ['restingHr', Heart],
  ['vo2', Wind],
  ['workouts', Dumbbell],
] as const;

/** The health screen on a device that has a store. */
export function HealthConnection({ store }: { store: HealthStore }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { connect } = useHealthAccess();
  const connected = usePreference(healthConnected);
  const last = usePreference(lastSync);
  const waiting = usePendingExports()?.length;
  const sync = useMutation({
    mutationFn: () => importHealth(store, { full: true }),
    onSuccess: () => lastSync.get()?.failed.length && showToast(t('health.failed'), 'low'),
    onError: () => showToast(t('health.failed'), 'low'),
  });
  const synced = connected ? last : null;

  function statusOf(metric: HealthMetric, { latest, failed }: LastSync): { detail: string; tone: Tone } {
    const at = latest[metric];
    if (failed.includes(metric)) return { detail: t('health.unread'), tone: 'low' };
    return at
      ? { detail: t('health.latest', { day: format.day(dayOf(at)) }), tone: 'good' }
      : { detail: t('common.noData'), tone: 'info' };
  }

  return (
    <Screen
      back
      width="form"
      eyebrow={store.name}
      title={t('settings.health.title')}
      subtitle={
        synced?.at
          ? t('health.lastSync', {
              day: format.day(dayOf(synced.at)),
              time: format.time(datedAt(synced.at)),
            })
          : t('profile.health.subtitle')
      }
      footer={
        connected ? (
          <Button label={t('health.sync')} busy={sync.isPending} onPress={() => sync.mutate()} />
        ) : (
          <Button label={t('profile.health.connect')} onPress={connect} />
        )
      }
    >
      {synced && !synced.failed.length && !Object.keys(synced.latest).length && (
        <Notice tone="fair" message={t('health.nothing', { store: store.name })} />
      )}
      <Section title={t('health.reads')}>
        {METRICS.map(([metric, icon]) => (
          <Row
            key={metric}
            icon={icon}
            title={t(`health.metric.${metric}`)}
            {...(synced && statusOf(metric, synced))}
          />
        ))}
      </Section>
      <Section title={t('health.writes')}>
        <Row
          icon={Upload}
          title={t('health.sessions')}
          detail={waiting ? t('health.waiting', { count: waiting }) : undefined}
        />
      </Section>
      {connected && (
        <>
          <Button
            kind="secondary"
            label={t('health.permissions')}
            // The system asks only what it has not asked before. The rest is changed in its own settings.
            onPress={() => connect().then(store.openSettings)}
          />
          <Button kind="quiet" label={t('health.disconnect')} onPress={() => healthConnected.set(false)} />
        </>
      )}
    </Screen>
  );
}
