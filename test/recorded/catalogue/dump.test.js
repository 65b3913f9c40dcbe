import assert from 'node:assert/strict'
import { test } from 'node:test'

import { loadRecordedAccount } from '#dev/catalogue/accounts/recorded-account.js'
import { startTestBackend } from '#test/support/backend.js'
import { compareWithMirror } from '#test/support/mirror-comparison.js'

test("every release of the recorded account maps from the fake catalogue's dump as from its API", async t => {
  const account = await loadRecordedAccount({ directory: process.env.RECORDED_RESPONSES_DIRECTORY })
  const backend = await startTestBackend({ catalogueOptions: { accounts: [account] }, hasMirror: true })
  t.after(backend.stop)
  const { sendRequest } = await backend.signIn()
  const releaseIds = new Set(account.releases.map(release => release.id))
  assert.deepEqual(await compareWithMirror({ sendRequest, account, releaseIds }), [])
})
