// Price bodies. Releases hold US dollar amounts, which are converted at fixed rates.

const CURRENCIES = {
  USD: { rate: 1, prefix: '$' },
  GBP: { rate: 0.8, prefix: '£' },
  EUR: { rate: 0.9, prefix: '€' },
  CAD: { rate: 1.35, prefix: 'CA$' },
  AUD: { rate: 1.5, prefix: 'A$' },
  JPY: { rate: 150, prefix: '¥', fractionDigitCount: 0 },
  CHF: { rate: 0.85, prefix: 'CHF' },
  MXN: { rate: 18, prefix: 'MX$' },
  BRL: { rate: 5.5, prefix: 'R$' },
  NZD: { rate: 1.65, prefix: 'NZ$' },
  SEK: { rate: 10.5, prefix: 'SEK' },
  ZAR: { rate: 18.5, prefix: 'ZAR' },
  DKK: { rate: 6.8, prefix: 'DKK' }
}

// Discogs lists the grades in no fixed order, always in this ratio.
const WEIGHTS_BY_GRADE = {
  'Very Good (VG)': 45,
  'Mint (M)': 95,
  'Good (G)': 15,
  'Near Mint (NM or M-)': 85,
  'Poor (P)': 5,
  'Very Good Plus (VG+)': 65,
  'Good Plus (G+)': 25,
  'Fair (F)': 10
}
const SUGGESTED_PRICE_WEIGHT = WEIGHTS_BY_GRADE['Very Good Plus (VG+)']

const getCurrencyFormat = currency => ({ fractionDigitCount: 2, ...(CURRENCIES[currency] ?? CURRENCIES.USD) })

export function isSupportedCurrency (currency) {
  return Object.hasOwn(CURRENCIES, currency)
}

export function serializeStats ({ release, currency }) {
  if (release.lowestPrice === null) return { num_for_sale: null, lowest_price: null, blocked_from_sale: false }
  const { rate, fractionDigitCount } = getCurrencyFormat(currency)
  const value = Number((release.lowestPrice * rate).toFixed(fractionDigitCount))
  return { num_for_sale: release.numForSale, lowest_price: { value, currency }, blocked_from_sale: false }
}

export function serializePriceSuggestions ({ release, currency }) {
  if (release.suggestedPrice === null) return {}
  const amount = release.suggestedPrice * getCurrencyFormat(currency).rate
  const getPrice = weight => ({ currency, value: amount * (weight / SUGGESTED_PRICE_WEIGHT) })
  return Object.fromEntries(Object.entries(WEIGHTS_BY_GRADE).map(([grade, weight]) => [grade, getPrice(weight)]))
}

export function serializeCollectionValue ({ releases, currency }) {
  const { rate, prefix, fractionDigitCount } = getCurrencyFormat(currency)
  const median = rate * releases.reduce((sum, release) => sum + (release.suggestedPrice ?? release.lowestPrice ?? 0), 0)
  const digitOptions = { minimumFractionDigits: fractionDigitCount, maximumFractionDigits: fractionDigitCount }
  const formatAmount = amount => prefix + amount.toLocaleString('en-US', digitOptions)
  return { maximum: formatAmount(median * 2.13), median: formatAmount(median), minimum: formatAmount(median * 0.52) }
}
