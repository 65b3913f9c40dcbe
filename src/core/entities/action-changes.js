// The change set of each kind of PendingAction. The same function builds the optimistic view, without a
// `response`, and the changes that are stored once the backend has confirmed the write.

import { findCopies } from './copies.js'
import { mergeFieldValues } from './fields.js'
import { mergeRelease } from './release-shapes.js'
import { createListRemovals, createSummaryRecord } from './summaries.js'
import { addRecordVersion } from './tables.js'

/** Each of `entries` is an item of the release of `action`, with the `release` that the backend sent, if any. */
export function createItemUpserts ({ tables, action, tableName, entries }) {
  const upsert = { [tableName]: entries.map(({ release, ...item }) => addRecordVersion(tableName, item)) }
  if (entries.length === 0 || tables.summaries.has(action.releaseId)) return upsert
  const [{ release: summary }] = entries
  const summaryRecord = summary && createSummaryRecord(mergeRelease({ summary, details: [action.release] }))
  return { ...upsert, summaries: [summaryRecord ?? action.release] }
}

function createEditChanges ({ tables: { collectionItems }, action: { instanceId, releaseId, changes } }) {
  const editedItems = findCopies({ collectionItems, releaseId }).flatMap(item => {
    // The catalogue keeps one rating per release, so a rating applies to every copy.
    const rating = changes.rating ?? item.rating
    if (item.instanceId !== instanceId) return rating === item.rating ? [] : { ...item, rating }
    const fieldValues = mergeFieldValues({ fieldValues: item.fieldValues, changedValues: changes.fieldValues ?? [] })
    return { ...item, rating, fieldValues, folderId: changes.folderId ?? item.folderId }
  })
  return { upsert: { collectionItems: editedItems } }
}

function createPlaceholderCopy ({ releaseId, folderId, createdAt: dateAdded, changes = {} }) {
  const { rating = 0, fieldValues = [] } = changes
  return { instanceId: -releaseId, releaseId, folderId, dateAdded, rating, fieldValues }
}

function createEditedWant ({ tables, action: { releaseId, changes } }) {
  const item = tables.wantItems.get(releaseId)
  if (!item) return null
  const { notes, rating } = { ...item, ...changes }
  return { ...item, notes: notes || null, rating }
}

const CHANGE_BUILDERS = {
  addCollection ({ tables, action, response }) {
    const entry = response ?? createPlaceholderCopy(action)
    return { upsert: createItemUpserts({ tables, action, tableName: 'collectionItems', entries: [entry] }) }
  },
  removeCollection ({ tables, action }) {
    return { remove: createListRemovals({ tables, instanceIds: [action.instanceId] }) }
  },
  editCollection: createEditChanges,
  addWant ({ tables, action, response }) {
    const { releaseId, notes, rating, createdAt: dateAdded } = action
    const entry = response ?? { releaseId, dateAdded, notes, rating }
    return { upsert: createItemUpserts({ tables, action, tableName: 'wantItems', entries: [entry] }) }
  },
  editWant ({ tables, action, response }) {
    const entries = [response ?? createEditedWant({ tables, action })].filter(Boolean)
    return { upsert: createItemUpserts({ tables, action, tableName: 'wantItems', entries }) }
  },
  removeWant ({ tables, action }) {
    return { remove: createListRemovals({ tables, wantedReleaseIds: [action.releaseId] }) }
  }
}

export function createActionChanges ({ tables, action, response }) {
  return CHANGE_BUILDERS[action.kind]({ tables, action, response })
}
