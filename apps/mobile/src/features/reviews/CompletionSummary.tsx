import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { colors, getTintFill, radii, spacing } from '../../theme';
import { Column, Icon, Photo, Text } from '../../ui';
import { describePayment, describeProgress } from '../bookings';

export function CompletionSummary({ booking }: { booking: Schemas['Booking'] }): ReactElement {
  const { headline, message } = describeProgress(booking);
  return (
    <Column gap="xs" align="center">
      {booking.proofPhotoUrl ? (
        <Photo url={booking.proofPhotoUrl} label="Driver’s photo" style={styles.proof} />
      ) : (
        <View style={styles.ring}>
          <View style={styles.disc}>
            <Icon name="checkmark" size={44} color={colors.success} />
          </View>
        </View>
      )}
      <Text role="heading" variant="title" align="center">
        {headline}
      </Text>
      <Text color="textSecondary" align="center">
        {message} · {describePayment(booking)}
      </Text>
    </Column>
  );
}

const circle = { borderRadius: radii.pill, backgroundColor: getTintFill(colors.success) };

const styles = StyleSheet.create({
  proof: { width: 160, height: 104, marginBottom: spacing.xs },
  ring: { ...circle, padding: spacing.md, marginBottom: spacing.xs },
  disc: { ...circle, width: 76, height: 76, alignItems: 'center', justifyContent: 'center' },
});
