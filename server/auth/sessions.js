// Issues, resolves and deletes session tokens. Only their hashes are stored.

import { DAY_MS, HOUR_MS } from '@sleevecase/common/cache-ages.js'
import { createBatchedLookup } from '../database/batched-lookup.js'
import { getDate } from '../shared/clock.js'
import { ACCOUNT_COLUMNS } from './accounts.js'
import { createSessionToken, hashToken } from './secrets.js'

export const SESSION_MAX_IDLE_MS = 90 * DAY_MS
// Activity is recorded at this resolution, so that an ordinary request writes nothing.
const ACTIVITY_RESOLUTION_MS = HOUR_MS

const FIND_ACCOUNTS_SQL = `
  SELECT input.position, ${ACCOUNT_COLUMNS}, session.last_used_at AS "lastUsedAt"
  FROM unnest($1::bytea[]) WITH ORDINALITY AS input (token_hash, position)
  JOIN sessions session USING (token_hash) JOIN accounts account ON account.id = session.account_id`

// The lock makes two concurrent sign-outs see each other's deletion.
const LOCK_ACCOUNT_SQL = `
  SELECT id FROM accounts WHERE id = (SELECT account_id FROM sessions WHERE token_hash = $1) FOR UPDATE`

const DELETE_UNUSED_ACCOUNT_SQL = `
  DELETE FROM accounts WHERE id = $1 AND NOT EXISTS (SELECT FROM sessions WHERE account_id = $1 AND last_used_at > $2)`

export function createSessions ({ database, clock, cipher }) {
  const findAccountRow = createBatchedLookup({ database, sql: FIND_ACCOUNTS_SQL })

  async function createSession ({ transaction, identity: { userId, username }, credentials }) {
    const sessionToken = createSessionToken()
    await transaction.query(`
      INSERT INTO accounts (id, username, encrypted_credentials, last_request_at) VALUES ($1, $2, $3, $4)
      ON CONFLICT (id) DO UPDATE SET username = $2, encrypted_credentials = $3, last_request_at = $4`,
    [userId, username, cipher.encryptValue({ value: credentials, ownerId: userId }), getDate(clock)])
    await transaction.query(
      'INSERT INTO sessions (token_hash, account_id, last_used_at) VALUES ($1, $2, $3)',
      [hashToken(sessionToken), userId, getDate(clock)]
    )
    return sessionToken
  }

  /** Returns the session's account and extends the session, or returns null when it is unknown or expired. */
  async function findAccount (sessionToken) {
    const tokenHash = hashToken(sessionToken)
    const row = await findAccountRow([tokenHash])
    if (!row) return null
    const { lastUsedAt, ...account } = row
    const idleMs = clock.now() - lastUsedAt
    if (idleMs >= SESSION_MAX_IDLE_MS) return null
    if (idleMs >= ACTIVITY_RESOLUTION_MS) {
      await database.query('UPDATE accounts SET last_request_at = $2 WHERE id = $1', [account.id, getDate(clock)])
      await database.query('UPDATE sessions SET last_used_at = $2 WHERE token_hash = $1', [tokenHash, getDate(clock)])
    }
    return account
  }

  /** Deleting the last unexpired session deletes the account, and every row that references it. */
  async function deleteSession (tokenHash) {
    await database.runTransaction(async ({ query }) => {
      const [account] = await query(LOCK_ACCOUNT_SQL, [tokenHash])
      if (!account) return
      await query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash])
      await query(DELETE_UNUSED_ACCOUNT_SQL, [account.id, getDate(clock, -SESSION_MAX_IDLE_MS)])
    })
  }

  return { createSession, findAccount, deleteSession }
}
