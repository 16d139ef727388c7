import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Schemas } from '../api/types';
import { getNow } from '../lib/dates';
import type { Coordinates } from '../lib/geo';
import { createUserStore } from './createUserStore';

const DRAFT_MAX_AGE_MS = 6 * 60 * 60 * 1000;

/** Contactless is an option of the rubbish form. */
export type FormService = Exclude<Schemas['Service'], 'contactless'>;

export interface DraftLocation extends Coordinates {
  addressText: string;
  landmark?: string;
  /** If this Place no longer exists, the other fields serve as a one-off location. */
  placeId?: string;
}

/** Holds only what the customer chose. Defaults are applied when the draft is read. */
export interface BookingDraft {
  details?: Schemas['BookingDetails'];
  isContactless?: boolean;
  pickup?: DraftLocation;
  drop?: DraftLocation;
  scheduledFor?: string;
  photos?: string[];
  driverId?: string;
  promoCode?: string;
  updatedAt?: number;
}

interface DraftState {
  activeService: FormService;
  drafts: Partial<Record<FormService, BookingDraft>>;
}

export const useDraftStore = createUserStore<DraftState>('bookingDrafts', AsyncStorage, {
  activeService: 'rubbish',
  drafts: {},
});

export function getFormService(service: Schemas['Service']): FormService {
  return service === 'contactless' ? 'rubbish' : service;
}

/** Changes the draft of the active service. */
export function updateDraft(changes: BookingDraft): void {
  useDraftStore.setState(({ activeService, drafts }) => ({
    drafts: {
      ...drafts,
      [activeService]: { ...drafts[activeService], ...changes, updatedAt: getNow() },
    },
  }));
}

export function discardDraft(service: Schemas['Service']): void {
  useDraftStore.setState(({ drafts }) => ({
    drafts: { ...drafts, [getFormService(service)]: undefined },
  }));
}

/** Continues the draft of `service`, unless it is so old that its location and time would mislead. */
export function activateDraft(service: Schemas['Service']): void {
  const activeService = getFormService(service);
  const updatedAt = useDraftStore.getState().drafts[activeService]?.updatedAt ?? 0;
  if (getNow() - updatedAt > DRAFT_MAX_AGE_MS) discardDraft(service);
  useDraftStore.setState({ activeService });
}
