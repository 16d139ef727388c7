import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon?: IconName;
  /** When set, the chip is one choice of a group; otherwise it is a button. */
  selected?: boolean;
  maxFontSizeMultiplier?: number;
}

export function Chip({
  label,
  icon,
  selected,
  maxFontSizeMultiplier = 2,
  ...props
}: ChipProps): ReactElement {
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      style={[styles.target, props.disabled && styles.disabled]}
      {...props}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={colors.accentText} />}
        <Text
          variant="captionStrong"
          color={selected ? 'accentText' : 'text'}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 40,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.cardSelected },
  disabled: { opacity: 0.5 },
});
