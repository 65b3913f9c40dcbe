// Formats amounts in the device's locale.

// Constructing an Intl.NumberFormat is far slower than using one.
const formattersByKey = new Map()

function createFormatter ({ currency, isRounded }) {
  // The yen is the catalogue's only currency without a minor unit.
  const digitCount = isRounded || currency === 'JPY' ? 0 : 2
  const precision = { minimumFractionDigits: digitCount, maximumFractionDigits: digitCount }
  const numberFormat = new Intl.NumberFormat(undefined, { style: 'currency', currency, ...precision })
  const scale = 10 ** digitCount
  // Hermes on iOS rounds a half to the even neighbour, so $12.50 would become $12.
  return amount => numberFormat.format(Math.round(amount * scale) / scale)
}

/** `currency` is an ISO 4217 code. `isRounded` omits the minor unit. */
export function formatMoney ({ amount, currency, isRounded = false }) {
  const key = `${currency} ${isRounded}`
  if (!formattersByKey.has(key)) formattersByKey.set(key, createFormatter({ currency, isRounded }))
  return formattersByKey.get(key)(amount)
}
