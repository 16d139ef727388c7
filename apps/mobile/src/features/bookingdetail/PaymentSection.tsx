import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getAdapters } from '../../adapters';
import type { Schemas } from '../../api/types';
import { colors, spacing } from '../../theme';
import { Column, DetailRow, ListGroup, ListRow, SectionLabel } from '../../ui';
import { describePayment } from '../bookings';
import { paymentMethods } from '../payments/paymentLabels';
import { formatReceipt, listPriceFields } from './fields';

export function PaymentSection({ booking }: { booking: Schemas['Booking'] }): ReactElement {
  const navigation = useNavigation();
  const { payment } = booking;
  const isRefunded = payment.status === 'refunded';
  return (
    <>
      <SectionLabel>Payment</SectionLabel>
      <ListGroup>
        <Column gap="sm" style={styles.breakdown}>
          {listPriceFields(booking).map((field) => (
            <DetailRow key={field.label} {...field} />
          ))}
        </Column>
        <ListRow
          icon={isRefunded ? 'arrow-undo' : paymentMethods[payment.method].icon}
          iconColor={isRefunded ? colors.success : paymentMethods[payment.method].color}
          title={describePayment(booking)}
          subtitle={paymentMethods[payment.method].label}
          onPress={() => navigation.navigate('PaymentDetail', { paymentId: payment.id })}
        />
        <ListRow
          icon="share-social"
          iconColor={colors.info}
          title="Share receipt"
          onPress={() => void getAdapters().system.shareText(formatReceipt(booking))}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({ breakdown: { paddingVertical: spacing.md } });
