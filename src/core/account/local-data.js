// Counts the data that exists only on this phone, which a wipe loses for good.

import { selectPendingActions, selectWantItems } from '#core/entities/list-selectors.js'
import { selectDrafts, selectHasSynced, selectStoredTables, selectTargetPrices } from '#core/entities/selectors.js'
import { getValueDate } from '#core/entities/value-selectors.js'
import { createAccountSelector } from '#core/runtime/memoization.js'

const selectValueDayCount = createAccountSelector(
  [state => selectStoredTables(state).valuePoints],
  valuePoints => {
    const values = Array.from(valuePoints.values(), point => point.value)
    return new Set(values.filter(value => value.median !== null).map(getValueDate)).size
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
      // The add of a draft is already counted as that draft.
      unsavedChangeCount: pendingActions.filter(action => !drafts.has(action.draftId)).length
    }
  }
)

export const selectCanBackUp = state => selectValueDayCount(state) + selectTargetPriceCount(state) > 0
