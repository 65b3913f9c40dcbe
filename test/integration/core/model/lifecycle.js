// The steps of the model-based test that load an account, or bring it to rest.

import assert from 'node:assert/strict'

import { selectAccountStatus } from '#core/account/selectors.js'
import { selectPendingActions } from '#core/entities/list-selectors.js'
import { LIST_LAG_MS } from '#core/entities/recent-writes.js'
import { selectStoredTables } from '#core/entities/selectors.js'
import { bulkActions } from '#core/writes/bulk-slice.js'
import { LATE_APPLY_WINDOW_MS } from '#core/writes/settlement.js'
import { assertListsMatchCatalogue } from '#test/support/app-fixture.js'
import { assertInvariants, findLoadedAccount } from './invariants.js'
import { clearFaults, waitForCompletion } from './system.js'
import { pickElement } from './values.js'

/** Loading the account again loses what a full disk has refused to store. */
function recordUnstoredActions ({ model, system }) {
  const { pendingActions: storedActions } = system.app.select(selectStoredTables)
  const unstoredActions = system.app.select(selectPendingActions).filter(({ id }) => !storedActions.has(id))
  for (const action of unstoredActions) findLoadedAccount(model, system).writeLog.recordDismissal(action)
}

export async function restartApp ({ model, system }) {
  recordUnstoredActions({ model, system })
  await system.app.restart()
  const states = system.app.select(selectPendingActions).map(action => action.state)
  assert.ok(states.every(state => state === 'failed' || state === 'stopped'), `A launch resumed states=${states}`)
}

export async function signIn ({ model, system, index }) {
  recordUnstoredActions({ model, system })
  clearFaults(system)
  await system.app.waitForIdle()
  await system.app.authorize(pickElement(model.accounts, index))
  assert.equal(system.app.select(selectAccountStatus), 'signedIn')
  assertInvariants(model, system)
}

/** Asserts that, once late writes and lagging lists have caught up, one undisturbed sync makes both sides equal. */
export async function assertConvergence ({ model, system }) {
  const { app, catalogue } = system
  clearFaults(system)
  await waitForCompletion(system)
  // A run that is still paused would continue during the sync.
  app.dispatch(bulkActions.stopRuns())
  await app.passTime(LATE_APPLY_WINDOW_MS)
  // The fake catalogue applies late writes when it is read, and their lag starts then.
  assertInvariants(model, system)
  await app.passTime(LIST_LAG_MS)
  await waitForCompletion(system)
  // The app learns of a revoked token only from its next request.
  if (app.select(selectAccountStatus) !== 'signedIn' || (await app.syncNow()).errorCode === 'unauthorized') {
    await signIn({ model, system, index: model.accounts.indexOf(findLoadedAccount(model, system)) })
    await app.waitForSync()
    await app.syncNow()
  }
  assert.equal((await app.waitForSync()).errorCode, null)
  // The values of an add follow as soon as its copy is confirmed.
  await waitForCompletion(system)
  const { username, writeLog } = findLoadedAccount(model, system)
  assertListsMatchCatalogue({ app, catalogue, username })
  assertInvariants(model, system)
  writeLog.recordConvergence()
}
