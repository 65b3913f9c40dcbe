// Issues, resolves and ends sessions. Only token hashes are stored, and no credentials outlive the last session.

import { DAY_MS, HOUR_MS } from '@sleevecase/common/cache-ages.js'
import { createBatchedLookup } from '../database/batched-lookup.js'
import { getDate } from '../shared/clock.js'
import { ACCOUNT_COLUMNS, deleteAccount, deleteCredentials } from './accounts.js'
import { createSessionToken, hashToken } from './secrets.js'

export const SESSION_MAX_IDLE_MS = 90 * DAY_MS
// An app uses a new session at once, unless it was closed before the token arrived.
const UNUSED_SESSION_MAX_AGE_MS = 10 * 60 * 1000
// Activity is recorded at this resolution, so that an ordinary request writes nothing.
const ACTIVITY_RESOLUTION_MS = HOUR_MS

const FIND_ACCOUNTS_SQL = `
  SELECT input.position, ${ACCOUNT_COLUMNS}, session.expires_at AS "expiresAt"
  FROM unnest($1::bytea[]) WITH ORDINALITY AS input (token_hash, position)
  JOIN sessions session USING (token_hash) JOIN accounts account ON account.id = session.account_id`

// The lock makes two sessions that end concurrently see each other's deletion.
const LOCK_ACCOUNT_SQL = `
  SELECT ${ACCOUNT_COLUMNS} FROM accounts account
  WHERE id = (SELECT account_id FROM sessions WHERE token_hash = $1) FOR UPDATE`

const FIND_ACTIVE_SESSION_SQL = 'SELECT FROM sessions WHERE account_id = $1 AND expires_at > $2 LIMIT 1'
const FIND_EXPIRED_SESSIONS_SQL = 'SELECT token_hash AS "tokenHash" FROM sessions WHERE expires_at <= $1'

export function createSessions ({ database, clock, cipher }) {
  const findAccountRow = createBatchedLookup({ database, sql: FIND_ACCOUNTS_SQL })

  async function createSession ({ transaction, identity: { userId, username }, credentials }) {
    const sessionToken = createSessionToken()
    await transaction.query(`
      INSERT INTO accounts (id, username, encrypted_credentials, last_request_at) VALUES ($1, $2, $3, $4)
      ON CONFLICT (id) DO UPDATE SET username = $2, encrypted_credentials = $3, last_request_at = $4`,
    [userId, username, cipher.encryptValue({ value: credentials, ownerId: userId }), getDate(clock)])
    await transaction.query(
      'INSERT INTO sessions (token_hash, account_id, expires_at) VALUES ($1, $2, $3)',
      [hashToken(sessionToken), userId, getDate(clock, UNUSED_SESSION_MAX_AGE_MS)]
    )
    return sessionToken
  }

  /** Returns the session's account and extends the session, or returns null when it is unknown or expired. */
  async function findAccount (tokenHash) {
    const row = await findAccountRow([tokenHash])
    if (!row) return null
    const { expiresAt, ...account } = row
    if (expiresAt <= clock.now()) return null
    const nextExpiresAt = getDate(clock, SESSION_MAX_IDLE_MS)
    if (nextExpiresAt - expiresAt >= ACTIVITY_RESOLUTION_MS) {
      await database.query('UPDATE accounts SET last_request_at = $2 WHERE id = $1', [account.id, getDate(clock)])
      await database.query('UPDATE sessions SET expires_at = $2 WHERE token_hash = $1', [tokenHash, nextExpiresAt])
    }
    return account
  }

  /** Calls `deleteAccountData({ query, account })` when the account has no other active session. */
  async function endSession ({ tokenHash, deleteAccountData }) {
    await database.runTransaction(async ({ query }) => {
      const [account] = await query(LOCK_ACCOUNT_SQL, [tokenHash])
      if (!account) return
      await query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash])
      const activeSessions = await query(FIND_ACTIVE_SESSION_SQL, [account.id, getDate(clock)])
      if (activeSessions.length === 0) await deleteAccountData({ query, account })
    })
  }

  /** Ends a session at the user's request. */
  function deleteSession (tokenHash) {
    return endSession({ tokenHash, deleteAccountData: deleteAccount })
  }

  /** Ends a session whose user is expected to sign in again. */
  function expireSession (tokenHash) {
    return endSession({ tokenHash, deleteAccountData: deleteCredentials })
  }

  async function pruneSessions () {
    const expiredSessions = await database.query(FIND_EXPIRED_SESSIONS_SQL, [getDate(clock)])
    for (const { tokenHash } of expiredSessions) await expireSession(tokenHash)
  }

  return { createSession, findAccount, deleteSession, expireSession, pruneSessions }
}
