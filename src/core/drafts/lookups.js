// Looks up the codes of drafts in the background, one at a time.

import { all, call, getContext, put, race, select, take, takeEvery } from 'redux-saga/effects'

import { selectCanRunBackgroundRequests } from '#core/account/selectors.js'
import { OUTAGE_ACTIONS } from '#core/api/slice.js'
import { fetchCatalogueMatches } from '#core/catalogue/code-matches.js'
import { getCodeKey } from '#core/catalogue/codes.js'
import { createResponseCache } from '#core/catalogue/response-cache.js'
import { getBackoffDelayMs, sleep, waitForState } from '#core/runtime/effects.js'
import { createAccountSelector } from '#core/runtime/memoization.js'
import { reportError } from '#core/runtime/supervision.js'
import { needsLookup } from './records.js'
import { selectListedDrafts, selectLookupErrors, selectOpenScans } from './selectors.js'
import { draftActions } from './slice.js'
import { saveMatches } from './storage.js'

/** Between consecutive failures, so that an outage does not cost requests for every code. */
const FAILURE_BACKOFF = { baseDelayMs: 2000, maxDelayMs: 120_000 }
/** Before the failed codes are tried again. */
const RETRY_BACKOFF = { baseDelayMs: 60_000, maxDelayMs: 1_800_000 }

const selectHasFailedLookups = state => Object.keys(selectLookupErrors(state)).length > 0

/** Kept codes precede those that were only scanned, and older ones precede newer ones. */
const selectNextCode = createAccountSelector(
  [selectListedDrafts, selectLookupErrors, selectOpenScans],
  (drafts, lookupErrors, openScans) => {
    const skippedKeys = new Set([...Object.keys(lookupErrors), ...Object.values(openScans).map(scan => scan.codeKey)])
    const dueDrafts = drafts.filter(draft => needsLookup(draft) && !skippedKeys.has(getCodeKey(draft.code)))
    return (dueDrafts.findLast(draft => draft.isKept) ?? dueDrafts.at(-1))?.code
  }
)

/** Returns whether the answer was stored. */
function * lookUpCode ({ code, responseCache }) {
  try {
    const { releases } = yield call(fetchCatalogueMatches, { code, responseCache, isBackground: true })
    yield call(saveMatches, { code, matches: releases })
    return true
  } catch (error) {
    yield put(draftActions.failLookup({ codeKey: getCodeKey(code), errorCode: yield call(reportError, error) }))
    return false
  }
}

function * lookUpDueCodes () {
  const responseCache = createResponseCache({ clock: yield getContext('clock') })
  let failureCount = 0
  while (true) {
    yield call(waitForState, state => selectCanRunBackgroundRequests(state) && selectNextCode(state))
    const isAnswered = yield call(lookUpCode, { code: yield select(selectNextCode), responseCache })
    failureCount = isAnswered ? 0 : failureCount + 1
    if (isAnswered) continue
    const delayMs = getBackoffDelayMs({ ...FAILURE_BACKOFF, retryIndex: failureCount - 1 })
    yield race([call(sleep, delayMs), take(draftActions.retryLookups)])
  }
}

function * retryFailedLookups () {
  if (yield select(selectHasFailedLookups)) yield put(draftActions.retryLookups())
}

function * retryPeriodically () {
  for (let retryIndex = 0; ; retryIndex++) {
    yield take(draftActions.failLookup)
    yield call(sleep, getBackoffDelayMs({ ...RETRY_BACKOFF, retryIndex }))
    yield call(retryFailedLookups)
  }
}

export function * watchLookups () {
  yield all([call(retryPeriodically), call(lookUpDueCodes), takeEvery(OUTAGE_ACTIONS, retryFailedLookups)])
}
