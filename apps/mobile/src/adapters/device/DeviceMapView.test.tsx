import { act, fireEvent, render, screen } from '@testing-library/react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import type { MapMarker, MapProps } from '../types';
import { DeviceMapView } from './DeviceMapView';

// Only the native views are replaced, so the library's components and AnimatedRegion run.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

const OSU = { lat: 5.556, lng: -0.182 };
const TEMA = { lat: 5.67, lng: 0 };
const TEMA_EVENT = { nativeEvent: { coordinate: { latitude: 5.67, longitude: 0 } } };

const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation();

beforeEach(() => animateToRegion.mockClear());

function buildMarker(overrides: Partial<MapMarker> = {}): MapMarker {
  return { id: 'pin', label: 'Pin', coordinates: OSU, anchor: 'bottom', view: null, ...overrides };
}

const buildMap = (props: Partial<MapProps>) => (
  <DeviceMapView markers={[]} focusPoints={[OSU]} {...props} />
);
const getMap = () => screen.UNSAFE_getByType(MapView);

function renderReadyMap(props: Partial<MapProps> = {}) {
  render(buildMap(props));
  act(() => getMap().instance._onMapReady());
}

test('sets no padding before the map is ready', () => {
  render(buildMap({ topInset: 72 }));

  expect(getMap().props.mapPadding).toBeUndefined();
});

test('does not move the camera before the map is ready', () => {
  render(buildMap({ topInset: 72 }));

  expect(animateToRegion).not.toHaveBeenCalled();
});

test('keeps the focus clear of the header once the map is ready', () => {
  renderReadyMap({ topInset: 72 });
  expect(getMap().props.mapPadding).toMatchObject({ top: 72 });
});

test('fits the camera around new focus points', () => {
  renderReadyMap();
  screen.rerender(buildMap({ focusPoints: [OSU, TEMA] }));
  const [region] = animateToRegion.mock.lastCall!;
  expect(region.longitude).toBeCloseTo(-0.091);
  expect(region.longitudeDelta).toBeGreaterThan(0.182);
});

test('does not move the camera when equal focus points are passed again', () => {
  renderReadyMap();
  screen.rerender(buildMap({ focusPoints: [{ ...OSU }] }));
  expect(animateToRegion).toHaveBeenCalledTimes(1);
});

test('fits the camera again for a new focusKey', () => {
  renderReadyMap();
  screen.rerender(buildMap({ focusKey: 1 }));
  expect(animateToRegion).toHaveBeenCalledTimes(2);
});

test('reports the coordinates of a press', () => {
  const onPress = jest.fn();
  renderReadyMap({ onPress });
  fireEvent.press(getMap(), TEMA_EVENT);
  expect(onPress).toHaveBeenCalledWith(TEMA);
});

test('reports a press on a point of interest', () => {
  const onPress = jest.fn();
  renderReadyMap({ onPress });
  fireEvent(getMap(), 'poiClick', TEMA_EVENT);
  expect(onPress).toHaveBeenCalledWith(TEMA);
});

test('ignores a press on a marker', () => {
  const onPress = jest.fn();
  renderReadyMap({ onPress });
  fireEvent.press(getMap(), { nativeEvent: { ...TEMA_EVENT.nativeEvent, action: 'marker-press' } });
  expect(onPress).not.toHaveBeenCalled();
});

test('draws the route', () => {
  renderReadyMap({ route: [OSU, TEMA] });
  expect(screen.UNSAFE_getByType(Polyline).props.coordinates).toEqual([
    { latitude: 5.556, longitude: -0.182 },
    { latitude: 5.67, longitude: 0 },
  ]);
});

test('reports where a draggable marker was dropped', () => {
  const onDragEnd = jest.fn();
  renderReadyMap({ markers: [buildMarker({ onDragEnd })] });
  fireEvent(screen.UNSAFE_getByType(Marker), 'dragEnd', TEMA_EVENT);
  expect(onDragEnd).toHaveBeenCalledWith(TEMA);
});

test('moves a marker to its new coordinates', () => {
  jest.useFakeTimers();
  renderReadyMap({ markers: [buildMarker()] });
  screen.rerender(buildMap({ markers: [buildMarker({ coordinates: TEMA })] }));
  act(() => jest.advanceTimersByTime(1100));
  expect(screen.UNSAFE_getByType(Marker).props.coordinate).toMatchObject({
    latitude: 5.67,
    longitude: 0,
  });
});
