// Opens and migrates the SQLite database, and runs transactions on its connection.

import { MIGRATIONS } from '#core/entities/migrations.js'
import { APP_ERROR_CODES, AppError } from '#core/runtime/errors.js'

// Both take effect only on an empty file. Large pages reduce reads at launch; auto_vacuum shrinks the file
// after a deletion without VACUUM, which needs free space for a copy.
const CREATION_PRAGMAS = 'PRAGMA page_size = 16384; PRAGMA auto_vacuum = FULL'

export async function runTransaction (connection, operation) {
  await connection.execute('BEGIN IMMEDIATE')
  try {
    await operation()
    await connection.execute('COMMIT')
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already, and then ROLLBACK fails.
    await connection.execute('ROLLBACK').catch(() => {})
    throw error
  }
}

async function migrateDatabase (connection) {
  const [{ user_version: storedVersion }] = await connection.getAll('PRAGMA user_version', [])
  if (storedVersion > MIGRATIONS.length) {
    const message = `Database user_version=${storedVersion} exceeds the supported version ${MIGRATIONS.length}`
    throw new AppError(message, { code: APP_ERROR_CODES.newerDatabase })
  }
  if (storedVersion === 0) await connection.execute(CREATION_PRAGMAS)
  for (let version = storedVersion; version < MIGRATIONS.length; version++) {
    await runTransaction(connection, () => connection.execute(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1}`))
  }
}

export async function openConnection (sqlDriver) {
  const connection = await sqlDriver.openDatabase()
  try {
    await migrateDatabase(connection)
    return connection
  } catch (error) {
    await connection.close()
    throw error
  }
}
