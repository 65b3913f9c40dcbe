// Applies the pending migrations. Processes that start together wait for each other on an advisory lock.

import { fileURLToPath } from 'node:url'
import { runner } from 'node-pg-migrate'

export async function applyMigrations ({ databaseUrl, logger }) {
  await runner({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: 15_000 },
    dir: fileURLToPath(new URL('../migrations', import.meta.url)),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    logger
  })
}
