import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { formatTime } from '../../lib/dates';
import { formatAmount, formatSignedAmount } from '../../lib/money';
import { colors } from '../../theme';
import { Column, ListGroup, ListRow, Text, type ListRowProps } from '../../ui';
import { describePaymentMethod } from '../payments/paymentLabels';
import { serviceLabels } from '../services';

type Transaction = Schemas['WalletTransaction'];

function describeTransaction(transaction: Transaction): ListRowProps {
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
  return (
    <ListGroup>
      <ListRow
        {...describeTransaction(transaction)}
        onPress={() =>
          bookingId
            ? navigation.navigate('BookingDetail', { bookingId })
            : navigation.navigate('PaymentDetail', { paymentId })
        }
        trailing={
          <Column gap="none" align="flex-end">
            <Text
              variant="bodyStrong"
              color={type === 'charge' ? 'text' : 'success'}
              maxFontSizeMultiplier={1.3}
            >
              {formatSignedAmount(amountGhs)}
            </Text>
            <Text
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={1.3}
              aria-label={`Balance after: ${formatAmount(balanceAfter)}`}
            >
              {formatAmount(balanceAfter)}
            </Text>
          </Column>
        }
      />
    </ListGroup>
  );
}
