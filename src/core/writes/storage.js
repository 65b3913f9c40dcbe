// Stores pending actions, their attempts, and what the catalogue has confirmed.

import { call, getContext, select } from 'redux-saga/effects'

import { selectPendingActions } from '#core/entities/list-selectors.js'
import { applyConfirmation } from '#core/entities/pending-action-slice.js'
import { createRecentWrites } from '#core/entities/recent-writes.js'
import { selectStoredTables } from '#core/entities/selectors.js'
import { commitChanges } from '#core/repository/sagas.js'
import { getNowMs, getTimestamp } from '#core/runtime/effects.js'
import { createDraftChanges } from './draft-writes.js'
import { selectAttempts, selectReleaseAttempts } from './selectors.js'
import { UNANSWERED_WINDOW_MS, findOverlappingAttempts } from './settlement.js'

/** Returns the changes that make the stored actions equal to those in the store, after `confirmation`. */
function createActionTableChanges ({ state, confirmation }) {
  const storedActions = selectStoredTables(state).pendingActions
  const actions = applyConfirmation(selectPendingActions(state), confirmation)
  const actionIds = new Set(actions.map(action => action.id))
  return {
    removedIds: [...storedActions.keys()].filter(id => !actionIds.has(id)),
    changedActions: actions.filter(action => storedActions.get(action.id) !== action)
  }
}

/**
 * Commits `createChanges(state)` together with the current pending actions, so that a commit that a full disk
 * refused is made up for by the next. Changed list items become recent writes. Beside a change set, `createChanges`
 * may return a `confirmation` and the `copiesByDraftId` that were added.
 */
export function * commitWriteState (createChanges = () => ({})) {
  const writtenAt = yield call(getTimestamp)
  yield call(commitChanges, state => {
    const { confirmation, copiesByDraftId, ...changes } = createChanges(state)
    const { removedIds, changedActions } = createActionTableChanges({ state, confirmation })
    const { removedIds: removedDraftIds, changedDrafts } = createDraftChanges({ state, changes, copiesByDraftId })
    const recentWrites = createRecentWrites({ changes, writtenAt })
    return {
      remove: { ...changes.remove, pendingActions: removedIds, drafts: removedDraftIds },
      upsert: { ...changes.upsert, pendingActions: changedActions, drafts: changedDrafts, recentWrites },
      confirmation
    }
  })
}

// An attempt that was settled meanwhile stays removed.
function updateAttempts ({ state, attempts, properties }) {
  const { writeAttempts } = selectStoredTables(state)
  const storedAttempts = attempts.flatMap(({ id }) => writeAttempts.get(id) ?? [])
  return storedAttempts.map(attempt => ({ ...attempt, ...properties }))
}

/** Must finish before the request is sent. Returns the WriteAttempt. */
export function * startAttempt (action) {
  const createRandomId = yield getContext('createRandomId')
  const earlierAttempts = findOverlappingAttempts({ attempts: yield select(selectAttempts), action })
  const attempt = { id: createRandomId(), action, mayApplyUntil: null, isRepeated: earlierAttempts.length > 0 }
  yield call(commitWriteState, state => {
    const repeatedAttempts = updateAttempts({ state, attempts: earlierAttempts, properties: { isRepeated: true } })
    return { upsert: { writeAttempts: [...repeatedAttempts, attempt] } }
  })
  return attempt
}

/** `windowMs` is the time during which the catalogue may still apply the `attempts`. */
export function * endAttempts ({ attempts, windowMs }) {
  const properties = { mayApplyUntil: new Date((yield call(getNowMs)) + windowMs).toISOString() }
  yield call(commitWriteState, state => ({
    upsert: { writeAttempts: updateAttempts({ state, attempts, properties }) }
  }))
}

/** Ends the attempts that a closed app, a full disk or a wrong clock left without a valid `mayApplyUntil`. */
export function * endAbandonedAttempts (releaseId) {
  const latestTimeMs = (yield call(getNowMs)) + UNANSWERED_WINDOW_MS
  const isAbandoned = ({ mayApplyUntil }) => mayApplyUntil === null || Date.parse(mayApplyUntil) > latestTimeMs
  const attempts = (yield select(selectReleaseAttempts, releaseId)).filter(isAbandoned)
  if (attempts.length > 0) yield call(endAttempts, { attempts, windowMs: UNANSWERED_WINDOW_MS })
}
