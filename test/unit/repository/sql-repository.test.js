import assert from 'node:assert/strict'
import { test } from 'node:test'

import { MIGRATIONS } from '#core/entities/migrations.js'
import { createSqlRepository } from '#core/repository/sql-repository.js'
import { createWasmRepository, createWasmSqlDriver } from '#test/fakes/sql-driver.js'

/** Returns drivers on the same files. After `commitCount` commits in total, every commit fails. */
function limitCommits ({ drivers, commitCount }) {
  const wrapDriver = driver => ({
    async openDatabase () {
      const connection = await driver.openDatabase()
      async function execute (sql) {
        if (sql === 'COMMIT' && commitCount-- <= 0) throw new Error('database or disk is full')
        await connection.execute(sql)
      }
      return { ...connection, execute }
    }
  })
  return Object.fromEntries(Object.entries(drivers).map(([name, driver]) => [name, wrapDriver(driver)]))
}

test('a change set that exceeds the free space fails with storageFull and changes nothing', async () => {
  const connection = await createWasmSqlDriver().openDatabase()
  const repository = createWasmRepository({ sqlDriver: { openDatabase: async () => connection } })
  await repository.saveChanges({ upsert: { folders: [{ id: 1 }] } })
  await connection.execute('PRAGMA max_page_count = 40')
  const details = Array.from({ length: 1000 }, (_, id) => ({ id, notes: 'x'.repeat(1000) }))

  await assert.rejects(repository.saveChanges({ clear: ['folders'], upsert: { details } }), { code: 'storageFull' })
  assert.deepEqual(await repository.loadRecords('folders'), [{ id: 1 }])
  assert.deepEqual(await repository.loadRecords('details'), [])
  await repository.saveChanges({ clear: ['folders'] })
})

for (const commitCount of [0, 1, 2, 3]) {
  test(`a change set to both files is whole or absent when it stops after ${commitCount} commits`, async () => {
    const drivers = { sqlDriver: createWasmSqlDriver(), localSqlDriver: createWasmSqlDriver() }
    const tableNames = ['wantItems', 'pendingActions']
    const loadTables = repository => Promise.all(tableNames.map(name => repository.loadRecords(name)))
    const repository = createWasmRepository(drivers)
    await repository.saveChanges({ upsert: { pendingActions: [{ id: 'a' }] } })
    await repository.close()

    const failingRepository = createWasmRepository(limitCommits({ drivers, commitCount }))
    const changes = { upsert: { wantItems: [{ releaseId: 1 }] }, remove: { pendingActions: ['a'] } }
    const [{ status }] = await Promise.allSettled([failingRepository.saveChanges(changes)])
    assert.equal(status, commitCount === 0 ? 'rejected' : 'fulfilled')
    const expectedTables = commitCount === 0 ? [[], [{ id: 'a' }]] : [[{ releaseId: 1 }], []]
    assert.deepEqual(await loadTables(failingRepository), expectedTables)
    await failingRepository.close()
    assert.deepEqual(await loadTables(repository), expectedTables)

    await repository.saveChanges({ upsert: { pendingActions: [{ id: 'a' }] } })
    await repository.close()
    assert.deepEqual(await repository.loadRecords('pendingActions'), [{ id: 'a' }], 'The removal was repeated')
  })
}

test('a damaged record is reported and costs no other record', async () => {
  const connection = await createWasmSqlDriver().openDatabase()
  const repository = createWasmRepository({ sqlDriver: { openDatabase: async () => connection } })
  await repository.saveChanges({ upsert: { details: Array.from({ length: 4002 }, (_, id) => ({ id })) } })
  for (const body of ['{"id":', 'null', '7', '{"ie":5}', '', '{"id":5},{"id":6}']) {
    await connection.run('UPDATE details SET body = ? WHERE id = 5', [body])
    const damagedIds = []
    const addDamagedIds = ids => damagedIds.push(...ids)
    assert.equal((await repository.loadRecords('details', undefined, addDamagedIds)).length, 4001)
    assert.deepEqual(await repository.loadRecords('details', [4, 5], addDamagedIds), [{ id: 4 }])
    assert.deepEqual(damagedIds, [5, 5])
  }
})

test('a failed migration is rolled back and runs again at the next open', async () => {
  const sqlDriver = createWasmSqlDriver()
  const repository = createWasmRepository({ sqlDriver })
  sqlDriver.isFull = true
  await assert.rejects(repository.open(), { code: 'storageFull' })

  sqlDriver.isFull = false
  await repository.open()
  await repository.close()
  const [row] = await (await sqlDriver.openDatabase()).getAll('PRAGMA user_version')
  assert.equal(row.user_version, MIGRATIONS.synced.length)
})

test('an interrupted JavaScript migration resumes after its last batch and converts each record once', async () => {
  const drivers = { synced: createWasmSqlDriver(), local: createWasmSqlDriver() }
  const tables = { counters: { keyProperty: 'id', durability: 'synced' } }
  const createTables = ['CREATE TABLE counters (id INTEGER PRIMARY KEY, body TEXT NOT NULL)']
  const incrementCounter = counter => ({ ...counter, count: counter.count + 1 })
  const createChanges = ({ records }) => ({ upsert: { counters: records.map(incrementCounter) } })
  const incrementTwice = [{ tableName: 'counters', createChanges }, { tableName: 'counters', createChanges }]
  const openVersion = (sqlDrivers, synced) => createSqlRepository({ sqlDrivers, tables, migrations: { synced } })

  const oldRepository = openVersion(drivers, [createTables])
  const counters = Array.from({ length: 1200 }, (_, id) => ({ id, count: 0 }))
  await oldRepository.saveChanges({ upsert: { counters } })
  await oldRepository.close()

  // The migration takes five commits, and each launch survives one.
  const launchApp = () => openVersion(limitCommits({ drivers, commitCount: 1 }), [createTables, incrementTwice])
  for (let launchCount = 0; launchCount < 4; launchCount++) {
    const repository = launchApp()
    await assert.rejects(repository.loadRecords('counters'), { code: 'storageFull' })
    await repository.close()
  }
  assert.deepEqual(await launchApp().loadRecords('counters'), counters.map(({ id }) => ({ id, count: 2 })))
})

test('an error that a native module has wrapped keeps its classification', async () => {
  for (const [cause, code] of [
    ['database or disk is full', 'storageFull'],
    ['file is not a database', 'storageCorrupt'],
    ['database is locked', 'storageFailed']
  ]) {
    const rejection = "Call to function 'NativeDatabase.execAsync' has been rejected."
    const message = `${rejection}\n→ Caused by: Error code ?: ${cause}`
    const openDatabase = () => Promise.reject(new Error(message))
    await assert.rejects(createWasmRepository({ sqlDriver: { openDatabase } }).open(), { code })
  }
})

test('close waits for a concurrent read', async () => {
  const repository = createWasmRepository({})
  await repository.open()
  const events = []
  const readSlowly = () => new Promise(resolve => setImmediate(resolve)).then(() => events.push('read'))
  await Promise.all([repository.readConcurrently(readSlowly), repository.close().then(() => events.push('close'))])
  assert.deepEqual(events, ['read', 'close'])
})
