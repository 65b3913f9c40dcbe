import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createAccount } from '#dev/catalogue/accounts/custom-account.js'
import { waitForAssertions } from '#test/support/wait-until.js'

import { touchAndHold } from './flows/list-gestures.js'
import { startSession } from './flows/session.js'

const TITLES = ['Amber', 'Amethyst', 'Basalt', 'Cobalt', 'Dolomite', 'Emerald']
const tracklist = [{ position: 'A', title: 'Zanzibar', duration: '', type_: 'track' }]
const releases = TITLES.map((title, index) => ({ id: index + 1, artists: [title], title, tracklist }))
const account = createAccount({ releases, collection: [1, 2, 3, 4], wantlist: [5, 6] })
const { user, catalogue, username, getRemoteAccount } = await startSession({ accounts: [account], hasTouch: true })
await user.connectAccount(account)
await user.waitForCompleteCache()

const getCheckbox = title => user.getControl('checkbox', new RegExp(title))
const waitForSelectedCount = count => user.getControl('heading', `${count} selected`).waitFor()

for (const layoutName of ['List', 'Wall', 'Large', 'Grid']) {
  test(`${layoutName}: a long press selects its record, and a tap toggles one`, async () => {
    await user.chooseOption(/^Sort:/, layoutName)
    const point = { x: 50, y: 190 }
    await user.waitForReleaseAt(point)
    await touchAndHold(user, point)
    await getCheckbox('Basalt').click()
    await waitForSelectedCount(2)
    await getCheckbox('Amber').click()
    await waitForSelectedCount(1)
    assert.deepEqual([await getCheckbox('Amber').isChecked(), await getCheckbox('Basalt').isChecked()], [false, true])
    await user.pressButton('Stop selecting')
    await user.waitForCount(4)
  })
}

test('the menu starts with nothing selected, and its actions replace the tab bar', async () => {
  await user.pressButton('Collection menu')
  await user.pressButton('Select')
  await waitForSelectedCount(0)
  assert.ok(await user.getControl('button', 'Remove').isDisabled())
  assert.equal(await user.getControl('tab', 'Wantlist').count(), 0)
})

test('"All" selects what the view shows, further matches included', async () => {
  await user.typeQuery('am')
  await user.pressButton('Select all 2')
  await user.pressButton('Clear search')
  await user.getControl('button', 'Select all 4').waitFor()
  await waitForSelectedCount(2)
  await user.typeQuery('zanzibar')
  await user.getRelease('Track: Zanzibar').waitFor()
  await user.pressButton('Select all 4')
  await user.pressButton('Select none')
  await waitForSelectedCount(0)
  await user.pressButton('Clear search')
  await user.pressButton('Stop selecting')
})

test('a record that a sync removes leaves the selection', async () => {
  catalogue.website.removeCopy({ username, instanceId: account.collection[3].instanceId })
  const heldReply = catalogue.holdReply({ path: '/collection/fields' })
  await user.pressButton('Settings')
  await user.pressButton('Sync now')
  await user.goBack()
  await user.startSelection(user.getRelease('Cobalt'))
  await user.pressButton('Select all 4')
  await waitForSelectedCount(4)
  heldReply.release()
  await waitForSelectedCount(3)
})

test('an action leaves out the selected records that a search hides', async () => {
  await user.typeQuery('basalt')
  await waitForSelectedCount(1)
  await user.pressButton('Remove')
  await user.pressButton(/^Remove/, user.page.getByRole('dialog'))
  await waitForAssertions(() => assert.deepEqual(getRemoteAccount().collection.map(item => item.releaseId), [1, 2]))
  await user.pressButton('Clear search')
  await user.waitForCount(2)
})

test('a swipe removes no want in selection mode', async () => {
  await user.openTab('Wantlist')
  await user.startSelection(user.getRelease('Emerald'))
  await waitForSelectedCount(1)
  await user.dragHorizontally(user.getRelease('Dolomite'), { fromX: 340, toX: 120 })
  assert.equal((await user.getRelease('Dolomite').boundingBox()).x, 16)
  await user.pressButton('Stop selecting')
  await user.waitForCount(2)
})
