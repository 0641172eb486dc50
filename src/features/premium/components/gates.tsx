import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DayKey } from '@/shared/domain/day';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Screen } from '@/shared/ui/Screen';

import { FREE_HISTORY_DAYS } from '../domain/access';
import { useHistoryStart, usePremium } from '../hooks/usePremium';

type Locked = 'club' | 'history';

export function PremiumOffer({ locked }: { locked: Locked }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Lock}
      title={t(`premium.locked.${locked}.title`)}
      message={t(`premium.locked.${locked}.message`, { days: FREE_HISTORY_DAYS })}
    >
      <Button label={t('premium.see')} onPress={() => router.push('/premium')} />
    </EmptyState>
  );
}

function LockedScreen({ locked }: { locked: Locked }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen back title={t(`common.tabs.${locked}`)}>
      <PremiumOffer locked={locked} />
    </Screen>
  );
}

/** Wraps a whole Club screen. Once open it stays open, so that a lapse never costs a test under way. */
export function PremiumGate({ children }: { children: ReactNode }): ReactNode {
  const premium = usePremium();
  const [admitted, setAdmitted] = useState(premium);
  if (premium && !admitted) setAdmitted(true);
  return admitted ? children : <LockedScreen locked="club" />;
}

/** Wraps the whole screen of one of the owner's records, and hides it when its day is past the free window. */
export function HistoryGate({ day, children }: { day: DayKey; children: ReactNode }): ReactNode {
  const start = useHistoryStart();
  return start && day < start ? <LockedScreen locked="history" /> : children;
}
