// One backend per test file, emptied before each test, with a clock that tests can advance.

import assert from 'node:assert/strict'
import { after, beforeEach } from 'node:test'
import { createAccount } from '#dev/catalogue/accounts/custom-account.js'
import { createSessions } from '#server/auth/sessions.js'
import { createBackend } from '#server/backend.js'
import { loadConfig } from '#server/config.js'
import { createPruning } from '#server/pruning.js'
import { systemClock } from '#server/shared/clock.js'
import { createRequestFunction, startTestBackend } from '#test/support/backend.js'

export async function startFixture (options) {
  let clockOffsetMs = 0
  let accountCount = 0
  const clock = { ...systemClock, now: () => Date.now() + clockOffsetMs }
  const backend = await startTestBackend({ clock, catalogueOptions: { getNowMs: clock.now }, ...options })
  const { catalogue } = backend

  beforeEach(async () => {
    catalogue.clearFaults()
    await backend.reset()
    catalogue.clearRequests()
  })
  after(backend.stop)

  /** Creates a catalogue account, signs in, reads the profile as the app does, and clears the request log. */
  async function addUser (accountOptions) {
    const account = createAccount({ username: `collector-${++accountCount}`, ...accountOptions })
    catalogue.addAccount(account)
    const session = await backend.signIn(account)
    await session.sendRequest('GET', '/me')
    catalogue.clearRequests()
    return { ...account, ...session }
  }

  async function countRows (table) {
    return (await backend.query(`SELECT count(*) FROM ${table}`))[0].count
  }

  function advanceClock (durationMs) {
    clockOffsetMs += durationMs
  }

  async function pruneAfter (durationMs) {
    advanceClock(durationMs)
    const dependencies = { database: backend, clock, logger: { warn: ({ err }) => assert.ifError(err) } }
    const pruning = createPruning({ ...dependencies, sessions: createSessions(dependencies) })
    pruning.start()
    await pruning.stop()
  }

  /** Starts another backend on the same database until the test ends, and returns its request function. */
  async function startSecondBackend (testContext, { environment, sessionToken, logStream }) {
    const config = loadConfig({ ...backend.environment, LOG_LEVEL: logStream ? 'warn' : 'silent', ...environment })
    const app = await createBackend({ config, clock, logStream })
    testContext.after(() => app.close())
    return createRequestFunction({ backendUrl: await app.listen({ host: '127.0.0.1', port: 0 }), sessionToken })
  }

  return { backend, catalogue, clock, addUser, countRows, advanceClock, pruneAfter, startSecondBackend }
}
