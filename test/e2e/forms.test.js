// Actions on a selection, folders, and the forms of a copy, checked against the fake catalogue.

import assert from 'node:assert/strict'
import { beforeEach, test } from 'node:test'

import { CUSTOM_FIELDS, DEFAULT_FIELDS } from '#dev/catalogue/accounts/copy-fields.js'
import { createAccount } from '#dev/catalogue/accounts/custom-account.js'
import { waitForAssertions } from '#test/support/wait-until.js'

import { chooseGrades, getGradeChip, startTapCounter, submitNewFolder } from './flows/forms.js'
import { pressReleaseAction } from './flows/release-actions.js'
import { startSession } from './flows/session.js'

const NEAR_MINT = 'Near Mint (NM or M-)'
const VERY_GOOD = 'Very Good (VG)'
const MOVED_COUNT = 30
const MAX_TAP_COUNT = 45
// These copies already have the media grade that the selection receives.
const NEAR_MINT_COUNT = 8
// With these, moving the whole collection takes over a minute.
const EXTRA_COPY_COUNT = 22
const TWO_LINE_PRICE = '12.50\nplus postage'

// The years give the list this order, so each release is rendered when its predecessor is tapped.
const releases = Array.from({ length: 34 }, (_, index) =>
  ({ id: 101 + index, title: `Volume ${101 + index}`, artists: ['Ada Okonkwo'], year: 1960 + index }))
const lastRelease = releases.at(-1)
const extraRelease = { id: 150, title: 'Extra', artists: ['Zara Lind'] }

function createCopy ({ id: releaseId }, index) {
  if (releaseId === lastRelease.id) return { releaseId, fieldValues: [{ fieldId: 4, value: TWO_LINE_PRICE }] }
  const mediaCondition = index < NEAR_MINT_COUNT ? NEAR_MINT : 'Good (G)'
  return { releaseId, fieldValues: [{ fieldId: 1, value: mediaCondition }, { fieldId: 3, value: `Lot ${releaseId}` }] }
}

const account = createAccount({
  releases: [...releases, extraRelease],
  fields: [...DEFAULT_FIELDS, ...CUSTOM_FIELDS],
  folders: [{ id: 10, name: 'Jazz' }],
  collection: [...releases.map(createCopy), ...Array(EXTRA_COPY_COUNT).fill(extraRelease.id)],
  wantlist: [{ releaseId: 201, notes: 'Mono only', rating: 2 }, { releaseId: 202, rating: 5 }, { releaseId: 203 }]
})
const { user, catalogue, username, getRemoteAccount } = await startSession({ accounts: [account] })
const { page } = user
const listFolderNames = () => getRemoteAccount().folders.filter(({ id }) => id > 1).map(({ name }) => name)
const countListRequests = () => catalogue.getRequests({ path: /\/(collection\/(?!value)|wants)/ }).length
const assertDisabled = async name => assert.ok(await user.getControl('button', name).isDisabled(), `${name} is enabled`)

/** Returns the folder's name and the field values of each copy of `release`. */
function readRemoteCopies (release) {
  const { collection, folders } = getRemoteAccount()
  const getFolderName = folderId => folders.find(({ id }) => id === folderId)?.name ?? 'Uncategorized'
  return collection
    .filter(item => item.releaseId === release.id)
    .map(item => [getFolderName(item.folderId), ...item.fieldValues.map(({ value }) => value)])
}

await user.connectAccount({ username })
await user.waitForCompleteCache()
beforeEach(() => catalogue.clearRequests())

test('30 records move to a new folder and are graded in at most 45 taps', async testContext => {
  const readTapCount = await startTapCounter(user)
  await user.startSelection(user.getRelease(releases[0].title))
  for (const { title } of releases.slice(1, MOVED_COUNT)) await user.getRelease(title).click()
  await user.pressButton('Edit')
  await user.waitForText(/^Differs: G\s\(22\) · NM\s\(8\)$/)
  await chooseGrades(user, { media: NEAR_MINT, sleeve: VERY_GOOD })
  await user.pressButton('Folder: Uncategorized')
  await submitNewFolder(user, '  Fair   finds ')
  await user.waitForText('This takes about 2 min with Sleevecase open.')
  await user.pressButton('Save 30 records')

  const expectedCopies = releases.slice(0, -1).map(({ id }, index) => [
    index < MOVED_COUNT ? ['Fair finds', NEAR_MINT, VERY_GOOD, `Lot ${id}`] : ['Uncategorized', 'Good (G)', `Lot ${id}`]
  ])
  await user.waitForText('30 records updated')
  assert.deepEqual(releases.slice(0, -1).map(readRemoteCopies), expectedCopies)
  const tapCount = await readTapCount()
  testContext.diagnostic(`tapCount=${tapCount}, requestCount=${catalogue.getRequests().length}`)
  assert.ok(tapCount > MOVED_COUNT && tapCount <= MAX_TAP_COUNT, `tapCount=${tapCount}`)
  // The folder costs a read and a write. Then come the moves, the sleeve grades and the media grades that differ.
  assert.equal(countListRequests(), 2 + MOVED_COUNT + MOVED_COUNT + (MOVED_COUNT - NEAR_MINT_COUNT))
})

test('Move writes only the copies that are in another folder', async () => {
  await user.typeQuery('Volume 13')
  await user.startSelection(user.getRelease('Volume 130'))
  await user.getRelease('Volume 131').click()
  await user.chooseOption('Move', /^Fair finds/)
  await waitForAssertions(() => assert.equal(readRemoteCopies({ id: 131 })[0][0], 'Fair finds'))
  assert.equal(countListRequests(), 1)
})

test('Remove gives the count, and is disabled offline like Move and Edit', async () => {
  await user.startSelection(user.getRelease('Volume 132'))
  await user.getRelease('Volume 133').click()
  await user.pressButton('Remove')
  await user.getControl('dialog', 'Remove 2 records?').waitFor()
  await user.goOffline()
  await user.waitForText('Offline · nothing can be changed now')
  await assertDisabled('Remove 2')
  await user.pressButton('Cancel')
  for (const name of ['Move', 'Edit', 'Remove']) await assertDisabled(name)
  await user.goOnline()
  await user.pressButton('Remove')
  await user.pressButton('Remove 2')
  await waitForAssertions(() => assert.deepEqual([{ id: 132 }, { id: 133 }].flatMap(readRemoteCopies), []))
  assert.equal(getRemoteAccount().collection.length, account.collection.length - 2)
})

test('selected wants are rated, and their notes are cleared only by Clear', async () => {
  await user.openTab('Wantlist')
  await user.pressButton('Select')
  await user.pressButton('Select all 3')
  await user.pressButton('Edit')
  await user.getControl('textbox', 'Notes').fill('x')
  await user.getControl('textbox', 'Notes').fill('')
  await assertDisabled('Save')
  await user.pressButton('Clear Notes')
  await user.getControl('radio', '5 stars').click()
  await user.pressButton('Save 2 records')
  const readWants = () => getRemoteAccount().wantlist.map(({ notes, rating }) => [notes.replace('\u200b', ''), rating])
  await waitForAssertions(() => assert.deepEqual(readWants(), [['', 5], ['', 5], ['', 5]]))
  assert.equal(countListRequests(), 2)
})

test('Edit copy shows the cover, and keeps the line break in a stored value of a one-line field', async () => {
  await user.openTab('Collection')
  await user.openRelease(lastRelease)
  await pressReleaseAction(user, 'Edit copy')
  await user.getElement('form-heading').locator('img').waitFor()
  assert.equal(await user.getControl('textbox', 'Shelf').evaluate(input => input.tagName), 'INPUT')
  assert.equal(await user.getControl('textbox', 'Price Paid').inputValue(), TWO_LINE_PRICE)
  const gradeChip = getGradeChip(user, { fieldName: 'Media Condition', grade: VERY_GOOD })
  await gradeChip.click()
  await gradeChip.click()
  await assertDisabled('Save')
  await user.getControl('textbox', 'Shelf').fill(' B2 ')
  await user.pressButton('Save')
  await user.waitForText('Changes saved')
  assert.deepEqual(readRemoteCopies(lastRelease), [['Uncategorized', TWO_LINE_PRICE, 'B2']])
  assert.equal(countListRequests(), 1)
})

test('adding keeps its grades while a folder is created, once although the reply is lost', async () => {
  await pressReleaseAction(user, 'Add to collection')
  await user.pressButton('Add another copy')
  await chooseGrades(user, { media: VERY_GOOD, sleeve: 'Generic' })
  await user.pressButton('Folder: Uncategorized')
  catalogue.addFault({ type: 'dropReply', method: 'POST', count: 1 })
  await submitNewFolder(user, 'Doubles 🎷')
  await user.pressButton('Add')
  await user.waitForText('Added to Doubles 🎷')
  const expectedCopy = ['Doubles 🎷', VERY_GOOD, 'Generic']
  await waitForAssertions(() => assert.deepEqual(readRemoteCopies(lastRelease).slice(1), [expectedCopy]))
  assert.deepEqual(listFolderNames(), ['Jazz', 'Fair finds', 'Doubles 🎷'])
})

test('the next add proposes that folder, and an existing name chooses its folder at no request', async () => {
  await pressReleaseAction(user, 'Add to collection')
  await user.pressButton('Add another copy')
  await user.pressButton('Folder: Doubles 🎷')
  await submitNewFolder(user, 'jazz ')
  await user.getControl('button', 'Folder: Jazz').waitFor()
  assert.equal(countListRequests(), 0)
})

test('a folder is renamed, but not to the name of another, and only an empty one is deleted', async () => {
  await user.pressButton('Folder: Jazz')
  await user.pressButton('Edit folders')
  await user.pressButton(/^Fair finds/)
  await assertDisabled('Delete folder')
  await user.getControl('textbox', 'Name').fill('JAZZ')
  await user.pressButton('Save')
  await user.waitForText('Another of your folders has this name.')
  await user.getControl('textbox', 'Name').fill('Utrecht')
  await page.keyboard.press('Enter')
  await user.pressButton(/^Jazz/)
  await user.pressButton('Delete folder')
  await user.pressButton('Delete')
  await user.pressButton('Done')
  await user.pressButton('Close')
  // The add sheet falls back from the deleted folder to the last one used.
  await user.pressButton('Folder: Doubles 🎷')
  assert.deepEqual(listFolderNames(), ['Utrecht', 'Doubles 🎷'])
})

test('an unknown outcome is shown as not confirmed, and the folder is chosen once it appears', async () => {
  catalogue.addFault({ type: 'dropReply', method: 'POST', count: 1 })
  let hold
  catalogue.beforeRequest({ method: 'POST' }, () => {
    hold ??= catalogue.holdReply({ method: 'GET', path: /\/folders$/ })
  })
  await submitNewFolder(user, 'Singles')
  await user.waitForText('Not confirmed yet')
  await assertDisabled('Waiting for Discogs…')
  await hold.received
  hold.release()
  await user.pressButton('Folder: Singles')
  assert.deepEqual(listFolderNames(), ['Utrecht', 'Doubles 🎷', 'Singles'])
})

test('offline, the picker gives the reason for its disabled actions', async () => {
  await user.goOffline()
  await user.waitForText('Offline · folders can’t be changed now')
  for (const name of ['New folder', 'Edit folders']) await assertDisabled(name)
  await user.pressButton('Close')
  await assertDisabled('Add')
})

test('a long move to a new folder gives its count and duration before it starts', async () => {
  await user.goOnline()
  await user.pressButton('Cancel')
  await user.goBack()
  await user.typeQuery('')
  for (const name of ['Collection menu', 'Select', 'Select all 55', 'Move']) await user.pressButton(name)
  await submitNewFolder(user, 'Attic')
  await user.waitForText('They go to “Attic” one by one. This takes about 1 min with Sleevecase open.')
  assert.deepEqual(catalogue.getRequests({ path: '/instances/' }), [])
  await user.pressButton('Move 55')
  await user.getElement('bulk-progress').filter({ hasText: /\b55/ }).waitFor()
  await waitForAssertions(() => assert.equal(readRemoteCopies(releases[0])[0][0], 'Attic'))
})
