// One backend per test file, emptied before each test, with a clock that tests can advance.

import { after, beforeEach } from 'node:test'
import { createAccount } from '#dev/catalogue/accounts/custom-account.js'
import { systemClock } from '#server/shared/clock.js'
import { startTestBackend } from '#test/support/backend.js'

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

  return { backend, catalogue, clock, addUser, countRows, advanceClock }
}
