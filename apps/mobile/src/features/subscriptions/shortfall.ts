import { formatDecimal, parsePesewas } from '../../lib/money';

const MINIMUM_TOP_UP_PESEWAS = 500;

/** The smallest top-up that covers one pickup. Undefined when none is needed or an amount is unknown. */
export function getRequiredTopUp(
  priceGhs: string | undefined,
  balanceGhs: string | undefined,
): string | undefined {
  if (priceGhs === undefined || balanceGhs === undefined) return undefined;
  const shortfall = parsePesewas(priceGhs) - parsePesewas(balanceGhs);
  return shortfall > 0 ? formatDecimal(Math.max(shortfall, MINIMUM_TOP_UP_PESEWAS)) : undefined;
}
