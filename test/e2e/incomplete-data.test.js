// What the screens say while lists or prices are missing.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createAccount } from '#dev/catalogue/accounts/custom-account.js'

import { startSession } from './flows/session.js'

const account = createAccount({ collection: [1, 2, 3], wantlist: [4] })
const { user, catalogue } = await startSession({ accounts: [account] })
const wantlistFault = catalogue.addFault({ type: 'html', path: '/wants' })
catalogue.website.removeRelease({ releaseId: 3 })

test('after "Browse anyway", a wantlist that failed is "Not synced yet"', async () => {
  await user.signIn(account)
  await user.pressButton('Browse anyway')
  await user.openTab('Wantlist')
  await user.waitForText('Not synced yet')
  assert.equal(await user.getText('Nothing on your wantlist yet').count(), 0)
})

test('a search without a match says that the first sync is unfinished', async () => {
  await user.openTab('Search')
  await user.typeQuery('zzzz')
  await user.waitForText(/Your first sync isn’t finished/)
})

test('sorting by value before prices arrive says "price not loaded"', async () => {
  await user.openTab('Collection')
  await user.sortBy('Value')
  const texts = await user.waitForReleases(texts => texts.every(text => text.endsWith('price not loaded')))
  assert.equal(texts.length, 3)
})

test('Settings promises no background work while nothing is queued', async () => {
  await user.pressButton('Settings')
  await user.waitForText('Not fully saved yet')
  assert.equal(await user.getText(/keep being fetched/).count(), 0)
})

test('a release that Discogs does not find is counted, and progress ends without "Ready"', async () => {
  wantlistFault.remove()
  await user.pressButton('Sync now')
  await user.waitForText('Saved, except 1 record')
  await user.waitForText(/^1 record could not be loaded/)
  assert.equal(await user.getText('3 of 4').count(), 2)
  assert.equal(await user.getText('Ready for offline use').count(), 0)
})
