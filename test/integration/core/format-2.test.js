// Data that version 1.1.0 stored must open whole, without a connection.
// Commit ea94cb5 wrote the fixtures from invented data. Never edit them.

import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import { gunzipSync } from 'node:zlib'

import { selectAreDeferredTablesLoaded, selectDrafts } from '#core/entities/selectors.js'
import { createListSelector } from '#core/lists/selectors.js'
import { isRecordStored } from '#core/repository/changes.js'
import { selectUnsettledActions } from '#core/writes/selectors.js'
import { createFakeKeyValueStore } from '#test/fakes/key-value-store.js'
import { createWasmSqlDriver } from '#test/fakes/sql-driver.js'
import { startTestApp } from '#test/support/app.js'
import { describeMatches, searchInApp } from '#test/support/local-search.js'
import { createView } from '#test/support/store-state.js'

const readFixture = fileName => readFileSync(new URL(`../../fixtures/format-2/${fileName}`, import.meta.url))

function restoreFile (fileName) {
  const fileBytes = new Uint8Array(gunzipSync(readFixture(fileName)))
  return Object.assign(createWasmSqlDriver(), { fileBytes })
}

const restoreFiles = () => ['sleevecase.db.gz', 'sleevecase-local.db.gz'].map(restoreFile)

async function startUpgradedApp (testContext) {
  const [sqlDriver, localSqlDriver] = restoreFiles()
  const services = {
    preferences: createFakeKeyValueStore(Object.entries(JSON.parse(readFixture('preferences.json')))),
    secureStore: createFakeKeyValueStore([['sessionToken', 'token']])
  }
  const backend = { backendUrl: 'http://127.0.0.1' }
  const app = await startTestApp({ backend, isConnected: false, sqlDriver, localSqlDriver, services })
  testContext.after(app.stop)
  await app.waitForState(selectAreDeferredTablesLoaded)
  return app
}

test('every stored record of format 2 is present after the upgrade and a restart', async t => {
  const app = await startUpgradedApp(t)
  await app.restart()
  let recordCount = 0
  for (const sqlDriver of restoreFiles()) {
    const connection = await sqlDriver.openDatabase()
    for (const { name } of await connection.getAll("SELECT name FROM sqlite_schema WHERE sql LIKE '%body TEXT%'")) {
      const storedRecords = name === 'localChanges' ? [] : await app.services.repository.loadRecords(name)
      for (const { body } of await connection.getAll(`SELECT body FROM ${name}`)) {
        const record = JSON.parse(body)
        assert.ok(storedRecords.some(storedRecord => isRecordStored({ record, storedRecord })), `${name}: ${body}`)
        recordCount++
      }
    }
  }
  assert.equal(recordCount, 49)
})

test('format 2 shows its lists and unsettled writes, and answers a track search', async t => {
  const app = await startUpgradedApp(t)
  const { rows } = app.select(createListSelector(), createView({ sortField: 'originalYear' }))
  assert.deepEqual(rows.map(row => row.release.id), [3, 2, 1, 1])
  const actions = app.select(selectUnsettledActions).map(({ kind, isUnconfirmed }) => [kind, isUnconfirmed])
  assert.deepEqual(actions, [['editCollection', false], ['addCollection', true]])
  assert.deepEqual(describeMatches(await searchInApp(app, 'sunken')), ['track 4 Track: Sunken Ocean'])
  assert.deepEqual(app.network.requests, [])
})

test('the deferred codes of format 2 become drafts, once', async t => {
  const app = await startUpgradedApp(t)
  await app.waitForState(state => selectDrafts(state).size > 0)
  await app.restart()
  const codeTexts = [...app.select(selectDrafts).values()].map(draft => draft.code.text)
  assert.deepEqual(codeTexts.sort(), ['4006381333931', 'XYZ 9001'])
})
