import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../theme';

interface GlowProps {
  color?: string;
  opacity?: number;
  origin?: 'corner' | 'center';
}

/** A radial glow that fills its parent, from the top right corner or the centre. */
export function Glow({
  color = colors.accent,
  opacity = 0.16,
  origin = 'corner',
}: GlowProps): ReactElement {
  const gradientId = useId();
  const [x, y, radius] = origin === 'corner' ? ['90%', '0%', '90%'] : ['50%', '50%', '50%'];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.glow]}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx={x} cy={y} fx={x} fy={y} r={radius}>
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ glow: { pointerEvents: 'none' } });
