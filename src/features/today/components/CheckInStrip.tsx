import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { readingTexts, soreText, type Readiness } from '@/features/readiness';
import { useFormat } from '@/i18n';
import { AppText } from '@/shared/ui/AppText';
import { Icon } from '@/shared/ui/Icon';
import { Tappable } from '@/shared/ui/Tappable';
import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

/** Asks for the check-in until the morning has readings, from either source, and then shows them. */
export function CheckInStrip({ today }: Pick<Readiness, 'today'>): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const readings = readingTexts(today, useFormat());
  const done = readings.length > 0;
  return (
    <Tappable
      onPress={() => router.push('/check-in')}
      style={[styles.strip, { borderColor: palette.hairline }]}
    >
      <Icon icon={done ? CircleCheck : Sunrise} color={done ? 'good' : 'accent'} />
      <View style={styles.text}>
        <AppText kind="tag" color={done ? 'ink' : 'accent'}>
          {t('readiness.today.checkIn')}
        </AppText>
        <AppText kind="caption">{done ? readings.join(' · ') : t('readiness.today.checkInPrompt')}</AppText>
        {today.sore.length > 0 && (
          <AppText kind="caption" color="fair">
            {soreText(today.sore, t)}
          </AppText>
        )}
      </View>
      <Icon icon={ChevronRight} color="secondary" size={20} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
  },
  text: { flex: 1 },
});
