import { router } from 'expo-router';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHistoryStart } from '@/features/premium';
import { useFormat } from '@/i18n';
import type { DayKey } from '@/shared/domain/day';
import { monthOf } from '@/shared/domain/month';
import { useToday } from '@/shared/hooks/useNow';
import { joined } from '@/shared/presentation/joined';
import { AppText } from '@/shared/ui/AppText';
import { Badge } from '@/shared/ui/Badge';
import { Icon } from '@/shared/ui/Icon';
import { HStack, VStack } from '@/shared/ui/layout';
import { MonthGrid } from '@/shared/ui/MonthGrid';
import { SESSION_ICONS } from '@/shared/ui/sessionIcons';
import { Tappable } from '@/shared/ui/Tappable';
import { radius, space } from '@/theme/metrics';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

import { bandOf, LOAD_BANDS, totalsOn, type LoadBand, type Totals } from '../domain/calendar';
import type { LogRecord } from '../domain/historyRows';

const TONES: Record<LoadBand, Tone> = { light: 'info', moderate: 'good', hard: 'fair', veryHard: 'low' };
const MARKS = { ...SESSION_ICONS, test: Zap };

function Day({
  day,
  totals,
  inMonth,
}: {
  day: DayKey;
  totals: Totals | null;
  inMonth: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const today = useToday();
  const tone = totals && TONES[bandOf(totals.load)];
  const names =
    totals?.marks.map((mark) => t(mark === 'test' ? 'common.tabs.test' : `common.sessionType.${mark}`)) ?? [];
  return (
    <Tappable
      aria-label={[
        format.day(day, 'heading'),
        ...names,
        totals && `${t('common.load')} ${format.number(totals.load)}`,
      ]
        .filter(Boolean)
        .join(', ')}
      disabled={day > today}
      onPress={() => router.push(`/day/${day}`)}
      style={[
        styles.day,
        { backgroundColor: palette[tone ? (`${tone}Tint` as const) : inMonth ? 'sunken' : 'ground'] },
        day === today && { borderColor: palette.accent },
      ]}
    >
      <AppText kind="caption" color={inMonth ? 'ink' : 'secondary'} maxFontSizeMultiplier={1.2}>
        {Number(day.slice(8))}
      </AppText>
      {totals && tone && (
        <>
          <View style={styles.marks}>
            {totals.marks.map((mark) => (
              <Icon key={mark} icon={MARKS[mark]} color={tone} size={14} />
            ))}
          </View>
          <AppText kind="tag" color={tone} maxFontSizeMultiplier={1.2}>
            {format.number(totals.load)}
          </AppText>
        </>
      )}
    </Tappable>
  );
}

interface Props {
  month: DayKey;
  /** Of the month's whole weeks. */
  records: LogRecord[];
  onMonth(month: DayKey): void;
}

export function LoadCalendar({ month, records, onMonth }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const freeFrom = useHistoryStart();

  function weekTotals(week: DayKey[]): ReactElement | null {
    // The total of a week that the free tier half hides would be wrong.
    const totals = week[0] >= (freeFrom ?? '') ? totalsOn(week, records) : null;
    return (
      totals && (
        <AppText kind="caption" style={styles.week}>
          {joined([
            t('history.week'),
            totals.seconds && format.duration(totals.seconds),
            `${t('common.load')} ${format.number(totals.load)}`,
          ])}
        </AppText>
      )
    );
  }

  return (
    <VStack gap="sm" style={styles.calendar}>
      <MonthGrid
        month={month}
        max={today}
        onMonth={onMonth}
        renderDay={(day) => (
          <Day day={day} totals={totalsOn([day], records)} inMonth={monthOf(day) === month} />
        )}
        renderUnderWeek={weekTotals}
      />
      <HStack wrap gap="xs">
        {LOAD_BANDS.map(({ name, from }, index) => (
          <Badge
            key={name}
            tone={TONES[name]}
            label={`${t(`history.band.${name}`)} ${index ? `${from}+` : `<${LOAD_BANDS[1].from}`}`}
          />
        ))}
      </HStack>
    </VStack>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingBottom: space.sm },
  day: {
    flexGrow: 1,
    minWidth: 0,
    alignItems: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  marks: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  week: { textAlign: 'right', paddingRight: space.xs, paddingBottom: space.xs },
});
