import assert from 'node:assert/strict'
import { test } from 'node:test'

import { DAY_MS } from '@sleevecase/common/cache-ages.js'
import { RELEASE_RECORD_VERSION } from '@sleevecase/common/record-versions.js'

import { createQueueRequests } from '#core/prefetch/job-order.js'
import { findDueJobs } from '#core/prefetch/jobs.js'

const nowMs = Date.parse('2027-01-08T12:00:00Z')
const getTimestamp = ageDays => new Date(nowMs - ageDays * DAY_MS).toISOString()

const createStats = ({ ageDays = 0, ...properties } = {}) =>
  ({ detailCachedAt: getTimestamp(ageDays), recordVersion: RELEASE_RECORD_VERSION, ...properties })
const createPrice = ({ ageDays = 0, ...properties } = {}) =>
  ({ fetchedAt: getTimestamp(ageDays), currency: 'USD', maxAmount: 10, ...properties })

/** Each of `releases` is `{ id, isWanted, stats, price }`. */
function createRequests (releases) {
  const createTable = getRecord =>
    new Map(releases.filter(getRecord).map(release => [release.id, getRecord(release)]))
  const tables = {
    collectionItems: createTable(({ id, isWanted }) => !isWanted && { releaseId: id }),
    wantItems: createTable(({ id, isWanted }) => isWanted && { releaseId: id }),
    detailStats: createTable(release => release.stats),
    prices: createTable(release => release.price)
  }
  const releaseIds = releases.map(release => release.id)
  return createQueueRequests(findDueJobs({ tables, releaseIds, currency: 'USD', nowMs }))
}

function listJobsByPosition (requests, { isRefresh }) {
  const jobs = []
  for (const { resourceType, releaseIds, positions } of requests.filter(request => request.isRefresh === isRefresh)) {
    positions.forEach((position, index) => { jobs[position] = `${resourceType} ${releaseIds[index]}` })
  }
  return jobs
}

test('missing jobs run as: details that the mirror lacks, want prices, owned prices by rarity, counts', () => {
  const requests = createRequests([
    { id: 1, stats: createStats({ isFromMirror: true, have: null, want: null }) },
    { id: 2, stats: createStats({ have: 900, want: 100 }) },
    { id: 3, stats: createStats({ have: 100, want: 900 }) },
    { id: 4, isWanted: true, stats: createStats() },
    { id: 5, price: createPrice() }
  ])
  const expectedJobs = ['detail 5', 'price 4', 'price 3', 'price 2', 'price 1', 'detail 1']
  assert.deepEqual(listJobsByPosition(requests, { isRefresh: false }), expectedJobs)
  assert.deepEqual(listJobsByPosition(requests, { isRefresh: true }), [])
})

test('a price in another currency is missing, however old it is', () => {
  const price = createPrice({ currency: 'EUR', ageDays: 9 })
  const requests = createRequests([{ id: 1, stats: createStats(), price }])
  const expectedRequest = { listType: 'collection', resourceType: 'price', isRefresh: false, releaseIds: [1] }
  assert.deepEqual(requests, [{ ...expectedRequest, positions: [0] }])
})

test('refreshes alternate want prices with the rest, by relative age, and valuable copies go first', () => {
  const stats = createStats()
  const requests = createRequests([
    { id: 1, stats, price: createPrice({ ageDays: 9, maxAmount: 5 }) },
    { id: 2, stats, price: createPrice({ ageDays: 8, maxAmount: 500 }) },
    { id: 3, stats, price: createPrice({ ageDays: 22, maxAmount: 1 }) },
    { id: 4, stats: createStats({ ageDays: 70 }), price: createPrice() },
    { id: 5, isWanted: true, stats, price: createPrice({ ageDays: 1.5 }) },
    { id: 6, isWanted: true, stats, price: createPrice({ ageDays: 1.8 }) }
  ])
  const expectedJobs = ['price 6', 'price 3', 'price 5', 'detail 4', 'price 2', 'price 1']
  assert.deepEqual(listJobsByPosition(requests, { isRefresh: true }), expectedJobs)
  assert.deepEqual(listJobsByPosition(requests, { isRefresh: false }), [])
})

test('requests hold at most 1,000 ids, and are sent in the order of their first position', () => {
  const requests = createRequests(Array.from({ length: 1500 }, (_, index) => ({ id: index + 1 })))
  const descriptions = requests.map(({ resourceType, positions }) => [resourceType, positions[0], positions.length])
  assert.deepEqual(descriptions, [
    ['detail', 0, 1000], ['detail', 1000, 500], ['price', 1500, 1000], ['price', 2500, 500]
  ])
})
