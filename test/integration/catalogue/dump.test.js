// The fake catalogue's dump, read by the real importer.

import assert from 'node:assert/strict'
import { after, test } from 'node:test'

import { createAccount } from '#dev/catalogue/accounts/custom-account.js'
import { createGeneratedAccount } from '#dev/catalogue/accounts/generated-account.js'
import { createMainAccount } from '#dev/catalogue/accounts/main-account.js'
import { createStore } from '#dev/catalogue/store.js'
import { prepareDemoMirror } from '#dev/demo-mirror.js'
import { startTestBackend } from '#test/support/backend.js'
import { compareWithMirror } from '#test/support/mirror-comparison.js'

const MARKUP_TEXT = 'A & <b>"B\'s"</b>\r\n\t]]> &amp; 雨'
const MARKUP_RELEASE = {
  id: 7,
  title: MARKUP_TEXT,
  notes: MARKUP_TEXT,
  labels: [{ name: MARKUP_TEXT, catno: MARKUP_TEXT }],
  identifiers: [{ type: 'Other', value: MARKUP_TEXT, description: MARKUP_TEXT }]
}

const customAccount = createAccount({ collection: [7, 8, 9], releases: [MARKUP_RELEASE] })
const generatedAccount = createGeneratedAccount({ itemCount: 50 })
const mainAccount = createMainAccount()
const accounts = [customAccount, generatedAccount, mainAccount]
const backend = await startTestBackend({ catalogueOptions: { accounts }, hasMirror: true })
after(backend.stop)
const { sendRequest } = await backend.signIn()

function findMissingIds (account) {
  return compareWithMirror({ sendRequest, account, releaseIds: createStore({ accounts: [account] }).getReleaseIds() })
}

test('every release of a custom and of a generated account maps from the dump as from the API', async () => {
  for (const account of [customAccount, generatedAccount]) assert.deepEqual(await findMissingIds(account), [])
})

test("the main account's releases map from the dump as from the API, apart from the new ones", async () => {
  const newIds = mainAccount.releases.filter(release => release.isNewerThanDump).map(release => release.id)
  assert.deepEqual(await findMissingIds(mainAccount), newIds)
  assert.equal(newIds.filter(id => mainAccount.collection.some(item => item.releaseId === id)).length, 6)
})

test('a later dump has its date and a valid checksum, and lacks a removed release', async () => {
  backend.catalogue.website.removeRelease({ releaseId: 9 })
  const { dumpDate, isChecksumVerified, skippedCount } = await backend.importMirror({ dumpDate: '2026-02-01' })
  assert.deepEqual([dumpDate, isChecksumVerified, skippedCount], ['2026-02-01', true, 0])
  assert.deepEqual(await findMissingIds(customAccount), [9])
})

test('prepareDemoMirror keeps only a completed mirror of the same data', async t => {
  const demoBackend = await startTestBackend({ catalogueOptions: { accounts: [customAccount, generatedAccount] } })
  t.after(demoBackend.stop)
  const session = await demoBackend.signIn()
  const prepareMirror = account => prepareDemoMirror({ ...demoBackend, accounts: [account] })
  async function readTitles () {
    const releaseIds = [7, generatedAccount.collection[0].releaseId]
    const { body } = await session.sendRequest('POST', '/releases/lookup', { body: { releaseIds } })
    return body.items.map(release => release.title)
  }

  await prepareMirror(customAccount)
  assert.deepEqual(await readTitles(), [MARKUP_TEXT])
  const completeMirror = await prepareMirror(customAccount)
  await completeMirror()
  assert.equal(await prepareMirror(customAccount), null)
  assert.equal((await readTitles()).length, 2)

  demoBackend.catalogue.website.updateRelease({ releaseId: 7, title: 'Edited' })
  await prepareMirror(createAccount({ releases: [{ id: 7, title: 'Edited' }] }))
  assert.deepEqual(await readTitles(), ['Edited'])
})

test('prepareDemoMirror refuses to replace a mirror that another command imported', async () => {
  await assert.rejects(prepareDemoMirror({ ...backend, accounts }), /not demo data/)
  assert.equal((await sendRequest('GET', '/health')).body.mirrorDate, '2026-02-01')
})
