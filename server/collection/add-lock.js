// Serializes adds per account and release across processes.
// The lock is an expiring row, so no connection is held during a catalogue call.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { getDate, sleep } from '../shared/clock.js'
import { ApiError } from '../shared/errors.js'

const POLL_INTERVAL_MS = 50
const MAX_WAIT_MS = 10_000
const EXPIRY_MARGIN_MS = 1000

const ACQUIRE_LOCK_SQL = `
  INSERT INTO add_locks (account_id, release_id, expires_at) VALUES ($1, $2, $3)
  ON CONFLICT (account_id, release_id) DO UPDATE SET expires_at = $3 WHERE add_locks.expires_at <= $4
  RETURNING 1`

const DELETE_LOCK_SQL = 'DELETE FROM add_locks WHERE account_id = $1 AND release_id = $2 AND expires_at = $3'

export function createAddLock ({ database, clock }) {
  async function runExclusively ({ context, releaseId }, runAdd) {
    const parameters = [context.account.id, releaseId, new Date(context.deadlineMs + EXPIRY_MARGIN_MS)]
    const waitDeadlineMs = clock.now() + MAX_WAIT_MS
    while ((await database.query(ACQUIRE_LOCK_SQL, [...parameters, getDate(clock)])).length === 0) {
      if (clock.now() >= waitDeadlineMs) {
        // The holder may be posting with the same key, so the code must not say that nothing was applied.
        const message = `Another add of releaseId=${releaseId} is in progress`
        throw new ApiError(ERROR_CODES.catalogueTimeout, message)
      }
      await sleep({ clock, durationMs: POLL_INTERVAL_MS })
    }
    try {
      return await runAdd()
    } finally {
      await database.query(DELETE_LOCK_SQL, parameters)
    }
  }

  return { runExclusively }
}
