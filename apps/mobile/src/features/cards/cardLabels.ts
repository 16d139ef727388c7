import type { Schemas } from '../../api/types';
import { toAccraTime } from '../../lib/dates';

export function formatBrand(brand: string): string {
  return brand.charAt(0).toUpperCase() + brand.slice(1);
}

/** "Visa ···· 4081" */
export function formatCard({ brand, last4 }: { brand: string; last4: string }): string {
  return `${formatBrand(brand)} ···· ${last4}`;
}

/** A card is valid to the end of its expiry month. */
export function isCardExpired({ expiryMonth, expiryYear }: Schemas['SavedCard']): boolean {
  const now = toAccraTime();
  return expiryYear * 12 + expiryMonth < now.year() * 12 + now.month() + 1;
}

/** "Expires 03/29" or "Expired 03/26". */
export function describeExpiry(card: Schemas['SavedCard']): string {
  const date = `${String(card.expiryMonth).padStart(2, '0')}/${String(card.expiryYear).slice(-2)}`;
  return `${isCardExpired(card) ? 'Expired' : 'Expires'} ${date}`;
}
