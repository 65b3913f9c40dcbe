// The rows of the shared cache. A key is `{ releaseId, entryType, scope, accountId? }`.

import { createBatchedLookup } from '../database/batched-lookup.js'
import { getDate } from '../shared/clock.js'

const FIND_ENTRIES_SQL = `
  SELECT input.position, data, fetched_at AS "fetchedAt", leased_until AS "leasedUntil"
  FROM unnest($1::bigint[], $2::text[], $3::text[]) WITH ORDINALITY AS input (release_id, entry_type, scope, position)
  JOIN cache_entries USING (release_id, entry_type, scope)`

function getKeyParameters ({ releaseId, entryType, scope }) {
  return [releaseId, entryType, scope]
}

export function createCacheEntries ({ database, clock }) {
  const findEntryRow = createBatchedLookup({ database, sql: FIND_ENTRIES_SQL })

  /** Returns `{ data, fetchedAt, leasedUntil }` of any age. `fetchedAt` is null when nothing is cached. */
  async function readEntry (key) {
    return await findEntryRow(getKeyParameters(key)) ?? { data: null, fetchedAt: null, leasedUntil: null }
  }

  /** Returns false when the entry is fresh or another call holds its lease. */
  async function acquireLease ({ key, maxAgeMs, leasedUntil }) {
    const leasedRows = await database.query(`
      INSERT INTO cache_entries AS entry (release_id, entry_type, scope, account_id, leased_until) VALUES ($1, $2, $3, $4, $5)
      ON CONFLICT (release_id, entry_type, scope) DO UPDATE SET leased_until = $5
      WHERE (entry.leased_until IS NULL OR entry.leased_until <= $6) AND (entry.fetched_at IS NULL OR entry.fetched_at <= $7)
      RETURNING 1`,
    [...getKeyParameters(key), key.accountId, leasedUntil, getDate(clock), getDate(clock, -maxAgeMs)])
    return leasedRows.length === 1
  }

  async function clearLease ({ key, leasedUntil }) {
    await database.query(
      'UPDATE cache_entries SET leased_until = NULL WHERE release_id = $1 AND entry_type = $2 AND scope = $3 AND leased_until = $4',
      [...getKeyParameters(key), leasedUntil]
    )
  }

  /** Stores `data` as fetched now, ends the lease and returns the entry. */
  async function writeEntry ({ key, data, rarityScore }) {
    const fetchedAt = getDate(clock)
    await database.query(`
      INSERT INTO cache_entries (release_id, entry_type, scope, account_id, data, rarity_score, fetched_at) VALUES ($1, $2, $3, $4, $5, $6, $7)
      ON CONFLICT (release_id, entry_type, scope) DO UPDATE SET data = $5, rarity_score = $6, fetched_at = $7, leased_until = NULL`,
    [...getKeyParameters(key), key.accountId, data && JSON.stringify(data), rarityScore, fetchedAt])
    return { data, fetchedAt, leasedUntil: null }
  }

  return { readEntry, acquireLease, clearLease, writeEntry }
}
