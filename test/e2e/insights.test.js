import assert from 'node:assert/strict'
import { test } from 'node:test'

import { DAY_MS } from '@sleevecase/common/cache-ages.js'

import { EXAMPLE_RELEASES } from '#dev/catalogue/examples.js'
import { waitUntil } from '#test/support/wait-until.js'

import { startSession } from './flows/session.js'

const { owned, wanted } = EXAMPLE_RELEASES
let clockOffsetMs = 0
const clock = { now: () => Date.now() + clockOffsetMs, setTimeout, clearTimeout }
const { user, catalogue, getRemoteAccount } = await startSession({ clock })
const itemCount = getRemoteAccount().collection.length
await user.connectAccount()
await user.waitForCompleteCache()

test('a bar, a legend row and a donut segment each open the collection with that many records', async () => {
  await user.openTab('Insights')
  for (const namePattern of [/^Rare: (\d+) records/, /^(\d+) 70s records/, /^Jazz: (\d+) records/]) {
    const segment = user.getControl('button', namePattern)
    const [, expectedCount] = namePattern.exec(await segment.getAttribute('aria-label'))
    await segment.click()
    assert.equal(await user.getElement('screen-subtitle').innerText(), `${expectedCount} of ${itemCount}`)
    await user.goBack()
  }
  await user.getElement('donut').click({ position: { x: 100, y: 20 } })
  await user.getControl('button', 'Remove filter Rock').waitFor()
  await user.goBack()
})

test('the most valuable release opens Release Detail', async () => {
  assert.equal(await user.getElement('release').count(), 10)
  await user.getRelease(owned.title).click()
  await user.getControl('heading', owned.title).waitFor()
  await user.goBack()
})

test('two days later, Insights draws the value history and the wantlist marks a dropped price', async () => {
  catalogue.website.updateRelease({ releaseId: wanted.id, lowestPrice: 25 })
  catalogue.website.updateRelease({ releaseId: owned.id, suggestedPrice: 900 })
  clockOffsetMs = 2 * DAY_MS
  await user.page.clock.setSystemTime(clock.now())
  await user.restart()
  await user.openTab('Wantlist')
  // A sync collects refreshed prices without waiting for the next poll.
  await waitUntil(() => user.syncNow().then(() => user.getRelease('down $6.00').isVisible()))
  assert.match(await user.getRelease('down $6.00').innerText(), /^Nordlys[^]*\$25\.00/)
  await user.openTab('Insights')
  await user.waitForText(/^Up \$[\d,]+ since/)
  assert.ok(await user.getControl('img', /^Median value from/).isVisible())
})

test('"Clear cache" removes details, prices and covers after a confirmation, and keeps the lists', async () => {
  await user.goOffline()
  await user.pressButton('Settings')
  await user.pressButton('Clear cache')
  await user.pressButton('Clear cache', user.getControl('dialog', 'Clear the cache?'))
  await user.waitForText('Cache cleared')
  const emptyBar = user.page.locator('[aria-valuenow="0"]')
  for (const name of ['Release details', 'Prices', 'Covers']) {
    await user.getControl('progressbar', name).and(emptyBar).waitFor()
  }
  await user.goBack()
  assert.ok(await user.getText(`priced 0 of ${itemCount}`).isVisible())
})
