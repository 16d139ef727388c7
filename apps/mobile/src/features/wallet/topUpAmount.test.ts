import { formatAmount, formatDecimal } from '../../lib/money';
import { suggestTopUpText, topUpAmountSchema } from './topUpAmount';

const SEED = 20270111;
const SAMPLE_COUNT = 2000;

/** A Lehmer generator, so that a failure can be reproduced from SEED. */
function createRandom() {
  let state = SEED;
  const getInteger = (min: number, max: number) => {
    state = (state * 48271) % 2147483647;
    return min + (state % (max - min + 1));
  };
  return { getInteger, pickItem: (items: string[]) => items[getInteger(0, items.length - 1)] };
}

function parseAmount(text: string) {
  const result = topUpAmountSchema.safeParse(text);
  return result.success ? result.data : result.error.issues[0]?.message;
}

test.each([
  ['1,000', '1000.00'],
  ['GH₵ 50', '50.00'],
  ['50.5', '50.50'],
  [' 20 ', '20.00'],
  ['1 000', '1000.00'],
  ['50 cedis', '50.00'],
  ['50.', '50.00'],
  ['5', '5.00'],
  ['5,000.00', '5000.00'],
])('scenario 6: reads "%s" as %s', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

test.each([
  ['5,50', 'Use a dot for pesewas, like 5.50.'],
  ['4.99', 'The smallest top-up is GH₵5.'],
  ['5000.01', 'The largest top-up is GH₵5,000.'],
  ['1e3', 'Use digits only, like 50 or 50.50.'],
  ['1.000', 'Use at most 2 digits after the dot, like 50.50.'],
  ['-50', 'Use digits only, like 50 or 50.50.'],
  ['5 50', 'Use digits only, like 50 or 50.50.'],
  ['GH₵', 'Enter an amount.'],
])('scenario 6: refuses "%s" with the reason', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

test('an allowed amount reads the same with any currency mark, grouping and padding', () => {
  const { getInteger, pickItem } = createRandom();
  for (let sample = 0; sample < SAMPLE_COUNT; sample++) {
    const expected = formatDecimal(getInteger(500, 500_000));
    const digits = pickItem([
      expected,
      expected.replace(/\.?0+$/, ''),
      formatAmount(expected).slice(3),
    ]);
    const currency = pickItem(['', 'GH₵', 'GH₵ ', 'ghs ', 'GHC', '₵', 'Gh¢']);
    const text = `${pickItem(['', ' ', '\u00A0'])}${currency}${digits}${pickItem(['', '  '])}`;
    expect([text, parseAmount(text)]).toEqual([text, expected]);
  }
});

test('an amount outside 5 to 5,000 is never accepted', () => {
  const { getInteger } = createRandom();
  for (let sample = 0; sample < SAMPLE_COUNT; sample++) {
    const pesewas = sample % 2 ? getInteger(0, 499) : getInteger(500_001, 2_000_000_000);
    expect(parseAmount(formatDecimal(pesewas))).toMatch(/smallest|largest/);
  }
});

test('accepted text always has the value of its digits', () => {
  const { getInteger, pickItem } = createRandom();
  const texts = Array.from({ length: 5 * SAMPLE_COUNT }, () =>
    Array.from({ length: getInteger(1, 8) }, () => pickItem([...'0012359.., e-'])).join(''),
  );
  const acceptedTexts = texts.filter((text) => topUpAmountSchema.safeParse(text).success);

  expect(acceptedTexts.length).toBeGreaterThan(100);
  for (const text of acceptedTexts)
    expect([text, parseAmount(text)]).toEqual([text, Number(text.replace(/[, ]/g, '')).toFixed(2)]);
});

test.each([
  ['2.50', '5'],
  ['12.50', '12.50'],
  ['21900.00', '5000'],
])('suggests an allowed top-up for a shortfall of %s', (shortfall, expected) => {
  expect(suggestTopUpText(shortfall)).toBe(expected);
});
