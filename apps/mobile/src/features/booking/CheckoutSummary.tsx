import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { formatDateTime } from '../../lib/dates';
import { formatDistance } from '../../lib/distance';
import { formatAmount, formatShortAmount } from '../../lib/money';
import { Column, DetailRow, Divider, HeroCard, Row, Text, Vehicle } from '../../ui';
import { describeBooking, getVehicleKind, serviceLabels } from '../services';
import type { BookingPlan } from './bookingPlan';

interface CheckoutSummaryProps {
  plan: BookingPlan;
  quote: Schemas['Quote'];
  driverName: string | undefined;
}

function PriceRows({ plan, quote }: Omit<CheckoutSummaryProps, 'driverName'>): ReactElement {
  const { route, perKmGhs, distanceChargeGhs, baseGhs, quantity = 1 } = quote;
  if (route && perKmGhs && distanceChargeGhs) {
    const distance = `${route.isEstimate ? 'About ' : ''}${formatDistance(route.distanceMeters)}`;
    return (
      <>
        <DetailRow label="Base fare" value={formatAmount(baseGhs)} />
        <DetailRow
          label={`${distance}, ${formatShortAmount(perKmGhs)}/km`}
          value={formatAmount(distanceChargeGhs)}
        />
      </>
    );
  }
  const label =
    quantity > 1
      ? `${quantity} × ${formatShortAmount(baseGhs)}`
      : serviceLabels[plan.service].title;
  return <DetailRow label={label} value={formatAmount(quote.priceGhs)} />;
}

export function CheckoutSummary({ plan, quote, driverName }: CheckoutSummaryProps): ReactElement {
  const time = plan.scheduledFor ? formatDateTime(plan.scheduledFor) : 'Now';
  const route = [plan.pickup, plan.drop]
    .flatMap((location) => location?.label ?? location?.addressText ?? [])
    .join(' to ');
  return (
    <HeroCard>
      <Row>
        <Column fill gap="none">
          <Text variant="cardTitle">{describeBooking(plan)}</Text>
          <Text variant="caption" color="textSecondary">
            {[time, !plan.drop && route, driverName].filter(Boolean).join(' · ')}
            {plan.drop && `\n${route}`}
          </Text>
        </Column>
        <Vehicle kind={getVehicleKind(plan)} width={72} />
      </Row>
      <Divider />
      <Column gap="xs">
        <PriceRows plan={plan} quote={quote} />
        {quote.promo && (
          <DetailRow
            label={`Promo ${quote.promo.code}`}
            value={formatAmount(`-${quote.discountGhs}`)}
            valueColor="success"
          />
        )}
      </Column>
      <Divider />
      <Row accessible aria-live="polite" justify="space-between" wrap>
        <Text variant="cardTitle">Total</Text>
        <Text variant="title" color="accentText">
          {formatAmount(quote.totalGhs)}
        </Text>
      </Row>
    </HeroCard>
  );
}
