import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { parseAccraTime } from '../../lib/dates';
import { formatAmount, parsePesewas } from '../../lib/money';
import { colors, spacing } from '../../theme';
import { Row, Text, Touchable } from '../../ui';
import { formatJobCount } from './jobText';

const CHART_HEIGHT = 104;
const MIN_BAR_HEIGHT = 4;

export const earningsColors = { prepaid: colors.accent, cash: colors.success };

interface WeekChartProps {
  days: Schemas['EarningsTotal'][];
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function WeekChart({ days, selectedDate, onSelect }: WeekChartProps): ReactElement {
  const maxPesewas = Math.max(1, ...days.map((day) => parsePesewas(day.totalGhs)));
  const renderSegment = (amountGhs: string, backgroundColor: string): ReactElement | null => {
    const share = parsePesewas(amountGhs) / maxPesewas;
    const height = Math.max(MIN_BAR_HEIGHT, share * CHART_HEIGHT);
    return share > 0 ? <View style={[styles.segment, { height, backgroundColor }]} /> : null;
  };

  return (
    <Row role="radiogroup" aria-label="Days of this week" gap="none" style={styles.chart}>
      {days.map(({ date, jobCount, totalGhs, cashGhs, prepaidGhs }) => {
        const isSelected = date === selectedDate;
        const day = parseAccraTime(date);
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${day.format('dddd')}, ${formatAmount(totalGhs)}, ${formatJobCount(jobCount)}`}
            onPress={() => onSelect(date)}
            style={[styles.day, isSelected && styles.selected]}
          >
            <View style={styles.bar}>
              {renderSegment(cashGhs, earningsColors.cash)}
              {renderSegment(prepaidGhs, earningsColors.prepaid)}
              {parsePesewas(totalGhs) === 0 && <View style={[styles.segment, styles.empty]} />}
            </View>
            <Text
              variant="label"
              color={isSelected ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={1.3}
            >
              {day.format('ddd')}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: -spacing.sm },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: 10,
  },
  selected: { backgroundColor: colors.cardBorder },
  bar: { width: 22, height: CHART_HEIGHT + MIN_BAR_HEIGHT, justifyContent: 'flex-end', gap: 2 },
  segment: { borderRadius: 5 },
  empty: { height: MIN_BAR_HEIGHT, backgroundColor: colors.track },
});
