// The commands of the model-based test. Most return while their requests are still in flight, so they interleave.

import assert from 'node:assert/strict'

import fc from 'fast-check'

import { selectAccountStatus } from '#core/account/selectors.js'
import {
  selectCollectionItems, selectFailedActions, selectQueuedActions, selectWantItems
} from '#core/entities/list-selectors.js'
import { releaseActions } from '#core/releases/slice.js'
import { syncActions } from '#core/sync/slice.js'
import { writeActions } from '#core/writes/actions.js'
import { COLLECTION_PAGES, assertDeviceWiped, assertListsMatchCatalogue } from '#test/support/app-fixture.js'
import { assertInvariants, findLoadedAccount } from './invariants.js'
import { FOLDER_IDS, NETWORK_FAULTS, NOTES_FIELD_ID, clearFaults, waitForCompletion } from './system.js'

const CATALOGUE_FAULT_TYPES = ['rateLimit', 'serverError', 'html', 'dropReply', 'unauthorized']
const SEARCH_ROW = { masterId: 0, title: 'Title', artists: [], artistCredit: '', year: null, labels: [], formats: [], genres: [], styles: [], coverUrl: '', thumbnailUrl: '' }

// Negative indexes select the newest copies.
const index = fc.integer({ min: -3, max: 5 })
const pickElement = (elements, elementIndex) => [...elements].at(elementIndex % [...elements].length)

/** After `run`, the command waits until the app has sent `requestCount` further requests, is idle, or with null has finished. */
function defineCommand (name, { parameters = {}, run, isAccountRequired = true }) {
  return fc.record({ ...parameters, requestCount: fc.option(fc.nat(6), { freq: 3 }) }).map(values => ({
    check: () => true,
    async run (model, system) {
      const { app } = system
      if (isAccountRequired && !findLoadedAccount(model, system)) await signIn({ model, system, index: values.requestCount ?? 0 })
      const finalRequestCount = app.network.requests.length + values.requestCount
      await run({ ...system, ...values, model, system, account: findLoadedAccount(model, system) })
      if (values.requestCount === null) await waitForCompletion(system)
      await app.waitForState(() => app.network.activeRequestCount === 0 || app.network.requests.length >= finalRequestCount)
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

const WRITES = {
  addCopy ({ app, account, index }) {
    account.copyLimit++
    app.dispatch(writeActions.addCopy({ releaseId: pickElement(account.releaseIds, index), folderId: pickElement(FOLDER_IDS, index) }))
  },
  removeCopy ({ app, model, index }) {
    const instanceId = pickElement(app.select(selectCollectionItems).keys(), index)
    model.removedKeys.add(`copy ${instanceId}`)
    app.dispatch(writeActions.removeCopy({ instanceId }))
  },
  editCopy ({ app, account, index }) {
    const changes = { folderId: pickElement(FOLDER_IDS, index), rating: Math.abs(index), fieldValues: [{ fieldId: NOTES_FIELD_ID, value: account.username }] }
    app.dispatch(writeActions.editCopy({ instanceId: pickElement(app.select(selectCollectionItems).keys(), index), changes }))
  },
  addWant ({ app, account, index }) {
    app.dispatch(writeActions.addWant({ releaseId: pickElement(account.releaseIds, index), notes: account.username }))
  },
  removeWant ({ app, model, index }) {
    const releaseId = pickElement(app.select(selectWantItems).keys(), index)
    model.removedKeys.add(`want ${releaseId}`)
    app.dispatch(writeActions.removeWant({ releaseId }))
  }
}

const WEBSITE_EDITS = {
  addCopy ({ website, account, username, releaseId }) {
    account.copyLimit++
    website.addCopy({ username, releaseId })
  },
  removeCopy ({ app, website, account, username, collection, instanceId }) {
    // If this copy is the result of an add whose reply was lost, the retry of that add replaces it and is no duplicate.
    const { releaseId } = collection.find(item => item.instanceId === instanceId)
    const hasUnconfirmedAdd = [...app.select(selectQueuedActions), ...app.select(selectFailedActions)]
      .some(action => action.kind === 'addCollection' && action.releaseId === releaseId)
    if (hasUnconfirmedAdd && !account.initialInstanceIds.includes(instanceId)) account.copyLimit++
    // The copy may have been created since the invariants were last checked.
    account.observedInstanceIds.add(instanceId)
    website.removeCopy({ username, instanceId })
  },
  replaceCopy (edit) {
    WEBSITE_EDITS.removeCopy(edit)
    WEBSITE_EDITS.addCopy(edit)
  },
  moveCopy: ({ website, username, instanceId }) => website.editCopy({ username, instanceId, folderId: FOLDER_IDS[1] }),
  rateCopy: ({ website, username, instanceId }) => website.editCopy({ username, instanceId, rating: 2 }),
  addWant: ({ website, username, releaseId }) => website.addWant({ username, releaseId }),
  removeWant: ({ website, username, wantlist }) => wantlist.length > 0 && website.removeWant({ username, releaseId: wantlist[0].releaseId })
}

function startWrite (context) {
  context.app.dispatch(releaseActions.receiveCatalogueSummaries(context.account.releaseIds.map(id => ({ ...SEARCH_ROW, id }))))
  // Untargeted faults seldom hit the one request that applies a write.
  if (context.isReplyLost) context.catalogue.addFault({ type: 'dropReply', method: 'POST', count: 1 })
  WRITES[context.kind](context)
}

function editOnWebsite ({ app, catalogue, account, kind, index, isBetweenPages }) {
  function applyEdit () {
    const { username, collection, wantlist } = catalogue.getAccount(account.username)
    const { instanceId } = pickElement(collection, index)
    WEBSITE_EDITS[kind]({ app, website: catalogue.website, account, username, collection, wantlist, instanceId, releaseId: pickElement(account.releaseIds, index) })
  }
  if (!isBetweenPages) return applyEdit()
  catalogue.beforeRequest({ ...COLLECTION_PAGES, query: { page: 2 }, count: 1 }, applyEdit)
  app.dispatch(syncActions.requestSync())
}

const writeCommand = defineCommand('write', { parameters: { kind: fc.constantFrom(...Object.keys(WRITES)), index, isReplyLost: fc.boolean() }, run: startWrite })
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
    run: ({ app, account, index }) => app.dispatch(releaseActions.openRelease({ releaseId: pickElement(account.releaseIds, index) }))
  }),
  defineCommand('addCatalogueFault', {
    parameters: { type: fc.constantFrom(...CATALOGUE_FAULT_TYPES), path: fc.constantFrom('/', '/collection/folders/', '/wants'), count: fc.integer({ min: 1, max: 7 }) },
    run: ({ catalogue, type, path, count }) => catalogue.addFault({ type, path, count })
  }),
  defineCommand('addNetworkFault', {
    parameters: { type: fc.constantFrom(...Object.keys(NETWORK_FAULTS)), skipCount: fc.nat(7), count: fc.integer({ min: 1, max: 5 }) },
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
