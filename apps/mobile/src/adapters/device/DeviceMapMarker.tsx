import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AnimatedRegion, Marker, MarkerAnimated, type LatLng } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { motion } from '../../theme';
import type { MapMarker } from '../types';
import { toCoordinates, toLatLng } from './mapGeometry';

const ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

type TimingConfig = Parameters<AnimatedRegion['timing']>[0];

function GlidingMarker({ coordinates, label, anchor, view }: MapMarker): ReactElement {
  const [region] = useState(() => new AnimatedRegion(toLatLng(coordinates)));
  const duration = useReducedMotion() ? 0 : motion.markerGlideMs;
  const { lat, lng } = coordinates;
  useEffect(() => {
    region
      .timing({ ...toLatLng({ lat, lng }), duration, useNativeDriver: false } as TimingConfig)
      .start();
  }, [region, lat, lng, duration]);
  // The library's types omit AnimatedRegion, which its documentation passes here.
  return (
    <MarkerAnimated
      coordinate={region as unknown as LatLng}
      anchor={ANCHORS[anchor]}
      accessibilityLabel={label}
    >
      {view}
    </MarkerAnimated>
  );
}

export function DeviceMapMarker(marker: MapMarker): ReactElement {
  const { coordinates, label, anchor, onDragEnd } = marker;
  // The native marker takes its size from its first native child, which view flattening would change.
  const view = <View collapsable={false}>{marker.view}</View>;
  if (!onDragEnd) return <GlidingMarker {...marker} view={view} />;
  return (
    <Marker
      draggable
      coordinate={toLatLng(coordinates)}
      anchor={ANCHORS[anchor]}
      accessibilityLabel={label}
      onDragEnd={(event) => onDragEnd(toCoordinates(event.nativeEvent.coordinate))}
    >
      {view}
    </Marker>
  );
}
