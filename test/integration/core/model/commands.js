// The commands of the model-based test. Most return while their requests are still in flight, so they interleave.

import assert from 'node:assert/strict'

import fc from 'fast-check'

import { selectAccountStatus } from '#core/account/selectors.js'
import { selectFailedActions } from '#core/entities/list-selectors.js'
import { releaseActions } from '#core/releases/slice.js'
import { syncActions } from '#core/sync/slice.js'
import { writeActions } from '#core/writes/actions.js'
import { assertDeviceWiped, assertListsMatchCatalogue } from '#test/support/app-fixture.js'
import { assertInvariants, findLoadedAccount } from './invariants.js'
import { WEBSITE_EDITS, WRITES, editOnWebsite, pickElement, startWrite } from './list-edits.js'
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

async function signIn ({ model, system, index }) {
  clearFaults(system)
  await system.app.waitForIdle()
  await system.app.authorize(pickElement(model.accounts, index))
  assert.equal(system.app.select(selectAccountStatus), 'signedIn')
  assertInvariants(model, system)
}

/** Asserts that one undisturbed sync makes the device and the catalogue equal. */
export async function assertConvergence ({ model, system }) {
  const { app, catalogue } = system
  clearFaults(system)
  await waitForCompletion(system)
  // The app learns of a revoked token only from its next request.
  if (app.select(selectAccountStatus) !== 'signedIn' || (await app.syncNow()).errorCode === 'unauthorized') {
    await signIn({ model, system, index: model.accounts.indexOf(findLoadedAccount(model, system)) })
    await app.waitForSync()
    await app.syncNow()
  }
  assert.equal((await app.waitForSync()).errorCode, null)
  assertListsMatchCatalogue({ app, catalogue, username: findLoadedAccount(model, system).username })
}

const writeCommand = defineCommand('write', {
  parameters: { kind: fc.constantFrom(...Object.keys(WRITES)), index, isReplyLost: fc.boolean() },
  run: startWrite
})
const syncCommand = defineCommand('sync', { run: ({ app }) => app.dispatch(syncActions.requestSync()) })
const websiteCommand = defineCommand('editOnWebsite', {
  parameters: { kind: fc.constantFrom(...Object.keys(WEBSITE_EDITS)), index, isBetweenPages: fc.boolean() },
  run: editOnWebsite
})
const retryCommand = defineCommand('retryFailedActions', {
  run: ({ app }) => app.select(selectFailedActions).forEach(({ id }) => app.dispatch(writeActions.retryAction({ id })))
})

/** A repeated entry is chosen proportionally more often. */
export const COMMANDS = [
  ...Array(6).fill(writeCommand),
  ...Array(3).fill(syncCommand),
  ...Array(4).fill(websiteCommand),
  ...Array(2).fill(retryCommand),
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
      type: fc.constantFrom(...Object.keys(NETWORK_FAULTS)),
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
  defineCommand('restart', { isAccountRequired: false, run: ({ app }) => app.restart() }),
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
