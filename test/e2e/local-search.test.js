import assert from 'node:assert/strict'
import { test } from 'node:test'

import { EXAMPLE_RELEASES } from '#dev/catalogue/examples.js'
import { createIdRange } from '#test/support/app-fixture.js'
import { waitForAssertions, waitUntil } from '#test/support/wait-until.js'

import { createExampleAccount, startSession } from './flows/session.js'

const ADDED_RELEASE_COUNT = 200

/** Adds owned releases that all have the track Zanzibar, and a want with a note. */
function createSearchAccount () {
  const account = createExampleAccount()
  const ids = createIdRange(9_000_001, ADDED_RELEASE_COUNT)
  const tracklist = [{ position: 'A', title: 'Zanzibar', duration: '', type_: 'track' }]
  const createRelease = id => ({ id, artists: ['Studio Band'], title: `Take ${id}`, tracklist, imageCount: 0 })
  const createCopy = id => ({ ...account.collection[0], instanceId: id, releaseId: id, folderId: 1, fieldValues: [] })
  const addNote = want => want.releaseId === EXAMPLE_RELEASES.wanted.id ? { ...want, notes: 'Seen in Zanzibur' } : want
  return {
    ...account,
    releases: account.releases.concat(ids.map(createRelease)),
    collection: account.collection.concat(ids.map(createCopy)),
    wantlist: account.wantlist.map(addNote)
  }
}

const account = createSearchAccount()
const { user } = await startSession({ accounts: [account] })
await user.connectAccount()
await user.waitForCompleteCache()

const NO_MATCH_TITLE = 'No saved record matches'

// FlashList recycles its cells, so their order in the document is not their order on screen.
function waitForHeadings (expectedHeadings) {
  const readHeadings = () => user.page.getByRole('heading', { level: 2 }).evaluateAll(elements => elements
    .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
    .map(element => element.textContent))
  return waitForAssertions(async () => assert.deepEqual(await readHeadings(), expectedHeadings))
}

/** While `mode` is 'delay', queries of the line index are not sent to SQLite, and while it is 'fail' they fail. */
function setLookupMode (mode) {
  return user.page.evaluate(mode => {
    window.originalPostMessage ??= Worker.prototype.postMessage
    window.delayedCalls?.forEach(sendMessage => sendMessage())
    window.delayedCalls = []
    Worker.prototype.postMessage = function (message) {
      const sendMessage = changes => window.originalPostMessage.call(this, { ...message, ...changes })
      if (!mode || !String(message.methodArguments[0]).includes('FROM textLinesIndex(')) sendMessage()
      else if (mode === 'fail') sendMessage({ methodArguments: ['SELECT missingColumn'] })
      else window.delayedCalls.push(sendMessage)
    }
  }, mode)
}

test('each kind of further match has its heading and the line that matched', async () => {
  await user.openTab('Search')
  for (const [query, heading, line] of [
    ['okonkwo mono', 'Year, format, country or style', /Format: Vinyl, .*Mono/],
    ['the okonkwo', 'Written differently', 'Artist: Ada Okonkwo Quartet'],
    ['numbered 212', 'Your notes and fields', 'Notes: Numbered 212 of 1,500'],
    ['sextant', 'Tracks', 'Track: Sextant Blues'],
    ['dex lamont', 'Credits', 'Credit: Dexter Amory (as Dex Lamont) – Tenor Saxophone'],
    ['LN-4012-B RKM', 'Runouts', 'Runout: LN-4012-B RKM'],
    ['lamont sextant', 'Words found separately', /Credit: Dexter Amory.*Track: Sextant Blues/],
    ['okonwko', 'Close matches', 'Artist: Ada Okonkwo Quartet']
  ]) {
    await user.typeQuery(query)
    await waitForHeadings([heading])
    assert.match(await user.getRelease(line).innerText(), /^Blue Meridian[^]*VG\+[^]*\$\d/)
  }
})

test('exact matches precede the further ones', async () => {
  await user.typeQuery('dexter amory')
  await waitForHeadings(['In your collection', 'Credits'])
})

test('a long section is collapsed, and more of its matches are found on request', async () => {
  async function pressAtEnd (name) {
    await waitUntil(async () => {
      await user.scrollTo('result-list', 100_000)
      return user.getControl('button', name).isVisible()
    })
    await user.pressButton(name)
  }
  await user.typeQuery('zanzibar')
  await user.waitForText('50+')
  await pressAtEnd('Show 40 more')
  await pressAtEnd('Find more matches')
  await user.getControl('button', 'Find more matches').waitFor({ state: 'detached' })
  await user.scrollTo('result-list', 0)
  await user.waitForText(String(ADDED_RELEASE_COUNT))
})

test('a slow search shows neither the previous rows nor "no match"', async () => {
  await user.typeQuery('sextant')
  await user.getRelease('Track: Sextant Blues').waitFor()
  await setLookupMode('delay')
  await user.typeQuery('sextant1')
  await user.getControl('progressbar', 'Searching').waitFor()
  assert.equal(await user.getText(NO_MATCH_TITLE).count(), 0)
  await waitForAssertions(async () => assert.equal(await user.getElement('release').count(), 0))
  await setLookupMode(null)
  await user.waitForText(NO_MATCH_TITLE)
})

test('a failed search says so instead of "no match", and Retry answers it', async () => {
  await setLookupMode('fail')
  await user.typeQuery('sextant')
  await user.waitForText('Search didn’t finish')
  assert.equal(await user.getText(NO_MATCH_TITLE).count(), 0)
  await setLookupMode(null)
  await user.pressButton('Retry')
  await user.getRelease('Track: Sextant Blues').waitFor()
})

test('Collection counts the further matches beside exact ones, and shows them on request', async () => {
  await user.openTab('Collection')
  await user.typeQuery('dexter amory')
  await user.getControl('button', '1 more match').waitFor()
  await user.waitForReleases(texts => texts.length === 1)
  await user.pressButton('1 more match')
  await user.getRelease('Credit: Dexter Amory').waitFor()
  await user.waitForCount(`2 of ${account.collection.length}`)
})

test('Collection shows further matches when nothing matches exactly, within its folder', async () => {
  await user.typeQuery('gilda porch lihgt')
  await waitForHeadings(['Close matches'])
  await user.waitForReleases(texts => texts.length === 2 && texts.every(text => text.includes('Title: Porch Light')))
  await user.chooseOption(/^Folder:/, /^For Sale/)
  await user.waitForReleases(texts => texts.length === 1)
  await user.typeQuery('signed by gilda')
  await user.waitForText('No records match')
  await user.pressButton('Show all')
})

test('Wantlist finds a want by its note', async () => {
  await user.openTab('Wantlist')
  await user.typeQuery('seen in zanz')
  await waitForHeadings(['Your notes and fields'])
  await user.waitForReleases(texts => texts.length === 1 && /^Nordlys[^]*Seen in Zanzibur/.test(texts[0]))
})

test('an empty result offers the catalogue only online, and counts the records without details', async () => {
  await user.openTab('Search')
  await user.typeQuery('LN-4012-Q')
  await user.waitForText('Nothing saved on this phone fits “LN-4012-Q”.')
  await user.getControl('button', 'Search the catalogue').waitFor()
  await user.goOffline()
  await user.getControl('button', 'Search the catalogue').waitFor({ state: 'detached' })

  await user.pressButton('Settings')
  await user.pressButton('Clear cache')
  await user.pressButton('Clear cache', user.page.getByRole('dialog'))
  await user.waitForSheetToClose()
  await user.goBack()
  const releaseCount = new Set([...account.collection, ...account.wantlist].map(item => item.releaseId)).size
  await user.waitForText(new RegExp(`${releaseCount} records of yours are not fully searchable yet`))
})
