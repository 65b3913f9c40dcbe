// Runs writes: optimistic update, stored PendingAction, request, then one commit that stores the result and
// removes the action. Writes to one release run in order; writes to different releases run concurrently.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { all, call, getContext, put, select, takeEvery } from 'redux-saga/effects'

import { sendRequest } from '#core/api/request.js'
import { createActionChanges } from '#core/entities/action-changes.js'
import { selectFailedActions, selectQueuedActions } from '#core/entities/list-selectors.js'
import { pendingActionEvents } from '#core/entities/pending-action-slice.js'
import { selectStoredTables } from '#core/entities/selectors.js'
import { createSummaryRecord } from '#core/entities/summaries.js'
import { findTableNames } from '#core/entities/tables.js'
import { notificationActions } from '#core/notifications/slice.js'
import { selectReleaseSummary } from '#core/releases/selectors.js'
import { releaseActions } from '#core/releases/slice.js'
import { commitChanges } from '#core/repository/sagas.js'
import { getTimestamp, waitForState } from '#core/runtime/effects.js'
import { reportError, runOptionalTask } from '#core/runtime/supervision.js'
import { writeActions } from './actions.js'
import { WRITE_KINDS } from './kinds.js'
import { planAddCopy, planAddWant, planEditCopy, planRemoveCopy, planRemoveWant } from './plans.js'

const selectIsFirstForRelease = (state, { id, releaseId }) =>
  selectQueuedActions(state).find(action => action.releaseId === releaseId).id === id

function * storeAction (action) {
  yield call(commitChanges, () => ({ upsert: { pendingActions: [action] } }))
}

function * notifyFailure ({ kind, releaseId, errorCode }) {
  yield put(notificationActions.showNotification({ type: 'writeFailed', kind, releaseId, errorCode }))
}

function createConfirmedChanges ({ state, action, response }) {
  const { isObsolete } = WRITE_KINDS[action.kind]
  const { upsert, remove } = createActionChanges({ tables: selectStoredTables(state), action, response })
  const obsoleteActions = selectFailedActions(state)
    .filter(other => other.releaseId === action.releaseId && isObsolete(other, action))
  return {
    // Pages that an unfinished sync stored before this write would undo it on resumption.
    clear: findTableNames({ source: 'checkpoint' }),
    remove: { ...remove, pendingActions: [action, ...obsoleteActions].map(({ id }) => id) },
    upsert
  }
}

function * sendAction (action) {
  const { createRequest, successNotificationType } = WRITE_KINDS[action.kind]
  yield call(storeAction, action)
  yield call(waitForState, selectIsFirstForRelease, action)
  // An earlier write or a sync may have moved the copy since the action was created.
  const { folderId } = (yield select(selectStoredTables)).collectionItems.get(action.instanceId) ?? action
  const response = yield call(sendRequest, createRequest({ ...action, folderId }))
  const isNewCopy = action.kind === 'addCollection' &&
    !(yield select(selectStoredTables)).collectionItems.has(response.instanceId)
  const createEvent = changes => pendingActionEvents.confirmAction({ action, changes })
  yield call(commitChanges, state => createConfirmedChanges({ state, action, response }), createEvent)
  // An earlier attempt with the same idempotency key created the copy in the folder that was chosen then.
  if (isNewCopy && response.folderId !== folderId) {
    yield put(writeActions.editCopy({ instanceId: response.instanceId, changes: { folderId } }))
  }
  if (successNotificationType) {
    const notification = { type: successNotificationType, releaseId: action.releaseId, folderId: response?.folderId }
    yield put(notificationActions.showNotification(notification))
  }
}

function * runAction (properties) {
  const action = { ...properties, state: 'queued', error: null }
  yield put(releaseActions.receiveCatalogueSummaries([action.release]))
  yield put(pendingActionEvents.queueAction(action))
  if (action.kind === 'removeWant') {
    const { releaseId, notes } = action
    yield put(notificationActions.showNotification({ type: 'wantRemoved', releaseId, notes }))
  }
  try {
    yield call(sendAction, action)
  } catch (error) {
    const failedAction = { ...action, state: 'failed', error: yield call(reportError, error) }
    yield put(pendingActionEvents.failAction(failedAction))
    yield call(runOptionalTask, storeAction, failedAction)
    yield call(notifyFailure, { ...action, errorCode: failedAction.error })
  }
}

function * startWrite (planWrite, { payload }) {
  const plan = yield select(planWrite, payload)
  if (!plan) return
  const summary = yield select(selectReleaseSummary, plan.releaseId)
  if (plan.errorCode || !summary) return yield call(notifyFailure, { errorCode: ERROR_CODES.notFound, ...plan })

  const createRandomId = yield getContext('createRandomId')
  yield call(runAction, {
    folderId: null,
    instanceId: null,
    ...plan,
    id: plan.id ?? createRandomId(),
    createdAt: yield call(getTimestamp),
    release: createSummaryRecord(summary)
  })
}

function * findFailedAction (id) {
  return (yield select(selectFailedActions)).find(action => action.id === id)
}

function * retryAction ({ payload: { id } }) {
  const action = yield call(findFailedAction, id)
  if (action) yield call(runAction, action)
}

function * dismissAction ({ payload: { id } }) {
  if (!(yield call(findFailedAction, id))) return
  yield put(pendingActionEvents.removeAction({ id }))
  yield call(commitChanges, () => ({ remove: { pendingActions: [id] } }))
}

export function * watchWrites () {
  yield all([
    takeEvery(writeActions.addCopy, runOptionalTask, startWrite, planAddCopy),
    takeEvery(writeActions.removeCopy, runOptionalTask, startWrite, planRemoveCopy),
    takeEvery(writeActions.editCopy, runOptionalTask, startWrite, planEditCopy),
    takeEvery(writeActions.addWant, runOptionalTask, startWrite, planAddWant),
    takeEvery(writeActions.removeWant, runOptionalTask, startWrite, planRemoveWant),
    takeEvery(writeActions.retryAction, runOptionalTask, retryAction),
    takeEvery(writeActions.dismissAction, runOptionalTask, dismissAction)
  ])
}
