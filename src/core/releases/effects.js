// A saga helper for work that ends when its release is closed.

import { call, select } from 'redux-saga/effects'

import { waitForState } from '#core/runtime/effects.js'
import { selectIsReleaseClosed } from './selectors.js'

/** Returns `selector(state, releaseId)` once that is truthy or the release is closed. */
export function * waitWhileOpen (selector, releaseId) {
  yield call(waitForState, state => selector(state, releaseId) || selectIsReleaseClosed(state, releaseId))
  return yield select(selector, releaseId)
}
