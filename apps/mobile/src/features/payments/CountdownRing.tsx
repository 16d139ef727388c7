import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Schemas } from '../../api/types';
import { formatCountdown } from '../../lib/dates';
import { useNow } from '../../lib/useNow';
import { colors } from '../../theme';
import { Column, Icon, Text } from '../../ui';
import { paymentMethods } from './paymentLabels';

const SIZE = 160;
const STROKE_WIDTH = 8;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

export function CountdownRing({ payment }: { payment: Schemas['Payment'] }): ReactElement {
  const expiryTime = Date.parse(payment.expiresAt ?? payment.createdAt);
  const timeoutMs = Math.max(1, expiryTime - Date.parse(payment.createdAt));
  const remainingMs = Math.min(timeoutMs, Math.max(0, expiryTime - useNow(1000)));
  const { icon, color } = paymentMethods[payment.method];
  return (
    <Column
      accessible
      role="timer"
      aria-label={`${formatCountdown(remainingMs)} left`}
      gap="xs"
      align="center"
      justify="center"
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle {...CIRCLE} stroke={colors.raised} />
        <Circle
          {...CIRCLE}
          stroke={colors.accent}
          strokeLinecap="round"
          strokeDasharray={CIRCUMFERENCE}
          strokeDashoffset={CIRCUMFERENCE * (1 - remainingMs / timeoutMs)}
        />
      </Svg>
      <Icon name={icon} size={34} color={color} />
      <Text variant="title" maxFontSizeMultiplier={1.4} style={styles.time}>
        {formatCountdown(remainingMs)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignSelf: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  time: { fontVariant: ['tabular-nums'] },
});
