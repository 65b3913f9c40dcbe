import assert from 'node:assert/strict'
import { test } from 'node:test'

import { EXAMPLE_RELEASES } from '#dev/catalogue/examples.js'

import { createExampleAccount, startSession } from './flows/session.js'

const account = createExampleAccount({ extraItemCount: 50 })
const itemCount = account.collection.length
const ownedReleases = account.collection.map(item => account.releases.find(release => release.id === item.releaseId))
const jazzCount = ownedReleases.filter(release => release.genres.includes('Jazz')).length
const { user, catalogue, username } = await startSession({ accounts: [account], reducedMotion: 'no-preference' })
await user.connectAccount()

test('Back and a return to the tab restore the scroll position', async () => {
  await user.waitForReleases(texts => texts.length > 4)
  await user.scrollTo('release-list', 1500)
  await user.openReleaseAt({ x: 100, y: 400 })
  await user.goBack()
  assert.equal(await user.readScrollOffset('release-list'), 1500)
  await user.openTab('Wantlist')
  await user.openTab('Collection')
  assert.equal(await user.readScrollOffset('release-list'), 1500)
})

test('a swipe from the left edge closes a stacked screen', async () => {
  await user.pressButton('Settings')
  await user.dragHorizontally(user.getControl('heading', 'Account'), { fromX: 6, toX: 320 })
  await user.page.getByTestId('settings-screen').waitFor({ state: 'detached' })
  assert.ok(await user.getControl('heading', 'Collection').isVisible())
})

test('filters show counts and combine with each other and with the search', async () => {
  await user.pressButton('Show as list')
  await user.pressButton('Filter')
  await user.getControl('checkbox', `Jazz ${jazzCount}`).click()
  await user.pressButton(`Show ${jazzCount} records`)
  await user.waitForCount(`${jazzCount} of ${itemCount}`)
  await user.pressButton(/^Filter/)
  await user.getControl('checkbox', /^2010s/).click()
  await user.pressButton(/^Show \d+ record/)
  await user.waitForReleases(texts => texts.length > 0 && texts.every(text => /^201\d · /m.test(text)))
  await user.typeQuery(EXAMPLE_RELEASES.coloured.title)
  await user.pressButton('Show all')
  await user.waitForCount(itemCount)
  assert.equal(await user.getControl('button', /^Remove filter/).count(), 0)
})

test('a genre or label on Release Detail opens the collection filtered to it', async () => {
  await user.openRelease(EXAMPLE_RELEASES.owned)
  for (const name of ['Jazz', 'Modal', 'Lantern']) {
    await user.pressButton(new RegExp(`^${name}`))
    await user.getControl('button', new RegExp(`^Remove filter .*${name}`)).waitFor()
    assert.match(await user.getElement('screen-subtitle').innerText(), new RegExp(`^[1-9]\\d* of ${itemCount}$`))
    await user.goBack()
  }
  await user.goBack()
})

test('"Pick a record" shows every record of the view before it repeats one', async () => {
  await user.typeQuery('light')
  await user.waitForCount(`\\d of ${itemCount}`)
  const matchCount = parseInt(await user.getElement('screen-subtitle').innerText())
  const releaseTexts = await user.waitForReleases(texts => texts.length === matchCount)
  const expectedTitles = new Set(releaseTexts.map(text => text.split('\n')[0]))
  assert.ok(expectedTitles.size > 2)
  const pickedTitles = new Set()
  await user.pressButton('Collection menu')
  await user.pressButton('Pick a record')
  for (let pickIndex = 0; pickIndex < expectedTitles.size; pickIndex++) {
    pickedTitles.add((await user.getElement('picked-release').innerText()).split('\n')[0])
    await user.pressButton('Pick another')
  }
  assert.deepEqual(pickedTitles, expectedTitles)
  await user.pressButton('Open')
  await user.goBack()
})

test('layout, sort and folder survive a restart', async () => {
  await user.sortBy('Title', 'Descending')
  await user.chooseOption(/^Folder:/, /^Jazz/)
  await user.restart()
  await user.getControl('button', 'Folder: Jazz').waitFor()
  assert.ok(await user.getControl('button', 'Sort: Title, descending').isVisible())
  assert.ok(await user.getControl('button', 'Show as grid').isVisible())
})

test('Retry after a failed refresh finds an edit that changes no count', async () => {
  const ownedCopy = account.collection.find(item => item.releaseId === EXAMPLE_RELEASES.owned.id)
  const { instanceId, rating: previousRating } = ownedCopy
  const rating = previousRating === 1 ? 2 : 1
  catalogue.website.editCopy({ username, instanceId, rating })
  const fault = catalogue.addFault({ type: 'html', path: '/collection/fields' })
  await user.pressButton('Settings')
  await user.pressButton('Sync now')
  await user.waitForText(/^The last sync didn’t finish/)
  fault.remove()
  await user.goBack()
  await user.pressButton(/^Sync didn’t finish/)
  await user.openTab('Search')
  await user.openRelease(EXAMPLE_RELEASES.owned)
  assert.equal(await user.getText(`${rating} of 5`).innerText(), `${rating} of 5`)
})
