// Orders an account's prefetch jobs within their class, and groups them into the bodies of `POST /prefetch`.

import { MAX_PREFETCH_ID_COUNT } from '@sleevecase/common/limits.js'

import { addToGroup, splitIntoChunks } from '#core/runtime/arrays.js'

/**
 * @typedef {object} PrefetchJob
 * @property {number} releaseId
 * @property {'collection' | 'wantlist'} listType
 * @property {'detail' | 'price'} resourceType
 * @property {boolean} isRefresh Whether the phone holds an older, usable value.
 * @property {boolean} [isMirrored] Whether a missing detail lacks only what the mirror does not have.
 * @property {number} [relativeAge] The age of the held value, in freshness periods.
 * @property {number} [importance] Higher runs earlier: a held price's amount, or the rarity of an unpriced release.
 */

const isWantPrice = job => job.listType === 'wantlist' && job.resourceType === 'price'

function getMissingRank (job) {
  if (job.resourceType === 'detail') return job.isMirrored ? 3 : 0
  return isWantPrice(job) ? 1 : 2
}

function compareImportance (first, second) {
  return (second.importance ?? 0) - (first.importance ?? 0)
}

function compareMissingJobs (first, second) {
  return getMissingRank(first) - getMissingRank(second) || compareImportance(first, second)
}

// Whole periods are compared, so that importance decides among values that expired at about the same time.
function compareOwnedRefreshes (first, second) {
  return Math.floor(second.relativeAge) - Math.floor(first.relativeAge) || compareImportance(first, second)
}

function orderRefreshJobs (jobs) {
  const wantPriceJobs = jobs.filter(isWantPrice).sort((first, second) => second.relativeAge - first.relativeAge)
  const otherJobs = jobs.filter(job => !isWantPrice(job)).sort(compareOwnedRefreshes)
  const pairs = wantPriceJobs.flatMap((job, index) => index < otherJobs.length ? [job, otherJobs[index]] : job)
  return pairs.concat(otherJobs.slice(wantPriceJobs.length))
}

function createClassRequests (orderedJobs) {
  const positionsByType = new Map()
  orderedJobs.forEach((job, position) => addToGroup(positionsByType, job.listType + job.resourceType, position))
  const chunks = [...positionsByType.values()].flatMap(positions => splitIntoChunks(positions, MAX_PREFETCH_ID_COUNT))
  // A full queue refuses the later requests, so those hold the later positions.
  return chunks.sort((first, second) => first[0] - second[0]).map(positions => {
    const { listType, resourceType, isRefresh } = orderedJobs[positions[0]]
    const releaseIds = positions.map(position => orderedJobs[position].releaseId)
    return { listType, resourceType, isRefresh, releaseIds, positions }
  })
}

/** `jobs` are PrefetchJobs. Those that no rule separates keep their order. */
export function createQueueRequests (jobs) {
  const missingJobs = jobs.filter(job => !job.isRefresh).sort(compareMissingJobs)
  const refreshJobs = orderRefreshJobs(jobs.filter(job => job.isRefresh))
  return [missingJobs, refreshJobs].flatMap(createClassRequests)
}
