import type {
  Adapters,
  AlertData,
  NotificationAdapter,
  SystemAdapter,
} from '@soako/mobile/src/adapters';
import { createNetworkAdapter } from '@soako/mobile/src/adapters/device/network';
import { apiUrl } from './apiUrl';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { location } from './location';
import { logCall } from './logCall';
import { DrawnMap } from './map/DrawnMap';
import { createPermissionAdapter } from './permissions';
import { camera, photos } from './photos';

const POPUP_POLL_INTERVAL_MS = 300;

const notifications: NotificationAdapter = {
  ...createPermissionAdapter('notifications'),
  getDeviceToken: async () => {
    const token = localStorage.getItem('preview.deviceToken') ?? crypto.randomUUID();
    localStorage.setItem('preview.deviceToken', token);
    return { platform: 'android', token };
  },
  showAlert: (alert) => logCall('alerts', alert),
  dismissAlerts: async () => localStorage.removeItem('preview.log.alerts'),
  subscribeToTaps(listener) {
    const handleTap = (event: Event): void => listener((event as CustomEvent<AlertData>).detail);
    window.addEventListener('preview.alertTap', handleTap);
    return () => window.removeEventListener('preview.alertTap', handleTap);
  },
};

const system: SystemAdapter = {
  // A browser cannot follow the app's return address, so the user closes the popup.
  openInAppBrowser: (url) =>
    new Promise((resolve) => {
      const popup = window.open(url, '_blank', 'width=420,height=720');
      const timer = setInterval(() => {
        if (popup && !popup.closed) return;
        clearInterval(timer);
        resolve();
      }, POPUP_POLL_INTERVAL_MS);
    }),
  openUrl: (url) => logCall('urls', url),
  openDirections: (destination) => logCall('directions', destination),
  openSettings: () => logCall('urls', 'app-settings:'),
  shareText: (text) => logCall('shares', text),
  copyText: (text) => logCall('clipboard', text),
  playHaptic: () => undefined,
  createUuid: () => crypto.randomUUID(),
};

const reachability = createNetworkAdapter(apiUrl);

export const browserAdapters: Adapters = {
  MapView: DrawnMap,
  DateTimeInput: BrowserDateTimeInput,
  camera,
  location,
  notifications,
  photos,
  system,
  network: {
    apiUrl,
    // NetInfo misses the browser's own offline events in Chromium.
    subscribe(listener) {
      const events = new AbortController();
      window.addEventListener('online', () => listener(true), { signal: events.signal });
      window.addEventListener('offline', () => listener(false), { signal: events.signal });
      const unsubscribe = reachability.subscribe((isReachable) =>
        listener(isReachable && navigator.onLine),
      );
      return () => {
        events.abort();
        unsubscribe();
      };
    },
  },
  secureStore: {
    getItem: async (key) => localStorage.getItem(`preview.secure.${key}`),
    setItem: async (key, value) => localStorage.setItem(`preview.secure.${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`preview.secure.${key}`),
  },
};
