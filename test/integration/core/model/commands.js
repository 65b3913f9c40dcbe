// The commands of the model-based test. Most return while their requests are still in flight, so they interleave.

import fc from 'fast-check'

import { selectAccountStatus } from '#core/account/selectors.js'
import { releaseActions } from '#core/releases/slice.js'
import { syncActions } from '#core/sync/slice.js'
import { assertDeviceWiped } from '#test/support/app-fixture.js'
import { BULK_WRITES, RUN_CONTROLS, keepAndAddDrafts, startBulkWrite } from './bulk-edits.js'
import { FOLDER_WRITES } from './folder-edits.js'
import { assertInvariants, findLoadedAccount } from './invariants.js'
import { assertConvergence, restartApp, signIn } from './lifecycle.js'
import { WEBSITE_EDITS, WRITES, WRITE_FAULTS, editOnWebsite, startWrite } from './list-edits.js'
import {
  FOLLOW_UPS, INTERRUPTIONS, dismissFailedActions, interruptRun, retryFailedActions, writeOneFolderTwice,
  writeOneItemTwice
} from './scenarios.js'
import { NETWORK_FAULTS, clearFaults, createRequestWaiter, waitForCompletion } from './system.js'
import { pickElement } from './values.js'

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
      const waitForRequests = createRequestWaiter({ app, requestCount: values.requestCount })
      await run({ ...system, ...values, model, system, account: findLoadedAccount(model, system) })
      if (values.requestCount === null) await waitForCompletion(system)
      await waitForRequests()
      assertInvariants(model, system)
    },
    toString: () => `${name}(${JSON.stringify(values)})`
  }))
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
    kinds: fc.constantFrom(
      ['addCopy', 'addCopy'], ['editCopy', 'editNote'], ['addWant', 'removeWant'], ['editWant', 'editWant']
    ),
    followUps: fc.tuple(createKeyArbitrary(FOLLOW_UPS), createKeyArbitrary(FOLLOW_UPS))
  },
  run: writeOneItemTwice
})
const runParameters = {
  ...writeParameters,
  count: fc.integer({ min: 1, max: 4 }),
  delayRequestCount: fc.nat(4),
  interruptions: fc.tuple(createKeyArbitrary(INTERRUPTIONS), createKeyArbitrary(INTERRUPTIONS))
}
const bulkCommand = defineCommand('writeInBulk', {
  parameters: { ...runParameters, kind: createKeyArbitrary(BULK_WRITES) },
  run: interruptRun(startBulkWrite)
})
const draftCommand = defineCommand('addDrafts', { parameters: runParameters, run: interruptRun(keepAndAddDrafts) })
const controlCommand = defineCommand('controlRuns', {
  parameters: { kind: createKeyArbitrary(RUN_CONTROLS) },
  run: context => RUN_CONTROLS[context.kind](context)
})
const folderCommand = defineCommand('writeOneFolderTwice', {
  parameters: { ...writeParameters, kind: createKeyArbitrary(FOLDER_WRITES), isRestarted: fc.boolean() },
  run: writeOneFolderTwice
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
  ...Array(4).fill(bulkCommand),
  ...Array(4).fill(draftCommand),
  ...Array(3).fill(controlCommand),
  ...Array(3).fill(folderCommand),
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
