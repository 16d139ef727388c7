import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatDateTime, toAccraTime } from '../../lib/dates';
import { colors, getTintStyle, radii, spacing } from '../../theme';
import { Column, Row, Text } from '../../ui';

const DATE_COUNT = 4;

/** The next pickups as calendar tiles, with the first one highlighted. */
export function PickupDates({ times }: { times: string[] }): ReactElement {
  return (
    <Row gap="sm" role="list" aria-label="Next pickups">
      {times.slice(0, DATE_COUNT).map((time, index) => (
        <Column
          key={time}
          accessible
          role="listitem"
          aria-label={formatDateTime(time)}
          fill
          gap="none"
          align="center"
          style={[styles.tile, index === 0 && getTintStyle(colors.accent)]}
        >
          <Text variant="label" color="textSecondary">
            {toAccraTime(time).format('ddd')}
          </Text>
          <Text variant="header" color={index === 0 ? 'accentText' : 'text'}>
            {toAccraTime(time).format('D')}
          </Text>
          <Text variant="label" color="textSecondary">
            {toAccraTime(time).format('MMM')}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.input,
  },
});
