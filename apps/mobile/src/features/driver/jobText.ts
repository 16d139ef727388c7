import type { Schemas } from '../../api/types';
import { getAreaName } from '../../lib/address';
import { formatDateTime, formatDay, formatTime } from '../../lib/dates';
import { formatDistance } from '../../lib/distance';
import { debrisSizes, describeBooking } from '../services';

type Booking = Schemas['Booking'];

function formatStartTime({ scheduledFor }: Booking): string {
  if (!scheduledFor) return 'Now';
  return formatDay(scheduledFor) === 'Today'
    ? formatTime(scheduledFor)
    : formatDateTime(scheduledFor);
}

function joinParts(parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "Osu · 1.2 km · Now" */
export function summarizeOffer(offer: Booking): string {
  const meters = offer.driverDistanceMeters;
  return joinParts([
    getAreaName(offer.location.addressText),
    meters !== undefined && formatDistance(meters),
    formatStartTime(offer),
  ]);
}

/** "Osu · 2:00 pm · 1 unread" */
export function summarizeJob(job: Booking): string {
  const { unreadMessageCount } = job;
  return joinParts([
    getAreaName(job.location.addressText),
    formatStartTime(job),
    unreadMessageCount > 0 && `${unreadMessageCount} unread`,
  ]);
}

/** "Towing · Silver Corolla · 2 photos" */
export function summarizeLoad(job: Booking): string {
  const { details, photos } = job;
  return joinParts([
    describeBooking(job),
    job.service === 'debris' && details.size && debrisSizes[details.size].unit,
    details.vehicleDescription ?? details.goodsDescription,
    photos.length > 0 && `${photos.length}\u00A0${photos.length === 1 ? 'photo' : 'photos'}`,
  ]);
}

export function formatJobCount(jobCount: number): string {
  return `${jobCount} ${jobCount === 1 ? 'job' : 'jobs'}`;
}

export const endReasonTexts: Record<Schemas['EndReason'], string> = {
  customer_cancelled: 'The customer cancelled this booking.',
  no_driver_accepted: 'The offer ran out before it was accepted.',
  driver_abandoned: 'You ended this job.\nThe customer pays nothing.',
  driver_overdue: 'The job wasn’t started on time, so we cancelled it.',
  driver_unresponsive: 'Your location stopped updating, so we ended the job.',
  driver_suspended: 'Your driver account was put on hold, so we ended the job.',
  support_ended: 'Soako support ended this job.',
};
