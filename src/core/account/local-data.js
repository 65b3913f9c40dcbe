// Counts the data that exists only on this phone, which a wipe loses for good.

import { selectPendingActions, selectWantItems } from '#core/entities/list-selectors.js'
import { selectDrafts, selectHasSynced, selectStoredTables, selectTargetPrices } from '#core/entities/selectors.js'
import { createAccountSelector } from '#core/runtime/memoization.js'

const getLocalDay = ({ value }) => new Date(value.fetchedAt).toDateString()

const selectValueDayCount = createAccountSelector(
  [state => selectStoredTables(state).valuePoints],
  valuePoints => {
    const knownPoints = [...valuePoints.values()].filter(({ value }) => value.median !== null)
    return new Set(knownPoints.map(getLocalDay)).size
  }
)

// A target outlives its want, but the user no longer sees it.
const selectTargetPriceCount = createAccountSelector(
  [selectTargetPrices, selectWantItems, selectHasSynced],
  (targets, wantItems, hasSynced) => [...targets.keys()].filter(id => !hasSynced || wantItems.has(id)).length
)

export const selectLocalDataCounts = createAccountSelector(
  [selectValueDayCount, selectTargetPriceCount, selectDrafts, selectPendingActions],
  (valueDayCount, targetPriceCount, drafts, pendingActions) => {
    const draftCount = [...drafts.values()].filter(draft => draft.isKept).length
    return {
      valueDayCount,
      targetPriceCount,
      draftCount,
      scannedCodeCount: drafts.size - draftCount,
      unsavedChangeCount: pendingActions.length
    }
  }
)

export const selectCanBackUp = state => selectValueDayCount(state) + selectTargetPriceCount(state) > 0
