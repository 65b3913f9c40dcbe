// Rounds amounts, and formats them in the device's locale.

// Constructing an Intl.NumberFormat is far slower than using one.
const numberFormatsByKey = new Map()

// The yen is the catalogue's only currency without a minor unit.
const getDigitCount = ({ currency, isRounded }) => isRounded || currency === 'JPY' ? 0 : 2

function getNumberFormat ({ currency, digitCount }) {
  const key = `${currency} ${digitCount}`
  if (!numberFormatsByKey.has(key)) {
    const precision = { minimumFractionDigits: digitCount, maximumFractionDigits: digitCount }
    numberFormatsByKey.set(key, new Intl.NumberFormat(undefined, { style: 'currency', currency, ...precision }))
  }
  return numberFormatsByKey.get(key)
}

/** Returns the amount that formatMoney shows, so that a total can equal the sum of the amounts shown. */
export function roundMoney ({ amount, currency, isRounded }) {
  const scale = 10 ** getDigitCount({ currency, isRounded })
  return Math.round(amount * scale) / scale
}

/** `currency` is an ISO 4217 code. `isRounded` omits the minor unit. */
export function formatMoney ({ amount, currency, isRounded }) {
  const numberFormat = getNumberFormat({ currency, digitCount: getDigitCount({ currency, isRounded }) })
  // Hermes on iOS rounds a half to the even neighbour, so $12.50 would become $12.
  return numberFormat.format(roundMoney({ amount, currency, isRounded }))
}
