import { randomUUID } from 'node:crypto';
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';
import type {
  Adapters,
  CameraViewProps,
  DateTimeInputProps,
  MapProps,
  PermissionState,
} from '../src/adapters';

export const TEST_API_URL = 'http://localhost:8080';

function TestMapView(props: MapProps) {
  return (
    <View aria-label="Map" {...props}>
      {props.markers.map(({ id, label, view, ...marker }) => (
        <View key={id} aria-label={label} {...marker}>
          {view}
        </View>
      ))}
    </View>
  );
}

function TestDateTimeInput({ label, ...props }: DateTimeInputProps) {
  return <View aria-label={label} {...props} />;
}

function TestCameraView({ ref, onReady }: CameraViewProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => 'file:///camera.jpg' }));
  useEffect(onReady, [onReady]);
  return null;
}

export function createPermission(state: PermissionState) {
  return {
    getPermission: jest.fn(async () => state),
    requestPermission: jest.fn(async () => state),
  };
}

const createAsyncMock = () => jest.fn(async () => undefined);

/** Every permission is granted, and every function is a Jest mock. */
export function createTestAdapters(): Adapters {
  const secureItems = new Map<string, string>();
  return {
    MapView: TestMapView,
    DateTimeInput: TestDateTimeInput,
    camera: { ...createPermission('granted'), CameraView: TestCameraView },
    location: {
      ...createPermission('granted'),
      getCurrentPosition: jest.fn(async () => ({
        lat: 5.556,
        lng: -0.182,
        at: new Date().toISOString(),
      })),
      startUpdates: createAsyncMock(),
      stopUpdates: createAsyncMock(),
    },
    network: { apiUrl: TEST_API_URL, subscribe: jest.fn(() => jest.fn()) },
    notifications: {
      ...createPermission('granted'),
      getDeviceToken: jest.fn(async () => ({
        platform: 'android' as const,
        token: 'device-token',
      })),
      showAlert: createAsyncMock(),
      dismissAlerts: createAsyncMock(),
      subscribeToTaps: jest.fn(() => jest.fn()),
    },
    photos: {
      pickFromGallery: jest.fn(async () => 'file:///gallery.heic'),
      resizeToJpeg: jest.fn(async () => 'file:///resized.jpg'),
      createUploadBody: jest.fn(async () => new FormData()),
    },
    secureStore: {
      getItem: jest.fn(async (key) => secureItems.get(key) ?? null),
      setItem: jest.fn(async (key, value) => void secureItems.set(key, value)),
      removeItem: jest.fn(async (key) => void secureItems.delete(key)),
    },
    system: {
      openInAppBrowser: createAsyncMock(),
      openUrl: createAsyncMock(),
      openDirections: createAsyncMock(),
      openSettings: createAsyncMock(),
      shareText: createAsyncMock(),
      copyText: createAsyncMock(),
      playHaptic: jest.fn(),
      createUuid: randomUUID,
    },
  };
}
