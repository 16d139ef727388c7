import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../api/types';
import { formatDateTime } from '../../lib/dates';
import { formatDistance } from '../../lib/distance';
import { formatAmount } from '../../lib/money';
import { Card, DetailRow, Photo, Row } from '../../ui';
import { getBookingTime } from '../bookings';
import { listDetailFields, omitEmptyFields } from '../services';

export function JobFacts({ job }: { job: Schemas['Booking'] }): ReactElement {
  const { tripDistanceMeters, dropAddressText, location, photos, proofPhotoUrl } = job;
  const fields = [
    ...listDetailFields(job),
    ...omitEmptyFields({
      [job.scheduledFor ? 'Scheduled' : 'Booked']: formatDateTime(getBookingTime(job)),
      [dropAddressText ? 'Pickup' : 'Address']: location.addressText,
      'Drop point': dropAddressText,
      Distance: tripDistanceMeters === undefined ? undefined : formatDistance(tripDistanceMeters),
      Total: formatAmount(job.totalGhs),
      'Your reason': job.endNote,
      Rating: job.review && `${job.review.stars} of 5`,
      Reference: job.reference,
    }),
  ];
  return (
    <Card>
      {fields.map((field) => (
        <DetailRow key={field.label} {...field} />
      ))}
      {(photos.length > 0 || proofPhotoUrl !== undefined) && (
        <Row wrap gap="sm">
          {photos.map((url, index) => (
            <Photo
              key={url}
              url={url}
              label={`Customer’s photo ${index + 1}`}
              style={styles.photo}
            />
          ))}
          {proofPhotoUrl ? (
            <Photo url={proofPhotoUrl} label="Proof photo" style={styles.photo} />
          ) : null}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ photo: { width: 88, height: 72 } });
