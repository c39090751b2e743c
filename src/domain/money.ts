export interface Money {
  amountMinor: number;
  currency: string;
}

const FALLBACK_CURRENCY = 'USD';
const DEFAULT_EXPONENT = 2;

/** The payment gateway's minor units, which differ from ISO 4217 in places. */
const CURRENCIES_BY_EXPONENT = {
  0: 'BIF CLP DJF GNF IRR JPY KMF KRW MGA PYG RWF UGX VND VUV XAF XOF XPF',
  3: 'BHD IQD JOD KWD LYD OMR TND',
  4: 'CLF',
};

export function getCurrencyExponent(currency: string): number {
  const entry = Object.entries(CURRENCIES_BY_EXPONENT).find(([, currencies]) =>
    currencies.split(' ').includes(currency),
  );
  return entry ? Number(entry[0]) : DEFAULT_EXPONENT;
}

/** Returns the price in `nationalCurrency` where there is one, else in USD. */
export function selectPrice(
  prices: Record<string, number>,
  nationalCurrency: string,
): Money {
  const currency =
    nationalCurrency in prices ? nationalCurrency : FALLBACK_CURRENCY;
  const amountMinor = prices[currency];
  if (amountMinor === undefined) {
    throw new Error(`prices has no entry for ${currency}`);
  }
  return {amountMinor, currency};
}

/** Examples: "KES 2,500", "USD 19.99". */
export function formatMoney({amountMinor, currency}: Money): string {
  const exponent = getCurrencyExponent(currency);
  const amount = amountMinor / 10 ** exponent;
  const fractionDigits = Number.isInteger(amount) ? 0 : exponent;
  return `${currency} ${amount.toLocaleString('en-US', {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  })}`;
}

/** Google Pay takes major units with at most two decimals. */
export function formatTotalPrice({amountMinor, currency}: Money): string {
  const exponent = getCurrencyExponent(currency);
  return (amountMinor / 10 ** exponent).toFixed(Math.min(exponent, 2));
}
