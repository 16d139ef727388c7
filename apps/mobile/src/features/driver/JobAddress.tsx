import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../api/types';
import { formatDistance } from '../../lib/distance';
import { Column, IconTile, Photo, Row, Text } from '../../ui';
import { useTrackingQuery } from '../bookings';

function RouteEstimate({ bookingId }: { bookingId: string }): ReactElement | null {
  const { etaMinutes, distanceMeters } = useTrackingQuery(bookingId).data ?? {};
  if (etaMinutes === undefined || distanceMeters === undefined) return null;
  return (
    <Text variant="captionStrong" color="accentText">
      {etaMinutes} min · {formatDistance(distanceMeters)}
    </Text>
  );
}

/** Where the driver is heading: the drop point once a load is on board. */
export function JobAddress({ job }: { job: Schemas['Booking'] }): ReactElement {
  const isDelivering = job.status === 'in_progress' && job.dropLat !== undefined;
  const { addressText, landmark, ghanaPostGps, photoUrl }: Partial<Schemas['BookingLocation']> =
    isDelivering ? { addressText: job.dropAddressText ?? 'Drop point' } : job.location;
  return (
    <Row>
      {photoUrl ? (
        <Photo url={photoUrl} label="House photo" style={styles.photo} />
      ) : (
        <IconTile name={isDelivering ? 'flag' : 'location'} size={56} />
      )}
      <Column fill gap="none">
        <Text variant="cardTitle">{addressText}</Text>
        {landmark ? <Text variant="caption">{landmark}</Text> : null}
        {ghanaPostGps ? (
          <Text selectable variant="caption" color="textSecondary">
            GhanaPostGPS {ghanaPostGps}
          </Text>
        ) : null}
        <RouteEstimate bookingId={job.id} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ photo: { width: 104, height: 84 } });
