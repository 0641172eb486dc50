import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Bed from 'lucide-react-native/icons/bed';
import Feather from 'lucide-react-native/icons/feather';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/i18n';
import { AppText } from '@/shared/ui/AppText';
import { Button } from '@/shared/ui/Button';
import { Icon } from '@/shared/ui/Icon';
import { Card, HStack, VStack } from '@/shared/ui/layout';
import { SESSION_ICONS } from '@/shared/ui/sessionIcons';
import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import type { Advice, Readiness } from '../domain/readiness.types';
import { ADVICE_TONES } from '../presentation/tones';
import { adviceSentence, planSentence } from '../presentation/wording';
import { RecoveryRing } from './RecoveryRing';

const ICONS: Record<Advice, LucideIcon> = { kyorugi: SESSION_ICONS.kyorugi, light: Feather, test: Zap };

export function AdviceCard({ readiness }: { readiness: Readiness }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const { advice, today, reason } = readiness;
  // Amber would tell a newcomer that something is wrong.
  const tone = reason === 'noData' ? null : ADVICE_TONES[advice];
  const ground = palette[tone ? (`${tone}Tint` as const) : 'sunken'];

  return (
    <Card style={[styles.card, { borderColor: tone ? palette[tone] : palette.hairline }]}>
      <HStack gap="sm" style={[styles.top, { backgroundColor: ground }]}>
        <VStack gap="xs" style={styles.verdict}>
          <Icon icon={today.unwell ? Bed : ICONS[advice]} color={tone ?? 'secondary'} size={28} />
          <AppText kind="eyebrow" color={tone ?? 'secondary'} style={styles.eyebrow}>
            {t('readiness.today.suits')}
          </AppText>
          <AppText kind="title" aria-level={2}>
            {t(`readiness.advice.${advice}`)}
          </AppText>
        </VStack>
        <RecoveryRing day={today} onPress={() => router.push('/recovery')} />
      </HStack>
      <View style={styles.why}>
        <AppText kind="label">{adviceSentence(readiness, t, format)}</AppText>
        <AppText kind="subtitle">{planSentence(readiness, t)}</AppText>
        {advice === 'test' && (
          <Button
            kind="secondary"
            icon={Zap}
            label={t('readiness.today.startTest')}
            onPress={() => router.push('/test-run')}
            style={styles.action}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  top: { padding: space.md },
  verdict: { flex: 1, alignItems: 'flex-start' },
  eyebrow: { marginTop: space.xs },
  why: { padding: space.md, gap: space.xs },
  action: { marginTop: space.sm },
});
