// Keeps the store's tables equal to the repository. A commit reads the state, writes the repository and
// dispatches as one serialized unit, which finishes even if the saga that started it is cancelled.

import pLimit from 'p-limit'

import { APP_ERROR_CODES } from '#core/runtime/errors.js'
import { repositoryActions } from './actions.js'

export function createPersistence ({ repository, store }) {
  const runExclusively = pLimit(1)
  let isClosed = false

  function dispatchIfOpen (action) {
    if (!isClosed) store.dispatch(action)
  }

  async function runIfOpen (operation) {
    if (isClosed) return
    try {
      return await operation()
    } catch (error) {
      const isCorrupt = error.code === APP_ERROR_CODES.storageCorrupt
      if (isCorrupt) dispatchIfOpen(repositoryActions.reportCorruption({ durability: error.durability }))
      throw error
    }
  }

  const enqueueOperation = operation => runExclusively(runIfOpen, operation)

  async function loadIfOpen (tableName, ids, onDamage) {
    return isClosed ? [] : repository.loadRecords(tableName, ids, onDamage)
  }

  const createDamageReporter = tableName => ids =>
    dispatchIfOpen(repositoryActions.reportDamagedRecords({ tableName, ids }))
  const loadAndReportDamage = (tableName, ids) => loadIfOpen(tableName, ids, createDamageReporter(tableName))
  const readConcurrently = read => runIfOpen(() => repository.readConcurrently(read))

  return {
    loadRecords: (tableName, ids) => enqueueOperation(() => loadAndReportDamage(tableName, ids)),

    findRecords: (tableName, terms) =>
      enqueueOperation(() => repository.findRecords(tableName, terms, createDamageReporter(tableName))),

    /** Reads that wait for no commit, and can see part of one. */
    concurrentReader: {
      findIds: (tableName, terms) => readConcurrently(reader => reader.findIds(tableName, terms)),
      groupIds: (tableName, patterns) => readConcurrently(reader => reader.groupIds(tableName, patterns)),
      findWords: (tableName, criteria) => readConcurrently(reader => reader.findWords(tableName, criteria)),
      loadRecords: (tableName, ids) =>
        readConcurrently(reader => reader.loadRecords(tableName, ids, createDamageReporter(tableName)))
    },

    /** Loads whole tables into the store with one dispatch. */
    loadTables: tableNames => enqueueOperation(async () => {
      const recordsByTable = {}
      for (const tableName of tableNames) recordsByTable[tableName] = await loadAndReportDamage(tableName)
      dispatchIfOpen(repositoryActions.receiveTables(recordsByTable))
    }),

    commitChanges: createChanges => enqueueOperation(async () => {
      const changes = await createChanges(store.getState(), loadIfOpen)
      if (isClosed) return
      await repository.saveChanges(changes)
      dispatchIfOpen(repositoryActions.receiveChanges(changes))
    }),

    /** Drops queued operations and later dispatches, so that nothing is written after a wipe has started. */
    close () {
      isClosed = true
    }
  }
}
