import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { useToday } from '@/shared/hooks/useNow';
import { joined } from '@/shared/presentation/joined';
import { AppText } from '@/shared/ui/AppText';
import { Button } from '@/shared/ui/Button';
import { Section } from '@/shared/ui/layout';
import { Row } from '@/shared/ui/Row';

import { useCompetitions } from '../../hooks/useCompetitions';
import { countdownText } from '../../presentation/wording';

/** Those to come, and on request those that are past. */
export function Competitions(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const all = useCompetitions().data ?? [];
  const [withPast, setWithPast] = useState(false);
  const coming = all.filter(({ day }) => day >= today);
  const past = all.filter(({ day }) => day < today).reverse();
  return (
    <Section title={t('readiness.weeks.competitions')}>
      {!coming.length && <AppText kind="subtitle">{t('readiness.weeks.invite')}</AppText>}
      {(withPast ? [...coming, ...past] : coming).map(({ id, name, day }) => (
        <Row
          key={id}
          icon={Trophy}
          title={name}
          detail={joined([format.day(day, 'full'), day >= today && countdownText(day, today, t)])}
          onPress={() => router.push({ pathname: '/competition', params: { id } })}
        />
      ))}
      <Button
        kind="secondary"
        icon={Plus}
        label={t('readiness.weeks.add')}
        onPress={() => router.push('/competition')}
      />
      {past.length > 0 && !withPast && (
        <Button kind="quiet" label={t('readiness.weeks.showPast')} onPress={() => setWithPast(true)} />
      )}
    </Section>
  );
}
