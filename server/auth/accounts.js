// Account rows, keyed by the catalogue's numeric user id because a username can change.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { ApiError } from '../shared/errors.js'

/** The columns of an account object, for a query that names the table `account`. */
export const ACCOUNT_COLUMNS = `account.id, account.username, account.currency,
  account.encrypted_credentials AS "encryptedCredentials", account.folder_counts AS "folderCounts"`

const LOCK_ACCOUNT_SQL = 'SELECT FROM accounts WHERE id = $1 AND encrypted_credentials IS NOT NULL FOR SHARE'

const REVOKE_CREDENTIALS_SQL = `
  UPDATE accounts SET encrypted_credentials = NULL, has_seller_settings = NULL, seller_status_fetched_at = NULL
  WHERE id = $1 AND encrypted_credentials = $2 RETURNING id`

export function createMissingCredentialsError () {
  return new ApiError(ERROR_CODES.unauthorized, 'The account has no credentials')
}

/**
 * A revocation or sign-out can commit after a request was authenticated. In a transaction, the row lock blocks both
 * until the commit.
 */
export async function assertAccountAuthorized ({ query, accountId }) {
  const rows = await query(LOCK_ACCOUNT_SQL, [accountId])
  if (rows.length === 0) throw createMissingCredentialsError()
}

/** Also deletes every row that references the account. */
export async function deleteAccount ({ query, account }) {
  await query('DELETE FROM accounts WHERE id = $1', [account.id])
}

/**
 * Deletes the credentials, seller status, sessions, jobs and suggestions, unless a newer sign-in has replaced the
 * credentials. Idempotency keys stay, because the user may sign in again and retry an add.
 */
export async function deleteCredentials ({ query, account: { id, encryptedCredentials } }) {
  const revokedRows = await query(REVOKE_CREDENTIALS_SQL, [id, encryptedCredentials])
  if (revokedRows.length === 0) return
  for (const table of ['sessions', 'prefetch_queues', 'cache_entries']) {
    await query(`DELETE FROM ${table} WHERE account_id = $1`, [id])
  }
}

export function createAccounts ({ database }) {
  async function saveProfile ({ id, username, currency }) {
    await database.query('UPDATE accounts SET username = $2, currency = $3 WHERE id = $1', [id, username, currency])
  }

  async function saveFolderCounts ({ id, folderCounts }) {
    const folderCountsJson = folderCounts && JSON.stringify(folderCounts)
    await database.query('UPDATE accounts SET folder_counts = $2 WHERE id = $1', [id, folderCountsJson])
  }

  async function revokeCredentials (account) {
    await database.runTransaction(({ query }) => deleteCredentials({ query, account }))
  }

  return { saveProfile, saveFolderCounts, revokeCredentials }
}
