import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../api/types';
import { formatTime } from '../../lib/dates';
import { formatAmount, formatSignedAmount } from '../../lib/money';
import { colors, spacing } from '../../theme';
import { Card, Column, IconTile, Row, Text, type IconName } from '../../ui';
import { describePaymentMethod } from '../payments/paymentLabels';
import { serviceLabels } from '../services';

type Transaction = Schemas['WalletTransaction'];

interface TransactionDescription {
  title: string;
  subtitle: string;
  icon: IconName;
  iconColor: string;
}

function describeTransaction(transaction: Transaction): TransactionDescription {
  const { type, service, subscriptionId } = transaction;
  const time = formatTime(transaction.createdAt).replace(' ', '\u00A0');
  const source = service ? serviceLabels[service].name : describePaymentMethod(transaction);
  const subtitle = `${source} · ${time}`;
  if (type === 'topup')
    return { title: 'Top-up', subtitle, icon: 'add', iconColor: colors.success };
  if (type === 'refund')
    return { title: 'Refund', subtitle, icon: 'return-down-back', iconColor: colors.info };

  const charge = { subtitle: time, iconColor: colors.textSecondary };
  if (subscriptionId) return { ...charge, title: 'Subscription pickup', icon: 'repeat' };
  return { ...charge, title: service ? serviceLabels[service].title : 'Booking', icon: 'arrow-up' };
}

export function TransactionRow({ transaction }: { transaction: Transaction }): ReactElement {
  const navigation = useNavigation();
  const { type, bookingId, paymentId, amountGhs, balanceAfter } = transaction;
  const { title, subtitle, icon, iconColor } = describeTransaction(transaction);
  const openDetail = (): void =>
    bookingId
      ? navigation.navigate('BookingDetail', { bookingId })
      : navigation.navigate('PaymentDetail', { paymentId });
  // Each line wraps, so with large text an amount moves under its title.
  return (
    <Card onPress={openDetail}>
      <Row>
        <IconTile name={icon} color={iconColor} />
        <Column fill gap="none">
          <Row wrap gap="none" justify="space-between" style={styles.line}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="bodyStrong" color={type === 'charge' ? 'text' : 'success'}>
              {formatSignedAmount(amountGhs)}
            </Text>
          </Row>
          <Row wrap gap="none" justify="space-between" style={styles.line}>
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
            <Text
              variant="caption"
              color="textSecondary"
              aria-label={`Balance after: ${formatAmount(balanceAfter)}`}
            >
              {formatAmount(balanceAfter)}
            </Text>
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ line: { columnGap: spacing.sm } });
