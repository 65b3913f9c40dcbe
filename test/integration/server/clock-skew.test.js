// A host's wrong clock must not stall requests. These scenarios run at the real limit, on the virtual clock.

import assert from 'node:assert/strict'
import { test } from 'node:test'
import { HOUR_MS } from '@sleevecase/common/cache-ages.js'
import { createAccount } from '#dev/catalogue/accounts/custom-account.js'
import { createRange, enqueueJobs, readResults } from './support/requests.js'
import { assertBetween, startPrefetch } from './support/scenarios.js'
import { getLimitedRequests, getPeakWindowCount, MINUTE_MS, runSimulation } from './support/simulation.js'

for (const backendCount of [1, 3]) {
  const title = `requests and jobs continue when one of ${backendCount} clocks is an hour ahead for 2 minutes`
  test(title, () => runSimulation({ backendCount }, async ({ catalogue, addUser, advanceTime, hostClockOffsetsMs }) => {
    const user = await startPrefetch({ addUser, jobCount: 400 })
    const otherUser = await addUser(createAccount({ username: 'other', collection: createRange(1001, 6) }))
    const getStatus = async () => (await user.sendRequest('GET', '/folders')).status
    const readFolders = () => Promise.all(createRange(0, 3).map(getStatus))
    await advanceTime(MINUTE_MS)
    hostClockOffsetsMs[0] = HOUR_MS
    await advanceTime(2 * MINUTE_MS - 10_000)
    catalogue.addFault({ type: 'serverError', username: 'other', count: 3 })
    for (const releaseId of createRange(1001, 6)) await enqueueJobs({ ...otherUser, releaseIds: [releaseId] })
    await advanceTime(8000)
    catalogue.addFault({ type: 'rateLimit', path: '/folders', count: 3 })
    assert.deepEqual(await readFolders(), [429, 429, 429])
    await advanceTime(2000)

    hostClockOffsetsMs[0] = 0
    catalogue.clearRequests()
    const statuses = readFolders()
    await advanceTime(MINUTE_MS)
    assert.deepEqual(await statuses, [200, 200, 200])
    assertBetween(catalogue.getRequests().length, 45, 60)
    await advanceTime(MINUTE_MS)
    assert.equal((await readResults(otherUser)).pendingCount, 0)
    assertBetween(getPeakWindowCount(getLimitedRequests(catalogue)), 50, 60)
  }))
}
