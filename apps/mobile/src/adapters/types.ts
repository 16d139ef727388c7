import type { ComponentType, ReactNode, Ref } from 'react';
import type { Coordinates } from '../lib/geo';

/** `denied` can be requested again; `blocked` changes only in the phone's settings. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionAdapter {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}

export type Unsubscribe = () => void;

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  label: string;
  view: ReactNode;
  /** The part of `view` that sits on the coordinates. */
  anchor: 'center' | 'bottom';
  /** Makes the marker draggable. Other markers glide to new coordinates. */
  onDragEnd?: (coordinates: Coordinates) => void;
}

export interface MapProps {
  markers: MapMarker[];
  route?: Coordinates[];
  /** The camera fits these points whenever their values or `focusKey` change. */
  focusPoints: Coordinates[];
  focusKey?: number | string;
  /** Height in dp that controls cover at the top of the map. */
  topInset?: number;
  onPress?: (coordinates: Coordinates) => void;
}

export interface Position extends Coordinates {
  /** ISO 8601 time of the fix. */
  at: string;
}

export interface LocationAdapter extends PermissionAdapter {
  /** Rejects when location services are off or no fix arrives in time. */
  getCurrentPosition(): Promise<Position>;
  /** Reports positions, also with the screen off. Call it while the app is visible. A second call replaces the first. */
  startUpdates(intervalMs: number, listener: (position: Position) => void): Promise<void>;
  stopUpdates(): Promise<void>;
}

export interface CameraHandle {
  /** Resolves to the photo's local URI. */
  takePhoto(): Promise<string>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  onReady: () => void;
}

export interface CameraAdapter extends PermissionAdapter {
  CameraView: ComponentType<CameraViewProps>;
}

export interface PhotoAdapter {
  /** Resolves to a local URI, or null when the user cancels. */
  pickFromGallery(): Promise<string | null>;
  /** Re-encodes as a JPEG whose longer side is at most `maxDimension`, and returns its URI. */
  resizeToJpeg(uri: string, maxDimension: number): Promise<string>;
  /** A multipart body with the JPEG in the field `file`. */
  createUploadBody(jpegUri: string): Promise<FormData>;
}

export interface SecureStoreAdapter {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type AlertData = Record<string, unknown>;

export interface LocalAlert {
  title: string;
  body: string;
  data: AlertData;
}

export interface NotificationAdapter extends PermissionAdapter {
  /** Null where the build cannot receive remote notifications. */
  getDeviceToken(): Promise<{ platform: 'ios' | 'android'; token: string } | null>;
  showAlert(alert: LocalAlert): Promise<void>;
  dismissAlerts(): Promise<void>;
  /** Also reports, once, the tap that started the app. */
  subscribeToTaps(listener: (data: AlertData) => void): Unsubscribe;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  /** `value` in words, for platforms whose picker is a dialog. */
  children: ReactNode;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Receives `value` with its date or its time replaced, in Accra time. */
  onChange: (value: Date) => void;
}

export interface NetworkAdapter {
  apiUrl: string;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface SystemAdapter {
  /** Resolves when the page redirects to `returnUrl` or the user closes it. */
  openInAppBrowser(url: string, returnUrl: string): Promise<void>;
  /** Opens a tel:, mailto: or https: address in the app that handles it. */
  openUrl(url: string): Promise<void>;
  openDirections(destination: Coordinates): Promise<void>;
  openSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
  playHaptic(kind: 'selection' | 'success' | 'error'): void;
  createUuid(): string;
}

/** Everything that only a phone provides. */
export interface Adapters {
  MapView: ComponentType<MapProps>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  camera: CameraAdapter;
  location: LocationAdapter;
  network: NetworkAdapter;
  notifications: NotificationAdapter;
  photos: PhotoAdapter;
  secureStore: SecureStoreAdapter;
  system: SystemAdapter;
}
