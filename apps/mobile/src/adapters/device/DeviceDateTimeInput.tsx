import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, Pressable } from 'react-native';
import { ACCRA_TIME_ZONE } from '../../lib/dates';
import { colors, sizes } from '../../theme';
import type { DateTimeInputProps } from '../types';

export function DeviceDateTimeInput({
  label,
  children,
  onChange,
  ...props
}: DateTimeInputProps): ReactElement {
  const pickerProps = {
    ...props,
    timeZoneName: ACCRA_TIME_ZONE,
    onValueChange: (_: unknown, value: Date) => onChange(value),
  };
  if (Platform.OS === 'ios')
    return (
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={label}
        display="compact"
        themeVariant="dark"
        accentColor={colors.accent}
      />
    );
  return (
    <Pressable
      role="button"
      accessibilityHint={label}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
      style={({ pressed }) => ({
        minHeight: sizes.touchTarget,
        minWidth: sizes.touchTarget,
        justifyContent: 'center',
        opacity: pressed ? 0.7 : 1,
      })}
    >
      {children}
    </Pressable>
  );
}
