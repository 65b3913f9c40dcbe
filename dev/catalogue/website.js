// Every change to accounts and releases.
// API routes call these after validation; tests call them to act as the Discogs website.

import { UNCATEGORIZED_FOLDER_ID } from '@sleevecase/common/collection.js'

import { createApiError } from './errors.js'

const FIRST_ADDED_INSTANCE_ID = 3_000_000_001
const FIRST_ADDED_FOLDER_ID = 9_000_001

// An empty value clears its field.
function mergeFieldValues ({ currentValues, changedValues }) {
  const valuesById = new Map([...currentValues, ...changedValues].map(fieldValue => [fieldValue.fieldId, fieldValue]))
  const nonEmptyValues = [...valuesById.values()].filter(({ value }) => value !== '')
  return nonEmptyValues.sort((left, right) => left.fieldId - right.fieldId)
}

export function createWebsite ({ store, listHistory: { applyChanges }, getNowMs }) {
  let nextInstanceId = FIRST_ADDED_INSTANCE_ID
  let nextFolderId = FIRST_ADDED_FOLDER_ID

  const getTimestamp = () => new Date(Math.floor(getNowMs() / 1000) * 1000).toISOString()

  function addCopy ({
    username, releaseId, folderId = UNCATEGORIZED_FOLDER_ID, instanceId = nextInstanceId++, rating, fieldValues = []
  }) {
    const account = store.getAccount(username)
    store.declareRelease(releaseId)
    const releaseRating = account.collection.find(item => item.releaseId === releaseId)?.rating ?? 0
    const dateAdded = getTimestamp()
    const item = { instanceId, releaseId, folderId, dateAdded, rating: rating ?? releaseRating, fieldValues }
    applyChanges(account, { collection: [...account.collection, item] })
    return item
  }

  function removeCopy ({ username, instanceId }) {
    const account = store.getAccount(username)
    applyChanges(account, { collection: account.collection.filter(item => item.instanceId !== instanceId) })
  }

  /** `rating` belongs to the release, so it changes on every copy. */
  function editCopy ({ username, instanceId, folderId, rating, fieldValues = [] }) {
    const account = store.getAccount(username)
    const copy = account.collection.find(item => item.instanceId === instanceId)
    if (!copy) throw createApiError('unknownInstance')
    const editedCopy = {
      ...copy,
      folderId: folderId ?? copy.folderId,
      fieldValues: mergeFieldValues({ currentValues: copy.fieldValues, changedValues: fieldValues })
    }
    const collection = account.collection
      .map(item => item === copy ? editedCopy : item)
      .map(item => item.releaseId === copy.releaseId ? { ...item, rating: rating ?? item.rating } : item)
    applyChanges(account, { collection })
  }

  /** Also edits an existing want. */
  function addWant ({ username, releaseId, notes, rating }) {
    const account = store.getAccount(username)
    store.declareRelease(releaseId)
    const existingWant = account.wantlist.find(want => want.releaseId === releaseId)
    const previousWant = existingWant ?? { releaseId, dateAdded: getTimestamp(), notes: '', rating: 0 }
    const want = { ...previousWant, notes: notes ?? previousWant.notes, rating: rating ?? previousWant.rating }
    const replaceWant = item => item === existingWant ? want : item
    applyChanges(account, { wantlist: existingWant ? account.wantlist.map(replaceWant) : [...account.wantlist, want] })
    return want
  }

  function removeWant ({ username, releaseId }) {
    const account = store.getAccount(username)
    applyChanges(account, { wantlist: account.wantlist.filter(want => want.releaseId !== releaseId) })
  }

  function addFolder ({ username, name }) {
    const account = store.getAccount(username)
    const folder = { id: nextFolderId++, name }
    account.folders = [...account.folders, folder]
    return folder
  }

  function renameFolder ({ username, folderId, name }) {
    const account = store.getAccount(username)
    account.folders = account.folders.map(folder => folder.id === folderId ? { ...folder, name } : folder)
  }

  /** Moves the folder's copies to Uncategorized. */
  function removeFolder ({ username, folderId }) {
    const account = store.getAccount(username)
    const moveItem = item => item.folderId === folderId ? { ...item, folderId: UNCATEGORIZED_FOLDER_ID } : item
    const folders = account.folders.filter(folder => folder.id !== folderId)
    applyChanges(account, { folders, collection: account.collection.map(moveItem) })
  }

  function updateAccount ({ username, ...changes }) {
    applyChanges(store.getAccount(username), changes)
  }

  function updateRelease ({ releaseId, ...changes }) {
    store.saveRelease({ ...store.getListedRelease(releaseId), id: releaseId, ...changes })
  }

  function removeRelease ({ releaseId }) {
    updateRelease({ releaseId, isRemoved: true })
  }

  return {
    addCopy,
    removeCopy,
    editCopy,
    addWant,
    removeWant,
    addFolder,
    renameFolder,
    removeFolder,
    updateAccount,
    updateRelease,
    removeRelease
  }
}
