// Formats amounts in the device's locale.

// Constructing an Intl.NumberFormat is far slower than using one.
const numberFormatsByKey = new Map()

/** `currency` is an ISO 4217 code. `isRounded` omits the minor unit. */
export function formatMoney ({ amount, currency, isRounded = false }) {
  const key = `${currency} ${isRounded}`
  if (!numberFormatsByKey.has(key)) {
    const precision = isRounded ? { minimumFractionDigits: 0, maximumFractionDigits: 0 } : {}
    numberFormatsByKey.set(key, new Intl.NumberFormat(undefined, { style: 'currency', currency, ...precision }))
  }
  // Hermes on iOS rounds a half to the even neighbour, so $12.50 would become $12.
  return numberFormatsByKey.get(key).format(isRounded ? Math.round(amount) : amount)
}
