import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { createAccount } from '#dev/catalogue/accounts/custom-account.js'
import { startEnvironment } from '#test/e2e/support/environment.js'
import { waitUntil } from '#test/support/wait-until.js'

const RELEASE_COUNT = 60
const releases = Array.from({ length: RELEASE_COUNT }, (_, index) => ({
  id: index + 1,
  title: `Title ${index + 1}`,
  artists: [`Artist ${index + 1}`]
}))
const account = createAccount({ releases, collection: releases.map(({ id }) => id) })
const environment = await startEnvironment({ accounts: [account] })
after(environment.stop)

async function openSyncedApp (t, options) {
  const app = await environment.openApp(options)
  t.after(app.close)
  await app.signIn(account)
  await app.page.getByRole('button', { name: 'Browse collection' }).click()
  return app
}

async function countJournaledFiles (page) {
  const journal = await page.evaluate(async () => (await fetch('/files/journal')).text())
  return new Set(journal.match(/\w+\.jpg/g)).size
}

test('covers that were never scrolled to show after going offline and restarting', async t => {
  const app = await openSyncedApp(t)
  const { page } = app
  await waitUntil(async () => await countJournaledFiles(page) === RELEASE_COUNT)
  await app.goOffline()
  await app.restart()
  await page.getByText('Title 1', { exact: true }).hover()

  const lastCover = page.getByRole('button', { name: /Title 60/ }).locator('img')
  await waitUntil(() => page.mouse.wheel(0, 5000).then(() => lastCover.isVisible()))
  await waitUntil(() => lastCover.evaluate(image => image.naturalWidth > 0))
  assert.equal(environment.catalogue.getRequests({ kind: 'image' }).length, RELEASE_COUNT)
  assert.deepEqual(app.errors, [])
})

test('a second tab explains why it cannot start, and starts with the same data when the first one closes', async t => {
  const { page } = await openSyncedApp(t, { settings: { isMetered: true } })
  const secondPage = await page.context().newPage()
  await secondPage.goto(page.url())
  await secondPage.getByText('Sleevecase is open in another tab').waitFor()
  environment.catalogue.clearRequests()
  await page.close()
  await secondPage.getByText('Title 1', { exact: true }).waitFor()
  assert.equal(await secondPage.getByText('another tab').count(), 0)
  assert.deepEqual(environment.catalogue.getRequests({ path: '/folders/0/releases' }), [])
})
