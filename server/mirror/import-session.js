// An import's connection to PostgreSQL. It holds an advisory lock, which ends with the connection even after a kill.

import { finished } from 'node:stream/promises'
import pg from 'pg'
import copyStreams from 'pg-copy-streams'
import { ImportError } from './import-error.js'
import { DROP_STAGING_SQL } from './tables.js'

const LOCK_NOT_AVAILABLE = '55P03'
const DISK_FULL = '53100'
const SERVER_SHUTDOWN_PATTERN = /^57P/
const CONNECTION_TIMEOUT_MS = 15_000
const IMPORT_LOCK_KEY = 7_264_190_315
// PostgreSQL releases the lock a moment after its holder disconnects.
const START_LOCK_TIMEOUT_MS = 1000
const CLEANUP_LOCK_TIMEOUT_MS = 15_000

// The connection check ends a killed import's running statement. Only the swap needs a durable commit, which also
// flushes every commit before it.
const SESSION_SETTINGS_SQL = `
  SET client_connection_check_interval = '100ms';
  SET statement_timeout = 0;
  SET synchronous_commit = off`

function ignoreError () {}

function throwConnectionError (error) {
  throw new ImportError(`Cannot connect to PostgreSQL: ${error.message || error.code}.`, { cause: error })
}

function describeQueryError (error) {
  const { code, message } = error
  if (code === DISK_FULL) return `PostgreSQL's disk is full (${message}). An import needs space for a whole new mirror.`
  const isConnectionLost = !(error instanceof pg.DatabaseError) || SERVER_SHUTDOWN_PATTERN.test(code)
  return `${isConnectionLost ? 'The connection to PostgreSQL was lost' : 'PostgreSQL refused a statement'}: ${message}.`
}

function throwQueryError (error) {
  throw new ImportError(describeQueryError(error), { cause: error })
}

export function isLockTimeout (error) {
  return error.cause?.code === LOCK_NOT_AVAILABLE
}

function throwLockError (error) {
  throw isLockTimeout(error) ? new ImportError('Another import is running on this database.') : error
}

/**
 * Takes the import lock, drops the tables of an unfinished import, and calls `runStatements({ query, copyRows })`.
 * Aborting `signal` closes the connection, which fails the running statement and every later one.
 */
export async function runImportSession ({ databaseUrl, signal, lockTimeoutMs = START_LOCK_TIMEOUT_MS, runStatements }) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    application_name: 'sleevecase-import',
    keepAlive: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS
  })
  // An unhandled 'error' event would end the process. The next statement fails instead.
  client.on('error', ignoreError)
  const closeConnection = () => client.end()
  const query = (sql, parameters) => client.query(sql, parameters).then(result => result.rows, throwQueryError)

  /** `rowText` is in COPY's text format. */
  function copyRows ({ table, rowText }) {
    const copyStream = client.query(copyStreams.from(`COPY mirror_import.${table} FROM STDIN`))
    return finished(copyStream.end(rowText)).catch(throwQueryError)
  }

  try {
    await client.connect().catch(throwConnectionError)
    signal?.addEventListener('abort', closeConnection)
    await query(SESSION_SETTINGS_SQL)
    const lockSql = `SET LOCAL lock_timeout = ${lockTimeoutMs}; SELECT pg_advisory_lock(${IMPORT_LOCK_KEY})`
    await query(lockSql).catch(throwLockError)
    await query(DROP_STAGING_SQL)
    return await runStatements({ query, copyRows })
  } finally {
    signal?.removeEventListener('abort', closeConnection)
    await closeConnection()
  }
}

/** Frees a failed import's space on a new connection. If that fails too, the next import frees it. */
export function dropStagingTables (databaseUrl) {
  const sessionOptions = { databaseUrl, lockTimeoutMs: CLEANUP_LOCK_TIMEOUT_MS, runStatements: () => {} }
  return runImportSession(sessionOptions).catch(ignoreError)
}
