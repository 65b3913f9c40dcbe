// Whether the catalogue gives an account price suggestions: an EntryStore over columns of `accounts`.
// A key is `{ accountId }`, and an entry is `{ hasSellerSettings, fetchedAt, leasedUntil }`.

import { createMissingCredentialsError } from '../auth/accounts.js'
import { createBatchedLookup } from '../database/batched-lookup.js'
import { getDate } from '../shared/clock.js'

const FIND_STATUSES_SQL = `
  SELECT input.position, has_seller_settings AS "hasSellerSettings", seller_status_fetched_at AS "fetchedAt",
    seller_status_leased_until AS "leasedUntil"
  FROM unnest($1::bigint[]) WITH ORDINALITY AS input (id, position) JOIN accounts USING (id)
  WHERE encrypted_credentials IS NOT NULL`

const ACQUIRE_LEASE_SQL = `
  UPDATE accounts SET seller_status_leased_until = $2
  WHERE id = $1 AND (seller_status_leased_until IS NULL OR seller_status_leased_until <= $3)
    AND date_trunc('milliseconds', seller_status_fetched_at) IS NOT DISTINCT FROM $4
  RETURNING 1`

const CLEAR_LEASE_SQL = `
  UPDATE accounts SET seller_status_leased_until = NULL WHERE id = $1 AND seller_status_leased_until = $2`

const WRITE_STATUS_SQL = `
  UPDATE accounts SET has_seller_settings = $2, seller_status_fetched_at = $3, seller_status_leased_until = NULL
  WHERE id = $1`

export function createSellerStatuses ({ database, clock }) {
  const findStatusRow = createBatchedLookup({ database, sql: FIND_STATUSES_SQL })

  /** `hasSellerSettings` is null while it is unknown. Throws `unauthorized` after a sign-out or a revocation. */
  async function readEntry ({ accountId }) {
    const entry = await findStatusRow([accountId])
    if (!entry) throw createMissingCredentialsError()
    return entry
  }

  async function acquireLease ({ key, staleEntry, leasedUntil }) {
    const parameters = [key.accountId, leasedUntil, getDate(clock), staleEntry.fetchedAt]
    const leasedRows = await database.query(ACQUIRE_LEASE_SQL, parameters)
    return leasedRows.length === 1
  }

  async function clearLease ({ key, leasedUntil }) {
    await database.query(CLEAR_LEASE_SQL, [key.accountId, leasedUntil])
  }

  async function writeEntry ({ key, hasSellerSettings }) {
    const fetchedAt = getDate(clock)
    await database.query(WRITE_STATUS_SQL, [key.accountId, hasSellerSettings, fetchedAt])
    return { hasSellerSettings, fetchedAt, leasedUntil: null }
  }

  return { readEntry, acquireLease, clearLease, writeEntry }
}
