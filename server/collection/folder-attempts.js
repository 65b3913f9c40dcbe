// The stored creations of a folder whose outcome is unknown. An attempt is `{ context, name }`; no name is stored.

import { getFolderNameKey } from '@sleevecase/common/folders.js'
import { getDate } from '../shared/clock.js'

// A time from a clock that was ahead would extend the wait by that clock's error.
const READ_ATTEMPT_SQL = `
  UPDATE folder_attempts SET unresolved_at = least(unresolved_at, $3) WHERE account_id = $1 AND name_pseudonym = $2
  RETURNING unresolved_at AS "unresolvedAt"`

const SAVE_ATTEMPT_SQL = `
  INSERT INTO folder_attempts (account_id, name_pseudonym, unresolved_at) VALUES ($1, $2, $3)
  ON CONFLICT (account_id, name_pseudonym) DO UPDATE SET unresolved_at = $3`

const DELETE_ATTEMPT_SQL = 'DELETE FROM folder_attempts WHERE account_id = $1 AND name_pseudonym = $2'

export function createFolderAttempts ({ database, clock, cipher }) {
  function getKeyParameters ({ context: { account }, name }) {
    return [account.id, cipher.getPseudonym(`${account.id}:${getFolderNameKey(name)}`)]
  }

  /** Returns when the POST for the name began or failed, or null when none is unresolved. */
  async function readUnresolvedTime (attempt) {
    const [row] = await database.query(READ_ATTEMPT_SQL, [...getKeyParameters(attempt), getDate(clock)])
    return row?.unresolvedAt ?? null
  }

  return {
    readUnresolvedTime,
    markAsUnresolved: attempt => database.query(SAVE_ATTEMPT_SQL, [...getKeyParameters(attempt), getDate(clock)]),
    markAsResolved: attempt => database.query(DELETE_ATTEMPT_SQL, getKeyParameters(attempt))
  }
}
