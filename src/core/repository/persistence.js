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

  function enqueueOperation (operation) {
    return runExclusively(async () => {
      if (isClosed) return
      try {
        return await operation()
      } catch (error) {
        if (error.code === APP_ERROR_CODES.storageCorrupt) dispatchIfOpen(repositoryActions.reportCorruption())
        throw error
      }
    })
  }

  return {
    loadRecords: (tableName, ids) => enqueueOperation(() => repository.loadRecords(tableName, ids)),

    /** Loads whole tables into the store with one dispatch. */
    loadTables: tableNames => enqueueOperation(async () => {
      const upsert = {}
      for (const tableName of tableNames) {
        if (!isClosed) upsert[tableName] = await repository.loadRecords(tableName)
      }
      dispatchIfOpen(repositoryActions.receiveChanges({ upsert }))
    }),

    commitChanges: createChanges => enqueueOperation(async () => {
      const changes = createChanges(store.getState())
      await repository.saveChanges(changes)
      dispatchIfOpen(repositoryActions.receiveChanges(changes))
    }),

    /** Drops queued operations and later dispatches, so that nothing is written after a wipe has started. */
    close () {
      isClosed = true
    }
  }
}
