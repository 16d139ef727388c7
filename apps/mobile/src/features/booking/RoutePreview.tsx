import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getAdapters, type MapMarker } from '../../adapters';
import { usePricesQuery } from '../../api/queries';
import type { Schemas } from '../../api/types';
import { formatDistance } from '../../lib/distance';
import { decodePolyline } from '../../lib/geo';
import { formatShortAmount } from '../../lib/money';
import { colors, spacing } from '../../theme';
import { Card, Icon, MapPin, Row, Text } from '../../ui';
import type { BookingPlan } from './bookingPlan';
import { LOCATION_TARGETS, tripPoints } from './tripPoints';

const PIN_HEIGHT = 40;

function describeRoute({ distanceMeters, durationSeconds, isEstimate }: Schemas['Route']): string {
  const distance = `${formatDistance(distanceMeters)} ${isEstimate ? '(estimated)' : 'by road'}`;
  return `${distance} · about ${Math.max(1, Math.round(durationSeconds / 60))} min`;
}

function describeTariff({ baseGhs, perKmGhs }: Schemas['PriceRule']): string {
  return `${formatShortAmount(baseGhs)} plus ${formatShortAmount(perKmGhs)} per km`;
}

interface RoutePreviewProps {
  plan: BookingPlan;
  route: Schemas['Route'] | undefined;
}

/** The map takes no touches, so that a drag on it scrolls the form. */
export function RoutePreview({ plan, route }: RoutePreviewProps): ReactElement {
  const { MapView } = getAdapters();
  const markers = LOCATION_TARGETS.flatMap((target): MapMarker[] => {
    const { label, icon, color } = tripPoints[target];
    const location = plan[target];
    if (!location) return [];
    const coordinates = { lat: location.lat, lng: location.lng };
    return [
      {
        id: target,
        label,
        coordinates,
        anchor: 'bottom',
        view: <MapPin icon={icon} color={color} />,
      },
    ];
  });
  const rule = usePricesQuery().data?.find(({ service }) => service === plan.service);
  const summary = route ? describeRoute(route) : rule && describeTariff(rule);
  const line = route && decodePolyline(route.polyline);
  return (
    <Card style={styles.card}>
      <View style={styles.map}>
        <MapView
          markers={markers}
          route={line}
          focusPoints={[...markers.map((marker) => marker.coordinates), ...(line ?? [])]}
          topInset={PIN_HEIGHT}
        />
      </View>
      <Row gap="sm" style={styles.summary}>
        <Icon name={route ? 'navigate' : 'pricetag'} size={16} color={colors.accentText} />
        <Text variant="captionStrong">{summary ?? 'Priced by distance'}</Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  map: { height: 180, pointerEvents: 'none' },
  summary: { padding: spacing.md },
});
