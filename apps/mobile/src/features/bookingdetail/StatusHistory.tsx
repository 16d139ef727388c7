import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { formatDateTime } from '../../lib/dates';
import { colors, radii, spacing, toneColors } from '../../theme';
import { Card, Column, Row, Text } from '../../ui';
import { statusLabels, statusTones } from '../bookings';

const STEP_LABELS = { ...statusLabels, pending: 'Booked', in_progress: 'Started' };

export function StatusHistory({ history }: { history: Schemas['StatusChange'][] }): ReactElement {
  return (
    <Card style={styles.card}>
      {history.map(({ status, at }, index) => {
        const isLatest = index === history.length - 1;
        const color = isLatest ? toneColors[statusTones[status]] : colors.outline;
        return (
          <Row key={status} accessible align="stretch">
            <Column gap="none" align="center">
              <View style={[styles.connector, index === 0 && styles.hidden]} />
              <View style={[styles.dot, { backgroundColor: color }]} />
              <View style={[styles.connector, isLatest && styles.hidden]} />
            </Column>
            <Row fill justify="space-between" style={styles.step}>
              <Text variant={isLatest ? 'bodyStrong' : 'body'}>{STEP_LABELS[status]}</Text>
              <Text variant="caption" color="textSecondary" align="right">
                {formatDateTime(at)}
              </Text>
            </Row>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.sm },
  step: { paddingVertical: spacing.sm },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
  connector: { flex: 1, width: 2, backgroundColor: colors.track },
  hidden: { opacity: 0 },
});
