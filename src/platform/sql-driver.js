// The repository's SQLite connection, over expo-sqlite.

import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite'
import { deleteDirectory } from './delete-directory.js'

const DATABASE_NAME = 'sleevecase.db'

export const sqlDriver = {
  async openDatabase () {
    // A connection from expo-sqlite's cache could still refer to a deleted file.
    const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true })
    return {
      execute: sql => database.execAsync(sql),
      run: (sql, parameters = []) => database.runAsync(sql, parameters),
      getAll: (sql, parameters = []) => database.getAllAsync(sql, parameters),
      close: () => database.closeAsync()
    }
  },

  // deleteDatabaseAsync leaves the journal, WAL and SHM files, and rejects when the main file is missing.
  deleteDatabase: () => deleteDirectory(defaultDatabaseDirectory)
}
