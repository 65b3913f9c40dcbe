// Finds the PostgreSQL server for development and tests, and creates the development database on it.

import { existsSync } from 'node:fs'
import { userInfo } from 'node:os'
import pg from 'pg'
import { SetupError } from './setup-error.js'

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp']
const CONNECTION_TIMEOUT_MS = 5000
const MISSING_DATABASE_CODE = '3D000'

/**
 * Returns DATABASE_URL, or `sleevecase_dev` on the local server.
 * The socket is preferred because it needs no password.
 */
export function getDatabaseUrl () {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL
  const socketDirectory = SOCKET_DIRECTORIES.find(directory => existsSync(`${directory}/.s.PGSQL.5432`))
  const query = socketDirectory ? `?host=${socketDirectory}` : ''
  return `postgresql://${encodeURIComponent(userInfo().username)}@localhost/sleevecase_dev${query}`
}

export function replaceDatabaseName ({ databaseUrl, databaseName }) {
  const url = new URL(databaseUrl)
  url.pathname = `/${encodeURIComponent(databaseName)}`
  return url.href
}

function describeFailure ({ client, error }) {
  const address = `${client.host}:${client.port}`
  if (error instanceof pg.DatabaseError) {
    return `PostgreSQL at ${address} refused the request: ${error.message}.\n` +
      `Run "sudo -u postgres createuser --createdb ${client.user}", ` +
      'or set DATABASE_URL to a role that can create databases.'
  }
  return `PostgreSQL does not answer at ${address}.\n` +
    'Start it ("brew services start postgresql" or "sudo service postgresql start"), ' +
    'or set DATABASE_URL to another server.'
}

/** Resolves to the statement's rows. */
export async function runStatement ({ databaseUrl, sql }) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS })
  try {
    await client.connect()
    const { rows } = await client.query(sql)
    return rows
  } catch (error) {
    throw new SetupError(describeFailure({ client, error }), { cause: error })
  } finally {
    await client.end()
  }
}

/** Runs `sql` in the maintenance database of the server that getDatabaseUrl names. */
export function runMaintenanceStatement (sql) {
  const databaseUrl = replaceDatabaseName({ databaseUrl: getDatabaseUrl(), databaseName: 'postgres' })
  return runStatement({ databaseUrl, sql })
}

export async function createDatabaseIfMissing () {
  const databaseUrl = getDatabaseUrl()
  try {
    await runStatement({ databaseUrl, sql: 'SELECT 1' })
  } catch (error) {
    if (error.cause?.code !== MISSING_DATABASE_CODE) throw error
    await runMaintenanceStatement(`CREATE DATABASE ${pg.escapeIdentifier(new pg.Client(databaseUrl).database)}`)
  }
}
