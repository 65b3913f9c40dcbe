// Rounds an amount as it is printed, so that a total equals the sum of the printed amounts.

const scalesByCurrency = new Map()

export function roundToMinorUnit ({ amount, currency }) {
  if (!scalesByCurrency.has(currency)) {
    const { maximumFractionDigits } = new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions()
    scalesByCurrency.set(currency, 10 ** maximumFractionDigits)
  }
  const scale = scalesByCurrency.get(currency)
  return Math.round(amount * scale) / scale
}
