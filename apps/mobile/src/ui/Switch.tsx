import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';

/** Decorative: the control around it carries the role and the state. */
export function SwitchTrack({ value }: { value: boolean }): ReactElement {
  return (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
}

interface SwitchRowProps extends Omit<ListRowProps, 'onPress' | 'trailing'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it is one large target with one label. */
export function SwitchRow({ value, onValueChange, ...props }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={<SwitchTrack value={value} />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.switchOn, alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.text },
});
