import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, getTintFill, radii, sizes, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'accentText' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} size={16} color={colors[color]} />}
            <Text variant="bodyStrong" color={color} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.input,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    gap: 6,
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
  },
  selected: { backgroundColor: getTintFill(colors.accent) },
});
