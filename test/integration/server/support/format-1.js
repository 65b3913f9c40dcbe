// Opens the frozen format 1 database with the current backend.

import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { createBackend } from '#server/backend.js'
import { loadConfig } from '#server/config.js'
import { createPool } from '#server/database/database.js'
import { systemClock } from '#server/shared/clock.js'
import { createRequestFunction } from '#test/support/backend.js'
import { createTestDatabase } from '#test/support/database.js'

function readFixtureFile (name) {
  return readFileSync(new URL(`../../../fixtures/format-1/${name}`, import.meta.url), 'utf8')
}

/** The database's key and tokens, and the responses that the format 1 backend gave from it. */
export const MANIFEST = JSON.parse(readFixtureFile('server.json'))

async function refuseConnection () {
  throw new TypeError('fetch failed')
}

/**
 * The clock starts `elapsedMs` after the dump. `fetchResponse()` replaces the catalogue. `setupSql` runs
 * before the migrations, and `environment` overrides configuration variables.
 */
export async function openFormat1Database (testContext, options = {}) {
  const { elapsedMs = 0, fetchResponse = refuseConnection, setupSql = '', environment } = options
  const { databaseUrl, drop } = await createTestDatabase()
  const pool = createPool({ databaseUrl, databasePoolSize: 1 })
  await pool.query(readFixtureFile('server.sql') + setupSql).finally(() => pool.end())

  const clockOffsetMs = Date.parse(MANIFEST.savedAt) + elapsedMs - Date.now()
  const clock = { ...systemClock, now: () => Date.now() + clockOffsetMs }
  const config = loadConfig({
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: 2,
    PUBLIC_URL: 'http://127.0.0.1',
    TOKEN_ENCRYPTION_KEY: MANIFEST.tokenEncryptionKey,
    LOG_LEVEL: 'error',
    CATALOGUE_API_URL: 'http://catalogue.invalid',
    CATALOGUE_CONSUMER_KEY: 'key',
    CATALOGUE_CONSUMER_SECRET: 'secret',
    ...environment
  })
  const catalogueRequests = []

  function recordRequest (url, { method, headers }) {
    catalogueRequests.push({ method, path: url.pathname, authorization: headers.Authorization })
    return fetchResponse()
  }

  const app = await createBackend({ config, clock, fetch: recordRequest })
  testContext.after(() => app.close().then(drop))
  const backendUrl = await app.listen({ host: '127.0.0.1', port: 0 })

  function createUser (account) {
    return { ...account, sendRequest: createRequestFunction({ backendUrl, sessionToken: account.sessionToken }) }
  }

  return {
    catalogueRequests,
    sendRequest: createRequestFunction({ backendUrl }),
    seller: createUser(MANIFEST.accounts.seller),
    buyer: createUser(MANIFEST.accounts.buyer)
  }
}

function omitAddedFields (actual, expected) {
  if (!(actual instanceof Object && expected instanceof Object)) return actual
  if (Array.isArray(actual)) return actual.map((element, index) => omitAddedFields(element, expected[index]))
  const keys = Object.keys(expected)
  // An empty object is a dictionary, such as `suggestionsByCondition`, and must stay empty.
  if (keys.length === 0) return actual
  return Object.fromEntries(keys.map(key => [key, omitAddedFields(actual[key], expected[key])]))
}

/** Asserts deep equality, apart from the fields that records have gained since format 1. */
export function assertFormat1Fields (actual, expected) {
  assert.deepEqual(omitAddedFields(actual, expected), expected)
}
