// Runs real backends against PostgreSQL and the fake catalogue at 60 requests a minute, on a virtual clock.
// The clock jumps to its next timer whenever no query or catalogue request is in flight, so computation takes no time.

import { EventEmitter, once } from 'node:events'
import { setImmediate } from 'node:timers/promises'
import FakeTimers from '@sinonjs/fake-timers'
import { startFakeCatalogue } from '#dev/catalogue/server.js'
import { buildApp } from '#server/app.js'
import { loadConfig } from '#server/config.js'
import { createDatabase, createPool } from '#server/database/database.js'
import { applyMigrations } from '#server/database/migrate.js'
import { sleep } from '#server/shared/clock.js'
import { createTestEnvironment, fetchSessionToken } from '#test/support/backend.js'
import { createTestDatabase } from '#test/support/database.js'

export const MINUTE_MS = 60_000
export const REQUESTS_PER_MINUTE = 60
const LATENCY_MS = 300
// An injected request passes through a few event loop iterations before its first query.
const IDLE_ITERATION_COUNT = 10

/** Returns the catalogue's log of API and OAuth requests, which share the rate limit. */
export function getLimitedRequests (catalogue) {
  return [...catalogue.getRequests(), ...catalogue.getRequests({ kind: 'token' })]
}

export function getPeakWindowCount (requests) {
  const timesMs = requests.map(({ timeMs }) => timeMs)
  const countInWindow = startMs => timesMs.filter(timeMs => timeMs >= startMs && timeMs <= startMs + MINUTE_MS).length
  return Math.max(...timesMs.map(countInWindow))
}

/**
 * Runs `runScenario(simulation)` while the clock advances, and returns its result. The backends take turns.
 * `fetch` answers in place of the fake catalogue. `logStream` receives the log from the level `info`.
 */
export async function runSimulation ({ backendCount = 3, fetch = globalThis.fetch, logStream }, runScenario) {
  const timers = FakeTimers.createClock(Date.UTC(2027, 0, 1))
  const clock = { now: () => timers.now, setTimeout: timers.setTimeout, clearTimeout: timers.clearTimeout }
  const advanceTime = durationMs => sleep({ clock, durationMs })
  const { databaseUrl, drop } = await createTestDatabase()
  const catalogue = await startFakeCatalogue({ getNowMs: clock.now, requestsPerMinute: REQUESTS_PER_MINUTE })
  const config = loadConfig({
    ...createTestEnvironment({ databaseUrl, catalogue }),
    CATALOGUE_REQUESTS_PER_MINUTE: REQUESTS_PER_MINUTE,
    DATABASE_POOL_SIZE: 1,
    ...logStream && { LOG_LEVEL: 'info' }
  })
  const activity = new EventEmitter()
  let activeFetchCount = 0
  let requestCount = 0

  async function fetchWithLatency (url, options) {
    await advanceTime(LATENCY_MS / 2)
    activeFetchCount++
    const response = await fetch(url, options)
      .then(async result => new Response(await result.text() || null, result))
      .finally(() => {
        activeFetchCount--
        activity.emit('change')
      })
    await advanceTime(LATENCY_MS / 2)
    return response
  }

  const reportActivity = () => activity.emit('change')
  const pools = Array.from({ length: backendCount }, () => createPool(config).on('release', reportActivity))
  const hostClockOffsetsMs = pools.map(() => 0)
  const apps = pools.map((pool, index) => {
    const hostClock = { ...clock, now: () => clock.now() + hostClockOffsetsMs[index] }
    return buildApp({ config, pool, clock: hostClock, fetch: fetchWithLatency, logStream })
  })
  await applyMigrations({ databaseUrl, logger: apps[0].log })
  await Promise.all(apps.map(app => app.ready()))

  function createInjectFunction (authorizationHeaders) {
    return async function sendRequest (method, url, { body, headers } = {}) {
      // The limits per address count on the real clock, so the injected requests name varying addresses.
      const remoteAddress = `127.0.0.${requestCount % 250 + 1}`
      const options = { method, url, body, remoteAddress, headers: { ...authorizationHeaders, ...headers } }
      const response = await apps[requestCount++ % backendCount].inject(options)
      return { status: response.statusCode, headers: response.headers, body: response.body && response.json() }
    }
  }

  function createRequestFunction (sessionToken) {
    return createInjectFunction({ authorization: `Bearer ${sessionToken}` })
  }

  async function addUser (account) {
    catalogue.addAccount(account)
    const { username } = account
    const sessionToken = await fetchSessionToken({ sendRequest: createInjectFunction(), catalogue, username })
    const sendRequest = createRequestFunction(sessionToken)
    await sendRequest('GET', '/me')
    return { ...account, sendRequest }
  }

  const completion = new AbortController()
  const simulation = {
    catalogue,
    clock,
    config,
    query: createDatabase({ pool: pools[0] }).query,
    createRequestFunction,
    hostClockOffsetsMs,
    advanceTime,
    setTime: timers.setSystemTime,
    addUser,
    sendAnonymousRequest: createInjectFunction(),
    latencyMs: LATENCY_MS
  }
  const outcome = runScenario(simulation)
    .finally(() => Promise.all(apps.map(app => app.close())))
  Promise.allSettled([outcome]).then(() => completion.abort())

  for (let idleCount = 0; !completion.signal.aborted; await setImmediate()) {
    if (activeFetchCount > 0 || pools.some(pool => pool.waitingCount > 0 || pool.idleCount < pool.totalCount)) {
      idleCount = 0
      await once(activity, 'change')
    } else if (++idleCount % IDLE_ITERATION_COUNT === 0) {
      timers.next()
    }
  }
  await catalogue.close()
  await drop()
  return outcome
}
