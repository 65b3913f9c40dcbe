// Damaged files, damaged records and records of an old recordVersion.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { DAY_MS } from '@sleevecase/common/cache-ages.js'

import { selectFailedActions } from '#core/entities/list-selectors.js'
import { selectAreDeferredTablesLoaded, selectStoredTables } from '#core/entities/selectors.js'
import { findTableNames } from '#core/entities/tables.js'
import { selectValueHistory } from '#core/entities/value-selectors.js'
import { selectCacheProgress } from '#core/prefetch/selectors.js'
import { selectReleaseDetail } from '#core/releases/selectors.js'
import { releaseActions } from '#core/releases/slice.js'
import { selectSync } from '#core/sync/selectors.js'
import { writeActions } from '#core/writes/actions.js'
import { assertListsMatchCatalogue, createAppFixture } from '#test/support/app-fixture.js'

const startApp = createAppFixture()

const FILE_DAMAGES = {
  'its header is overwritten': ({ fileBytes }) => fileBytes.fill(7, 0, 100),
  'its pages are overwritten': ({ fileBytes }) => fileBytes.fill(7, 32_768),
  'it is truncated': driver => { driver.fileBytes = driver.fileBytes.slice(0, 40_000) }
}

function readLocalData (app) {
  const actionIds = app.select(selectFailedActions).map(action => action.id)
  return { actionIds, valueHistory: app.select(selectValueHistory) }
}

/** Resolves with a stopped app that has every detail and price, two value points and a failed action. */
async function prepareApp (testContext) {
  const context = await startApp(testContext, { collection: [1, 2], wantlist: [3], isForeground: true })
  const { app } = context
  app.clock.advanceTime(DAY_MS)
  await app.syncNow()
  await app.waitForPrefetch()
  app.setConnected(false)
  app.dispatch(writeActions.removeWant({ releaseId: 3 }))
  await app.waitForWrites()
  const localData = readLocalData(app)
  assert.deepEqual([localData.actionIds.length, localData.valueHistory.length], [1, 2])
  await app.stop()
  app.setConnected(true)
  app.network.requests.length = 0
  return { ...context, localData }
}

async function executeSql (sqlDriver, sql) {
  const connection = await sqlDriver.openDatabase()
  for (const statement of ['BEGIN', sql, 'COMMIT']) await connection.execute(statement)
  await connection.close()
}

async function startAndCatchUp (app) {
  await app.start()
  assert.equal((await app.waitForSync()).syncState, 'idle')
  await app.waitForPrefetch()
}

for (const [description, damageFile] of Object.entries(FILE_DAMAGES)) {
  test(`the synced file is rebuilt and local data is kept when ${description}`, async t => {
    const context = await prepareApp(t)
    const { app, localData } = context
    damageFile(app.sqlDriver)
    await app.start()

    assert.equal(app.select(selectSync).lastSyncAt, null)
    assert.equal((await app.waitForSync()).syncState, 'idle')
    await app.waitForPrefetch()
    assertListsMatchCatalogue(context)
    assert.equal(app.select(selectCacheProgress).detailCount, 3)
    assert.deepEqual(readLocalData(app), localData)
  })

  test(`only the local file is deleted when ${description}`, async t => {
    const context = await prepareApp(t)
    const { app } = context
    damageFile(app.localSqlDriver)
    app.setConnected(false)
    await app.start()

    assert.notEqual(app.select(selectSync).lastSyncAt, null)
    assertListsMatchCatalogue(context)
    assert.deepEqual(readLocalData(app), { actionIds: [], valueHistory: [] })
  })
}

const FETCHED_TABLE_NAMES = [...findTableNames({ source: 'lists' }), 'detailStats', 'prices']

for (const tableName of FETCHED_TABLE_NAMES) {
  const firstRowSql = `WHERE id = (SELECT min(id) FROM ${tableName})`

  test(`a damaged record in ${tableName} costs that record, which is fetched again`, async t => {
    const { app, localData } = await prepareApp(t)
    const countRecords = () => app.select(selectStoredTables)[tableName].size
    const expectedCount = countRecords()
    await executeSql(app.sqlDriver, `UPDATE ${tableName} SET body = substr(body, 2) ${firstRowSql}`)
    app.setConnected(false)
    await app.start()
    await app.waitForState(selectAreDeferredTablesLoaded)
    assert.equal(countRecords(), expectedCount - 1)
    assert.notEqual(app.select(selectSync).lastSyncAt, null)

    await app.stop()
    app.setConnected(true)
    await startAndCatchUp(app)
    assert.equal(countRecords(), expectedCount)
    assert.deepEqual(readLocalData(app), localData)
  })

  test(`a record in ${tableName} with an old recordVersion stays readable and is fetched again`, async t => {
    const { app } = await prepareApp(t)
    const hasOldRecord = () => [...app.select(selectStoredTables)[tableName].values()]
      .some(record => record.recordVersion === 0)
    const oldBodySql = "json_set(body, '$.recordVersion', 0)"
    await executeSql(app.sqlDriver, `UPDATE ${tableName} SET body = ${oldBodySql} ${firstRowSql}`)
    app.setConnected(false)
    await app.start()
    await app.waitForState(hasOldRecord)

    app.setConnected(true)
    await app.waitForState(() => !hasOldRecord())
  })
}

test('a damaged detail is fetched again when its release is opened, and no list is read', async t => {
  const context = await prepareApp(t)
  const { app, localData } = context
  await executeSql(app.sqlDriver, 'UPDATE details SET body = substr(body, 2) WHERE id = 1')
  await startAndCatchUp(app)
  app.dispatch(releaseActions.openRelease({ releaseId: 1 }))
  await app.waitForState(state => selectReleaseDetail(state, 1))
  await app.waitForPrefetch()

  assert.equal((await app.services.repository.loadRecords('details')).length, 3)
  assert.equal(app.select(selectCacheProgress).detailCount, 3)
  assert.equal(app.network.requests.some(({ url }) => url === '/collection'), false)
  assertListsMatchCatalogue(context)
  assert.deepEqual(readLocalData(app), localData)
})
