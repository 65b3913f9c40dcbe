// The catalogue's value of the collection, and its history.

import { createAccountSelector } from '#core/runtime/memoization.js'
import { selectCurrency, selectStoredTables } from './selectors.js'

const getFetchTimeMs = point => Date.parse(point.value.fetchedAt)

const selectValuePoints = createAccountSelector(
  [state => selectStoredTables(state).valuePoints],
  valuePoints => [...valuePoints.values()].sort((first, second) => getFetchTimeMs(first) - getFetchTimeMs(second))
)

/** The latest CollectionValue. Its currency differs from the account's until the first sync after a currency change. */
export const selectCollectionValue = state => selectValuePoints(state).at(-1)?.value ?? null

export const selectValueHistory = createAccountSelector(
  [selectValuePoints, selectCurrency],
  (valuePoints, currency) => valuePoints
    .filter(({ value }) => value.currency === currency && value.median !== null)
    .map(({ date, value: { min, median, max } }) => ({ date, min, median, max }))
)
