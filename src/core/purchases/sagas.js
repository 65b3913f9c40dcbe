// Reads the purchase state at launch, and runs one store transaction at a time.

import { call, getContext, put, takeLeading } from 'redux-saga/effects'

import { purchaseActions } from './slice.js'

function * runTransaction (action) {
  const isRestore = purchaseActions.restorePurchase.match(action)
  try {
    const isUnlocked = yield call([yield getContext('purchases'), isRestore ? 'restore' : 'buy'])
    const errorCode = isRestore && !isUnlocked ? 'nothingToRestore' : null
    yield put(purchaseActions.receivePurchaseState({ isUnlocked, errorCode }))
  } catch {
    const errorCode = isRestore ? 'restoreFailed' : 'purchaseFailed'
    yield put(purchaseActions.receivePurchaseState({ isUnlocked: false, errorCode }))
  }
}

export function * watchPurchases () {
  const isUnlocked = yield call([yield getContext('purchases'), 'isUnlocked'])
  yield takeLeading([purchaseActions.buyApp, purchaseActions.restorePurchase], runTransaction)
  yield put(purchaseActions.receivePurchaseState({ isUnlocked }))
}
