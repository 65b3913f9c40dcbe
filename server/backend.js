// Creates a backend on a migrated database. The caller listens on, and closes, the Fastify instance.

import { buildApp } from './app.js'
import { createPool } from './database/database.js'
import { applyMigrations } from './database/migrate.js'

/** `options` are the optional `clock`, `fetch` and `logStream` of buildApp. */
export async function createBackend ({ config, ...options }) {
  const app = buildApp({ config, pool: createPool(config), ...options })
  await applyMigrations({ databaseUrl: config.databaseUrl, logger: app.log })
  return app
}
