import assert from 'node:assert/strict'
import { test } from 'node:test'
import { setImmediate as yieldToEventLoop } from 'node:timers/promises'

import { configureStore } from '@reduxjs/toolkit'
import createSagaMiddleware from 'redux-saga'

import { watchPurchases } from '#core/purchases/sagas.js'
import { selectPurchase } from '#core/purchases/selectors.js'
import { purchaseActions, purchaseReducer } from '#core/purchases/slice.js'

for (const [description, action, runTransaction, expectedPurchase] of [
  ['a completed purchase unlocks the app', purchaseActions.buyApp(), async () => true, { status: 'unlocked', errorCode: null }],
  ['a cancelled purchase is not an error', purchaseActions.buyApp(), async () => false, { status: 'locked', errorCode: null }],
  ['a rejected purchase is reported', purchaseActions.buyApp(), () => Promise.reject(new Error('Declined')), { status: 'locked', errorCode: 'purchaseFailed' }],
  ['a restored purchase unlocks the app', purchaseActions.restorePurchase(), async () => true, { status: 'unlocked', errorCode: null }],
  ['a restore without a purchase is reported', purchaseActions.restorePurchase(), async () => false, { status: 'locked', errorCode: 'nothingToRestore' }]
]) {
  test(`${description}, with one transaction for a double tap`, async t => {
    const transaction = t.mock.fn(runTransaction)
    const purchases = { isUnlocked: async () => false, [purchaseActions.buyApp.match(action) ? 'buy' : 'restore']: transaction }
    const sagaMiddleware = createSagaMiddleware({ context: { purchases } })
    const store = configureStore({ reducer: { purchases: purchaseReducer }, middleware: () => [sagaMiddleware] })
    sagaMiddleware.run(watchPurchases)
    await yieldToEventLoop()
    assert.equal(selectPurchase(store.getState()).status, 'locked')

    store.dispatch(action)
    store.dispatch(action)
    assert.equal(selectPurchase(store.getState()).status, 'pending')
    await yieldToEventLoop()
    assert.deepEqual(selectPurchase(store.getState()), expectedPurchase)
    assert.equal(transaction.mock.callCount(), 1)
  })
}
