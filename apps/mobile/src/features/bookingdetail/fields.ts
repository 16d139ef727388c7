import type { Schemas } from '../../api/types';
import { formatDateTime, formatTime, toAccraTime } from '../../lib/dates';
import { formatDistance } from '../../lib/distance';
import { formatAmount, parsePesewas } from '../../lib/money';
import { describePayment, getBookingTime, statusLabels } from '../bookings';
import {
  describeBooking,
  hasDropPoint,
  listDetailFields,
  omitEmptyFields,
  type DetailField,
} from '../services';
import { paymentMethods } from '../payments/paymentLabels';

type Booking = Schemas['Booking'];

function listLocationFields(booking: Booking): DetailField[] {
  const { location, tripDistanceMeters } = booking;
  return omitEmptyFields({
    [hasDropPoint(booking.service) ? 'Pickup' : 'Address']: location.addressText,
    'Drop point': booking.dropAddressText,
    Distance: tripDistanceMeters === undefined ? undefined : formatDistance(tripDistanceMeters),
  });
}

export function listJobFields(booking: Booking): DetailField[] {
  const { location, scheduledFor } = booking;
  return [
    ...listDetailFields(booking),
    ...listLocationFields(booking),
    ...omitEmptyFields({
      'Saved place': location.label,
      Landmark: location.landmark,
      GhanaPostGPS: location.ghanaPostGps,
      When: scheduledFor ? formatDateTime(scheduledFor) : 'As soon as possible',
      'Booked by': booking.subscriptionId && 'Your subscription',
    }),
  ];
}

export function listPriceFields(booking: Booking): DetailField[] {
  const { discountGhs, promoCode } = booking;
  return omitEmptyFields({
    Price: formatAmount(booking.priceGhs),
    [promoCode ? `Promo ${promoCode}` : 'Discount']:
      parsePesewas(discountGhs) > 0 ? formatAmount(`-${discountGhs}`) : undefined,
    Total: formatAmount(booking.totalGhs),
  });
}

/** Plain text for the share sheet. Its date is absolute, because it is read on later days. */
export function formatReceipt(booking: Booking): string {
  const time = getBookingTime(booking);
  const fields = [
    ...omitEmptyFields({
      Service: describeBooking(booking),
      Date: `${toAccraTime(time).format('ddd D MMM YYYY')}, ${formatTime(time)}`,
      Status: statusLabels[booking.status],
      Driver: booking.driver?.name,
    }),
    ...listLocationFields(booking),
    ...listPriceFields(booking),
    { label: 'Payment', value: paymentMethods[booking.payment.method].label },
  ];
  return [
    `Soako receipt ${booking.reference}`,
    ...fields.map(({ label, value }) => `${label}: ${value}`),
    describePayment(booking),
  ].join('\n');
}
