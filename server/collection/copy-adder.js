// Adds a copy at most once per idempotency key, although every catalogue POST creates one. An attempt is stored before
// its POST, and no other POST for the account and release follows until that attempt is resolved.

import { ERROR_CODES, REJECTION_CODES } from '@sleevecase/common/error-codes.js'
import { MAX_APPLY_DELAY_MS } from '../catalogue/collection-api.js'
import { ApiError } from '../shared/errors.js'

/** The read of the release's copies, and the POST. */
export const ADD_CALL_COUNT = 2

/** A rejection handler for the steps after a key's POST has succeeded, or may have. */
function throwAsUnknownOutcome (error) {
  if (!REJECTION_CODES.includes(error.code)) throw error
  const message = `The add may have been applied, and its check failed with code=${error.code}`
  throw new ApiError(ERROR_CODES.catalogueUnavailable, message, { retryAfterMs: error.retryAfterMs, cause: error })
}

function getCopy ({ copies, instanceId }) {
  const copy = copies.find(candidate => candidate.instanceId === instanceId)
  if (copy) return copy
  throw new ApiError(ERROR_CODES.notFound, `instanceId=${instanceId} was added and is no longer in the collection`)
}

export function createCopyAdder ({ clock, writeLocks, addRequests, collectionApi, details }) {
  /** Assigns to `request` a copy that is newer than it and belongs to no other key, preferably one in `folderId`. */
  async function claimCopy ({ request, requests, copies, folderId }) {
    const knownInstanceIds = new Set([...request.previousInstanceIds, ...requests.map(({ instanceId }) => instanceId)])
    const newCopies = copies.filter(({ instanceId }) => !knownInstanceIds.has(instanceId))
    const copy = newCopies.find(candidate => candidate.folderId === folderId) ?? newCopies[0]
    if (copy) await addRequests.markAsApplied(request, copy.instanceId)
    return copy
  }

  /** Returns the release's copies once no attempt in `requests` is unresolved. */
  async function resolveAttempts ({ context, releaseId, folderId, requests }) {
    const readStartMs = clock.now()
    const copies = await collectionApi.fetchCopies({ context, releaseId })
    for (const request of requests.filter(({ unresolvedAt }) => unresolvedAt !== null)) {
      if (await claimCopy({ request, requests, copies, folderId })) continue
      // A time from a clock that was ahead would extend the wait by that clock's error.
      if (request.unresolvedAt > clock.now()) await addRequests.markAsUnresolved(request)
      const retryAfterMs = request.unresolvedAt.getTime() + MAX_APPLY_DELAY_MS - readStartMs
      if (retryAfterMs > 0) {
        const message = `An earlier add of releaseId=${releaseId} may still be applied`
        throw new ApiError(ERROR_CODES.catalogueBusy, message, { retryAfterMs })
      }
      await addRequests.markAsNotApplied(request)
    }
    return copies
  }

  async function postCopy ({ context, releaseId, folderId, request }) {
    await addRequests.markAsUnresolved(request)
    try {
      return await collectionApi.createCopy({ context, releaseId, folderId })
    } catch (error) {
      if (REJECTION_CODES.includes(error.code)) await addRequests.markAsNotApplied(request)
      else await addRequests.markAsUnresolved(request)
      throw error
    }
  }

  // The catalogue's answer to an add has no genres or styles, and in its documented form no item at all.
  async function completeItem ({ context, releaseId, instanceId, item }) {
    if (!item) return getCopy({ copies: await collectionApi.fetchCopies({ context, releaseId }), instanceId })
    const { record: cachedRelease } = await details.readCachedRecord({ releaseId })
    const { genres, styles } = cachedRelease ?? item.release
    return { ...item, release: { ...item.release, genres, styles } }
  }

  async function createCopy ({ context, releaseId, folderId, request }) {
    const { instanceId, item } = await postCopy({ context, releaseId, folderId, request })
    await addRequests.markAsApplied(request, instanceId)
    return completeItem({ context, releaseId, instanceId, item }).catch(throwAsUnknownOutcome)
  }

  async function findOrCreateCopy (add) {
    const { requests, ownRequest } = await addRequests.readRequests(add)
    const mayBeApplied = Boolean(ownRequest?.instanceId ?? ownRequest?.unresolvedAt)
    const resolution = resolveAttempts({ ...add, requests })
    const copies = await (mayBeApplied ? resolution.catch(throwAsUnknownOutcome) : resolution)
    const request = ownRequest ?? await addRequests.insertRequest({ ...add, copies })
    if (request.instanceId !== null) return getCopy({ copies, instanceId: request.instanceId })
    return await claimCopy({ ...add, request, requests, copies }) ?? createCopy({ ...add, request })
  }

  /** `add` is `{ context, idempotencyKey, releaseId, folderId }`. Returns the collection item. */
  async function addCopy (add) {
    const lock = { context: add.context, lockName: `release:${add.releaseId}` }
    const item = await writeLocks.runExclusively(lock, () => findOrCreateCopy(add))
    return { ...item, folderId: item.folderId ?? add.folderId }
  }

  return { addCopy }
}
