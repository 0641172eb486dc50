import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NO_VALUE } from '@/shared/presentation/clockText';
import { zoneOf, ZONES } from '@/shared/domain/heartRate';
import type { Physiology } from '@/shared/domain/heartRate.types';
import { AppText } from '@/shared/ui/AppText';
import { Icon } from '@/shared/ui/Icon';
import { Card, HStack } from '@/shared/ui/layout';
import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { useHeartRate } from '../store/connection.store';

/** The pulse in its zone's colour. Nothing is drawn when no device is in use. */
export function LivePulse({ physiology }: { physiology: Physiology }): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const { status, bpm } = useHeartRate();
  if (status === 'off') return null;

  const zone = bpm ? zoneOf(bpm, physiology) : null;
  const color = zone ? (`zone${zone}` as const) : 'secondary';
  const zoneName = zone ? `Z${zone} ${t(`common.zone.${zone}`)}` : t('devices.noPulse');
  return (
    <Card
      accessible
      role="group"
      aria-label={`${t('devices.pulse')}: ${bpm ? `${bpm} bpm, ` : ''}${zoneName}`}
      style={styles.card}
    >
      <HStack wrap>
        <Icon icon={Heart} color={color} size={28} />
        <AppText kind="display" color={color} style={styles.bpm}>
          {bpm ?? NO_VALUE}
          <AppText kind="tag" color="secondary">
            {' bpm'}
          </AppText>
        </AppText>
        <AppText kind="label" color={color}>
          {zoneName}
        </AppText>
      </HStack>
      <HStack gap="xs">
        {ZONES.map((step) => (
          <View
            key={step}
            style={[styles.step, { backgroundColor: palette[zone && step <= zone ? color : 'hairline'] }]}
          />
        ))}
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  bpm: { flexGrow: 1, fontSize: 44, lineHeight: 50 },
  step: { flex: 1, height: space.sm, borderRadius: space.hair },
});
