import * as z from 'zod/mini';
import { errorMessages } from '../../api/errorMessages';
import { formatDecimal, parsePesewas } from '../../lib/money';

const MIN_PESEWAS = 500;
const MAX_PESEWAS = 500_000;

const CURRENCY_PATTERN = /^(gh[₵¢cs]?|[₵¢])|(gh[₵¢cs]|cedis?)$/gi;
const AMOUNT_PATTERN = /^(\d*|[1-9]\d{0,2}([, ]\d{3})+)(\.\d{0,2})?$/;

function removeCurrency(text: string): string {
  return text.trim().replace(CURRENCY_PATTERN, '').trim().replace(/\s+/g, ' ');
}

function describeFormatError(text: string): string {
  if (/^\d+,\d{1,2}$/.test(text)) return 'Use a dot for pesewas, like 5.50.';
  if (/^[\d,]*\.\d{3,}$/.test(text)) return 'Use at most 2 digits after the dot, like 50.50.';
  return 'Use digits only, like 50 or 50.50.';
}

/** Reads an amount as people type it ("1,000", "GH₵ 50") and gives the API's decimal string. */
export const topUpAmountSchema = z.pipe(
  z.pipe(
    z
      .string()
      .check(
        z.overwrite(removeCurrency),
        z.minLength(1, 'Enter an amount.'),
        z.regex(AMOUNT_PATTERN, { error: ({ input }) => describeFormatError(String(input)) }),
      ),
    z.transform((text) => parsePesewas(text.replace(/[, ]/g, ''))),
  ),
  z.pipe(
    z
      .number()
      .check(
        z.gte(MIN_PESEWAS, errorMessages.top_up_too_small),
        z.lte(MAX_PESEWAS, errorMessages.top_up_too_large),
      ),
    z.transform(formatDecimal),
  ),
);

/** The allowed top-up that is nearest to `amountGhs`, as the field's text. */
export function suggestTopUpText(amountGhs: string): string {
  const pesewas = Math.min(MAX_PESEWAS, Math.max(MIN_PESEWAS, parsePesewas(amountGhs)));
  return formatDecimal(pesewas).replace(/\.00$/, '');
}
