import { useMemo, type ReactElement } from 'react';
import type { MapMarker } from '../../adapters/types';
import type { Schemas } from '../../api/types';
import { decodePolyline } from '../../lib/geo';
import { colors } from '../../theme';
import { MapPin, MapView, VehicleMarker } from '../../ui';
import { getVehicleKind, hasDropPoint } from '../services';
import { getRemainingRoute } from './remainingRoute';
import { isEnded } from './status';
import { useTrackingQuery, useTrackingUpdates } from './trackingQuery';

function buildPins({
  service,
  status,
  location,
  dropLat,
  dropLng,
}: Schemas['Booking']): MapMarker[] {
  const locationPin: MapMarker = {
    id: 'location',
    label: location.addressText,
    coordinates: { lat: location.lat, lng: location.lng },
    anchor: 'bottom',
    view: <MapPin icon={hasDropPoint(service) ? 'location' : 'home'} color={colors.text} />,
  };
  if (dropLat === undefined || dropLng === undefined) return [locationPin];
  const dropPin: MapMarker = {
    id: 'drop',
    label: 'Drop point',
    coordinates: { lat: dropLat, lng: dropLng },
    anchor: 'bottom',
    view: <MapPin icon="flag" color={colors.success} />,
  };
  // With the load on board, the camera fits the way ahead and would cut the pickup pin in half.
  return status === 'in_progress' ? [dropPin] : [locationPin, dropPin];
}

interface LiveRouteMapProps {
  booking: Schemas['Booking'];
  /** A change fits the camera to the route again. */
  focusKey?: number;
}

/** The booking's pins, route and driver. While mounted, it keeps useTrackingQuery current. */
export function LiveRouteMap({ booking, focusKey }: LiveRouteMapProps): ReactElement {
  useTrackingUpdates(booking.id);
  const { data } = useTrackingQuery(booking.id);
  const { position, polyline } = (!isEnded(booking.status) && data) || {};
  const route = useMemo(() => (polyline ? decodePolyline(polyline) : undefined), [polyline]);

  const markers = buildPins(booking);
  const focusPoints = route ?? markers.map((marker) => marker.coordinates);
  // Before the job starts, its driver receives a route but no position.
  const vehicle = position ?? route?.[0];
  if (vehicle)
    markers.push({
      id: 'driver',
      label: 'Driver’s position',
      coordinates: { lat: vehicle.lat, lng: vehicle.lng },
      anchor: 'center',
      view: <VehicleMarker kind={getVehicleKind(booking)} />,
    });

  return (
    <MapView
      markers={markers}
      route={route && position ? getRemainingRoute(route, position) : route}
      focusPoints={focusPoints}
      focusKey={focusKey}
    />
  );
}
