import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type ColorName } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
}

/** One line of a breakdown or a summary. A value that does not fit moves under its label. */
export function DetailRow({ label, value, valueColor }: DetailRowProps): ReactElement {
  return (
    <Row accessible wrap gap="none" align="flex-start" style={styles.row}>
      <Text color="textSecondary">{label}</Text>
      <Text variant="bodyStrong" color={valueColor} align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.md },
  value: { flexGrow: 1 },
});
