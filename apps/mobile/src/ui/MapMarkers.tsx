import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, getTintFill, radii } from '../theme';
import { Icon, type IconName } from './Icon';
import { Vehicle, type VehicleKind } from './illustrations/Vehicle';

/** A marker view for `anchor: 'bottom'`. */
export function MapPin({
  icon = 'home',
  color = colors.accent,
}: {
  icon?: IconName;
  color?: string;
}): ReactElement {
  return (
    <View style={styles.pin}>
      <Svg width={48} height={54} style={StyleSheet.absoluteFill}>
        <Circle cx={24} cy={21} r={20} fill={color} />
        <Path d="M15 37h18l-9 17z" fill={color} />
      </Svg>
      <Icon name={icon} color={colors.onAccent} />
    </View>
  );
}

/** A marker view for `anchor: 'center'`. */
export function VehicleMarker({ kind }: { kind: VehicleKind }): ReactElement {
  return (
    <View style={styles.halo}>
      <View style={styles.ring}>
        <Vehicle kind={kind} width={40} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { width: 48, height: 54, alignItems: 'center', paddingTop: 10 },
  halo: { padding: 9, borderRadius: radii.pill, backgroundColor: getTintFill(colors.accent) },
  ring: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2.5,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
});
