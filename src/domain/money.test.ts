import {
  formatMoney,
  formatTotalPrice,
  getCurrencyExponent,
  selectPrice,
} from './money';
import currencyExponents from '../../test/fixtures/currency-exponents.json';

const PRICES = {USD: 1999, KES: 250000};

test.each(Object.entries(currencyExponents))(
  '%s has exponent %i',
  (currency, exponent) => {
    expect(getCurrencyExponent(currency)).toBe(exponent);
  },
);

test('selects the price in the national currency', () => {
  expect(selectPrice(PRICES, 'KES')).toEqual({
    amountMinor: 250000,
    currency: 'KES',
  });
});

test('selects USD when the national currency has no price', () => {
  expect(selectPrice(PRICES, 'GHS')).toEqual({
    amountMinor: 1999,
    currency: 'USD',
  });
});

describe.each([
  [250000, 'KES', 'KES 2,500', '2500.00'],
  [1999, 'USD', 'USD 19.99', '19.99'],
  [90, 'USD', 'USD 0.90', '0.90'],
  [75000, 'UGX', 'UGX 75,000', '75000'],
  [6250, 'KWD', 'KWD 6.250', '6.25'],
])('%i minor units of %s', (amountMinor, currency, text, totalPrice) => {
  test(`display as ${text}`, () => {
    expect(formatMoney({amountMinor, currency})).toBe(text);
  });

  test(`have the Google Pay total ${totalPrice}`, () => {
    expect(formatTotalPrice({amountMinor, currency})).toBe(totalPrice);
  });
});
