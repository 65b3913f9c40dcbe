// Creates a disposable database on the PostgreSQL server that DATABASE_URL names, by default the local one.

import { randomBytes } from 'node:crypto'
import { getDatabaseUrl, replaceDatabaseName, runMaintenanceStatement } from '#dev/database.js'

/** Refuses new connections to the database, and terminates those of the current role. */
export async function blockConnections (databaseName) {
  await runMaintenanceStatement(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`)
  await runMaintenanceStatement(`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = '${databaseName}' AND usename = current_user`)
}

// DROP DATABASE's FORCE option fails while an autovacuum worker is connected, unless the role is a superuser.
async function dropDatabase (databaseName) {
  await blockConnections(databaseName)
  await runMaintenanceStatement(`DROP DATABASE ${databaseName}`)
}

export async function createTestDatabase () {
  const databaseName = `sleevecase_test_${randomBytes(8).toString('hex')}`
  await runMaintenanceStatement(`CREATE DATABASE ${databaseName} TEMPLATE template0`)
  await runMaintenanceStatement(`ALTER DATABASE ${databaseName} SET synchronous_commit = off`)
  return {
    databaseName,
    databaseUrl: replaceDatabaseName({ databaseUrl: getDatabaseUrl(), databaseName }),
    drop: () => dropDatabase(databaseName)
  }
}
