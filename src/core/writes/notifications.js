// Tells the user how a write ended.

import { call, put, select } from 'redux-saga/effects'

import { selectWantItems } from '#core/entities/list-selectors.js'
import { notificationActions } from '#core/notifications/slice.js'
import { recordBulkSuccess } from './bulk-outcomes.js'
import { selectAddedFolderId } from './selectors.js'

// The notification of a removed want carries Undo, and is shown with the optimistic update.
const SUCCESS_TYPES = {
  removeCollection: 'copyRemoved',
  editCollection: 'copyEdited',
  addWant: 'wantAdded',
  editWant: 'wantEdited'
}

/** A bulk run has one summary instead. */
export function * notifySuccess (action) {
  if (action.run) return yield call(recordBulkSuccess, action)
  const { kind, releaseId } = action
  const folderId = yield select(selectAddedFolderId, action)
  if (folderId !== undefined) {
    const hasOffer = (yield select(selectWantItems)).has(releaseId)
    yield put(notificationActions.showNotification({ type: 'copyAdded', releaseId, folderId, hasOffer }))
  } else if (SUCCESS_TYPES[kind]) {
    yield put(notificationActions.showNotification({ type: SUCCESS_TYPES[kind], releaseId }))
  }
}

export function * offerUndo ({ releaseId, notes, rating }) {
  const items = [{ releaseId, notes, rating }]
  yield put(notificationActions.showNotification({ type: 'wantsRemoved', items, hasOffer: true }))
}

/** `id` is absent for a write that was refused before it became an action. */
export function * notifyFailure ({ id: actionId, kind, errorCode }) {
  yield put(notificationActions.showNotification({ type: 'writeFailed', actionId, kind, errorCode }))
}
