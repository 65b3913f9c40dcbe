// Builds the `repository` service from the registry, the migrations and an entry point's SQL driver.

import { createSqlRepository } from '#core/repository/sql-repository.js'
import { MIGRATIONS } from './migrations.js'
import { TABLES } from './tables.js'

export const DATABASE_FILE_NAMES = { synced: 'sleevecase.db', local: 'sleevecase-local.db' }

/** `createSqlDriver(fileName)` returns `{ openDatabase, deleteDatabase }` for one file. */
export function createRepository ({ createSqlDriver }) {
  const { synced, local } = DATABASE_FILE_NAMES
  const sqlDrivers = { synced: createSqlDriver(synced), local: createSqlDriver(local) }
  return createSqlRepository({ sqlDrivers, tables: TABLES, migrations: MIGRATIONS })
}
