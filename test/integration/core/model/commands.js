// The commands of the model-based test. Most return while their requests are still in flight, so they interleave.

import assert from 'node:assert/strict'

import fc from 'fast-check'

import { selectAccountStatus } from '#core/account/selectors.js'
import { selectFailedActions, selectPendingActions } from '#core/entities/list-selectors.js'
import { LIST_LAG_MS } from '#core/entities/recent-writes.js'
import { selectStoredTables } from '#core/entities/selectors.js'
import { releaseActions } from '#core/releases/slice.js'
import { syncActions } from '#core/sync/slice.js'
import { writeActions } from '#core/writes/actions.js'
import { LATE_APPLY_WINDOW_MS } from '#core/writes/settlement.js'
import { assertDeviceWiped, assertListsMatchCatalogue } from '#test/support/app-fixture.js'
import { assertInvariants, findLoadedAccount } from './invariants.js'
import { WEBSITE_EDITS, WRITES, WRITE_FAULTS, editOnWebsite, pickElement, startWrite } from './list-edits.js'
import { NETWORK_FAULTS, clearFaults, waitForCompletion } from './system.js'

const CATALOGUE_FAULT_TYPES = ['rateLimit', 'serverError', 'html', 'dropReply', 'unauthorized']

// Negative indexes select the newest copies.
const index = fc.integer({ min: -3, max: 5 })

/**
 * After `run`, the command waits until the app has sent `requestCount` further requests or is idle.
 * When `requestCount` is null, it waits until the app has finished.
 */
function defineCommand (name, { parameters = {}, run, isAccountRequired = true }) {
  return fc.record({ ...parameters, requestCount: fc.option(fc.nat(6), { freq: 3 }) }).map(values => ({
    check: () => true,
    async run (model, system) {
      const { app } = system
      const needsSignIn = isAccountRequired && !findLoadedAccount(model, system)
      if (needsSignIn) await signIn({ model, system, index: values.requestCount ?? 0 })
      const finalRequestCount = app.network.requests.length + values.requestCount
      await run({ ...system, ...values, model, system, account: findLoadedAccount(model, system) })
      if (values.requestCount === null) await waitForCompletion(system)
      const hasSentRequests = () => app.network.requests.length >= finalRequestCount
      await app.waitForState(() => app.network.activeRequestCount === 0 || hasSentRequests())
      assertInvariants(model, system)
    },
    toString: () => `${name}(${JSON.stringify(values)})`
  }))
}

/** Loading the account again loses what a full disk has refused to store. */
function recordUnstoredActions ({ model, system }) {
  const { pendingActions: storedActions } = system.app.select(selectStoredTables)
  const unstoredActions = system.app.select(selectPendingActions).filter(({ id }) => !storedActions.has(id))
  for (const action of unstoredActions) findLoadedAccount(model, system).writeLog.recordDismissal(action)
}

async function signIn ({ model, system, index }) {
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
  const { username, writeLog } = findLoadedAccount(model, system)
  assertListsMatchCatalogue({ app, catalogue, username })
  assertInvariants(model, system)
  writeLog.recordConvergence()
}

function retryFailedActions ({ app }) {
  for (const { id } of app.select(selectFailedActions)) app.dispatch(writeActions.retryAction({ id }))
}

function dismissFailedActions ({ app, account }) {
  for (const action of app.select(selectFailedActions)) {
    account.writeLog.recordDismissal(action)
    app.dispatch(writeActions.dismissActions({ ids: [action.id] }))
  }
}

async function restartApp (context) {
  recordUnstoredActions(context)
  await context.app.restart()
}

const FOLLOW_UPS = { none: () => {}, retryFailedActions, dismissFailedActions, restartApp }

// Independent commands seldom pick one item twice.
async function writeOneItemTwice (context) {
  const { kinds: [firstKind, secondKind], followUps: [firstFollowUp, secondFollowUp], app } = context
  startWrite({ ...context, kind: firstKind })
  await app.waitForWrites()
  assertInvariants(context.model, context.system)
  await FOLLOW_UPS[firstFollowUp](context)
  startWrite({ ...context, kind: secondKind, variant: (context.variant + 1) % 6, fault: 'none' })
  await FOLLOW_UPS[secondFollowUp](context)
}

const createKeyArbitrary = object => fc.constantFrom(...Object.keys(object))
const writeParameters = { index, variant: fc.nat(5), fault: createKeyArbitrary(WRITE_FAULTS) }
const writeCommand = defineCommand('write', {
  parameters: { ...writeParameters, kind: createKeyArbitrary(WRITES) },
  run: startWrite
})
const writePairCommand = defineCommand('writeOneItemTwice', {
  parameters: {
    ...writeParameters,
    kinds: fc.constantFrom(['addCopy', 'addCopy'], ['editCopy', 'editNote'], ['addWant', 'removeWant']),
    followUps: fc.tuple(createKeyArbitrary(FOLLOW_UPS), createKeyArbitrary(FOLLOW_UPS))
  },
  run: writeOneItemTwice
})
const syncCommand = defineCommand('sync', { run: ({ app }) => app.dispatch(syncActions.requestSync()) })
const websiteCommand = defineCommand('editOnWebsite', {
  parameters: { kind: createKeyArbitrary(WEBSITE_EDITS), index, isBetweenPages: fc.boolean() },
  run: editOnWebsite
})
const retryCommand = defineCommand('retryFailedActions', { run: retryFailedActions })

/** A repeated entry is chosen proportionally more often. */
export const COMMANDS = [
  ...Array(6).fill(writeCommand),
  ...Array(3).fill(syncCommand),
  ...Array(4).fill(websiteCommand),
  ...Array(3).fill(writePairCommand),
  ...Array(2).fill(retryCommand),
  defineCommand('dismissFailedActions', { run: dismissFailedActions }),
  defineCommand('passTime', {
    parameters: { durationMs: fc.constantFrom(4000, 30_000, 70_000) },
    run: ({ app, durationMs }) => app.passTime(durationMs)
  }),
  defineCommand('openRelease', {
    parameters: { index },
    run ({ app, account, index }) {
      const releaseId = pickElement(account.releaseIds, index)
      app.dispatch(releaseActions.openRelease({ releaseId }))
    }
  }),
  defineCommand('addCatalogueFault', {
    parameters: {
      type: fc.constantFrom(...CATALOGUE_FAULT_TYPES),
      path: fc.constantFrom('/', '/collection/folders/', '/wants'),
      count: fc.integer({ min: 1, max: 7 })
    },
    run: ({ catalogue, type, path, count }) => catalogue.addFault({ type, path, count })
  }),
  defineCommand('addNetworkFault', {
    parameters: {
      type: createKeyArbitrary(NETWORK_FAULTS),
      skipCount: fc.nat(7),
      count: fc.integer({ min: 1, max: 5 })
    },
    run: ({ system, type, skipCount, count }) => { system.networkFault = { type, skipCount, count } }
  }),
  defineCommand('setDeviceState', {
    parameters: { isDiskFull: fc.boolean(), isConnected: fc.boolean(), isForeground: fc.boolean() },
    run ({ app, isDiskFull, isConnected, isForeground }) {
      app.setDiskFull(isDiskFull)
      app.setConnected(isConnected)
      app.setForeground(isForeground)
    }
  }),
  defineCommand('clearFaults', { isAccountRequired: false, run: ({ system }) => clearFaults(system) }),
  defineCommand('restart', { isAccountRequired: false, run: restartApp }),
  defineCommand('revokeAndSignIn', {
    parameters: { index },
    async run ({ app, catalogue, account, model, system, index }) {
      catalogue.website.revokeTokens(account)
      await app.syncNow()
      if (app.select(selectAccountStatus) === 'expired') await signIn({ model, system, index })
    }
  }),
  defineCommand('signOut', {
    async run ({ app }) {
      await app.signOut()
      await app.waitForIdle()
      assertDeviceWiped(app)
    }
  }),
  defineCommand('assertConvergence', { run: assertConvergence })
]
