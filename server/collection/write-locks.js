// Serializes an account's writes that read the catalogue first, per lock name and across processes.
// The lock is an expiring row, so no connection is held during a catalogue call.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { getDate, sleep } from '../shared/clock.js'
import { ApiError } from '../shared/errors.js'

const POLL_INTERVAL_MS = 50
const MAX_WAIT_MS = 10_000
const EXPIRY_MARGIN_MS = 1000

const ACQUIRE_LOCK_SQL = `
  INSERT INTO write_locks (account_id, lock_name, expires_at) VALUES ($1, $2, $3)
  ON CONFLICT (account_id, lock_name) DO UPDATE SET expires_at = $3 WHERE write_locks.expires_at <= $4
  RETURNING 1`

const DELETE_LOCK_SQL = 'DELETE FROM write_locks WHERE account_id = $1 AND lock_name = $2 AND expires_at = $3'

export function createWriteLocks ({ database, clock }) {
  async function runExclusively ({ context, lockName }, runWrite) {
    const parameters = [context.account.id, lockName, new Date(context.deadlineMs + EXPIRY_MARGIN_MS)]
    const waitDeadlineMs = clock.now() + MAX_WAIT_MS
    while ((await database.query(ACQUIRE_LOCK_SQL, [...parameters, getDate(clock)])).length === 0) {
      if (clock.now() >= waitDeadlineMs) {
        // The holder may be sending the same write, so the code must not say that nothing was applied.
        const message = `Another write still holds lockName=${lockName}`
        throw new ApiError(ERROR_CODES.catalogueTimeout, message)
      }
      await sleep({ clock, durationMs: POLL_INTERVAL_MS })
    }
    try {
      return await runWrite()
    } finally {
      await database.query(DELETE_LOCK_SQL, parameters)
    }
  }

  return { runExclusively }
}
