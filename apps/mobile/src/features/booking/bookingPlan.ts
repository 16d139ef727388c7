import { usePlacesQuery } from '../../api/queries';
import type { Schemas } from '../../api/types';
import {
  useDraftStore,
  type BookingDraft,
  type DraftLocation,
  type FormService,
} from '../../stores/bookingDraft';
import { hasDropPoint } from '../services';

const DEFAULT_DETAILS: Record<FormService, Schemas['BookingDetails']> = {
  rubbish: { size: 'small' },
  supply: { item: 'sand', quantity: 1 },
  sewage: { tankSize: 'small' },
  towing: {},
  debris: { debrisType: 'home', size: 'small' },
  cargo: {},
};

export interface PlanLocation extends DraftLocation {
  /** The label of a saved Place. */
  label?: string;
}

/** A draft with its defaults applied and its Places looked up. */
export interface BookingPlan extends BookingDraft {
  service: Schemas['Service'];
  details: Schemas['BookingDetails'];
  pickup?: PlanLocation;
  drop?: PlanLocation;
}

export function toPlanLocation(place: Schemas['Place']): PlanLocation {
  const { id, label, lat, lng, addressText, landmark } = place;
  return { placeId: id, label, lat, lng, addressText, landmark };
}

function resolveLocation(
  location: DraftLocation,
  places: Schemas['Place'][] | undefined,
): PlanLocation {
  if (!places) return location;
  const place = places.find(({ id }) => id === location.placeId);
  if (place) return toPlanLocation(place);
  const { lat, lng, addressText, landmark } = location;
  return { lat, lng, addressText, landmark };
}

export function buildPlan(
  service: FormService,
  draft: BookingDraft,
  places: Schemas['Place'][] | undefined,
): BookingPlan {
  // A vehicle that needs towing is rarely at home, so a preset would send the driver to the wrong address.
  const defaultPlace = service === 'towing' ? undefined : places?.find((place) => place.isDefault);
  return {
    ...draft,
    service: draft.isContactless ? 'contactless' : service,
    details: draft.details ?? DEFAULT_DETAILS[service],
    pickup: draft.pickup
      ? resolveLocation(draft.pickup, places)
      : defaultPlace && toPlanLocation(defaultPlace),
    drop: draft.drop && resolveLocation(draft.drop, places),
  };
}

export function useBookingPlan(): BookingPlan {
  const { activeService, drafts } = useDraftStore();
  return buildPlan(activeService, drafts[activeService] ?? {}, usePlacesQuery().data);
}

/** The fields that set the price, or undefined while a location is missing. */
export function buildPriceRequest(plan: BookingPlan): Schemas['BookingRequest'] | undefined {
  const { service, pickup, drop } = plan;
  if (!pickup || (hasDropPoint(service) && !drop)) return undefined;
  const { placeId, lat, lng, addressText, landmark } = pickup;
  return {
    service,
    // A trip's details are only its description, which would cost a quote per keystroke.
    details: hasDropPoint(service) ? {} : plan.details,
    ...(placeId ? { placeId } : { location: { lat, lng, addressText, landmark } }),
    dropLat: drop?.lat,
    dropLng: drop?.lng,
    dropAddressText: drop?.addressText,
  };
}
