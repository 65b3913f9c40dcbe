// One SQLite file of the repository, over expo-sqlite.

import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite'
import { deletePath } from './delete-path.js'

// The main file goes first: SQLite discards the journal of a missing file, but a file without its journal is damaged.
const FILE_SUFFIXES = ['', '-journal', '-wal', '-shm']

const OPEN_OPTIONS = {
  // A connection from expo-sqlite's cache could still refer to a deleted file.
  useNewConnection: true,
  // The default also finalizes the statements that FTS5 owns, and closing then crashes the app.
  // https://github.com/expo/expo/issues/38168
  finalizeUnusedStatementsBeforeClosing: false
}

export function createSqlDriver (fileName) {
  return {
    async openDatabase () {
      const database = await openDatabaseAsync(fileName, OPEN_OPTIONS)
      return {
        execute: sql => database.execAsync(sql),
        run: (sql, parameters = []) => database.runAsync(sql, parameters),
        getAll: (sql, parameters = []) => database.getAllAsync(sql, parameters),
        close: () => database.closeAsync()
      }
    },

    // deleteDatabaseAsync leaves the journal, WAL and SHM files, and rejects when the main file is missing.
    async deleteDatabase () {
      for (const suffix of FILE_SUFFIXES) await deletePath(`${defaultDatabaseDirectory}/${fileName}${suffix}`)
    }
  }
}
