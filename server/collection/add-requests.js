// The stored state of each idempotency key. A function that saves a value also sets it on the AddRequest.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { getDate } from '../shared/clock.js'
import { ApiError } from '../shared/errors.js'

/**
 * @typedef {object} AddRequest
 * @property {number} accountId
 * @property {string} idempotencyKey
 * @property {number} releaseId
 * @property {number[]} previousInstanceIds The release's copies before the key's first POST.
 * @property {?number} instanceId Null until the new copy is known.
 * @property {?Date} unresolvedAt When the latest POST began or failed. Null once its outcome is known.
 */

const REQUEST_COLUMNS = `account_id AS "accountId", idempotency_key AS "idempotencyKey", release_id AS "releaseId",
  previous_instance_ids AS "previousInstanceIds", instance_id AS "instanceId", unresolved_at AS "unresolvedAt"`

const READ_REQUESTS_SQL = `
  SELECT ${REQUEST_COLUMNS} FROM add_requests WHERE account_id = $1 AND (idempotency_key = $2 OR release_id = $3)`

const INSERT_REQUEST_SQL = `
  INSERT INTO add_requests (account_id, idempotency_key, release_id, previous_instance_ids, created_at)
  VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING RETURNING ${REQUEST_COLUMNS}`

const SAVE_OUTCOME_SQL = `
  UPDATE add_requests SET instance_id = $3, unresolved_at = $4 WHERE account_id = $1 AND idempotency_key = $2`

function createKeyReuseError () {
  return new ApiError(ERROR_CODES.invalidRequest, 'Idempotency-Key was already used with another releaseId')
}

export function createAddRequests ({ database, clock }) {
  /** Returns the account's `requests` for the release, and among them the key's `ownRequest`, if it is stored. */
  async function readRequests ({ context, idempotencyKey, releaseId }) {
    const requests = await database.query(READ_REQUESTS_SQL, [context.account.id, idempotencyKey, releaseId])
    const ownRequest = requests.find(request => request.idempotencyKey === idempotencyKey)
    if (ownRequest && ownRequest.releaseId !== releaseId) throw createKeyReuseError()
    return { requests, ownRequest }
  }

  async function insertRequest ({ context, idempotencyKey, releaseId, copies }) {
    const previousInstanceIds = JSON.stringify(copies.map(copy => copy.instanceId))
    const parameters = [context.account.id, idempotencyKey, releaseId, previousInstanceIds, getDate(clock)]
    const [request] = await database.query(INSERT_REQUEST_SQL, parameters)
    if (!request) throw createKeyReuseError()
    return request
  }

  async function saveOutcome (request, { instanceId = null, unresolvedAt = null }) {
    await database.query(SAVE_OUTCOME_SQL, [request.accountId, request.idempotencyKey, instanceId, unresolvedAt])
    Object.assign(request, { instanceId, unresolvedAt })
  }

  return {
    readRequests,
    insertRequest,
    markAsUnresolved: request => saveOutcome(request, { unresolvedAt: getDate(clock) }),
    markAsApplied: (request, instanceId) => saveOutcome(request, { instanceId }),
    markAsNotApplied: request => saveOutcome(request, {})
  }
}
