// Counts the data that exists only on this phone, which a wipe deletes permanently.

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

/** A target outlives its want, but the user no longer sees it. */
export function countVisibleTargets (state, targets) {
  if (!selectHasSynced(state)) return targets.length
  const wantItems = selectWantItems(state)
  return targets.filter(({ releaseId }) => wantItems.has(releaseId)).length
}

const selectTargetPriceCount = state => countVisibleTargets(state, [...selectTargetPrices(state).values()])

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
