// The value of one copy. Amounts in different currencies are never compared, so a ranked value is always in `currency`.

import { DEFAULT_CONDITION } from '@sleevecase/common/collection.js'

/** Returns the suggestion for `mediaCondition`, or else for DEFAULT_CONDITION, in the suggestion's own currency. */
export function getSuggestedValue ({ price, mediaCondition }) {
  if (!price) return null
  const conditionAmount = price.suggestionsByCondition[mediaCondition]
  const isDefaultCondition = typeof conditionAmount !== 'number'
  const amount = isDefaultCondition ? price.suggested : conditionAmount
  if (amount === null) return null
  return { amount, currency: price.suggestionCurrency, condition: isDefaultCondition ? DEFAULT_CONDITION : mediaCondition, isDefaultCondition }
}

export function getLowestValue ({ price, currency }) {
  if (!price || price.lowest === null || price.currency !== currency) return null
  return { amount: price.lowest, currency, basis: 'lowest', condition: null }
}

/** Returns the suggested value, or else the lowest listed price, or null when neither exists in `currency`. */
export function getCopyValue ({ price, mediaCondition, currency }) {
  const suggestedValue = getSuggestedValue({ price, mediaCondition })
  if (suggestedValue === null || suggestedValue.currency !== currency) return getLowestValue({ price, currency })
  return { amount: suggestedValue.amount, currency, basis: 'suggested', condition: suggestedValue.condition }
}
