// The catalogue's value of the collection, and its history.

import { lightFormat } from 'date-fns/lightFormat'

import { createAccountSelector } from '#core/runtime/memoization.js'
import { selectCurrency, selectStoredTables } from './selectors.js'

const getFetchTimeMs = point => Date.parse(point.value.fetchedAt)

/** The local day of a CollectionValue. It comes from the backend's clock, because the phone's may be wrong. */
export const getValueDate = value => lightFormat(new Date(value.fetchedAt), 'yyyy-MM-dd')

const selectValuePoints = createAccountSelector(
  [state => selectStoredTables(state).valuePoints],
  valuePoints => [...valuePoints.values()].sort((first, second) => getFetchTimeMs(first) - getFetchTimeMs(second))
)

export const selectLatestValuePoint = state => selectValuePoints(state).at(-1)

/** The latest CollectionValue. Its currency differs from the account's until the first sync after a currency change. */
export const selectCollectionValue = state => selectLatestValuePoint(state)?.value ?? null

/** Changes when a copy is added or removed, and not when one is edited. */
export const selectCollectionChecksum = createAccountSelector(
  [state => selectStoredTables(state).collectionItems],
  collectionItems => [...collectionItems.values()].reduce((sum, item) => sum + item.releaseId, 0)
)

export function selectIsValueOutdated (state) {
  const point = selectLatestValuePoint(state)
  return point?.value.currency !== selectCurrency(state) || point.collectionChecksum !== selectCollectionChecksum(state)
}

function listHistoryPoints (valuePoints, currency) {
  const values = valuePoints.map(point => point.value).filter(value => value.currency === currency)
  // A point that format 1 stored under a wrong date shares its real day with another.
  const valuesByDate = new Map(values.filter(value => value.median !== null).map(value => [getValueDate(value), value]))
  return Array.from(valuesByDate, ([date, { min, median, max }]) => ({ date, min, median, max }))
}

export const selectValueHistory = createAccountSelector([selectValuePoints, selectCurrency], listHistoryPoints)
