// Sets up one environment and one open app for the tests of a file, which run in order as a user's session.

import assert from 'node:assert/strict'
import { after, afterEach, beforeEach } from 'node:test'

import { createMainAccount } from '#dev/catalogue/accounts/main-account.js'
import { EXAMPLE_RELEASES } from '#dev/catalogue/examples.js'

import { startEnvironment } from '../support/environment.js'
import { createUser } from './user.js'

// A session is too short for V8's optimizing compilers and parallel garbage collection to repay their CPU time.
const CHROMIUM_FLAGS = [
  '--js-flags=--no-maglev --no-turbofan --liftoff-only --single-threaded-gc --min-semi-space-size=32'
]

const getArtistName = ({ artists: [artist] }) => artist.name ?? artist

/**
 * The main demo account, cut down to its named examples and the given number of further items, so that its prefetch is
 * short. It keeps the releases of those artists only, so that the mirror's import is short.
 */
export function createExampleAccount ({ extraItemCount = 0, extraWantCount = 0 } = {}) {
  const account = createMainAccount()
  const exampleIds = Object.values(EXAMPLE_RELEASES).map(release => release.id)
  const trimList = (items, count) => items.filter((item, index) => index < count || exampleIds.includes(item.releaseId))
  const collection = trimList(account.collection, extraItemCount)
  const wantlist = trimList(account.wantlist, extraWantCount)
  const releaseIds = new Set([...collection, ...wantlist].map(item => item.releaseId).concat(exampleIds))
  const artistNames = new Set(account.releases.filter(release => releaseIds.has(release.id)).map(getArtistName))
  const releases = account.releases.filter(release => artistNames.has(getArtistName(release)))
  return { ...account, collection, wantlist, releases }
}

/** A failed test leaves the app on an unknown screen, where each later test would wait for its timeout. */
function failRemainingTestsAfterFailure () {
  let failedTestName
  beforeEach(() => {
    if (failedTestName) throw new Error(`Not run, because this test of the session failed: ${failedTestName}`)
  })
  afterEach(testContext => {
    if (!testContext.passed) failedTestName ??= testContext.name
  })
}

export async function startSession ({ accounts = [createExampleAccount()], clock, hasMirror, ...appOptions } = {}) {
  const environment = await startEnvironment({ accounts, clock, hasMirror, requestsPerMinute: 60_000 })
  after(() => environment.stop())
  const app = await environment.openApp({ reducedMotion: 'reduce', chromiumFlags: CHROMIUM_FLAGS, ...appOptions })
  const user = createUser(app)
  failRemainingTestsAfterFailure()
  afterEach(() => assert.deepEqual(user.errors.splice(0), []))
  const { catalogue } = environment
  const { username } = accounts[0]
  return { environment, catalogue, user, username, getRemoteAccount: () => catalogue.getAccount(username) }
}
