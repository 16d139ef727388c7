import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getAdapters, type PermissionState } from '../../adapters';
import type { Coordinates } from '../../lib/geo';
import { usePermission } from '../../ui';
import { useReverseGeocodingQuery } from './geocoding';

export interface NamedLocation extends Coordinates {
  addressText: string;
}

/** A point whose address is looked up when it has none. */
export type PinPoint = Coordinates & { addressText?: string };

export interface LocationPin {
  point: PinPoint | undefined;
  /** The point with its address, once the address is known. */
  location: NamedLocation | undefined;
  addressError: unknown;
  retryAddress: () => void;
  hasMoved: boolean;
  /** The point that the camera shows. Its key changes with each `jumpTo`. */
  focus: { point: PinPoint | undefined; key: number };
  /** Moves the pin and leaves the camera. */
  moveTo: (point: PinPoint) => void;
  /** Moves the pin and the camera. */
  jumpTo: (point: PinPoint) => void;
  /** Asks for the permission if needed, then jumps to the phone's position. */
  locate: () => void;
  isLocating: boolean;
  hasLocatingFailed: boolean;
  permission: PermissionState;
}

/** A location that the user sets by GPS, by address search or on the map. */
export function useLocationPin(
  initialPoint?: PinPoint,
  onMove?: (point: Coordinates) => void,
): LocationPin {
  const { location: locationAdapter } = getAdapters();
  const { permission, requestPermission } = usePermission(locationAdapter);
  const [focus, setFocus] = useState({ point: initialPoint, key: 0 });
  const [movedPoint, setMovedPoint] = useState<PinPoint>();
  const point = movedPoint ?? focus.point;
  const addressQuery = useReverseGeocodingQuery(point?.addressText ? undefined : point);
  const addressText = point?.addressText ?? addressQuery.data?.addressText;

  const positioning = useMutation({
    mutationFn: async () =>
      (await requestPermission()) === 'granted' ? locationAdapter.getCurrentPosition() : null,
  });
  // Resetting drops the callback of a slow GPS fix, which would undo the user's own choice.
  const moveTo = (nextPoint: PinPoint): void => {
    positioning.reset();
    setMovedPoint(nextPoint);
    onMove?.(nextPoint);
  };
  const jumpTo = (nextPoint: PinPoint): void => {
    moveTo(nextPoint);
    setFocus(({ key }) => ({ point: nextPoint, key: key + 1 }));
  };

  return {
    point,
    location: point && addressText ? { lat: point.lat, lng: point.lng, addressText } : undefined,
    addressError: addressQuery.error,
    retryAddress: () => void addressQuery.refetch(),
    hasMoved: movedPoint !== undefined,
    focus,
    moveTo,
    jumpTo,
    locate: () =>
      positioning.mutate(undefined, {
        onSuccess: (position) => {
          if (position) jumpTo(position);
        },
      }),
    isLocating: positioning.isPending,
    hasLocatingFailed: positioning.isError,
    permission,
  };
}

export function isLocationDenied({ permission }: LocationPin): boolean {
  return permission === 'denied' || permission === 'blocked';
}
