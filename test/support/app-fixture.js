// Shares one backend and one clock between the tests of a file, and gives each test its own account and app.

import assert from 'node:assert/strict'
import { after, before } from 'node:test'

import {
  selectCollectionItems, selectFolders, selectSummaries, selectWantItems
} from '#core/entities/list-selectors.js'
import { createAccount } from '#dev/catalogue/accounts/custom-account.js'
import { createFakeClock } from '#test/fakes/clock.js'
import { startTestApp } from './app.js'
import { startTestBackend } from './backend.js'

/** Matchers for the fake catalogue. */
export const COLLECTION_PAGES = { method: 'GET', path: /\/collection\/folders\/0\/releases$/ }
export const WANTLIST_PAGES = { method: 'GET', path: /\/wants$/ }

const SESSION_KEY_PATTERN = /^sessionTokenHash:([0-9a-f]{64})$/

const isAccountKey = key => key !== 'diagnosticsOn' && !SESSION_KEY_PATTERN.test(key)

export const createIdRange = (firstId, count) => Array.from({ length: count }, (_, index) => firstId + index)

const sortByProperty = (records, property) => [...records].sort((first, second) => first[property] - second[property])

function normalizeCopy ({ instanceId, releaseId, folderId, rating, fieldValues }) {
  return { instanceId, releaseId, folderId, rating, fieldValues: sortByProperty(fieldValues, 'fieldId') }
}

// The catalogue holds a cleared note as U+200B.
function normalizeWant ({ releaseId, notes, rating }) {
  return { releaseId, notes: notes?.replace('\u200b', '') || null, rating: rating ?? 0 }
}

function normalizeLists ({ collection, wantlist, folders }) {
  return {
    collection: sortByProperty(collection, 'instanceId').map(normalizeCopy),
    wantlist: sortByProperty(wantlist, 'releaseId').map(normalizeWant),
    folders: sortByProperty(folders, 'id').filter(({ id }) => id > 1).map(({ id, name }) => ({ id, name }))
  }
}

export function readAppLists (app) {
  return normalizeLists({
    collection: app.select(selectCollectionItems).values(),
    wantlist: app.select(selectWantItems).values(),
    folders: app.select(selectFolders)
  })
}

export function assertSummariesMatchLists (app) {
  const { collection, wantlist } = readAppLists(app)
  const listedReleaseIds = new Set([...collection, ...wantlist].map(item => item.releaseId))
  assert.deepEqual(new Set(app.select(selectSummaries).keys()), listedReleaseIds)
}

export function assertListsMatchCatalogue ({ app, catalogue, username }) {
  assert.deepEqual(readAppLists(app), normalizeLists(catalogue.getAccount(username)))
  assertSummariesMatchLists(app)
}

export function listStoredSessionHashes ({ services }) {
  return [...services.preferences.entries.keys()].flatMap(key => key.match(SESSION_KEY_PATTERN)?.[1] ?? [])
}

/** The diagnostics opt-out and the hashes of sessions that await their revocation may remain. */
export function assertDeviceWiped ({ services, sqlDriver, localSqlDriver, store }) {
  const { tables, pendingActions, preferences, releases } = store.getState()
  assert.deepEqual({
    databaseFiles: [sqlDriver.fileBytes, localSqlDriver.fileBytes],
    keychainKeys: [...services.secureStore.entries.keys()],
    preferenceKeys: [...services.preferences.entries.keys()].filter(isAccountKey),
    fileNames: [...services.fileSystem.files.keys(), ...services.fileSharing.sharedFiles.map(file => file.fileName)],
    recordsInMemory: [...Object.values(tables), releases.catalogueSummaries].flatMap(table => [...table.values()])
      .concat(pendingActions, Object.values(preferences), Object.values(releases.openReleases))
  }, { databaseFiles: [null, null], keychainKeys: [], preferenceKeys: [], fileNames: [], recordsInMemory: [] })
}

/** The backend and the catalogue read the time from `clock` and keep their real timers. */
export function startBackendOnClock ({ clock, accounts = [], environment }) {
  return startTestBackend({
    catalogueOptions: { accounts, getNowMs: clock.getNowMs },
    clock: { now: clock.getNowMs, setTimeout, clearTimeout },
    environment
  })
}

/**
 * Returns `startApp(testContext, options)`. The options are those of createAccount, and `services`, `isSignedIn`
 * and `isForeground`. An app in the background syncs at launch but prefetches nothing.
 */
export function createAppFixture () {
  const clock = createFakeClock()
  let backend
  let accountCount = 0
  before(async () => { backend = await startBackendOnClock({ clock }) })
  after(() => backend.stop())

  function addAccount (accountOptions) {
    const username = `collector-${++accountCount}`
    backend.catalogue.addAccount(createAccount({ username, ...accountOptions }))
    return username
  }

  return async function startApp (testContext, options = {}) {
    const { services, isSignedIn = true, isForeground = false, ...accountOptions } = options
    const { catalogue } = backend
    const username = addAccount(accountOptions)
    const app = await startTestApp({ backend, clock, services })
    testContext.after(async () => {
      catalogue.clearFaults()
      catalogue.configure({ listLagMs: 0, maxNotesLength: Infinity })
      await app.stop().finally(backend.reset)
    })
    app.setForeground(isForeground)
    if (isSignedIn) assert.equal((await app.signIn({ username })).syncState, 'idle')
    if (isSignedIn && isForeground) await app.waitForPrefetch()
    catalogue.clearRequests()
    app.network.requests.length = 0
    return { app, backend, catalogue, website: catalogue.website, username, addAccount }
  }
}
