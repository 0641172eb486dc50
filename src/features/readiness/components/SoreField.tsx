import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BODY_AREAS, type BodyArea } from '@/shared/domain/wellness.types';
import { AppText } from '@/shared/ui/AppText';
import { Field } from '@/shared/ui/form/TextField';
import { Icon } from '@/shared/ui/Icon';
import { HStack } from '@/shared/ui/layout';
import { Tappable } from '@/shared/ui/Tappable';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

export function SoreField({
  areas,
  onChange,
}: {
  areas: readonly BodyArea[];
  onChange(areas: BodyArea[]): void;
}): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const label = t('readiness.checkIn.sore');
  const toggle = (area: BodyArea): void =>
    onChange(BODY_AREAS.filter((other) => (other === area) !== areas.includes(other)));
  return (
    <Field label={label} optional hint={t('readiness.checkIn.soreHint')}>
      <HStack wrap role="group" aria-label={label}>
        {BODY_AREAS.map((area) => {
          const sore = areas.includes(area);
          return (
            <Tappable
              key={area}
              role="checkbox"
              aria-checked={sore}
              onPress={() => toggle(area)}
              style={[
                styles.area,
                {
                  backgroundColor: sore ? palette.selected : palette.surface,
                  borderColor: sore ? palette.accent : palette.inputBorder,
                },
              ]}
            >
              {sore && <Icon icon={Check} color="accent" size={14} />}
              <AppText kind="tag" color={sore ? 'accent' : 'ink'} centered style={styles.name}>
                {t(`readiness.area.${area}`)}
              </AppText>
            </Tappable>
          );
        })}
      </HStack>
    </Field>
  );
}

const styles = StyleSheet.create({
  area: {
    flexBasis: '30%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.hair,
    paddingHorizontal: space.hair,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  name: { flexShrink: 1 },
});
