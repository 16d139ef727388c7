import type { ReactElement } from 'react';
import { getAdapters } from '../../adapters';
import { Banner } from '../../ui';
import { isLocationDenied, type LocationPin } from './useLocationPin';

/** Says why GPS gave no position, and nothing while it works. */
export function LocationNotice({ pin }: { pin: LocationPin }): ReactElement | null {
  if (isLocationDenied(pin))
    return (
      <Banner
        icon="location"
        message="Location access is off. Search for your address instead."
        action={
          pin.permission === 'blocked'
            ? { label: 'Settings', onPress: getAdapters().system.openSettings }
            : { label: 'Allow', onPress: pin.locate }
        }
      />
    );
  return pin.hasLocatingFailed ? (
    <Banner
      tone="warning"
      message="We couldn’t find you. Turn on Location on your phone, or search for your address."
    />
  ) : null;
}
