import assert from 'node:assert/strict'
import { test } from 'node:test'

import { EXAMPLE_RELEASES } from '#dev/catalogue/examples.js'
import { waitForAssertions, waitUntil } from '#test/support/wait-until.js'

import { startSession } from './flows/session.js'

const { owned, ownedPressing, punctuation, unlisted, unlistedPressing, upcE, wanted } = EXAMPLE_RELEASES
const { user, catalogue } = await startSession()
const getSearchRequests = () => catalogue.getRequests({ path: '/database/search' })
await user.connectAccount()
await user.waitForCompleteCache()

test('local search lists owned and wanted matches in their own sections', async () => {
  await user.openTab('Search')
  await user.typeQuery(ownedPressing.title)
  await user.waitForReleases(texts => texts.length === 2)
  const headings = user.page.getByRole('heading', { level: 2 })
  const expectedHeadings = ['In your collection', 'On your wantlist']
  await waitForAssertions(async () => assert.deepEqual((await headings.allTextContents()).sort(), expectedHeadings))
})

test('a result row shows the country, folder, grades and price, or the note of a want, without a request', async () => {
  catalogue.clearRequests()
  await user.typeQuery(owned.title)
  const ownedPattern = /· US\b[^]*In collection\s+Jazz · VG\+ \/ NM\s+\$142\.50\s+suggested, VG\+$/
  assert.match(await user.getRelease(owned.title).innerText(), ownedPattern)
  await user.typeQuery(wanted.title)
  const wantedPattern = /· Norway\b[^]*Wanted\s+“Clear vinyl only, with the print”\s+\$31\.00\s+lowest as of/
  assert.match(await user.getRelease(wanted.title).innerText(), wantedPattern)
  assert.deepEqual(catalogue.getRequests({ path: /^\/(marketplace|releases|database)/ }), [])
})

test('local search finds a track title and a runout, and shows the line that matched', async () => {
  await user.typeQuery(owned.trackTitle)
  assert.match(await user.getRelease(`Track: ${owned.trackTitle}`).innerText(), /^Blue Meridian/)
  await user.typeQuery(owned.runout.toLowerCase())
  assert.match(await user.getRelease(new RegExp(`Runout: .*${owned.runout}`)).innerText(), /^Blue Meridian/)
})

test('a catalogue query with punctuation arrives intact, and its results survive opening a release', async () => {
  const query = "rock & roll's 100%"
  await user.searchCatalogue(query)
  await user.getRelease(punctuation.title).click()
  await user.waitForText('Lowest listed')
  await user.goBack()
  assert.ok(await user.getRelease(punctuation.title).isVisible())
  assert.equal(await user.page.getByRole('searchbox').inputValue(), query)
  assert.equal(getSearchRequests().filter(request => request.query.q === query).length, 1)
})

test('scrolling the catalogue results loads the next page', async () => {
  await user.typeQuery('the')
  await user.waitForReleases(texts => texts.length > 3)
  const request = await waitUntil(async () => {
    await user.scrollTo('result-list', 100_000)
    return getSearchRequests().find(({ query }) => Number(query.page) === 2)
  })
  assert.equal(request.query.q, 'the')
})

test('catalogue search has error, no-result and offline states', async () => {
  catalogue.addFault({ type: 'serverError', query: { q: 'qqqzzz' }, count: 1 })
  await user.typeQuery('qqqzzz')
  await user.waitForText('Search didn’t finish')
  await user.pressButton('Retry')
  await user.waitForText('No releases found')
  await user.goOffline()
  await user.pressButton('Search my collection')
  await waitForAssertions(async () => assert.ok(await user.getControl('radio', 'My collection').isChecked()))
})

test('offline, a scanned UPC-E code finds its saved release with the copy and a price', async () => {
  await user.pressButton('Scan a barcode')
  await user.scanBarcode(upcE.barcode)
  await user.waitForCount('0 425261 4 · offline')
  assert.match(await user.getRelease(upcE.title).innerText(), /In collection\s+.+ · NM \/ VG\+[^]*lowest as of/)
})

test('an unsaved barcode is kept offline, and online finds another owned pressing in at most 2 searches', async () => {
  await user.pressButton('Scan next')
  await user.scanBarcode(unlistedPressing.barcode)
  await user.waitForText('No saved barcode matches')
  await user.waitForText('Other pressings of your albums need a signal.')
  await user.pressButton('Scan next')
  catalogue.clearRequests()
  await user.goOnline()
  await user.pressButton('To add 1')
  await user.waitForText('You own another pressing')
  assert.ok(getSearchRequests().length <= 2)
  await user.goBack()
})

test('a blank barcode or a wrong check digit gets a message that says so, and the text is kept', async () => {
  await user.pressButton('Type a barcode')
  await user.typeBarcode(' ')
  await user.waitForText(/^Type the digits/)
  await user.typeBarcode('012345678904')
  await user.waitForText(/check digit/)
  assert.equal(await user.getControl('textbox', 'Barcode').inputValue(), '012345678904')
  await user.pressButton('Use as typed')
  await user.waitForText('No release found for this number')
  await user.pressButton('Type a barcode')
})

test('a barcode of an unlisted release shows its lowest price, and an unknown one offers a search', async () => {
  await user.typeBarcode(unlisted.barcode)
  assert.match(await user.getRelease('lowest as of').innerText(), /^Tangerine Motorway[^]*\$\d/)
  await user.pressButton('Scan next')
  await user.scanBarcode('000000000017')
  await user.waitForText('No release found for this barcode')
  await user.pressButton('Search by title')
  await waitForAssertions(async () => assert.ok(await user.getControl('radio', 'Catalogue').isChecked()))
})

test('offline, the barcode of an unlisted release that was opened before is reported as found', async () => {
  await user.searchCatalogue(unlisted.title)
  await user.getRelease(unlisted.title).click()
  await user.waitForText(/^Details cached on/)
  await user.goBack()
  await user.goOffline()
  await user.restart()
  await user.pressButton('Scan a barcode')
  await user.scanBarcode(unlisted.barcode)
  await user.waitForText(/^Discogs was not checked/)
  await waitForAssertions(async () => assert.ok(await user.getControl('heading', 'Found on Discogs').isVisible()))
})
