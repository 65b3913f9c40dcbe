// What the screens say when the mirror has answered and Discogs has not.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { EXAMPLE_RELEASES } from '#dev/catalogue/examples.js'

import { startSession } from './flows/session.js'

const { owned } = EXAMPLE_RELEASES
const { user, environment } = await startSession({ timezoneId: 'America/Los_Angeles' })
await environment.importMirror({ dumpDate: '2026-12-01' })
const QUEUE_REFUSAL = { status: 422, json: { code: 'limit_exceeded', message: 'The queue is full' } }
await user.page.route('**/prefetch', route => route.fulfill(QUEUE_REFUSAL))

test('First Sync and Settings tell "Ready for the shop" from the prices that are still missing', async () => {
  await user.signIn()
  await user.waitForText(/^Ready for the shop/)
  await user.pressButton('Browse collection')
  await user.pressButton('Settings')
  await user.getControl('heading', 'Ready for the shop').waitFor()
  await user.waitForText('as of 1 Dec 2026')
  for (const [name, expectedValue] of [['Release details', '100'], ['Prices', '0'], ['Have/want counts', '0']]) {
    assert.equal(await user.getControl('progressbar', name).getAttribute('aria-valuenow'), expectedValue, name)
  }
  await user.goBack()
})

test('offline, a mirror record has its tracks and the date of the dump, and says what it lacks', async () => {
  await user.goOffline()
  await user.restart()
  await user.openRelease(owned)
  await user.waitForText(owned.trackTitle)
  await user.waitForText(/^Details from Discogs’ monthly data of 1 Dec 2026/)
  assert.ok(await user.getText('Offline · cached on 1 Dec 2026').isVisible())
  assert.ok(await user.getText(/^Have and want counts/).isVisible())
})

test('the open release gains its counts when the signal returns, and the next sync saves the rest', async () => {
  await user.goOnline()
  await user.waitForText('1,840')
  await user.waitForText(/^Details cached on/)
  await user.goBack()
  await user.page.unroute('**/prefetch')
  await user.pressButton('Settings')
  await user.pressButton('Sync now')
  await user.waitForText('Ready for offline use')
  assert.equal(await user.getText('Have/want counts').count(), 0)
})
