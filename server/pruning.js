// Deletes expired sessions every minute and other expired rows hourly. Every process may run it concurrently.

import {
  DAY_MS, DETAIL_MAX_AGE_MS, DISCOGRAPHY_MAX_AGE_MS, HOUR_MS, OWNED_PRICE_MAX_AGE_MS
} from '@sleevecase/common/cache-ages.js'
import { SESSION_MAX_IDLE_MS } from './auth/sessions.js'
import { PREFETCH_MAX_IDLE_MS } from './prefetch/jobs.js'
import { createBackgroundLoop } from './shared/background-loop.js'
import { getDate } from './shared/clock.js'

// Cache entries outlive their maximum age by this time, so that an uncollected result still has its data.
const RESULT_RETENTION_MS = 14 * DAY_MS
const DETAIL_RETENTION_MS = DETAIL_MAX_AGE_MS + RESULT_RETENTION_MS
const PRICE_RETENTION_MS = OWNED_PRICE_MAX_AGE_MS + RESULT_RETENTION_MS
const RESOLVED_ADD_RETENTION_MS = 90 * DAY_MS
const SESSION_PRUNING_INTERVAL_MS = 60_000

/** Leaves locked rows to the next cycle, because waiting for one while holding others can deadlock. */
function createDeleteSql (table, condition) {
  return `DELETE FROM ${table}
    WHERE ctid = ANY(ARRAY(SELECT ctid FROM ${table} WHERE ${condition} FOR UPDATE SKIP LOCKED))`
}

const PRUNING_RULES = [
  { maxAgeMs: 0, sql: createDeleteSql('pending_sign_ins', 'expires_at <= $1') },
  { maxAgeMs: 0, sql: createDeleteSql('write_locks', 'expires_at <= $1') },
  { maxAgeMs: HOUR_MS, sql: createDeleteSql('folder_attempts', 'unresolved_at <= $1') },
  {
    maxAgeMs: SESSION_MAX_IDLE_MS,
    sql: createDeleteSql('accounts', `last_request_at <= $1
      OR (encrypted_credentials IS NULL AND NOT EXISTS (SELECT FROM add_requests WHERE account_id = accounts.id))`)
  },
  {
    maxAgeMs: RESOLVED_ADD_RETENTION_MS,
    sql: createDeleteSql('add_requests', 'unresolved_at IS NULL AND created_at <= $1')
  },
  { maxAgeMs: RESULT_RETENTION_MS, sql: createDeleteSql('prefetch_jobs', 'finished_at <= $1') },
  {
    maxAgeMs: PREFETCH_MAX_IDLE_MS,
    // Deleting a pending job updates prefetch_backlogs, which queuing locks while it holds the queue row.
    sql: createDeleteSql('prefetch_jobs', `status = 'pending' AND account_id IN (
      SELECT account_id FROM prefetch_queues queue JOIN accounts ON id = account_id
      WHERE last_request_at <= $1 FOR NO KEY UPDATE OF queue SKIP LOCKED)`)
  },
  {
    maxAgeMs: DETAIL_RETENTION_MS,
    sql: createDeleteSql('cache_entries', "entry_type = 'detail' AND fetched_at <= $1")
  },
  {
    maxAgeMs: PRICE_RETENTION_MS,
    sql: createDeleteSql('cache_entries', "entry_type IN ('lowestPrice', 'suggestions') AND fetched_at <= $1")
  },
  {
    maxAgeMs: DISCOGRAPHY_MAX_AGE_MS,
    sql: createDeleteSql('cache_entries', `entry_type IN ('master', 'versionPage', 'artistReleasePage')
      AND fetched_at <= $1`)
  },
  {
    maxAgeMs: PRICE_RETENTION_MS,
    sql: `UPDATE accounts SET has_seller_settings = NULL, seller_status_fetched_at = NULL
      WHERE seller_status_fetched_at <= $1`
  },
  {
    maxAgeMs: 0,
    sql: createDeleteSql('cache_entries', 'fetched_at IS NULL AND (leased_until IS NULL OR leased_until <= $1)')
  }
]

export function createPruning ({ database, clock, logger, sessions }) {
  function logError (error) {
    logger.warn({ err: error }, 'Pruning failed')
  }

  async function pruneRows () {
    for (const { maxAgeMs, sql } of PRUNING_RULES) {
      await database.query(sql, [getDate(clock, -maxAgeMs)]).catch(logError)
    }
    return HOUR_MS
  }

  async function pruneSessions () {
    await sessions.pruneSessions().catch(logError)
    return SESSION_PRUNING_INTERVAL_MS
  }

  const loops = [pruneRows, pruneSessions].map(runCycle => createBackgroundLoop({ clock, runCycle }))
  return {
    start: () => loops.forEach(loop => loop.requestCycle()),
    stop: () => Promise.all(loops.map(loop => loop.stop()))
  }
}
