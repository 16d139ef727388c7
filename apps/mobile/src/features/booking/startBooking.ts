import type { Schemas } from '../../api/types';
import { navigationRef } from '../../navigation/routes';
import { activateDraft, discardDraft, updateDraft } from '../../stores/bookingDraft';

export function startBooking(service: Schemas['Service']): void {
  activateDraft(service);
  navigationRef.navigate('ServiceForm');
}

/** Opens Checkout for the same job, now, with the nearest driver and a new quote. */
export function bookAgain(booking: Schemas['Booking']): void {
  const { service, details, placeId, dropLat, dropLng, dropAddressText = 'Drop point' } = booking;
  const { lat, lng, addressText, landmark } = booking.location;
  discardDraft(service);
  activateDraft(service);
  updateDraft({
    details,
    isContactless: service === 'contactless',
    pickup: { lat, lng, addressText, landmark, placeId },
    drop:
      dropLat === undefined || dropLng === undefined
        ? undefined
        : { lat: dropLat, lng: dropLng, addressText: dropAddressText },
  });
  navigationRef.navigate('Checkout');
}
