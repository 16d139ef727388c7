import { isRunningInExpoGo } from 'expo';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Polyline, PROVIDER_GOOGLE, type MapStyleElement } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { getBounds } from '../../lib/geo';
import { colors, mapColors, motion, radii } from '../../theme';
import type { MapProps } from '../types';
import { DeviceMapMarker } from './DeviceMapMarker';
import { toCoordinates, toLatLng } from './mapGeometry';

// Leaves room for the markers around the focus points.
const REGION_SCALE = 1.6;

const DARK_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: mapColors.land }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: colors.textSecondary }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: mapColors.land }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: mapColors.minorRoad }] },
  {
    featureType: 'road.highway',
    elementType: 'geometry',
    stylers: [{ color: mapColors.majorRoad }],
  },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: mapColors.water }] },
];

export function DeviceMapView({
  markers,
  route,
  focusPoints,
  focusKey,
  topInset = 0,
  onPress,
}: MapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const duration = useReducedMotion() ? 1 : motion.transitionMs;
  const {
    center: { lat, lng },
    latSpan,
    lngSpan,
  } = getBounds(focusPoints);
  const region = useMemo(
    () => ({
      ...toLatLng({ lat, lng }),
      latitudeDelta: latSpan * REGION_SCALE,
      longitudeDelta: lngSpan * REGION_SCALE,
    }),
    [lat, lng, latSpan, lngSpan],
  );

  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(region, duration);
  }, [isReady, region, focusKey, duration]);

  return (
    <MapView
      ref={mapRef}
      // Expo Go on iOS includes Apple Maps only.
      provider={isRunningInExpoGo() ? undefined : PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={DARK_STYLE}
      userInterfaceStyle="dark"
      initialRegion={region}
      // Android throws when the padding is set before the map is ready.
      mapPadding={isReady ? { top: topInset, bottom: radii.sheet, left: 0, right: 0 } : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        // Android also reports a press on a marker to the map.
        if (action !== 'marker-press') onPress?.(toCoordinates(coordinate));
      }}
      // A press on the name of a shop or a school does not reach onPress.
      onPoiClick={(event) => onPress?.(toCoordinates(event.nativeEvent.coordinate))}
    >
      {route && (
        <Polyline coordinates={route.map(toLatLng)} strokeColor={colors.accent} strokeWidth={5} />
      )}
      {markers.map((marker) => (
        <DeviceMapMarker key={marker.id} {...marker} />
      ))}
    </MapView>
  );
}
