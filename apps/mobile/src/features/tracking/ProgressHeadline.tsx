import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { formatDistance } from '../../lib/distance';
import { useNow } from '../../lib/useNow';
import { useConnectionStore } from '../../stores/connection';
import { toneColors } from '../../theme';
import { Badge, Banner, Column, OfflineBadge, Row, Text } from '../../ui';
import { describeProgress, isEnded, isLive, statusTones, useTrackingQuery } from '../bookings';
import { getStalePositionMinutes } from './positionAge';

const POSITION_AGE_INTERVAL_MS = 5000;

function ConnectionBadge({ isPositionLive }: { isPositionLive: boolean }): ReactElement | null {
  const { isOnline, isSocketConnected } = useConnectionStore();
  if (!isOnline) return <OfflineBadge />;
  if (!isSocketConnected) return <Badge label="Connecting" tone="warning" icon="sync" />;
  return isPositionLive ? <Badge label="Live" tone="success" icon="ellipse" /> : null;
}

/** Apart from the map, the only part of Tracking that follows the driver's position. */
export function ProgressHeadline({ booking }: { booking: Schemas['Booking'] }): ReactElement {
  const { status } = booking;
  const { data } = useTrackingQuery(booking.id);
  const now = useNow(POSITION_AGE_INTERVAL_MS);
  const { position, etaMinutes, distanceMeters } = (isLive(status) && data) || {};
  const staleMinutes = getStalePositionMinutes(status, position, now);
  const { headline, message } = describeProgress(booking, etaMinutes);
  const hasDistance = status !== 'arrived' && distanceMeters !== undefined;

  return (
    <>
      <Column gap="xs">
        <Row justify="space-between">
          <Text
            role="heading"
            variant={hasDistance ? 'figure' : 'title'}
            style={{ color: toneColors[isEnded(status) ? statusTones[status] : 'accent'] }}
          >
            {headline}
          </Text>
          {!isEnded(status) && (
            <ConnectionBadge
              isPositionLive={position !== undefined && staleMinutes === undefined}
            />
          )}
        </Row>
        <Text color="textSecondary">
          {hasDistance ? `${message} · ${formatDistance(distanceMeters)}` : message}
        </Text>
      </Column>
      {staleMinutes !== undefined && (
        <Banner
          tone="warning"
          icon="time"
          message={`Location last updated ${staleMinutes} min ago.`}
        />
      )}
    </>
  );
}
