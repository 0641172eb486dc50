import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/shared/ui/AppText';
import { Button } from '@/shared/ui/Button';
import { Choices } from '@/shared/ui/Choices';
import { HStack, Section } from '@/shared/ui/layout';
import { Sheet } from '@/shared/ui/Sheet';
import { Tappable } from '@/shared/ui/Tappable';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { ROLES, type Column, type Table } from '../domain/roster.types';
import { withRole } from '../domain/table';

const SAMPLES = 2;
const CHOICES = ['none', ...ROLES] as const;

/** What each column is read as. A tap changes it. */
export function ColumnChoices({
  table: { columns, rows },
  onChange,
}: {
  table: Table;
  onChange(columns: Column[]): void;
}): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [open, setOpen] = useState<number | null>(null);
  const close = () => setOpen(null);
  const samplesAt = (at: number) =>
    rows
      .flatMap(({ cells }) => cells[at] || [])
      .slice(0, SAMPLES)
      .join(', ');
  const nameAt = (at: number) => columns[at].heading || t('club.roster.column', { number: at + 1 });

  return (
    <Section title={t('club.roster.columns')}>
      <HStack wrap style={styles.tiles}>
        {' '}
        {columns.map(({ role }, at) => {
          const samples = samplesAt(at);
          return role || samples ? (
            <Tappable
              key={at}
              onPress={() => setOpen(at)}
              style={[styles.tile, { borderColor: palette.inputBorder }]}
            >
              <AppText kind="label" color={role ? 'accent' : 'secondary'}>
                {t(`club.roster.role.${role ?? 'none'}`)}
              </AppText>
              <AppText kind="caption" numberOfLines={2}>{`${nameAt(at)}: ${samples}`}</AppText>
            </Tappable>
          ) : null;
        })}
      </HStack>
      {open !== null && (
        <Sheet
          visible
          title={nameAt(open)}
          message={samplesAt(open)}
          onClose={close}
          footer={<Button kind="secondary" label={t('common.cancel')} onPress={close} />}
        >
          <Choices
            label={nameAt(open)}
            options={CHOICES.map((value) => ({ value, label: t(`club.roster.role.${value}`) }))}
            value={columns[open].role ?? 'none'}
            onChange={(role) => {
              onChange(withRole(columns, open, role === 'none' ? null : role));
              close();
            }}
          />
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flexGrow: 1, flexBasis: 140, padding: space.sm, borderWidth: 1, borderRadius: radius.control },
});
