import assert from 'node:assert/strict'
import { test } from 'node:test'

import { MIGRATIONS } from '#core/entities/migrations.js'
import { createSqlRepository } from '#core/repository/sql-repository.js'
import { createWasmSqlDriver } from '#test/fakes/sql-driver.js'

test('a change set that exceeds the free space fails with storageFull and changes nothing', async () => {
  const connection = await createWasmSqlDriver().openDatabase()
  const repository = createSqlRepository({ sqlDriver: { openDatabase: async () => connection } })
  await repository.saveChanges({ upsert: { folders: [{ id: 1 }] } })
  await connection.execute('PRAGMA max_page_count = 40')
  const details = Array.from({ length: 1000 }, (_, id) => ({ id, notes: 'x'.repeat(1000) }))

  await assert.rejects(repository.saveChanges({ clear: ['folders'], upsert: { details } }), { code: 'storageFull' })
  assert.deepEqual([await repository.loadRecords('folders'), await repository.loadRecords('details')], [[{ id: 1 }], []])
  await repository.saveChanges({ clear: ['folders'] })
})

test('a failed migration is rolled back and runs again at the next open', async () => {
  const sqlDriver = createWasmSqlDriver()
  const repository = createSqlRepository({ sqlDriver })
  sqlDriver.isFull = true
  await assert.rejects(repository.open(), { code: 'storageFull' })

  sqlDriver.isFull = false
  await repository.open()
  await repository.close()
  const [row] = await (await sqlDriver.openDatabase()).getAll('PRAGMA user_version')
  assert.equal(row.user_version, MIGRATIONS.length)
})

test('an error that a native module has wrapped keeps its classification', async () => {
  for (const [message, code] of [['database or disk is full', 'storageFull'], ['file is not a database', 'storageCorrupt'], ['database is locked', 'storageFailed']]) {
    const openDatabase = () => Promise.reject(new Error(`Call to function 'NativeDatabase.execAsync' has been rejected.\n→ Caused by: Error code ?: ${message}`))
    await assert.rejects(createSqlRepository({ sqlDriver: { openDatabase } }).open(), { code })
  }
})
