import assert from 'node:assert/strict'
import { text as readStream } from 'node:stream/consumers'
import { beforeEach, test } from 'node:test'

import { createAccount } from '#dev/catalogue/accounts/custom-account.js'
import { EXAMPLE_RELEASES } from '#dev/catalogue/examples.js'
import { waitForAssertions } from '#test/support/wait-until.js'

import { BOX_SET, createReleaseAccount, UNMIRRORED_RELEASE_ID } from './flows/release-account.js'
import { pressReleaseAction } from './flows/release-actions.js'
import { startSession } from './flows/session.js'

const { compilation, duplicate, longTitle, owned, unlistedPressing, wantedPressing, withoutArt } = EXAMPLE_RELEASES
const { user, catalogue } = await startSession({ accounts: [createReleaseAccount()], hasMirror: true, hasInsets: true })
const { page } = user
const readText = async testId => (await user.getElement(testId).last().innerText()).replace(/\s+/g, ' ')
catalogue.addAccount(createAccount({ releases: [UNMIRRORED_RELEASE_ID] }))
await user.connectAccount()
await user.waitForCompleteCache()

function assertInViewport (locator) {
  return waitForAssertions(async () => {
    const viewport = await user.getElement('release-scroll').boundingBox()
    const { y, height } = await locator.boundingBox()
    assert.ok(y >= viewport.y && y + height <= viewport.y + viewport.height, `${locator} has y=${y}, height=${height}`)
  })
}

beforeEach(async () => {
  while (await user.getControl('button', 'Back').count() > 0) await user.goBack()
  await user.openTab('Search')
  await user.goOnline()
})

test('offline, the summary is visible without scrolling, below a whole and uncovered sleeve', async () => {
  await user.goOffline()
  for (const [release, expectedPattern] of [
    [owned, /^You own this Jazz · VG\+ \/ NM \$142\.50 suggested, VG\+$/],
    [longTitle, /^You own this .+ · NM \/ VG\+ \$\d/],
    [duplicate, /^You own 2 copies (?=.*For Sale · G\+ \/ Generic)(?=.*Rock · NM \/ NM).* \$\d/],
    [BOX_SET, /^You own this Jazz \$\d/],
    [wantedPressing, /^On your wantlist You own another pressing \$[\d.]+ lowest listed$/]
  ]) {
    await user.openTab(release === wantedPressing ? 'Wantlist' : 'Search')
    await user.openRelease(release)
    assert.match(await readText('release-summary'), expectedPattern)
    await assertInViewport(user.getElement('release-summary').last())
    const sleeve = await user.getElement('gallery').boundingBox()
    const back = await user.getControl('button', 'Back').boundingBox()
    const summary = await user.getElement('release-summary').last().boundingBox()
    assert.deepEqual([sleeve.width, sleeve.height], [390, 390])
    assert.ok(back.y + back.height <= sleeve.y && summary.y >= sleeve.y + sleeve.height, release.title)
    await user.goBack()
  }
})

test('offline, every grade has its value, credits have counts, and Share works', async () => {
  await user.goOffline()
  await user.openRelease(owned)
  const expectedValues = 'M $208.27 NM $186.35 VG+ $142.50 VG $98.65 G+ $54.81 G $32.88 F $21.92 P $10.96'
  assert.equal(await readText('suggestions'), expectedValues)
  await user.waitForText(/Your copy is VG\+\.$/)
  await user.getControl('button', /^Dexter Amory, [2-9], as Dex Lamont · tracks A1 to A3, B2$/).waitFor()
  await user.waitForText(/^Quayside Pressing\s·\s[1-9]\d*$/)
  const [download] = await Promise.all([page.waitForEvent('download'), pressReleaseAction(user, 'Share')])
  const expectedText = `${owned.artist} – ${owned.title}\nhttps://www.discogs.com/release/${owned.id}`
  assert.equal(await readStream(await download.createReadStream()), expectedText)
})

test('the price block links to the listings and the sales history', async () => {
  await page.evaluate(() => Object.assign(window, { openedUrls: [], open: url => window.openedUrls.push(url) }))
  await user.openRelease(owned)
  for (const name of [/^7 for sale on Discogs/, /^Sales history/]) await user.getControl('link', name).click()
  const expectedUrls = ['release', 'history'].map(path => `https://www.discogs.com/sell/${path}/${owned.id}`)
  assert.deepEqual(await page.evaluate(() => window.openedUrls), expectedUrls)
})

test('the main artist, a credited name and a track artist open the Artist screen, and "Various" does not', async () => {
  async function assertArtistOpens (name) {
    await user.getControl('heading', name).waitFor()
    await user.goBack()
  }
  await user.openRelease(owned)
  await user.pressButton(owned.artist)
  await assertArtistOpens(owned.artist)
  await user.pressButton(/^Wendell Pike/)
  await assertArtistOpens('Wendell Pike')
  await user.goBack()
  await user.openRelease(compilation)
  assert.equal(await user.getControl('button', 'Various').count(), 0)
  await user.pressButton(/Otis Merriweather & Pearl Odom/)
  await user.getControl('radio', 'Pearl Odom').click()
  await assertArtistOpens('Pearl Odom')
})

test('the artist of a release excludes another band of that name', async () => {
  await user.openRelease(withoutArt)
  await user.pressButton(withoutArt.artist)
  await user.getRelease(withoutArt.title).waitFor()
  assert.equal(await user.getRelease(BOX_SET.title).count(), 0)
})

test('with two copies, Edit copy asks which, and a copy\'s section removes that copy', async () => {
  await user.openRelease(duplicate)
  await user.chooseOption('Edit copy', /Signed by Gilda/)
  assert.equal(await user.getControl('textbox', 'Notes').inputValue(), 'Signed by Gilda')
  await user.pressButton('Cancel editing')
  await user.getControl('button', 'Remove from collection').first().click()
  await user.pressButton('Remove', user.getControl('dialog', 'Remove this copy?'))
  await user.getControl('heading', 'Your copy').waitFor()
  assert.match(await readText('release-summary'), /^You own this .+ · NM \/ NM/)
})

test('offline, a want shows its note and takes a target price, and More can keep it to add', async () => {
  await user.goOffline()
  await user.openTab('Wantlist')
  await user.openRelease(wantedPressing)
  await user.waitForText('Must have the obi')
  assert.ok(await user.getControl('button', 'Add to collection').isDisabled())
  await user.pressButton('Edit want')
  await user.getControl('textbox', 'Target price (USD)').fill('500')
  await user.pressButton('Save')
  for (const text of ['Target $500.00 met', '$500.00']) await user.waitForText(text)
  await pressReleaseAction(user, 'Keep to add')
  await user.waitForSheetToClose()
  await user.pressButton('More')
  await user.getControl('button', 'Edit in To add').waitFor()
  assert.ok(await user.getControl('button', 'Remove from wantlist').isDisabled())
  await user.pressButton('Close')
})

test('a box set merges its formats, unfolds on request, and returns to a list that is folded again', async () => {
  await user.openRelease(BOX_SET)
  assert.equal(await user.getText(/CD, Stereo$/).innerText(), '20×CD, Stereo')
  assert.equal(await user.getText(/^Player \d/).count(), 0)
  for (const [noun, title] of [['tracks', 'Tracklist'], ['credits', 'Credits']]) {
    await user.pressButton(`Show all 300 ${noun}`)
    await user.pressButton(`Show fewer ${noun}`)
    await assertInViewport(user.getControl('button', `Show all 300 ${noun}`))
    await assertInViewport(user.getControl('heading', title))
  }
  await user.pressButton('Instrument 1, 10 names')
  await user.getControl('button', 'Player 1, 1, tracks 1 to 90').waitFor()
})

test('a catalogue number after an Arabic label keeps its order, and a long URL stays inside the screen', async () => {
  const readLeftEdges = ({ firstChild }) => ['القاهرة', '31', '7405'].map(part => {
    const range = new Range()
    range.setStart(firstChild, firstChild.data.indexOf(part))
    range.setEnd(firstChild, firstChild.data.indexOf(part) + part.length)
    return range.getBoundingClientRect().left
  })
  async function assertNumberOrder (scope) {
    const leftEdges = await user.getText(/القاهرة.*31-7405/, scope).evaluate(readLeftEdges)
    assert.deepEqual(leftEdges, [...leftEdges].sort((first, second) => first - second))
  }
  await user.typeQuery(BOX_SET.title)
  await assertNumberOrder(user.getRelease(BOX_SET.title))
  await user.openRelease(BOX_SET)
  await assertNumberOrder(user.getElement('release-screen'))
  await user.pressButton('Barcodes, runouts and notes')
  const isInsideScreen = elements => elements.map(element => element.getBoundingClientRect().right < window.innerWidth)
  assert.deepEqual(await user.getText(/^https:\/\/example/).evaluateAll(isInsideScreen), [true, true])
})

test('a release in the notes is a link, with its title at no request, and shows "First released"', async () => {
  await user.openRelease(BOX_SET)
  catalogue.clearRequests()
  await user.pressButton('Barcodes, runouts and notes')
  await user.waitForText(new RegExp(`^Taken from ${unlistedPressing.title} and release ${UNMIRRORED_RELEASE_ID}\\.`))
  assert.deepEqual(catalogue.getRequests({ path: /^\/releases\// }), [])
  await user.getText(unlistedPressing.title, user.getElement('release-notes')).click()
  await user.waitForText('2016 · Europe · First released 1974')
  assert.match(await readText('release-summary'), /^You own another pressing Yours: 1974/)
  await user.goBack()
  await user.goOffline()
  await user.getControl('link', `release ${UNMIRRORED_RELEASE_ID}`).click()
  await user.waitForText('Details aren’t saved on this phone yet.')
  await user.goOnline()
  await user.waitForText('Not in your collection')
})

test('the viewer opens at the gallery\'s image, zooms with a pinch, and offline shows what is saved', async () => {
  const getImage = () => user.getElement('image-viewer').getByTestId('child-1').locator('img')
  const readImageWidth = async () => Math.round((await getImage().boundingBox()).width)
  await user.openRelease(owned)
  await user.pressButton('1 / 4, next image')
  await user.waitForText('2 / 4')
  await user.pressButton('Enlarge image 2 of 4')
  await user.getControl('img', 'Image 2 of 4').hover()
  assert.equal(await readImageWidth(), 390)

  const session = await page.context().newCDPSession(page)
  for (const distance of [40, 50, 60, 90, 120, 150]) {
    const touchPoints = [-distance, distance].map((offset, id) => ({ id, x: 195 + offset, y: 420 }))
    await session.send('Input.dispatchTouchEvent', { type: distance === 40 ? 'touchStart' : 'touchMove', touchPoints })
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
  await waitForAssertions(async () => assert.ok(await readImageWidth() > 600))
  await user.pressButton('Next image')
  await user.getControl('img', 'Image 3 of 4').waitFor()
  await user.pressButton('Close images')
  await user.goBack()

  await user.goOffline()
  await user.openRelease(longTitle)
  await user.pressButton(/^Enlarge image 1 /)
  await user.waitForText('Image not saved yet', user.getElement('image-viewer'))
  const readNaturalWidth = () => user.getElement('image-viewer').locator('img').evaluate(image => image.naturalWidth)
  await waitForAssertions(async () => assert.ok(await readNaturalWidth() > 0))
})
