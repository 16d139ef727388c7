import { getAdapters } from '../adapters';
import { showToast } from './Toast';

/** Calls the other participant of a booking. */
export function callPhone(phone: string): void {
  getAdapters()
    .system.openUrl(`tel:${phone}`)
    .catch(() => showToast('This phone can’t make calls. Use Chat instead.', 'error'));
}
