import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Bed from 'lucide-react-native/icons/bed';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import Feather from 'lucide-react-native/icons/feather';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  basisText,
  RecoveryRing,
  useAnswerIllness,
  verdictText,
  WarningBanner,
  type Readiness,
} from '@/features/readiness';
import { useFormat } from '@/i18n';
import type { DayKey } from '@/shared/domain/day';
import { AppText } from '@/shared/ui/AppText';
import { Button } from '@/shared/ui/Button';
import { Icon } from '@/shared/ui/Icon';
import { Card, HStack, VStack } from '@/shared/ui/layout';
import { SESSION_ICONS } from '@/shared/ui/sessionIcons';
import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { CheckInStrip } from './CheckInStrip';

/** Beside the ring, a long word needs a smaller title on the smallest phones. */
const NARROW_BELOW = 360;

const ICONS: Record<Readiness['advice'], LucideIcon> = {
  kyorugi: SESSION_ICONS.kyorugi,
  light: Feather,
  test: Zap,
  rest: Bed,
  done: CircleCheckBig,
};

/** The one thing that Today says, its reason, and the readings behind it. */
export function VerdictCard({ readiness }: { readiness: Readiness }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const narrow = useWindowDimensions().width < NARROW_BELOW;
  const { advice, today } = readiness;
  const { eyebrow, title, reason, plan, warning, tone } = verdictText(readiness, t, format);
  const { from, unjudged } = basisText(today, t);

  return (
    <Card style={[styles.card, { borderColor: tone ? palette[tone] : palette.hairline }]}>
      <HStack style={[styles.top, { backgroundColor: palette[tone ? (`${tone}Tint` as const) : 'sunken'] }]}>
        <VStack gap="xs" style={styles.verdict}>
          <Icon icon={ICONS[advice]} color={tone ?? 'secondary'} size={26} />
          <AppText kind="eyebrow" color={tone ?? 'secondary'}>
            {eyebrow}
          </AppText>
          <AppText kind="title" aria-level={2} style={narrow && styles.narrowTitle}>
            {title}
          </AppText>
        </VStack>
        <RecoveryRing day={today} onPress={() => router.push('/recovery')} />
      </HStack>
      <View style={styles.why}>
        {today.unwell && !today.checkedIn ? (
          <StillUnwell day={today.day} plan={plan} />
        ) : (
          <>
            <AppText kind="label">{reason}</AppText>
            {plan && <AppText kind="subtitle">{plan}</AppText>}
          </>
        )}
        {!today.unwell && (from || unjudged) && (
          <AppText kind="caption">{[from && `${from}.`, unjudged].filter(Boolean).join(' ')}</AppText>
        )}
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
      <WarningBanner message={warning} />
      <CheckInStrip today={today} />
    </Card>
  );
}

function StillUnwell({ day, plan }: { day: DayKey; plan: string | null }): ReactElement {
  const { t } = useTranslation();
  const { write } = useAnswerIllness(day);
  return (
    <>
      <AppText kind="label">{t('readiness.today.stillUnwell')}</AppText>
      <AppText kind="subtitle">{plan}</AppText>
      <HStack style={styles.action}>
        <Button
          kind="secondary"
          label={t('readiness.today.stillIll')}
          onPress={() => void write(true)}
          style={styles.answer}
        />
        <Button
          kind="secondary"
          label={t('readiness.today.better')}
          onPress={() => void write(false)}
          style={styles.answer}
        />
      </HStack>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  top: { paddingHorizontal: space.md, paddingVertical: space.sm + space.hair },
  verdict: { flex: 1, alignItems: 'flex-start' },
  narrowTitle: { fontSize: 22, lineHeight: 28 },
  why: { paddingHorizontal: space.md, paddingVertical: space.sm + space.xs, gap: space.hair },
  action: { marginTop: space.sm },
  answer: { flex: 1 },
});
