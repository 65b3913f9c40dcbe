// The drafts of the stack that is being scanned, and the values that its next record gets.

import { getCodeKey } from '#core/catalogue/codes.js'
import { selectDraftEntries } from '#core/drafts/entries.js'
import { getFieldValue } from '#core/entities/fields.js'
import { selectLastFolderId } from '#core/folders/selectors.js'
import { createAccountSelector } from '#core/runtime/memoization.js'

export const selectLatestStackDraftId = state => state.scanner.stack.latestDraftId

export const selectStackValues = createAccountSelector(
  [selectLastFolderId, state => state.scanner.stack.fieldValues],
  (folderId, fieldValues) => ({ folderId, fieldValues })
)

/** Returns DraftEntry objects, newest first. */
export const selectStackEntries = createAccountSelector(
  [selectDraftEntries, state => state.scanner.stack.codeKeys],
  (entries, codeKeys) => {
    const stackKeys = new Set(codeKeys)
    return entries.filter(({ draft: { isKept, code } }) => isKept && code !== null && stackKeys.has(getCodeKey(code)))
  }
)

function hasValues (draft, { folderId, fieldValues }) {
  const hasFieldValue = ({ fieldId, value }) => getFieldValue(draft, { id: fieldId }) === value
  return draft.folderId === folderId && fieldValues.every(hasFieldValue)
}

/** The drafts that were scanned before the folder or a grade was changed. */
export const selectDifferingStackDraftIds = createAccountSelector(
  [selectStackEntries, selectStackValues],
  (entries, values) => entries.filter(({ draft }) => !hasValues(draft, values)).map(({ draft }) => draft.id)
)
