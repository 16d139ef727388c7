import type { Schemas } from '../../api/types';
import { formatDateTime } from '../../lib/dates';
import { formatDistance } from '../../lib/distance';

type Booking = Schemas['Booking'];

/** "Osu · 1.2 km · Now". The area is the last part of the address. */
export function summarizeJob({ location, driverDistanceMeters, scheduledFor }: Booking): string {
  return [
    location.addressText.split(',').at(-1)?.trim(),
    driverDistanceMeters !== undefined && formatDistance(driverDistanceMeters),
    scheduledFor ? formatDateTime(scheduledFor) : 'Now',
  ]
    .filter(Boolean)
    .join(' · ');
}

export function formatJobCount(jobCount: number): string {
  return `${jobCount} ${jobCount === 1 ? 'job' : 'jobs'}`;
}

export const endReasonTexts: Record<Schemas['EndReason'], string> = {
  customer_cancelled: 'The customer cancelled this booking.',
  no_driver_accepted: 'The offer ran out before it was accepted.',
  driver_abandoned: 'You ended this job. The customer pays nothing.',
  driver_overdue: 'The job wasn’t started on time, so we cancelled it.',
  driver_unresponsive: 'Your location stopped updating, so we ended the job.',
  driver_suspended: 'Your driver account was put on hold, so we ended the job.',
  support_ended: 'Soako support ended this job.',
};
