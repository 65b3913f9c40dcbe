// Decides what each draft is waiting for, and groups the drafts by that.

import { UNCATEGORIZED_FOLDER_ID } from '@sleevecase/common/collection.js'

import { getCodeKey } from '#core/catalogue/codes.js'
import { getOwnedReleaseIds } from '#core/entities/copies.js'
import { selectCollectionItems } from '#core/entities/list-selectors.js'
import { listRelations, selectOwnership, sortByOwnership } from '#core/entities/ownership.js'
import { selectStoredTables } from '#core/entities/selectors.js'
import { createAccountSelector } from '#core/runtime/memoization.js'
import { selectDraftWriteStates } from '#core/writes/selectors.js'
import { needsLookup } from './records.js'
import { selectListedDrafts, selectLookupErrors } from './selectors.js'

/**
 * @typedef {object} DraftEntry
 * @property {string} key
 * @property {Draft} draft
 * @property {string} status A key of SECTION_BY_STATUS.
 * @property {?string} errorCode Of the failed lookup or write.
 */

const SECTION_NAMES = ['attention', 'ready', 'lookup', 'scanned']

const SECTION_BY_STATUS = {
  text: 'attention',
  unmatched: 'attention',
  ambiguous: 'attention',
  owned: 'attention',
  /** An older draft has the same release. */
  repeated: 'attention',
  folderMissing: 'attention',
  ready: 'ready',
  queued: 'ready',
  unconfirmed: 'ready',
  failed: 'ready',
  /** The copy exists, without some of its values. */
  incomplete: 'ready',
  lookupDue: 'lookup',
  scanned: 'scanned'
}

const SENDABLE_STATUSES = ['ready', 'failed', 'incomplete']

const isWriteUnsettled = writeState => writeState?.state === 'queued' || writeState?.state === 'unconfirmed'

/** A locked draft can be neither edited nor removed. */
export const selectIsDraftLocked = (state, id) => isWriteUnsettled(selectDraftWriteStates(state).get(id))

export const selectUnlockedDrafts = createAccountSelector(
  [selectListedDrafts, selectDraftWriteStates],
  (drafts, writeStates) => drafts.filter(({ id }) => !isWriteUnsettled(writeStates.get(id)))
)

function getUnidentifiedStatus (draft) {
  if (draft.code === null) return 'text'
  if (needsLookup(draft)) return 'lookupDue'
  return draft.matches.length === 0 ? 'unmatched' : 'ambiguous'
}

function getStatus ({ draft, writeState, ownedReleaseIds, olderReleaseIds, folders }) {
  if (!draft.isKept) return 'scanned'
  if (draft.release === null) return getUnidentifiedStatus(draft)
  if (isWriteUnsettled(writeState)) return writeState.state
  if (draft.instanceId) return 'incomplete'
  if (!draft.isDuplicateConfirmed && ownedReleaseIds.has(draft.release.id)) return 'owned'
  if (!draft.isDuplicateConfirmed && olderReleaseIds.has(draft.release.id)) return 'repeated'
  // Until the first sync has read the folders, only those that were created on the phone are stored.
  if (folders.has(UNCATEGORIZED_FOLDER_ID) && !folders.has(draft.folderId)) return 'folderMissing'
  return writeState ? 'failed' : 'ready'
}

const selectOwnedReleaseIds = createAccountSelector([selectCollectionItems], getOwnedReleaseIds)
const selectFolderTable = state => selectStoredTables(state).folders

/** Returns a DraftEntry for each listed draft, newest first. */
export const selectDraftEntries = createAccountSelector(
  [selectListedDrafts, selectDraftWriteStates, selectLookupErrors, selectOwnedReleaseIds, selectFolderTable],
  (drafts, writeStates, lookupErrors, ownedReleaseIds, folders) => {
    const olderReleaseIds = new Set()
    function createEntry (draft) {
      const writeState = writeStates.get(draft.id)
      const status = getStatus({ draft, writeState, ownedReleaseIds, olderReleaseIds, folders })
      if (draft.isKept && draft.release !== null) olderReleaseIds.add(draft.release.id)
      const errorCode = needsLookup(draft) ? lookupErrors[getCodeKey(draft.code)] : writeState?.errorCode
      return { key: draft.id, draft, status, errorCode: errorCode ?? null }
    }
    return [...drafts].reverse().map(createEntry).reverse()
  }
)

/** Returns `{ name, entries }` for each section that has entries. */
export const selectDraftSections = createAccountSelector([selectDraftEntries], entries => SECTION_NAMES
  .map(name => ({ name, entries: entries.filter(({ status }) => SECTION_BY_STATUS[status] === name) }))
  .filter(section => section.entries.length > 0))

/** The drafts that "Add" sends, oldest first. */
export const selectSendableDraftIds = createAccountSelector([selectDraftEntries], entries =>
  entries.filter(({ status }) => SENDABLE_STATUSES.includes(status)).map(({ draft }) => draft.id).reverse())

/** Returns the closest relation of what `draft` can be to the lists, as listRelations names it, or null. */
export function selectDraftRelation (state, { release, matches }) {
  const closestRelease = release ?? sortByOwnership(state, matches)[0]
  return closestRelease ? listRelations(selectOwnership(state, closestRelease))[0] ?? null : null
}
