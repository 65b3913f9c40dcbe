// The rows of the shared cache, which hold catalogue bodies. A key is `{ resourceId, entryType, scope, accountId? }`.

import { createBatchedLookup } from '../database/batched-lookup.js'
import { getDate } from '../shared/clock.js'

/**
 * @typedef {object} CacheEntry
 * @property {?object} body Null when the catalogue has no such resource, or when nothing is cached.
 * @property {boolean} hasBody
 * @property {?Date} fetchedAt Null when nothing is cached.
 * @property {?Date} leasedUntil Set while a process has the catalogue call in flight.
 * @property {?number} convertedRecordVersion The version of the Release from which a migration rebuilt `body`.
 */

const EMPTY_STATE = { hasBody: false, fetchedAt: null, leasedUntil: null, convertedRecordVersion: null }

const ACQUIRE_LEASE_SQL = `
  INSERT INTO cache_entries AS entry (resource_id, entry_type, scope, account_id, leased_until)
  VALUES ($1, $2, $3, $4, $5)
  ON CONFLICT (resource_id, entry_type, scope) DO UPDATE SET leased_until = $5
  WHERE (entry.leased_until IS NULL OR entry.leased_until <= $6)
    AND date_trunc('milliseconds', entry.fetched_at) IS NOT DISTINCT FROM $7
  RETURNING 1`

const CLEAR_LEASE_SQL = `
  UPDATE cache_entries SET leased_until = NULL
  WHERE resource_id = $1 AND entry_type = $2 AND scope = $3 AND leased_until = $4`

const WRITE_ENTRY_SQL = `
  INSERT INTO cache_entries (resource_id, entry_type, scope, account_id, body, fetched_at)
  VALUES ($1, $2, $3, $4, $5, $6)
  ON CONFLICT (resource_id, entry_type, scope) DO UPDATE
  SET body = $5, fetched_at = $6, leased_until = NULL, converted_record_version = NULL`

const METADATA_COLUMNS = `body IS NOT NULL AS "hasBody", fetched_at AS "fetchedAt", leased_until AS "leasedUntil",
  converted_record_version AS "convertedRecordVersion"`

// LIMIT keeps this a primary-key lookup while the table statistics lag behind a large first sync.
function createLookupSql (columns) {
  return `
    SELECT input.position, entry.*
    FROM unnest($1::bigint[], $2::text[], $3::text[]) WITH ORDINALITY AS input (id, type, scope, position), LATERAL (
      SELECT ${columns}
      FROM cache_entries WHERE resource_id = input.id AND entry_type = input.type AND scope = input.scope LIMIT 1
    ) entry`
}

const FIND_ENTRIES_SQL = createLookupSql(`body, ${METADATA_COLUMNS}`)
const FIND_METADATA_SQL = createLookupSql(METADATA_COLUMNS)

function getKeyParameters ({ resourceId, entryType, scope }) {
  return [resourceId, entryType, scope]
}

export function createCacheEntries ({ database, clock }) {
  const findEntryRow = createBatchedLookup({ database, sql: FIND_ENTRIES_SQL })
  const findMetadataRow = createBatchedLookup({ database, sql: FIND_METADATA_SQL })

  /** Returns the CacheEntry of any age. Concurrent reads share one query. */
  async function readEntry (key) {
    return await findEntryRow(getKeyParameters(key)) ?? { ...EMPTY_STATE, body: null }
  }

  /** As readEntry, without `body`. */
  async function readMetadata (key) {
    return await findMetadataRow(getKeyParameters(key)) ?? EMPTY_STATE
  }

  async function acquireLease ({ key, staleEntry, leasedUntil }) {
    const parameters = [...getKeyParameters(key), key.accountId, leasedUntil, getDate(clock), staleEntry.fetchedAt]
    const leasedRows = await database.query(ACQUIRE_LEASE_SQL, parameters)
    return leasedRows.length === 1
  }

  async function clearLease ({ key, leasedUntil }) {
    await database.query(CLEAR_LEASE_SQL, [...getKeyParameters(key), leasedUntil])
  }

  async function writeEntry ({ key, body }) {
    const fetchedAt = getDate(clock)
    const bodyJson = body && JSON.stringify(body)
    await database.query(WRITE_ENTRY_SQL, [...getKeyParameters(key), key.accountId, bodyJson, fetchedAt])
    return { ...EMPTY_STATE, body, hasBody: body !== null, fetchedAt }
  }

  return { readEntry, readMetadata, acquireLease, clearLease, writeEntry }
}
