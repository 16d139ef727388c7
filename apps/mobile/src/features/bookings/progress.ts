import type { Schemas } from '../../api/types';
import { formatDateTime, formatDay, formatTime } from '../../lib/dates';
import { getFirstName } from '../../lib/names';
import { hasDropPoint, serviceLabels } from '../services';
import { getStatusTime, statusLabels } from './status';

type Booking = Schemas['Booking'];

interface Progress {
  headline: string;
  message: string;
}

const END_MESSAGES: Record<Schemas['EndReason'], string> = {
  customer_cancelled: 'You cancelled this booking.',
  no_driver_accepted: 'No driver accepted in time.',
  driver_abandoned: 'The driver couldn’t complete this job.',
  driver_overdue: 'The driver didn’t set off in time.',
  driver_unresponsive: 'We lost contact with the driver.',
  driver_suspended: 'The driver is no longer available.',
  support_ended: 'Soako support ended this booking.',
};

export function getDriverFirstName({ driver }: Booking): string {
  return driver ? getFirstName(driver.name) : 'Your driver';
}

function describeOffer(booking: Booking): string {
  if (!booking.driver) return 'Looking for another driver nearby';
  const name = getDriverFirstName(booking);
  return booking.isOfferMoved
    ? `Your driver wasn’t free, so we’ve asked ${name} at the same price`
    : `Waiting for ${name} to accept`;
}

function describeEnd({ endReason, endNote }: Booking): string {
  return [endReason && END_MESSAGES[endReason], endNote && `“${endNote}”`].join('\n').trim();
}

function describeSchedule(scheduledFor: string, message: string): Progress {
  return { headline: formatDay(scheduledFor), message: `${formatTime(scheduledFor)} · ${message}` };
}

function formatEstimate(minutes: number): string {
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** The state of a booking in its customer's words. */
export function describeProgress(booking: Booking, etaMinutes?: number): Progress {
  const name = getDriverFirstName(booking);
  const { scheduledFor } = booking;
  const estimate = etaMinutes === undefined ? undefined : formatEstimate(etaMinutes);
  const statusLabel = statusLabels[booking.status];

  switch (booking.status) {
    case 'pending':
      return scheduledFor
        ? describeSchedule(scheduledFor, describeOffer(booking))
        : { headline: 'Request sent', message: describeOffer(booking) };
    case 'assigned':
      return scheduledFor
        ? describeSchedule(scheduledFor, `${name} has accepted`)
        : { headline: 'Driver assigned', message: `${name} will set off soon` };
    case 'en_route':
      return {
        headline: estimate ? `${estimate} away` : statusLabel,
        message: `${name} is on the way`,
      };
    case 'arrived':
      return {
        headline: `${name} is here`,
        message:
          booking.service === 'contactless'
            ? 'No need to come outside'
            : `Waiting at ${booking.location.addressText}`,
      };
    case 'in_progress':
      return hasDropPoint(booking.service)
        ? {
            headline: estimate ? `${estimate} to go` : statusLabel,
            message: `Heading to ${booking.dropAddressText ?? 'the drop point'}`,
          }
        : { headline: statusLabel, message: `${name} has started the job` };
    case 'completed':
      return {
        headline: serviceLabels[booking.service].completedTitle,
        message: formatDateTime(getStatusTime(booking)),
      };
    case 'cancelled':
    case 'failed':
      return { headline: statusLabel, message: describeEnd(booking) };
  }
}
