// Restores the phone stores that the frozen fixtures of format 1 describe.

import { readFile } from 'node:fs/promises'

import { createFakeFileSystem, createJpegBody } from '#test/fakes/file-system.js'
import { createFakeKeyValueStore } from '#test/fakes/key-value-store.js'
import { createWasmSqlDriver } from '#test/fakes/sql-driver.js'

const readFixture = fileName => readFile(new URL(`../fixtures/format-1/${fileName}`, import.meta.url), 'utf8')

/** `extraSql` changes the database before it is closed. `recordsByTable` has its records as they were frozen. */
export async function restorePhoneFormat1 ({ extraSql = 'SELECT 1' } = {}) {
  const sqlDriver = createWasmSqlDriver()
  const connection = await sqlDriver.openDatabase()
  await connection.execute(await readFixture('phone.sql'))
  const recordsByTable = {}
  for (const { name } of await connection.getAll("SELECT name FROM sqlite_schema WHERE type = 'table'")) {
    recordsByTable[name] = (await connection.getAll(`SELECT body FROM ${name}`)).map(row => JSON.parse(row.body))
  }
  for (const sql of ['BEGIN', extraSql, 'COMMIT']) await connection.execute(sql)
  await connection.close()

  const stores = JSON.parse(await readFixture('phone-stores.json'))
  const imageFiles = stores.imageFileNames.map(fileName => [fileName, createJpegBody()])
  const services = {
    preferences: createFakeKeyValueStore(Object.entries(stores.preferences)),
    secureStore: createFakeKeyValueStore(stores.keychainKeys.map(key => [key, 'token'])),
    fileSystem: createFakeFileSystem({ files: new Map([...imageFiles, ['journal', stores.imageJournal]]) })
  }
  return { sqlDriver, services, recordsByTable }
}
