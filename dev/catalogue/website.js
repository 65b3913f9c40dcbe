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

export function createWebsite ({ store, getNowMs }) {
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
    account.collection = [...account.collection, item]
    return item
  }

  function removeCopy ({ username, instanceId }) {
    const account = store.getAccount(username)
    account.collection = account.collection.filter(item => item.instanceId !== instanceId)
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
    account.collection = account.collection
      .map(item => item === copy ? editedCopy : item)
      .map(item => item.releaseId === copy.releaseId ? { ...item, rating: rating ?? item.rating } : item)
  }

  /** Also edits an existing want. */
  function addWant ({ username, releaseId, notes }) {
    const account = store.getAccount(username)
    store.declareRelease(releaseId)
    const existingWant = account.wantlist.find(want => want.releaseId === releaseId)
    const want = { releaseId, dateAdded: getTimestamp(), ...existingWant, notes: notes ?? existingWant?.notes ?? '' }
    if (existingWant) account.wantlist = account.wantlist.map(item => item === existingWant ? want : item)
    else account.wantlist = [...account.wantlist, want]
    return want
  }

  function removeWant ({ username, releaseId }) {
    const account = store.getAccount(username)
    account.wantlist = account.wantlist.filter(want => want.releaseId !== releaseId)
  }

  function addFolder ({ username, name }) {
    const account = store.getAccount(username)
    const folder = { id: nextFolderId++, name }
    account.folders = [...account.folders, folder]
    return folder
  }

  function updateAccount ({ username, ...changes }) {
    Object.assign(store.getAccount(username), changes)
  }

  function updateRelease ({ releaseId, ...changes }) {
    store.saveRelease({ ...store.getListedRelease(releaseId), id: releaseId, ...changes })
  }

  function removeRelease ({ releaseId }) {
    updateRelease({ releaseId, isRemoved: true })
  }

  return { addCopy, removeCopy, editCopy, addWant, removeWant, addFolder, updateAccount, updateRelease, removeRelease }
}
