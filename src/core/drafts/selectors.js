// Finds drafts, and orders those that the list shows.

import { MAX_DRAFT_COUNT } from '#core/entities/drafts.js'
import { selectDrafts } from '#core/entities/selectors.js'
import { compareTexts } from '#core/lists/sorting.js'
import { STABLE_ARRAY_OPTIONS, createAccountSelector } from '#core/runtime/memoization.js'
import { isProvisional, listDraftKeys } from './records.js'

export const selectDraft = (state, id) => selectDrafts(state).get(id)
export const selectIsDraftListFull = state => selectDrafts(state).size >= MAX_DRAFT_COUNT
export const selectLookupErrors = state => state.drafts.lookupErrors
export const selectOpenScans = state => state.drafts.openScans

// Timestamps of one format sort as text.
const compareByAge = (first, second) => compareTexts(second.createdAt, first.createdAt)

/** Newest first. */
export const selectListedDrafts = createAccountSelector(
  [selectDrafts, selectOpenScans],
  (drafts, openScans) => {
    const isListed = draft => !isProvisional({ draft, openScans })
    return [...drafts.values()].filter(isListed).reverse().sort(compareByAge)
  },
  STABLE_ARRAY_OPTIONS
)

export const selectDraftCount = state => selectListedDrafts(state).length

const selectDraftsByKey = createAccountSelector([selectDrafts], drafts => {
  const draftsByKey = new Map()
  drafts.forEach(draft => {
    for (const key of listDraftKeys(draft)) {
      if (!draftsByKey.get(key)?.isKept) draftsByKey.set(key, draft)
    }
  })
  return draftsByKey
})

/** `subject` is `{ code }`, `{ release }` or `{ text }`. A kept draft takes precedence. */
export function selectDraftBySubject (state, subject) {
  const [key] = listDraftKeys(subject)
  return selectDraftsByKey(state).get(key)
}
