// The second tap of a double tap must not press what the first one has moved under the finger.

import assert from 'node:assert/strict'
import { beforeEach, test } from 'node:test'

import { EXAMPLE_RELEASES } from '#dev/catalogue/examples.js'
import { waitForAssertions, waitUntil } from '#test/support/wait-until.js'

import { pressReleaseAction, revealReleaseAction } from './flows/release-actions.js'
import { createExampleAccount, startSession } from './flows/session.js'
import { createUser } from './flows/user.js'
import { tapTwice } from './support/taps.js'

const { blackCover, boxSet, oldest, owned, unlisted } = EXAMPLE_RELEASES
const MIN_GAP_MS = 130
// The default, because it gives another control the most time to appear before the second tap.
const MAX_GAP_MS = 350
// Where Release Detail has its primary button.
const BOTTOM_RIGHT_POINT = { x: 320, y: 812 }

const account = createExampleAccount({ extraWantCount: 7 })
const accounts = [{ ...account, wantlist: account.wantlist.map(item => ({ ...item, notes: 'VG+ or better' })) }]
const sessionOptions = { accounts, hasTouch: true, colorScheme: 'dark' }
const { environment, user, catalogue, getRemoteAccount } = await startSession(sessionOptions)
const { page } = user
const getButton = name => user.getControl('button', name).first()
const assertVisible = async locator => assert.ok(await locator.isVisible(), `${locator} is not visible`)
const getWriteMethods = () => catalogue.getRequests().map(request => request.method).filter(method => method !== 'GET')
await user.connectAccount()
await user.waitForCompleteCache()

// Playwright's own actionability check would scroll a sheet or screen into view before it has opened.
function waitForCenter (locator) {
  return waitUntil(() => locator.evaluate(element => {
    const { x, y, width, height } = element.getBoundingClientRect()
    const center = { x: x + width / 2, y: y + height / 2 }
    return !element.disabled && element.contains(document.elementFromPoint(center.x, center.y)) && center
  }))
}

async function pressTwice (locator, gapMs = MAX_GAP_MS) {
  await tapTwice({ page: locator.page(), point: await waitForCenter(locator), gapMs })
}

// Release Detail disables its buttons while a write is pending.
const waitForPendingWrite = () => waitForCenter(user.getElement('release-actions').getByRole('button').last())

async function assertWrites (expectedMethods) {
  await waitUntil(() => getWriteMethods().length >= expectedMethods.length)
  assert.deepEqual(getWriteMethods(), expectedMethods)
}

async function closeSheet () {
  await user.pressButton('Close')
  await user.waitForSheetToClose()
}

beforeEach(async () => {
  await user.openTab('Collection')
  catalogue.clearRequests()
})

for (const gapMs of [MIN_GAP_MS, MAX_GAP_MS]) {
  test(`gapMs=${gapMs}: "Remove from collection" asks for confirmation and removes nothing`, async () => {
    await user.openRelease(oldest)
    const center = await waitForCenter(await revealReleaseAction(user, 'Remove from collection'))
    // The sheet's Remove appears over the right half of the button.
    await tapTwice({ page, point: { ...center, x: center.x + 30 }, gapMs })
    await assertVisible(user.getControl('dialog', 'Remove this copy?'))
    await assertWrites([])
    await closeSheet()
    await user.goBack()
  })
}

test('Remove on a selection asks for confirmation and removes nothing', async () => {
  await user.openTab('Wantlist')
  await user.pressButton('Select')
  await user.pressButton(/^Select all/)
  await pressTwice(getButton('Remove'))
  await assertVisible(user.getControl('dialog', `Remove ${getRemoteAccount().wantlist.length} records?`))
  await assertWrites([])
  await closeSheet()
  await user.pressButton('Stop selecting')
})

test('"Remove from wantlist" does not add the want again', async () => {
  await user.openTab('Wantlist')
  await user.getElement('release').first().click()
  await pressTwice(await revealReleaseAction(user, 'Remove from wantlist'))
  await waitForPendingWrite()
  await waitForCenter(await revealReleaseAction(user, 'Add to wantlist'))
  await assertWrites(['DELETE'])
  await user.goBack()
})

test('Retry runs one failed action', async () => {
  for (const release of [blackCover, boxSet]) {
    catalogue.addFault({ type: 'rejection', method: 'PUT', count: 1 })
    await user.openRelease(release)
    await pressReleaseAction(user, 'Add to wantlist')
    await assertWrites(['PUT'])
    await waitForPendingWrite()
    await user.goBack()
    catalogue.clearRequests()
  }
  await user.pressButton('Settings')
  await getButton('Retry').waitFor()
  const expectedCount = await user.getControl('button', 'Retry').count() - 1
  await pressTwice(getButton('Retry'))
  await user.waitForText('Added to your wantlist')
  assert.equal(await user.getControl('button', 'Retry').count(), expectedCount)
  await assertWrites(['PUT'])
  await user.goBack()
})

test('Open, in "Pick a record", only opens the record', async () => {
  await user.pressButton('Collection menu')
  await user.pressButton(/^Pick a/)
  await pressTwice(getButton('Open'))
  await assertVisible(user.getElement('release-screen'))
  await waitForPendingWrite()
  await assertWrites([])
  await user.goBack()
})

test('a bottom row only opens its record, once', async () => {
  await user.openTab('Insights')
  await getButton(/: \d\d records$/).click()
  await user.pressButton('Show as list')
  await user.waitForReleaseAt(BOTTOM_RIGHT_POINT)
  await tapTwice({ page, point: BOTTOM_RIGHT_POINT, gapMs: MAX_GAP_MS })
  await waitForPendingWrite()
  await assertWrites([])
  await user.goBack()
  await user.getElement('release-list').waitFor()
  await user.goBack()
})

test('"Add another copy" asks for the folder', async () => {
  await user.openRelease(owned)
  await pressReleaseAction(user, 'Add to collection')
  await pressTwice(getButton('Add another copy'))
  await assertVisible(user.getControl('dialog', 'Add to collection'))
  await assertWrites([])
  await closeSheet()
  await user.goBack()
})

test('Add keeps the scan result', async () => {
  await user.pressButton('Scan a barcode')
  await user.scanBarcode(unlisted.barcode)
  await user.pressButton('Add to collection')
  await pressTwice(getButton('Add'))
  await user.waitForText('Added to Uncategorized')
  await assertVisible(user.getRelease(unlisted.title))
  await assertWrites(['POST'])
  await user.pressButton('Close scanner')
})

test('"Browse collection" opens Collection', async () => {
  const newUser = createUser(await environment.openApp({ hasTouch: true }))
  await newUser.signIn()
  const center = await waitForCenter(newUser.getControl('button', 'Browse collection'))
  await tapTwice({ page: newUser.page, point: { ...center, x: center.x + 30 }, gapMs: MAX_GAP_MS })
  assert.equal(await newUser.page.getByRole('tab', { selected: true }).innerText(), 'Collection')
  await newUser.close()
})

test('Export shares one file', async () => {
  const listTypes = []
  page.on('download', download => listTypes.push(download.suggestedFilename().split('-')[1]))
  await user.pressButton('Settings')
  await waitForCenter(getButton('Back'))
  await user.pressButton('Export and share')
  await pressTwice(getButton('Export collection as CSV'))
  await waitUntil(() => listTypes.length > 0)
  await user.pressButton('Export and share')
  await user.pressButton('Export wantlist as CSV')
  await waitUntil(() => listTypes.includes('wantlist'))
  assert.deepEqual(listTypes, ['collection', 'wantlist'])
  await user.goBack()
})

test('the backdrop does not close the sheet that has just opened', async () => {
  await pressTwice(getButton(/^Sort:/))
  await assertVisible(user.getControl('dialog', 'Sort by'))
  await closeSheet()
})

test('a tap at the same point 500 ms later is accepted', async () => {
  await pressTwice(getButton(/^Sort:/), 500)
  await user.waitForSheetToClose()
})

test('a quick tap at another point is accepted', async () => {
  const point = await waitForCenter(user.getControl('tab', 'Wantlist'))
  await tapTwice({ page, point, secondPoint: await waitForCenter(getButton('Settings')), gapMs: MIN_GAP_MS })
  await user.getElement('settings-screen').waitFor()
  await user.goBack()
})

test('quick taps on adjacent stars are accepted', async () => {
  await user.openRelease(owned)
  await user.pressButton('Edit copy')
  const { x, y } = await waitForCenter(user.getControl('radio', '1 star'))
  await tapTwice({ page, point: { x: x + 15, y }, secondPoint: { x: x + 30, y }, gapMs: MIN_GAP_MS })
  await waitForAssertions(async () => assert.ok(await user.getControl('radio', '2 stars').isChecked()))
  await user.pressButton('Cancel editing')
  await user.pressButton(/^Discard/)
  await user.goBack()
})

test('a double tap on a grade sets it and does not clear it again', async () => {
  await user.openRelease(owned)
  await pressReleaseAction(user, 'Edit copy')
  const gradeChip = user.getControl('radio', 'Poor (P)').first()
  await pressTwice(gradeChip, MIN_GAP_MS)
  assert.ok(await gradeChip.isChecked())
})
