// The collection's value. The catalogue formats it in the user's current currency, and names that only by its symbol.

import { getDate } from '../shared/clock.js'

export function isFormattedInCurrency ({ text, currency }) {
  const parts = new Intl.NumberFormat('en-US', { style: 'currency', currency }).formatToParts(0)
  const expectedSymbol = parts.find(part => part.type === 'currency').value
  return text.replace(/[\d\s.,]/g, '') === expectedSymbol
}

export function createCollectionValue ({ clock, profiles, collectionApi }) {
  /** Reads the profile again when the symbol is not that of the stored currency. */
  async function getCurrency ({ context, formatted }) {
    const { currency } = context.account
    const texts = Object.values(formatted).filter(Boolean)
    const isCurrent = currency !== null && texts.every(text => isFormattedInCurrency({ text, currency }))
    return isCurrent ? currency : (await profiles.refreshProfile({ context })).currency
  }

  async function fetchValue ({ context }) {
    const value = await collectionApi.fetchValue({ context })
    const currency = await getCurrency({ context, formatted: value.formatted })
    return { ...value, currency, fetchedAt: getDate(clock).toISOString() }
  }

  return { fetchValue }
}
