// The value of one copy. Amounts in different currencies are never compared, so a ranked value is always in `currency`.

import { DEFAULT_CONDITION } from '@sleevecase/common/collection.js'

const MEDIA_CONDITIONS = [
  'Mint (M)', 'Near Mint (NM or M-)', 'Very Good Plus (VG+)', 'Very Good (VG)',
  'Good Plus (G+)', 'Good (G)', 'Fair (F)', 'Poor (P)'
]

function findSuggestion (price, mediaCondition) {
  const gradedAmount = mediaCondition && price.suggestionsByCondition[mediaCondition]
  const isGraded = typeof gradedAmount === 'number'
  const amount = isGraded ? gradedAmount : price.suggested
  if (amount === null) return null
  const condition = isGraded ? mediaCondition : DEFAULT_CONDITION
  return { amount, currency: price.suggestionCurrency, basis: 'suggested', condition }
}

/** Returns the suggestion for `mediaCondition`, or else for DEFAULT_CONDITION, in the suggestion's own currency. */
export function getSuggestedValue ({ price, mediaCondition }) {
  const suggestion = price && findSuggestion(price, mediaCondition)
  if (!suggestion) return null
  const { amount, currency, condition } = suggestion
  return { amount, currency, condition, isDefaultCondition: condition !== mediaCondition }
}

/** Returns `{ condition, amount, currency }` for each grade that `price` has a suggestion for, the best grade first. */
export function listSuggestions ({ suggestionsByCondition, suggestionCurrency: currency }) {
  return MEDIA_CONDITIONS
    .filter(condition => typeof suggestionsByCondition[condition] === 'number')
    .map(condition => ({ condition, amount: suggestionsByCondition[condition], currency }))
}

export function getLowestValue ({ price, currency }) {
  if (!price || price.lowest === null || price.currency !== currency) return null
  return { amount: price.lowest, currency, basis: 'lowest', condition: null }
}

/** Returns the suggested value, or else the lowest listed price, or null when neither exists in `currency`. */
export function getCopyValue (price, mediaCondition, currency) {
  const suggestion = price && price.suggestionCurrency === currency ? findSuggestion(price, mediaCondition) : null
  return suggestion ?? getLowestValue({ price, currency })
}
