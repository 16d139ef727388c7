import type { Adapters } from '../types';
import { camera } from './camera';
import { DeviceDateTimeInput } from './DeviceDateTimeInput';
import { DeviceMapView } from './DeviceMapView';
import { location } from './location';
import { createNetworkAdapter, getApiUrl } from './network';
import { notifications } from './notifications';
import { photos } from './photos';
import { secureStore } from './secureStore';
import { system } from './system';

export const deviceAdapters: Adapters = {
  MapView: DeviceMapView,
  DateTimeInput: DeviceDateTimeInput,
  camera,
  location,
  network: createNetworkAdapter(getApiUrl()),
  notifications,
  photos,
  secureStore,
  system,
};
