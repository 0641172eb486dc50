import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PremiumOffer, usePremium } from '@/features/premium';
import { MAIN_PROTOCOL } from '@/shared/domain/protocol';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Loaded } from '@/shared/ui/Loaded';
import { Screen } from '@/shared/ui/Screen';

import { ImportRows } from '../components/ImportRows';
import { Squad } from '../components/Squad';
import { useSquad } from '../hooks/queries';

function Bare(props: Pick<ComponentProps<typeof Screen>, 'footer' | 'children'>): ReactElement {
  const { t } = useTranslation();
  return <Screen eyebrow={t('club.eyebrow')} title={t('common.tabs.club')} {...props} />;
}

function Club(): ReactElement {
  const { t } = useTranslation();
  const [protocol, setProtocol] = useState(MAIN_PROTOCOL.id);
  const squad = useSquad(protocol);
  if (squad.data?.rows.length && !squad.isError) return <Squad {...squad.data} onProtocol={setProtocol} />;
  return (
    <Bare
      footer={
        squad.data && (
          <Button icon={Plus} label={t('club.add')} onPress={() => router.push('/athlete-form')} />
        )
      }
    >
      <Loaded query={squad}>
        {() => (
          <>
            <EmptyState icon={Users} title={t('club.empty.title')} message={t('club.empty.message')} />
            <ImportRows />
          </>
        )}
      </Loaded>
    </Bare>
  );
}

export const ClubScreen = (): ReactElement =>
  usePremium() ? (
    <Club />
  ) : (
    <Bare>
      <PremiumOffer locked="club" />
    </Bare>
  );
