import assert from 'node:assert/strict'
import { test } from 'node:test'
import { setImmediate as yieldToEventLoop } from 'node:timers/promises'

import { configureStore } from '@reduxjs/toolkit'
import createSagaMiddleware from 'redux-saga'

import { watchPurchases } from '#core/purchases/sagas.js'
import { selectPurchase } from '#core/purchases/selectors.js'
import { purchaseActions, purchaseReducer } from '#core/purchases/slice.js'

const BUY = purchaseActions.buyApp()
const RESTORE = purchaseActions.restorePurchase()
const rejectTransaction = () => Promise.reject(new Error('Declined'))

for (const [description, action, runTransaction, status, errorCode] of [
  ['a completed purchase unlocks the app', BUY, async () => true, 'unlocked', null],
  ['a cancelled purchase is not an error', BUY, async () => false, 'locked', null],
  ['a rejected purchase is reported', BUY, rejectTransaction, 'locked', 'purchaseFailed'],
  ['a restored purchase unlocks the app', RESTORE, async () => true, 'unlocked', null],
  ['a rejected restore is reported', RESTORE, rejectTransaction, 'locked', 'restoreFailed'],
  ['a restore without a purchase is reported', RESTORE, async () => false, 'locked', 'nothingToRestore']
]) {
  test(`${description}, with one transaction for a double tap`, async t => {
    const transaction = t.mock.fn(runTransaction)
    const methodName = action === BUY ? 'buy' : 'restore'
    const purchases = { isUnlocked: async () => false, [methodName]: transaction }
    const sagaMiddleware = createSagaMiddleware({ context: { purchases } })
    const store = configureStore({ reducer: { purchases: purchaseReducer }, middleware: () => [sagaMiddleware] })
    sagaMiddleware.run(watchPurchases)
    await yieldToEventLoop()
    assert.equal(selectPurchase(store.getState()).status, 'locked')

    store.dispatch(action)
    store.dispatch(action)
    assert.equal(selectPurchase(store.getState()).status, 'pending')
    await yieldToEventLoop()
    assert.deepEqual(selectPurchase(store.getState()), { status, errorCode })
    assert.equal(transaction.mock.callCount(), 1)
  })
}
