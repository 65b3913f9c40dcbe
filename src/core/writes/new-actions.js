// Completes plans to PendingActions.

import { call, getContext, put, select } from 'redux-saga/effects'

import { selectPendingActions } from '#core/entities/list-selectors.js'
import { releaseActions } from '#core/releases/slice.js'
import { getNowMs } from '#core/runtime/effects.js'

/** Returns the plan that repeats the failed `action`. */
export function planRetry ({ run, retryCount, isRestored, ...action }) {
  return { ...action, isRetry: true }
}

/** Each of `plans` has its `release`. `properties` are added to every action. */
export function * createActions (plans, properties) {
  const idPrefix = (yield getContext('createRandomId'))()
  const lastAction = (yield select(selectPendingActions)).at(-1)
  // Restored actions are ordered by their time, so it must rise even if the clock does not.
  const firstTimeMs = Math.max(yield call(getNowMs), lastAction ? Date.parse(lastAction.createdAt) + 1 : 0)
  // An open screen still shows a release that leaves both lists.
  yield put(releaseActions.receiveCatalogueSummaries(plans.map(plan => plan.release)))
  return plans.map((plan, index) => {
    const createdAt = new Date(firstTimeMs + index).toISOString()
    return { id: `${idPrefix}-${index}`, folderId: null, instanceId: null, ...plan, ...properties, createdAt }
  })
}
