import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { Row, Text, Touchable } from '../../ui';
import { WEEKDAY_NAMES } from './schedule';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0] as const;

interface WeekdayPickerProps {
  value: number;
  onChange: (weekday: number) => void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps): ReactElement {
  return (
    <Row role="radiogroup" aria-label="Pickup day" gap="none" style={styles.row}>
      {WEEKDAYS_FROM_MONDAY.map((weekday) => (
        <Touchable
          key={weekday}
          role="radio"
          aria-label={WEEKDAY_NAMES[weekday]}
          aria-checked={weekday === value}
          onPress={() => onChange(weekday)}
          style={styles.target}
        >
          <View style={[styles.day, weekday === value && styles.selected]}>
            <Text
              variant="captionStrong"
              color={weekday === value ? 'accentText' : 'text'}
              maxFontSizeMultiplier={1.3}
            >
              {WEEKDAY_NAMES[weekday].slice(0, 3)}
            </Text>
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

// The gaps belong to the targets, so that seven of 48 dp fit a screen of 360 dp.
const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.xs },
  target: { flex: 1, paddingHorizontal: 3 },
  day: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.cardSelected },
});
