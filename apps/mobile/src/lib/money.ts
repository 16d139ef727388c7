/** Converts a decimal string from the API, such as "18.50", to whole pesewas. */
export function parsePesewas(amountGhs: string): number {
  const [cedis = '', fraction = ''] = amountGhs.split('.');
  return Number(cedis + fraction.padEnd(2, '0'));
}

/** Converts whole pesewas to the API's decimal string. */
export function formatDecimal(pesewas: number): string {
  const digits = String(Math.abs(pesewas)).padStart(3, '0');
  return `${pesewas < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** "1234.5" becomes "GH₵1,234.50". */
export function formatAmount(amountGhs: string): string {
  const pesewas = parsePesewas(amountGhs);
  const grouped = formatDecimal(Math.abs(pesewas)).replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${pesewas < 0 ? '−' : ''}GH₵${grouped}`;
}

/** Omits zero pesewas: "GH₵20". */
export function formatShortAmount(amountGhs: string): string {
  return formatAmount(amountGhs).replace(/\.00$/, '');
}

/** Marks a credit with a plus sign: "+GH₵100.00". */
export function formatSignedAmount(amountGhs: string): string {
  return `${parsePesewas(amountGhs) > 0 ? '+' : ''}${formatAmount(amountGhs)}`;
}

/** The amount that `balanceGhs` lacks for `priceGhs`, or undefined when it is enough. */
export function getShortfall(priceGhs: string, balanceGhs: string): string | undefined {
  const pesewas = parsePesewas(priceGhs) - parsePesewas(balanceGhs);
  return pesewas > 0 ? formatDecimal(pesewas) : undefined;
}
