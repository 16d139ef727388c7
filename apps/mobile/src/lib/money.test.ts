import { formatAmount, formatDecimal, formatSignedAmount, parsePesewas } from './money';

test.each([
  ['0.00', 'GH₵0.00'],
  ['0.07', 'GH₵0.07'],
  ['1234.5', 'GH₵1,234.50'],
  ['9999999999.99', 'GH₵9,999,999,999.99'],
  ['-0.50', '−GH₵0.50'],
])('formats %s as %s', (amount, expected) => {
  expect(formatAmount(amount)).toBe(expected);
});

test('marks a credit with a plus sign', () => {
  expect(formatSignedAmount('100.00')).toBe('+GH₵100.00');
});

test('converts every amount to a decimal string and back without loss', () => {
  const amounts = Array.from({ length: 4001 }, (_, index) => index - 2000);
  expect(amounts.map((pesewas) => parsePesewas(formatDecimal(pesewas)))).toEqual(amounts);
});
