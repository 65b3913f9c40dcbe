// Upgrades a database file. Migration N raises `PRAGMA user_version` from N to N + 1 and is an array of steps.
// A step is SQL, or `{ tableName, createChanges }`: `createChanges({ records, loadRecords })` receives the table's
// records in batches and returns a change set. Each full batch is committed with its position, so an interrupted
// migration resumes there.

import { APP_ERROR_CODES, AppError } from '#core/runtime/errors.js'
import { FIRST_ROW_KEY, readChunk, readRecords, runTransaction, writeChanges } from './sql-statements.js'

const BATCH_SIZE = 500

// Both take effect only on an empty file. Large pages reduce reads at launch; auto_vacuum shrinks the file
// after a deletion without VACUUM, which needs free space for a copy.
const CREATION_PRAGMAS = 'PRAGMA page_size = 16384; PRAGMA auto_vacuum = FULL'

/** Returns the key of the batch's last row, or null when the table has no further rows. */
async function migrateBatch ({ connection, tables, step, lastRowKey }) {
  const getTable = tableName => ({ tableName, ...tables[tableName] })
  const loadRecords = (tableName, ids) => readRecords({ connection, table: getTable(tableName), ids })
  const chunk = await readChunk({ connection, table: getTable(step.tableName), lastRowKey, maxRowCount: BATCH_SIZE })
  const changes = await step.createChanges({ records: await chunk.getRecords(), loadRecords })
  await writeChanges({ connection, tables, changes })
  return chunk.rowCount === BATCH_SIZE ? chunk.lastRowKey : null
}

/** Runs `steps` from the stored position to the end of the next full batch. Returns the file's version afterwards. */
async function continueMigration ({ connection, tables, steps, version }) {
  await connection.execute('CREATE TABLE IF NOT EXISTS migrationPosition (stepIndex INTEGER, lastRowKey INTEGER)')
  const [position] = await connection.getAll('SELECT stepIndex, lastRowKey FROM migrationPosition', [])
  for (let stepIndex = position?.stepIndex ?? 0; stepIndex < steps.length; stepIndex++) {
    const step = steps[stepIndex]
    if (typeof step === 'string') {
      await connection.execute(step)
      continue
    }
    const previousRowKey = stepIndex === position?.stepIndex ? position.lastRowKey : FIRST_ROW_KEY
    const lastRowKey = await migrateBatch({ connection, tables, step, lastRowKey: previousRowKey })
    if (lastRowKey === null) continue
    await connection.execute('DELETE FROM migrationPosition')
    await connection.run('INSERT INTO migrationPosition VALUES (?, ?)', [stepIndex, lastRowKey])
    return version
  }
  await connection.execute(`DROP TABLE migrationPosition; PRAGMA user_version = ${version + 1}`)
  return version + 1
}

export async function migrateDatabase ({ connection, tables, migrations }) {
  let [{ user_version: version }] = await connection.getAll('PRAGMA user_version', [])
  if (version > migrations.length) {
    const message = `Database user_version=${version} exceeds the supported version ${migrations.length}`
    throw new AppError(message, { code: APP_ERROR_CODES.newerDatabase })
  }
  if (version === 0) await connection.execute(CREATION_PRAGMAS)
  while (version < migrations.length) {
    const migration = { connection, tables, steps: migrations[version], version }
    version = await runTransaction(connection, () => continueMigration(migration))
  }
}
