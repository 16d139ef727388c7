import type { Schemas } from '../../api/types';
import { isEnded } from '../bookings';

export function listQuickReplies(isDriver: boolean, status: Schemas['BookingStatus']): string[] {
  if (isEnded(status)) return ['Thank you', 'Please call me'];
  if (!isDriver) return ['I’m at the gate', 'Please call me', 'Thanks', 'How long will you be?'];
  if (status === 'arrived' || status === 'in_progress')
    return ['I’m at your gate', 'Please come out', 'Please call me', 'Almost done'];
  return ['I’m on my way', 'I’m in traffic', 'What’s a landmark near you?', 'Please call me'];
}
