import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { CameraFacing } from '@/engine';
import { HeartRateBanner } from '@/features/heart-rate';
import { AppText } from '@/shared/ui/AppText';
import { IconButton } from '@/shared/ui/Button';
import { goBack } from '@/shared/ui/goBack';
import { HStack } from '@/shared/ui/layout';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import type { TestRunner } from '../../services/testRunner';
import { StageText } from './StageText';

interface Props {
  runner: TestRunner;
  /** Whose test this is, for a Club athlete. */
  alias?: string;
  facing: CameraFacing;
  onFacing(facing: CameraFacing): void;
}

/** Lies over the picture and lets taps through to it. */
export function CameraOverlay({ runner, alias, facing, onFacing }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { top, left } = useSafeAreaInsets();
  const inChecklist = useStore(runner.store, ({ stage }) => stage.name === 'checklist');
  const warning = useStore(runner.store, ({ live }) => live?.warning);
  const other = facing === 'front' ? 'back' : 'front';
  const scrim = { backgroundColor: palette.stageScrim };
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, { top, left }]}>
      {inChecklist ? (
        <HStack style={styles.controls}>
          <View style={[styles.corner, scrim]}>
            <IconButton icon={ArrowLeft} color="onStage" label={t('common.back')} onPress={goBack} />
          </View>
          <View style={[styles.corner, scrim]}>
            <IconButton
              icon={SwitchCamera}
              color="onStage"
              label={t(`kickTest.camera.${other}`)}
              onPress={() => onFacing(other)}
            />
          </View>
        </HStack>
      ) : (
        <>
          {alias !== undefined && (
            <AppText kind="heading" color="onStage" style={[styles.corner, styles.alias, scrim]}>
              {alias}
            </AppText>
          )}
          <HeartRateBanner />
        </>
      )}
      {warning && (
        <View role="alert" style={[styles.warning, { backgroundColor: palette.stageWarn }]}>
          <StageText size={44} color="stage">
            {t(`kickTest.live.${warning}`)}
          </StageText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { padding: space.sm, gap: space.sm, pointerEvents: 'box-none' },
  controls: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  corner: { alignSelf: 'flex-start', borderRadius: radius.control, overflow: 'hidden' },
  alias: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  warning: { marginTop: 'auto', padding: space.sm, borderRadius: radius.card },
});
