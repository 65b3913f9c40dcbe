// Unfinished sign-ins must not use up the budget. These scenarios run at the real limit, on the virtual clock.

import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createAccount } from '#dev/catalogue/accounts/custom-account.js'
import { createRange } from './support/requests.js'
import { assertBetween, startPrefetch } from './support/scenarios.js'
import { getPeakWindowCount, MINUTE_MS, runSimulation } from './support/simulation.js'

test('100 abandoned sign-ins a minute from 5 addresses take at most 15%, and real sign-ins succeed', async t => {
  await runSimulation({}, async ({ catalogue, clock, addUser, advanceTime, sendAnonymousRequest }) => {
    // The limits per address read Date.now.
    t.mock.method(Date, 'now', clock.now)
    await startPrefetch({ addUser, jobCount: 400 })
    await advanceTime(MINUTE_MS)
    catalogue.clearRequests()
    const minuteCount = 5

    async function abandonSignIn (index) {
      await advanceTime(index * MINUTE_MS / 100)
      const headers = { 'x-forwarded-for': `192.0.2.${index % 5}` }
      const { status } = await sendAnonymousRequest('GET', `/auth/start?state=${'a'.repeat(32)}`, { headers })
      return { addressIndex: index % 5, status }
    }

    async function completeSignIn (index) {
      await advanceTime(3000 + index * MINUTE_MS / 2)
      const { sendRequest } = await addUser(createAccount({ username: `real-${index}` }))
      return (await sendRequest('GET', '/prefetch/results')).status
    }

    const abandonedStarts = Promise.all(createRange(0, 100 * minuteCount).map(abandonSignIn))
    assert.deepEqual(await Promise.all(createRange(0, 10).map(completeSignIn)), Array(10).fill(200))
    const servedStarts = (await abandonedStarts).filter(({ status }) => status === 302)
    const countServedStarts = index => servedStarts.filter(start => start.addressIndex === index).length
    const servedCounts = createRange(0, 5).map(countServedStarts)
    const jobsPerMinute = catalogue.getRequests({ path: '/releases/' }).length / minuteCount
    t.diagnostic(`servedCounts=${servedCounts}, jobsPerMinute=${jobsPerMinute}`)
    assertBetween(Math.max(...servedCounts) - Math.min(...servedCounts), 0, 1)
    assertBetween(getPeakWindowCount(catalogue.getRequests({ kind: 'token', path: '/request_token' })), 1, 9)
    assertBetween(jobsPerMinute, 37, 52)
  })
})

test('exchanges with wrong verifiers share the 15% after the first one', () => {
  return runSimulation({}, async ({ catalogue, sendAnonymousRequest }) => {
    const state = 'a'.repeat(32)
    const { headers } = await sendAnonymousRequest('GET', `/auth/start?state=${state}`)
    const oauthToken = new URL(headers.location).searchParams.get('oauth_token')
    const body = { state, oauthToken, oauthVerifier: 'wrong' }
    await Promise.all(createRange(0, 40).map(() => sendAnonymousRequest('POST', '/auth/session', { body })))
    assert.equal(catalogue.getRequests({ kind: 'token', path: '/access_token' }).length, 4)
  })
})
