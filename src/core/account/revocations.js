// Ends every backend session that the device abandons, by the hash of its token, which grants no access.
// A hash is stored when its token arrives, so a later kill, full disk or unreadable keychain cannot lose it.

import { call, getContext, put, race, select } from 'redux-saga/effects'

import { api } from '#core/api/api.js'
import { sendRequest } from '#core/api/request.js'
import { selectIsConnected, selectIsForeground } from '#core/api/selectors.js'
import { getBackoffDelayMs, sleep, waitForState, waitForTransition } from '#core/runtime/effects.js'
import { runOptionalTask } from '#core/runtime/supervision.js'
import { sessionActions } from './session-slice.js'

const RETRY_BACKOFF = { baseDelayMs: 2000, maxDelayMs: 5 * 60_000 }

const selectHashes = state => Object.keys(state.sessions)
const selectAbandonedHashes = state => selectHashes(state).filter(hash => state.sessions[hash] === 'abandoned')
const selectIsRevocationDue = state => selectIsConnected(state) && selectAbandonedHashes(state).length > 0

// A failed write leaves the hash in the store, from which abandonOtherSessions writes it again.
function * storeHash (sessionTokenHash) {
  const preferenceStorage = yield getContext('preferenceStorage')
  yield call(() => preferenceStorage.addSessionTokenHash(sessionTokenHash).catch(() => {}))
}

/** Returns the hash of `sessionToken`. */
export function * recordSession (sessionToken) {
  const sessionTokenHash = yield call(yield getContext('computeSha256'), sessionToken)
  yield put(sessionActions.recordSession({ sessionTokenHash }))
  yield call(storeHash, sessionTokenHash)
  return sessionTokenHash
}

export function * abandonSession (sessionToken) {
  const sessionTokenHash = yield call(recordSession, sessionToken)
  yield put(sessionActions.abandonSession({ sessionTokenHash }))
}

/** Abandons every session that this or an earlier launch recorded, except that of `sessionToken`, which may be null. */
export function * abandonOtherSessions (sessionToken) {
  const heldHash = sessionToken && (yield call(recordSession, sessionToken))
  const storedHashes = yield call([yield getContext('preferenceStorage'), 'listSessionTokenHashes'])
  const otherHashes = new Set([...storedHashes, ...(yield select(selectHashes))])
  otherHashes.delete(heldHash)
  for (const sessionTokenHash of otherHashes) {
    yield call(storeHash, sessionTokenHash)
    yield put(sessionActions.abandonSession({ sessionTokenHash }))
  }
}

function * revokeSession (sessionTokenHash) {
  yield call(sendRequest, api.revokeSession({ sessionTokenHash }), { maxRetryCount: 0 })
  yield put(sessionActions.finishRevocation({ sessionTokenHash }))
  yield call([yield getContext('preferenceStorage'), 'removeSessionTokenHash'], sessionTokenHash)
}

/** Attempts each revocation once, and returns whether the backend confirmed all of them. */
function * revokeAbandonedSessions () {
  const attemptedHashes = yield select(selectAbandonedHashes)
  for (const sessionTokenHash of attemptedHashes) yield call(runOptionalTask, revokeSession, sessionTokenHash)
  const remainingHashes = yield select(selectAbandonedHashes)
  return !remainingHashes.some(hash => attemptedHashes.includes(hash))
}

function * waitForRetry (retryIndex) {
  yield race([
    call(sleep, getBackoffDelayMs({ ...RETRY_BACKOFF, retryIndex })),
    call(waitForTransition, selectIsConnected),
    call(waitForTransition, selectIsForeground)
  ])
}

export function * watchRevocations () {
  let retryIndex = 0
  while (true) {
    yield call(waitForState, selectIsRevocationDue)
    if (yield call(revokeAbandonedSessions)) retryIndex = 0
    else yield call(waitForRetry, retryIndex++)
  }
}
