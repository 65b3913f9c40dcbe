import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectDraftEntries } from '#core/drafts/entries.js'
import { selectDraftCount, selectListedDrafts } from '#core/drafts/selectors.js'
import { draftActions } from '#core/drafts/slice.js'
import { selectAreDeferredTablesLoaded } from '#core/entities/selectors.js'
import { startTestApp } from '#test/support/app.js'
import { restorePhoneFormat1 } from '#test/support/format-1.js'

const PREFERENCE_KEY = 'deferredBarcodes'

async function startUpgradedApp (testContext) {
  const { sqlDriver, services } = await restorePhoneFormat1()
  const preferences = services.preferences.entries
  const storedValue = preferences.get(PREFERENCE_KEY)
  const backend = { backendUrl: 'http://127.0.0.1' }
  const app = await startTestApp({ backend, isConnected: false, sqlDriver, services })
  testContext.after(app.stop)
  const waitForMigration = () => app.waitForState(() => !preferences.has(PREFERENCE_KEY))
  await waitForMigration()
  return { app, preferences, waitForMigration, restorePreference: () => preferences.set(PREFERENCE_KEY, storedValue) }
}

async function removeAllDrafts (app) {
  app.dispatch(draftActions.removeDrafts({ draftIds: app.select(selectListedDrafts).map(({ id }) => id) }))
  await app.waitForState(state => selectDraftCount(state) === 0)
}

test('a deferred barcode of format 1 is listed as only scanned, and stays removed', async testContext => {
  const { app } = await startUpgradedApp(testContext)
  const entries = app.select(selectDraftEntries).map(({ draft, status }) => [status, draft.code, draft.createdAt])
  const code = { barcode: '4006381333931', text: '4006381333931', isTyped: false }
  assert.deepEqual(entries, [['scanned', code, '2027-01-06T12:02:13.230Z']])
  await removeAllDrafts(app)
  await app.restart()
  await app.waitForState(selectAreDeferredTablesLoaded)
  assert.equal(app.select(selectDraftCount), 0)
})

test('a crash before the preference is removed does not duplicate its drafts', async testContext => {
  const { app, restorePreference, waitForMigration } = await startUpgradedApp(testContext)
  restorePreference()
  await app.restart()
  await waitForMigration()
  assert.equal(app.select(selectDraftCount), 1)
})

test('a full disk leaves the preference for the next launch', async testContext => {
  const { app, preferences, restorePreference, waitForMigration } = await startUpgradedApp(testContext)
  await removeAllDrafts(app)
  restorePreference()
  app.setDiskFull(true)
  await app.restart()
  await app.waitForState(selectAreDeferredTablesLoaded)
  assert.deepEqual([app.select(selectDraftCount), preferences.has(PREFERENCE_KEY)], [0, true])
  app.setDiskFull(false)
  await app.restart()
  await waitForMigration()
  assert.equal(app.select(selectDraftCount), 1)
})
