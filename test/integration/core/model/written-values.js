// The values that an action writes. A key names one value, such as "note 1003".

import { NOTES_FIELD_ID, readField } from './values.js'

function listWantValues ({ kind, releaseId, notes, changes = {} }) {
  const findWant = lists => lists.wantlist.find(item => item.releaseId === releaseId)
  // The catalogue holds a cleared note as U+200B.
  const readNotes = lists => findWant(lists) && (findWant(lists).notes ?? '').replace('\u200b', '')
  const writtenNotes = kind === 'addWant' ? notes || undefined : changes.notes
  const isWanted = { addWant: true, removeWant: false }[kind]
  return [
    { key: `want ${releaseId}`, value: isWanted, readValue: lists => !!findWant(lists) },
    { key: `want note ${releaseId}`, value: writtenNotes, readValue: readNotes },
    { key: `want rating ${releaseId}`, value: changes.rating, readValue: lists => findWant(lists)?.rating }
  ]
}

function listCopyValues ({ kind, releaseId, instanceId, changes = {} }) {
  if (kind === 'addCollection') return []
  const findCopy = lists => lists.collection.find(item => item.instanceId === instanceId)
  const readNote = lists => findCopy(lists) && (readField(findCopy(lists), NOTES_FIELD_ID) ?? '')
  return [
    { key: `copy ${instanceId}`, value: { removeCollection: false }[kind], readValue: lists => !!findCopy(lists) },
    { key: `folder ${instanceId}`, value: changes.folderId, readValue: lists => findCopy(lists)?.folderId },
    { key: `rating ${releaseId}`, value: changes.rating, readValue: lists => findCopy(lists)?.rating },
    { key: `note ${instanceId}`, value: readField(changes, NOTES_FIELD_ID), readValue: readNote }
  ]
}

/** Returns `{ key, value, readValue }` for each value. `readValue(lists)` is undefined when the item is gone. */
export function listValues (action) {
  const values = action.kind.endsWith('Want') ? listWantValues(action) : listCopyValues(action)
  return values.filter(({ value }) => value !== undefined)
}
