// An import's connection to PostgreSQL. It holds an advisory lock, which ends with the connection even after a kill.

import { finished } from 'node:stream/promises'
import pg from 'pg'
import { from as createCopyStream } from 'pg-copy-streams'
import { ImportError } from './import-error.js'
import { DROP_STAGING_SQL } from './tables.js'

export const LOCK_NOT_AVAILABLE = '55P03'
const CONNECTION_TIMEOUT_MS = 15_000
const IMPORT_LOCK_KEY = 7_264_190_315

// The connection check ends a killed import's running statement, and the lock timeout outlasts its interval.
// Only the swap needs a durable commit, which also flushes every commit before it.
const START_SESSION_SQL = `
  SET client_connection_check_interval = '100ms';
  SET statement_timeout = 0;
  SET synchronous_commit = off;
  SET LOCAL lock_timeout = '1s';
  SELECT pg_advisory_lock(${IMPORT_LOCK_KEY})`

function ignoreError () {}

function throwConnectionError (error) {
  throw new ImportError(`Cannot connect to PostgreSQL: ${error.message || error.code}.`, { cause: error })
}

function throwLockError (error) {
  throw error.code === LOCK_NOT_AVAILABLE ? new ImportError('Another import is running on this database.') : error
}

/**
 * Takes the import lock, drops the tables of an unfinished import, and calls `runStatements({ query, copyRows })`.
 * Aborting `signal` closes the connection, which fails the running statement and every later one.
 */
export async function runImportSession ({ databaseUrl, signal, runStatements }) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    application_name: 'sleevecase-import',
    keepAlive: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS
  })
  // An unhandled 'error' event would end the process. The next statement fails instead.
  client.on('error', ignoreError)
  const closeConnection = () => client.end()
  const query = (sql, parameters) => client.query(sql, parameters).then(result => result.rows)

  /** `rowText` is in COPY's text format. */
  function copyRows ({ table, rowText }) {
    const copyStream = client.query(createCopyStream(`COPY mirror_import.${table} FROM STDIN`))
    return finished(copyStream.end(rowText))
  }

  try {
    await client.connect().catch(throwConnectionError)
    signal?.addEventListener('abort', closeConnection)
    await query(START_SESSION_SQL).catch(throwLockError)
    await query(DROP_STAGING_SQL)
    return await runStatements({ query, copyRows })
  } finally {
    signal?.removeEventListener('abort', closeConnection)
    await closeConnection()
  }
}

/** Frees a failed import's space on a new connection. If that fails too, the next import frees it. */
export function dropStagingTables (databaseUrl) {
  return runImportSession({ databaseUrl, runStatements: () => {} }).catch(ignoreError)
}
