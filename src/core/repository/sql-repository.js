// The repository over two SQLite files, one per durability. It stores, finds and loads records.
// A change set that spans both files commits in the synced file, with its local part in an outbox table. That part
// is then copied to the local file, which is safe to repeat, so a crash between the two commits loses nothing.

import pLimit from 'p-limit'

import { applyTableChanges, filterChanges } from './changes.js'
import { createDatabaseFile } from './database-file.js'
import { runStorageOperation } from './storage-errors.js'

const DURABILITIES = ['synced', 'local']
const OUTBOX_TABLE_NAME = 'localChanges'

/**
 * `tables` gives each table's `keyProperty` and `durability`. `sqlDrivers` and `migrations` are keyed by durability.
 * Operations run one at a time, in call order, except for readConcurrently.
 */
export function createSqlRepository ({ sqlDrivers, tables, migrations }) {
  const runExclusively = pLimit(1)
  const serializeCalls = operation => (...parameters) =>
    runExclusively(runStorageOperation, () => operation(...parameters))

  const createFile = durability => createDatabaseFile({
    sqlDriver: sqlDrivers[durability],
    tables: { ...tables, [OUTBOX_TABLE_NAME]: { keyProperty: 'id' } },
    migrations: migrations[durability],
    durability
  })
  const files = { synced: createFile('synced'), local: createFile('local') }
  const isLocal = tableName => tables[tableName].durability === 'local'

  async function loadOutbox () {
    const [changes] = await files.synced.loadRecords(OUTBOX_TABLE_NAME)
    return changes
  }

  async function drainOutbox () {
    const changes = await loadOutbox()
    if (!changes) return
    await files.local.saveChanges(changes)
    await files.synced.saveChanges({ clear: [OUTBOX_TABLE_NAME] })
  }

  async function loadRecords (tableName, ids, onDamage) {
    if (!isLocal(tableName)) return files.synced.loadRecords(tableName, ids, onDamage)
    // On a full disk the outbox cannot be drained, and its changes are applied to the result instead.
    const changes = await drainOutbox().catch(loadOutbox)
    const records = await files.local.loadRecords(tableName, ids, onDamage)
    if (!changes) return records
    const { keyProperty } = tables[tableName]
    const table = new Map(records.map(record => [record[keyProperty], record]))
    const changedRecords = [...applyTableChanges({ table, tableName, keyProperty, changes }).values()]
    return ids ? changedRecords.filter(record => ids.includes(record[keyProperty])) : changedRecords
  }

  async function saveChanges (changes) {
    const syncedChanges = filterChanges(changes, tableName => !isLocal(tableName))
    const localChanges = filterChanges(changes, isLocal)
    if (!localChanges) return syncedChanges && files.synced.saveChanges(syncedChanges)
    await drainOutbox()
    if (!syncedChanges) return files.local.saveChanges(localChanges)
    syncedChanges.upsert[OUTBOX_TABLE_NAME] = [{ id: 1, ...localChanges }]
    await files.synced.saveChanges(syncedChanges)
    // The change set is committed. The next access to a local table repeats a failed drain.
    await drainOutbox().catch(() => {})
  }

  /** Attempts every file, then throws the first error. */
  async function callEachFile (methodName, durabilities = DURABILITIES) {
    const results = await Promise.allSettled(durabilities.map(durability => files[durability][methodName]()))
    const failure = results.find(result => result.status === 'rejected')
    if (failure) throw failure.reason
  }

  return {
    open: serializeCalls(() => files.synced.open().then(files.local.open)),

    /**
     * `(tableName, ids, onDamage)`: returns the table's records in no defined order, all of them or the existing
     * ones among `ids`. `onDamage(ids)` receives the rows that were left out because they are not readable.
     */
    loadRecords: serializeCalls(loadRecords),

    /** `(tableName, terms, onDamage)`: returns a synced table's records whose indexed text matches every term. */
    findRecords: serializeCalls(files.synced.findRecords),

    /**
     * Calls `read({ loadRecords, findIds, groupIds, findWords })` on the synced file without waiting for other
     * operations, so it can see part of a change set that is being saved.
     * `read` makes one call and returns its promise.
     */
    readConcurrently (read) {
      const { isOpen, readConcurrently } = files.synced
      return isOpen() ? readConcurrently(read) : serializeCalls(readConcurrently)(read)
    },

    /** Applies a change set atomically. */
    saveChanges: serializeCalls(saveChanges),

    getByteCount: serializeCalls(async () => await files.synced.getByteCount() + await files.local.getByteCount()),

    close: serializeCalls(() => callEachFile('close')),

    /** Deletes the file of `durability`, by default both. */
    destroy: serializeCalls(durability => callEachFile('destroy', durability && [durability]))
  }
}
