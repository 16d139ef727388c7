import type { ReactElement } from 'react';
import { formatAmount } from '../../lib/money';
import { openDrawerScreen, type ScreenProps } from '../../navigation/routes';
import { colors } from '../../theme';
import {
  Badge,
  Banner,
  Column,
  copyReference,
  Header,
  HeroCard,
  IconTile,
  ListGroup,
  ListRow,
  OfflineBadge,
  QueryState,
  Screen,
  Text,
  useLastUpdatedLabel,
} from '../../ui';
import { PaymentFacts } from './PaymentFacts';
import { describeFailure, paymentMethods, paymentStatuses } from './paymentLabels';
import { usePaymentQuery } from './queries';

export function PaymentDetailScreen({
  navigation,
  route,
}: ScreenProps<'PaymentDetail'>): ReactElement {
  const paymentQuery = usePaymentQuery(route.params.paymentId);
  const bookingId = paymentQuery.data?.bookingId;
  return (
    <Screen
      header={
        <Header
          title="Payment"
          subtitle={useLastUpdatedLabel(paymentQuery)}
          trailing={<OfflineBadge />}
        />
      }
      onRefresh={paymentQuery.refetch}
    >
      <QueryState query={paymentQuery}>
        {(payment) => (
          <>
            <HeroCard>
              <Column gap="sm" align="center">
                <IconTile
                  size={56}
                  name={paymentMethods[payment.method].icon}
                  color={paymentMethods[payment.method].color}
                />
                <Text color="textSecondary">
                  {payment.purpose === 'top_up' ? 'Wallet top-up' : 'Booking payment'}
                </Text>
                <Text variant="figure" color="accentText">
                  {formatAmount(payment.amountGhs)}
                </Text>
                <Badge {...paymentStatuses[payment.status]} />
              </Column>
            </HeroCard>
            {payment.status === 'failed' && <Banner message={describeFailure(payment)} />}
            <PaymentFacts payment={payment} />
            <ListGroup>
              {bookingId ? (
                <ListRow
                  title="View booking"
                  icon="receipt"
                  onPress={() => navigation.navigate('BookingDetail', { bookingId })}
                />
              ) : null}
              <ListRow
                title="Copy reference"
                icon="copy"
                iconColor={colors.info}
                trailing={false}
                onPress={() => copyReference(payment.reference)}
              />
              <ListRow
                title="Get help with this payment"
                icon="help-buoy"
                iconColor={colors.success}
                onPress={() => openDrawerScreen('Help')}
              />
            </ListGroup>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
