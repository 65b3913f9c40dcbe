// Creates a disposable database on the PostgreSQL server that DATABASE_URL names, by default the local one.

import { randomBytes } from 'node:crypto'
import { getDatabaseUrl, replaceDatabaseName, runMaintenanceStatement } from '#dev/database.js'

export async function createTestDatabase () {
  const databaseName = `sleevecase_test_${randomBytes(8).toString('hex')}`
  await runMaintenanceStatement(`CREATE DATABASE ${databaseName} TEMPLATE template0`)
  await runMaintenanceStatement(`ALTER DATABASE ${databaseName} SET synchronous_commit = off`)
  return {
    databaseName,
    databaseUrl: replaceDatabaseName({ databaseUrl: getDatabaseUrl(), databaseName }),
    drop: () => runMaintenanceStatement(`DROP DATABASE ${databaseName} WITH (FORCE)`)
  }
}
