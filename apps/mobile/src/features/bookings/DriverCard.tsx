import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { colors, spacing } from '../../theme';
import { Avatar, Card, Column, Row, Text } from '../../ui';
import { DriverRating } from '../services';

export function DriverCard({ driver }: { driver: Schemas['BookingDriver'] }): ReactElement {
  return (
    <Card accessible>
      <Row>
        <Avatar name={driver.name} />
        <Column fill gap="none">
          <Text variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={1.6}>
            {driver.name}
          </Text>
          <DriverRating driver={driver} />
        </Column>
        <Column gap="xs" align="flex-end" style={styles.vehicle}>
          {driver.numberPlate ? (
            <View style={styles.numberPlate}>
              <Text variant="captionStrong" color="onAccent" maxFontSizeMultiplier={1.2}>
                {driver.numberPlate}
              </Text>
            </View>
          ) : null}
          <Text variant="caption" color="textSecondary" align="right" maxFontSizeMultiplier={1.2}>
            {driver.vehicle}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  vehicle: { maxWidth: '40%' },
  numberPlate: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: 6,
    backgroundColor: colors.text,
  },
});
