// Adds a copy at most once per idempotency key, although every catalogue POST creates one. The key is stored with the
// release's instance ids before the POST, and a retry looks for a copy that has appeared since.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { getDate } from '../shared/clock.js'
import { ApiError } from '../shared/errors.js'

// The catalogue may still be processing a POST that timed out, so it is not repeated within this time.
const REPOST_DELAY_MS = 60_000

const READ_REQUESTS_SQL = `
  SELECT idempotency_key AS "idempotencyKey", release_id AS "releaseId", previous_instance_ids AS "previousInstanceIds",
    instance_id AS "instanceId", timed_out_at AS "timedOutAt"
  FROM add_requests WHERE account_id = $1 AND (idempotency_key = $2 OR release_id = $3)`

const INSERT_REQUEST_SQL = `
  INSERT INTO add_requests (account_id, idempotency_key, release_id, previous_instance_ids, created_at)
  VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING RETURNING 1`

const SAVE_TIMEOUT_SQL = 'UPDATE add_requests SET timed_out_at = $3 WHERE account_id = $1 AND idempotency_key = $2'
const SAVE_INSTANCE_ID_SQL = 'UPDATE add_requests SET instance_id = $3 WHERE account_id = $1 AND idempotency_key = $2'

function createKeyReuseError () {
  return new ApiError(ERROR_CODES.invalidRequest, 'Idempotency-Key was already used with another releaseId')
}

function getCopy ({ copies, instanceId }) {
  const copy = copies.find(candidate => candidate.instanceId === instanceId)
  if (copy) return copy
  throw new ApiError(ERROR_CODES.notFound, `instanceId=${instanceId} was added and is no longer in the collection`)
}

/** Returns a copy that is newer than `storedRequest` and belongs to no other key, preferably in `folderId`. */
function findUnclaimedCopy ({ copies, storedRequest, storedRequests, folderId }) {
  const claimedInstanceIds = storedRequests.map(request => request.instanceId)
  const knownInstanceIds = new Set([...storedRequest.previousInstanceIds, ...claimedInstanceIds])
  const newCopies = copies.filter(copy => !knownInstanceIds.has(copy.instanceId))
  return newCopies.find(copy => copy.folderId === folderId) ?? newCopies[0]
}

export function createCopyAdder ({ database, clock, addLock, collectionApi, details }) {
  // The catalogue's answer to an add has no genres or styles, and in its documented form no item at all.
  async function completeItem ({ context, releaseId, instanceId, item }) {
    if (!item) return getCopy({ copies: await collectionApi.fetchCopies({ context, releaseId }), instanceId })
    const { record: cachedRelease } = await details.readCachedRecord({ releaseId })
    const { genres, styles } = cachedRelease ?? item.release
    return { ...item, release: { ...item.release, genres, styles } }
  }

  async function createCopy ({ context, releaseId, folderId, keyParameters, timedOutAt }) {
    const retryAfterMs = timedOutAt ? timedOutAt.getTime() + REPOST_DELAY_MS - clock.now() : 0
    if (retryAfterMs > 0) {
      const message = `A timed-out add of releaseId=${releaseId} may still be applied`
      throw new ApiError(ERROR_CODES.catalogueBusy, message, { retryAfterMs })
    }
    try {
      return await collectionApi.createCopy({ context, releaseId, folderId })
    } catch (error) {
      if (error.code === ERROR_CODES.catalogueTimeout) {
        await database.query(SAVE_TIMEOUT_SQL, [...keyParameters, getDate(clock)])
      }
      throw error
    }
  }

  async function findOrCreateCopy ({ context, idempotencyKey, releaseId, folderId }) {
    const keyParameters = [context.account.id, idempotencyKey]
    const storedRequests = await database.query(READ_REQUESTS_SQL, [...keyParameters, releaseId])
    const storedRequest = storedRequests.find(request => request.idempotencyKey === idempotencyKey)
    if (storedRequest && storedRequest.releaseId !== releaseId) throw createKeyReuseError()

    const copies = await collectionApi.fetchCopies({ context, releaseId })
    if (storedRequest?.instanceId) return getCopy({ copies, instanceId: storedRequest.instanceId })
    if (!storedRequest) {
      const previousInstanceIds = JSON.stringify(copies.map(copy => copy.instanceId))
      const parameters = [...keyParameters, releaseId, previousInstanceIds, getDate(clock)]
      const insertedRows = await database.query(INSERT_REQUEST_SQL, parameters)
      if (insertedRows.length === 0) throw createKeyReuseError()
    }

    const existingCopy = storedRequest && findUnclaimedCopy({ copies, storedRequest, storedRequests, folderId })
    const attempt = { context, releaseId, folderId, keyParameters, timedOutAt: storedRequest?.timedOutAt }
    const { instanceId, item } = existingCopy ?? await createCopy(attempt)
    await database.query(SAVE_INSTANCE_ID_SQL, [...keyParameters, instanceId])
    return existingCopy ?? completeItem({ context, releaseId, instanceId, item })
  }

  /** `request` is `{ context, idempotencyKey, releaseId, folderId }`. Returns the collection item. */
  async function addCopy (request) {
    const item = await addLock.runExclusively(request, () => findOrCreateCopy(request))
    return { ...item, folderId: item.folderId ?? request.folderId }
  }

  return { addCopy }
}
