// The OAuth 1.0a flow. An exchange succeeds once, and the app's `state` binds it to the device that started it.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { PRIORITIES } from '../rate-limit/policy.js'
import { getDate } from '../shared/clock.js'
import { ApiError } from '../shared/errors.js'
import { hashToken } from './secrets.js'

const REQUEST_TOKEN_MAX_AGE_MS = 15 * 60 * 1000

const INSERT_SIGN_IN_SQL = `
  INSERT INTO pending_sign_ins (request_token_hash, state_hash, encrypted_credentials, expires_at)
  VALUES ($1, $2, $3, $4)`

const START_EXCHANGE_SQL = `
  UPDATE pending_sign_ins SET exchange_count = exchange_count + 1
  WHERE request_token_hash = $1 AND state_hash = $2 AND expires_at > $3
  RETURNING encrypted_credentials AS ciphertext, exchange_count AS "exchangeCount"`

const UPDATE_SIGN_IN_SQL = 'UPDATE pending_sign_ins SET encrypted_credentials = $2 WHERE request_token_hash = $1'
const DELETE_SIGN_IN_SQL = 'DELETE FROM pending_sign_ins WHERE request_token_hash = $1 RETURNING 1'

function createSignInError () {
  return new ApiError(ERROR_CODES.signInFailed, 'No pending sign-in matches state, oauthToken and oauthVerifier')
}

export function createSignIn ({ config, database, clock, cipher, sessions, oauthApi }) {
  /** Returns the URL of the catalogue's authorization page, which redirects to `callbackUrl`. */
  async function startSignIn ({ context, state, callbackUrl }) {
    const requestCredentials = await oauthApi.fetchRequestCredentials({ context, callbackUrl })
    const oauthToken = requestCredentials.key
    await database.query(INSERT_SIGN_IN_SQL, [
      hashToken(oauthToken),
      hashToken(state),
      cipher.encryptValue({ value: { requestCredentials }, ownerId: oauthToken }),
      getDate(clock, REQUEST_TOKEN_MAX_AGE_MS)
    ])
    return `${config.catalogue.authorizeUrl}?${new URLSearchParams({ oauth_token: oauthToken })}`
  }

  // The catalogue accepts a verifier once. Its answer is stored so that the app can retry when the identity call fails.
  async function getAccessCredentials ({ context, pending, oauthToken, oauthVerifier }) {
    if (pending.oauthVerifier === oauthVerifier) return pending.accessCredentials
    if (!pending.requestCredentials) throw createSignInError()

    const credentials = pending.requestCredentials
    const accessCredentials = await oauthApi.fetchAccessCredentials({ context, credentials, oauthVerifier })
    const ciphertext = cipher.encryptValue({ value: { accessCredentials, oauthVerifier }, ownerId: oauthToken })
    await database.query(UPDATE_SIGN_IN_SQL, [hashToken(oauthToken), ciphertext])
    return accessCredentials
  }

  /** Returns a new session token. */
  async function completeSignIn ({ context, state, oauthToken, oauthVerifier }) {
    const [row] = await database.query(START_EXCHANGE_SQL, [hashToken(oauthToken), hashToken(state), getDate(clock)])
    const pending = row && cipher.decryptValue({ ciphertext: row.ciphertext, ownerId: oauthToken })
    if (!pending) throw createSignInError()
    // Otherwise one start would allow any number of interactive calls with wrong verifiers.
    if (row.exchangeCount > 1) context.priority = PRIORITIES.anonymous
    const credentials = await getAccessCredentials({ context, pending, oauthToken, oauthVerifier })
    const identity = await oauthApi.fetchIdentity({ context, credentials })
    return database.runTransaction(async transaction => {
      const deletedRows = await transaction.query(DELETE_SIGN_IN_SQL, [hashToken(oauthToken)])
      if (deletedRows.length === 0) throw createSignInError()
      return sessions.createSession({ transaction, identity, credentials })
    })
  }

  return { startSignIn, completeSignIn }
}
