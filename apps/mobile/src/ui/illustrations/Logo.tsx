import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';
import { Row } from '../Stack';
import { Text } from '../Text';

export function Logo({ size = 36 }: { size?: number }): ReactElement {
  return (
    <Row>
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox="0 0 48 48"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Rect width={48} height={48} rx={13} fill={colors.accent} />
        <Path
          d="M13 35h13.5a5.5 5.5 0 0 0 0-11h-5a5.5 5.5 0 0 1 0-11H33"
          stroke={colors.onAccent}
          strokeWidth={5}
        />
        <Path d="M30.5 7.5L37 13l-6.5 5.5" stroke={colors.onAccent} strokeWidth={4.5} />
      </Svg>
      <Text
        variant="display"
        allowFontScaling={false}
        style={{ fontSize: size * 0.64, lineHeight: size }}
      >
        Soako
      </Text>
    </Row>
  );
}
