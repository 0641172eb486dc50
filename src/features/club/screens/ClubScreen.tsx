import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PremiumOffer, usePremium } from '@/features/premium';
import { useFormat } from '@/i18n';
import type { AthleteOverview } from '@/infrastructure/database';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { List } from '@/shared/ui/List';
import { Loaded } from '@/shared/ui/Loaded';
import { Row } from '@/shared/ui/Row';
import { Screen } from '@/shared/ui/Screen';

import { useAthletes } from '../hooks/queries';

function AthleteRow({
  athlete: { id, alias, birthYear, testCount, lastTestDay },
}: {
  athlete: AthleteOverview;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const tests = lastTestDay
    ? t('club.tested', { count: testCount, date: format.day(lastTestDay, 'date') })
    : t('club.untested');
  return (
    <Row
      icon={User}
      title={alias}
      detail={`${birthYear} · ${tests}`}
      onPress={() => router.push(`/athlete/${id}`)}
    />
  );
}

function Athletes(): ReactElement {
  const { t } = useTranslation();
  const athletes = useAthletes();
  return (
    <Loaded query={athletes}>
      {(list) => (
        <List
          data={list}
          renderItem={({ item }) => <AthleteRow athlete={item} />}
          ListEmptyComponent={
            <EmptyState icon={Users} title={t('club.empty.title')} message={t('club.empty.message')} />
          }
        />
      )}
    </Loaded>
  );
}

export function ClubScreen(): ReactElement {
  const { t } = useTranslation();
  const premium = usePremium();
  return (
    <Screen
      scroll={!premium}
      eyebrow={t('club.eyebrow')}
      title={t('common.tabs.club')}
      footer={
        premium && <Button icon={Plus} label={t('club.add')} onPress={() => router.push('/athlete-form')} />
      }
    >
      {premium ? <Athletes /> : <PremiumOffer locked="club" />}
    </Screen>
  );
}
