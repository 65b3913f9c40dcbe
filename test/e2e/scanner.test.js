// The Scanner with a mirror. search.test.js covers it without one.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { EXAMPLE_RELEASES } from '#dev/catalogue/examples.js'
import { waitForAssertions } from '#test/support/wait-until.js'

import { startSession } from './flows/session.js'

const {
  coloured, owned, printedUpcE, sharedReissue, unlisted, unlistedPressing, wantedAlbumReissue, withoutCheckDigit
} = EXAMPLE_RELEASES
const MISSED_BARCODES = ['6566052143200', '96385074']
const PRICE_MATCHER = { path: '/marketplace/stats' }
const SEARCH_MATCHER = { path: '/database/search' }
const { user, catalogue } = await startSession({ hasMirror: true })
const waitForHeading = name => user.getControl('heading', name).waitFor()
const readAlbum = () => user.getElement('scanned-album').innerText()
await user.connectAccount()
await user.waitForCompleteCache()

async function scanNext (barcode) {
  await user.pressButton('Scan next')
  await user.scanBarcode(barcode)
}

async function typeNext (text) {
  await user.pressButton('Type a barcode')
  await user.typeBarcode(text)
}

test('offline, a reissue is named, and the owned and wanted pressings are shown', async () => {
  await user.goOffline()
  await user.restart()
  await user.pressButton('Scan a barcode')
  await user.getControl('button', 'Search by title').waitFor()
  await user.scanBarcode(unlistedPressing.barcode)
  await waitForHeading('You own another pressing')
  assert.match(await readAlbum(), /^Late Harvest[^]*IN YOUR HAND\s+2016 · Europe\n2×Vinyl/)
  const [ownedText, wantedText] = await user.waitForReleases(texts => texts.length === 2)
  assert.match(ownedText, /^1974 · UK[^]*Rock · [^]*\$\d/)
  assert.match(wantedText, /^1975 · Japan[^]*“Must have the obi”/)
  await user.getControl('button', 'Search by title').waitFor()
  await user.getControl('button', /^All \d+ pressings/).waitFor()
})

test('offline, pressings that share a barcode are listed, and none is named as the one in hand', async () => {
  await scanNext(sharedReissue.barcode)
  assert.match(await readAlbum(), /IN YOUR HAND\s+One of the 3 pressings with this barcode$/)
  await waitForAssertions(async () => assert.equal(await user.getElement('stored-pressing').count(), 3))
  await scanNext(wantedAlbumReissue.barcode)
  await waitForHeading('You want another pressing')
  await scanNext(coloured.barcode)
  await user.waitForText(/^2 releases share this barcode/)
  assert.match(await user.getRelease(coloured.title).innerText(), /In collection/)
})

test('offline, an EAN that extends an owned UPC is a miss that says what was checked', async () => {
  await scanNext(MISSED_BARCODES[0])
  await waitForHeading('No saved barcode matches')
  await user.waitForText(/^Other pressings of your albums were checked, as listed on \d+ \w+ \d{4}\.$/)
  await scanNext(MISSED_BARCODES[1])
  await user.waitForCount('9638 5074 · offline')
})

test('the form answers a partial barcode and a catalogue number, offline and online', async () => {
  for (const [text, { title }] of [['0 7464-45400-2', withoutCheckDigit], ['ln4012', owned]]) {
    await typeNext(text)
    await waitForHeading('You own this')
    await user.getRelease(title).waitFor()
  }
  await typeNext('slow171')
  await waitForHeading('No saved number matches')
  catalogue.clearRequests()
  await user.goOnline()
  await user.getRelease(unlisted.title).waitFor()
  // The misses of the previous test are looked up in the background meanwhile.
  const isEarlierMiss = ({ query }) => MISSED_BARCODES.some(barcode => query.barcode?.endsWith(barcode))
  const requests = catalogue.getRequests(SEARCH_MATCHER).filter(request => !isEarlierMiss(request))
  assert.deepEqual(requests.map(({ query }) => query.catno), ['slow171'])
})

test('the headline says that Discogs is being asked', async () => {
  const hold = catalogue.holdReply(SEARCH_MATCHER)
  await scanNext('4006381333931')
  await waitForHeading('Checking Discogs…')
  await hold.received
  hold.release()
  await waitForHeading('No release found for this barcode')
  await scanNext(printedUpcE.barcode)
  assert.match(await user.getRelease('lowest as of').innerText(), /^Pocket Change/)
})

test('pressings that share a barcode show their country, and a price on request or on Retry', async () => {
  const countPrices = texts => texts.filter(text => text.includes('lowest as of')).length
  catalogue.clearRequests()
  await scanNext(sharedReissue.barcode)
  await user.getRelease('lowest as of').waitFor()
  await user.scrollTo('scan-result', 100_000)
  await user.getRelease(/· Europe/).waitFor()
  assert.equal(catalogue.getRequests(PRICE_MATCHER).length, 1)

  catalogue.addFault({ type: 'serverError', ...PRICE_MATCHER, count: 1 })
  await user.getControl('button', 'Show price').first().click()
  await user.waitForText('price not loaded')
  await user.pressButton('Retry')
  await user.waitForReleases(texts => countPrices(texts) === 2)
  assert.equal(catalogue.getRequests(PRICE_MATCHER).length, 3)
})
