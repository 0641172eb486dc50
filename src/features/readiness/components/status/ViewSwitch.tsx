import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/ui/AppText';
import { Tappable } from '@/shared/ui/Tappable';
import { usePalette } from '@/theme/usePalette';

const VIEWS = ['days', 'weeks'] as const;
type StatusView = (typeof VIEWS)[number];

export function ViewSwitch({
  view,
  onChange,
}: {
  view: StatusView;
  onChange(view: StatusView): void;
}): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={t('common.tabs.status')} style={styles.row}>
      {VIEWS.map((option) => (
        <Tappable
          key={option}
          role="radio"
          aria-checked={option === view}
          onPress={() => onChange(option)}
          style={[
            styles.option,
            { borderColor: palette.hairline },
            option === view && [styles.chosen, { borderColor: palette.accent }],
          ]}
        >
          <AppText kind="button" color={option === view ? 'accent' : 'secondary'} centered>
            {t(`readiness.status.views.${option}`)}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  option: { flex: 1, justifyContent: 'center', borderBottomWidth: 1, paddingBottom: 2 },
  chosen: { borderBottomWidth: 3, paddingBottom: 0 },
});
