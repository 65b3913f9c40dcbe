// Merges a backup into the phone's data. Of two records for one day or one release the later wins, so the result
// depends neither on the order of restores nor on their number.

import { getValueDate } from '#core/entities/value-selectors.js'
import { mapInSteps } from '#core/runtime/stepwise.js'

/**
 * @typedef {{ valueDayCount: number, targetPriceCount: number, keptTargetCount: number }} RestoreCounts
 *   `keptTargetCount` counts the phone's targets that differ from the backup's and are not older.
 */

const getDayKey = value => `${getValueDate(value)}:${value.currency}`

/** Returns a Map of each day and currency to its latest value. Of two with the same time, the first stays. */
function * findLatestValues (values) {
  const valuesByKey = new Map()
  yield * mapInSteps(values, value => {
    const key = getDayKey(value)
    if (!valuesByKey.has(key) || value.fetchedAt > valuesByKey.get(key).fetchedAt) valuesByKey.set(key, value)
  })
  return valuesByKey
}

// A synced point's id has its day in the time zone of that moment. An id with the time can replace no such point.
const createPoint = value => ({ id: `${value.fetchedAt}:${value.currency}`, value: { ...value, formatted: {} } })

/** A stepwise computation. Returns the ValuePoints to add to `storedPoints`, a Map, and the days that they cover. */
export function * mergeValueHistory ({ storedPoints, valueHistory }) {
  const storedValues = new Set(Array.from(storedPoints.values(), point => point.value))
  const latestValues = yield * findLatestValues([...storedValues, ...valueHistory])
  const newValues = [...latestValues.values()].filter(value => !storedValues.has(value))
  const dates = yield * mapInSteps(newValues, getValueDate)
  return { points: newValues.map(createPoint), dayCount: new Set(dates).size }
}

/** Returns the TargetPrices to upsert into `storedTargets`, a Map, and the number of stored ones that prevail. */
export function mergeTargetPrices ({ storedTargets, targetPrices }) {
  const targets = []
  let keptCount = 0
  for (const target of targetPrices) {
    const storedTarget = storedTargets.get(target.releaseId)
    if (!storedTarget || target.updatedAt > storedTarget.updatedAt) targets.push(target)
    else if (target.amount !== storedTarget.amount || target.currency !== storedTarget.currency) keptCount++
  }
  return { targets, keptCount }
}
