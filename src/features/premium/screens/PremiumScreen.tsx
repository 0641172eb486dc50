import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '@/i18n';
import { dayOf } from '@/shared/domain/day';
import { PLANS, type Plan } from '@/shared/domain/person.types';
import { AppText } from '@/shared/ui/AppText';
import { Button } from '@/shared/ui/Button';
import { goBack } from '@/shared/ui/goBack';
import { Icon } from '@/shared/ui/Icon';
import { Card, HStack, VStack } from '@/shared/ui/layout';
import { Notice } from '@/shared/ui/Notice';
import { Row } from '@/shared/ui/Row';
import { Screen } from '@/shared/ui/Screen';
import { showToast } from '@/shared/ui/toast';

import { useAskStore } from '../hooks/mutations';
import { useEntitlementQuery, usePremium } from '../hooks/usePremium';
import { buy, restorePurchase, type StoreProblem } from '../services/storeRequests';

const BENEFITS = ['tests', 'history', 'pdf', 'club'] as const;

export function PremiumScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const premium = usePremium();
  const entitlement = useEntitlementQuery().data;
  const [plan, setPlan] = useState<Plan>('annual');
  const [problem, setProblem] = useState<StoreProblem | null>(null);
  const { write: ask, writing } = useAskStore((found) => {
    if (found) return setProblem(found);
    showToast(t('premium.active'));
    return goBack();
  });

  const actions = (
    <>
      {problem && <Notice tone="fair" message={t(`premium.problem.${problem}`)} />}
      <Button label={t('premium.start')} busy={writing} onPress={() => ask(() => buy(plan))} />
      <Button kind="quiet" label={t('premium.restore')} onPress={() => ask(restorePurchase)} />
    </>
  );
  const until = entitlement ? format.day(dayOf(entitlement.premiumUntil), 'date') : '';

  return (
    <Screen
      back
      width="form"
      title={t('premium.title')}
      subtitle={t('premium.subtitle')}
      footer={!premium && actions}
    >
      <Notice message={t('premium.noPayment')} />
      <Card>
        {BENEFITS.map((benefit) => (
          <HStack key={benefit}>
            <Icon icon={Check} color="accent" />
            <AppText style={styles.benefit}>{t(`premium.benefit.${benefit}`)}</AppText>
          </HStack>
        ))}
      </Card>
      {premium && entitlement ? (
        <Row
          icon={BadgeCheck}
          tone="good"
          title={t('premium.active')}
          detail={t('premium.until', { plan: t(`premium.plan.${entitlement.plan}`), date: until })}
        />
      ) : (
        <VStack gap="sm" role="radiogroup" aria-label={t('premium.planLabel')}>
          {PLANS.map((option) => (
            <Row
              key={option}
              title={t(`premium.plan.${option}`)}
              selected={option === plan}
              onPress={() => setPlan(option)}
            />
          ))}
        </VStack>
      )}
      <AppText kind="caption">
        {!premium && until ? t('premium.lapsed', { date: until }) : t('premium.neverDeletes')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({ benefit: { flex: 1 } });
