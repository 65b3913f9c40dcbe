// What the user is told about writes that fail, and the offers in toasts.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { EXAMPLE_RELEASES } from '#dev/catalogue/examples.js'
import { waitForAssertions, waitUntil } from '#test/support/wait-until.js'

import { pressReleaseAction } from './flows/release-actions.js'
import { startSession } from './flows/session.js'

const { owned, wanted, wantedNoneForSale } = EXAMPLE_RELEASES
const { user, catalogue, username, getRemoteAccount } = await startSession()
const readRemoteWants = () => getRemoteAccount().wantlist
  .map(({ releaseId, notes, rating }) => ({ releaseId, notes, rating }))
  .sort((first, second) => first.releaseId - second.releaseId)
const openChangeList = () => user.pressButton(/Review$/)
catalogue.website.addWant({ username, releaseId: wanted.id, rating: 4 })
await user.connectAccount()
await user.waitForCompleteCache()

test('one Undo restores two removed wants with their notes and ratings', async () => {
  const expectedWants = readRemoteWants()
  await user.openTab('Wantlist')
  for (const { title } of [wanted, wantedNoneForSale]) {
    await user.dragHorizontally(user.getRelease(title), { fromX: 340, toX: 120 })
    await user.getRelease(title).waitFor({ state: 'detached' })
  }
  await user.waitForText('2 records removed from your wantlist')
  await waitUntil(() => readRemoteWants().length === expectedWants.length - 2)
  await user.pressButton('Undo')
  await waitForAssertions(() => assert.deepEqual(readRemoteWants(), expectedWants))
})

test('an edit whose folder is refused shows its note as saved, and lists the copy and the folder', async () => {
  await user.openTab('Collection')
  await user.openRelease(owned)
  await user.pressButton('Edit copy')
  await user.waitForText('A rating applies to all your copies.')
  await user.chooseOption(/^Folder:/, /^Rock/)
  await user.getControl('textbox', 'Notes').fill('Signed sleeve')
  const fault = catalogue.addFault({ type: 'rejection', path: /\/instances\/\d+$/ })
  await user.pressButton('Save')
  await user.waitForText('1 change not saved')
  await user.waitForText('Signed sleeve')
  fault.remove()

  await openChangeList()
  const settings = user.getElement('settings-screen')
  for (const text of ['Folder not saved', /^The copy in Jazz · /, 'Rock']) await user.waitForText(text, settings)
  await user.pressButton('Dismiss')
  await user.goBack()
  assert.equal(await user.getText('Review').count(), 0)
})

test('a failed edit leaves a notice after a restart, and its form has what was typed', async () => {
  await user.pressButton('Edit copy')
  await user.getControl('textbox', 'Notes').fill('Bought at the fair')
  const fault = catalogue.addFault({ type: 'rejection', method: 'POST' })
  await user.pressButton('Save')
  await user.waitForText('Notes not saved')
  fault.remove()
  await user.restart()
  await user.waitForText('1 change not saved')

  await user.openRelease(owned)
  await user.pressButton('Edit copy')
  assert.equal(await user.getControl('textbox', 'Notes').inputValue(), 'Bought at the fair')
  await user.pressButton('Save')
  await user.waitForText('Changes saved')
  assert.equal(await user.getText('Review').count(), 0)
})

test('a write that closing the app interrupts is shown as not confirmed, and Retry completes it', async () => {
  const fault = catalogue.addFault({ type: 'timeout', method: 'PUT' })
  catalogue.clearRequests()
  await pressReleaseAction(user, 'Add to wantlist')
  await waitUntil(() => catalogue.getRequests({ method: 'PUT' }).length > 0)
  await user.restart()
  fault.remove()
  await user.waitForText('1 change not confirmed')
  await openChangeList()
  await user.waitForText('Add to wantlist not confirmed')
  await user.pressButton('Retry')
  await user.waitForText('Added to your wantlist')
  assert.equal(await user.getText('Changes not confirmed').count(), 0)
})

test('no toast covers Welcome after a requested sync finds the sign-in expired', async () => {
  catalogue.website.revokeTokens({ username })
  await user.pressButton('Sync now')
  await user.getControl('button', 'Connect account').waitFor()
  assert.equal(await user.page.getByText(/Sync didn’t finish|Added to your wantlist/).count(), 0)
})
