// The year in which an album first came out.

import { selectMasters } from '#core/entities/selectors.js'
import { createAccountSelector } from '#core/runtime/memoization.js'
import { LIST_TABLES } from './list-tables.js'

/** Falls back to the pressing's own year, which can also be earlier than that of an outdated mirror. */
export function getOriginalYear ({ summary, masters }) {
  const masterYear = masters.get(summary.masterId)?.originalYear
  if (masterYear && summary.year) return Math.min(masterYear, summary.year)
  return masterYear || summary.year || null
}

/** `(state, listType)` → the number of entries whose album has other pressings that this phone has not looked up. */
export const selectUnknownOriginalYearCount = createAccountSelector(
  [(state, listType) => LIST_TABLES[listType].selectEntrySummaries(state), selectMasters],
  (summaries, masters) => summaries.filter(({ masterId }) => masterId && !masters.get(masterId)?.versionCount).length
)
