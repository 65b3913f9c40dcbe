// Scanning a stack, and the To add list. The backend has no mirror.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { UNCATEGORIZED_FOLDER_ID } from '@sleevecase/common/collection.js'

import { createAccount } from '#dev/catalogue/accounts/custom-account.js'
import { DEFAULT_FIELDS } from '#dev/catalogue/accounts/copy-fields.js'
import { createTestBarcode } from '#test/support/barcodes.js'
import { waitForAssertions, waitUntil } from '#test/support/wait-until.js'

import { startTapCounter } from './flows/forms.js'
import { startSession } from './flows/session.js'

const STACK_SIZE = 40
const MAX_TAP_COUNT = 12
const MAX_REQUESTS_PER_RECORD = 5
const FOLDER_ID = 20
const NEAR_MINT = 'Near Mint (NM or M-)'
const PRICE_FIELD = { id: 4, name: 'Price Paid', type: 'textarea', position: 4, public: false, lines: 1 }
const [OWNED_BARCODE, SHARED_BARCODE, SCANNED_BARCODE] = [100, 101, 102].map(createTestBarcode)

const stackReleases = Array.from({ length: STACK_SIZE }, (_, index) =>
  ({ id: 100 + index, barcodes: [createTestBarcode(index)] }))
const account = createAccount({
  collection: [1],
  folders: [{ id: FOLDER_ID, name: 'CDs' }],
  fields: [...DEFAULT_FIELDS, PRICE_FIELD],
  releases: [
    { id: 1, title: 'Tenor Of The Times', barcodes: [OWNED_BARCODE] },
    { id: 2, masterId: 20, title: 'Roots And Branches', year: 1991, barcodes: [SHARED_BARCODE] },
    { id: 3, masterId: 20, title: 'Roots And Branches', year: 2004, barcodes: [SHARED_BARCODE] },
    { id: 4, title: 'Nachtfahrt', barcodes: [SCANNED_BARCODE] },
    { id: 5, title: 'Lenox Avenue', barcodes: [] },
    ...stackReleases
  ]
})
const { user, catalogue, getRemoteAccount } = await startSession({ accounts: [account] })
const { page } = user
await user.connectAccount(account)
await user.waitForCompleteCache()

const getDraft = text => user.getElement('draft').filter({ hasText: text })
const findCopies = releaseId => getRemoteAccount().collection.filter(item => item.releaseId === releaseId)

/** Presents each barcode after the vibration for the previous one. Runs in the page. */
async function scanStack (barcodes) {
  window.vibrationCount = 0
  for (const barcode of barcodes) {
    await new Promise(resolve => {
      navigator.vibrate = () => resolve(++window.vibrationCount)
      window.dispatchEvent(new CustomEvent('barcode', { detail: barcode }))
    })
  }
}

test('40 CDs are scanned, filed and graded within 12 taps and 5 catalogue requests each', async testContext => {
  // The details and prices of the added records are not part of the count.
  await page.route('**/prefetch', route => route.fulfill({ status: 500, json: { code: 'internal_error' } }))
  const readTapCount = await startTapCounter(user)
  catalogue.clearRequests()

  await user.pressButton('Scan a barcode')
  await user.getControl('radio', 'A stack').click()
  await user.chooseOption(/^Folder:/, /^CDs/)
  await user.pressButton(/^Grades:/)
  for (const chip of await user.getControl('radio', NEAR_MINT).all()) await chip.click()
  await page.getByTestId('inactive-camera').waitFor()
  await user.pressButton('Set grades')
  await page.getByTestId('active-camera').waitFor()
  await page.evaluate(scanStack, stackReleases.flatMap(({ barcodes }) => barcodes))
  await user.pressButton(`Review ${STACK_SIZE}`)
  await user.pressButton(`Add ${STACK_SIZE}`)
  for (const { id } of stackReleases) await waitUntil(() => findCopies(id).length > 0)
  await user.waitForText('Nothing to add')

  const tapCount = await readTapCount()
  const vibrationCount = await page.evaluate(() => window.vibrationCount)
  const paths = catalogue.getRequests({}).map(({ path }) => path)
  // The collection's value is refreshed once, some time after the last add.
  const requestCount = paths.length - Number(paths.at(-1).endsWith('/collection/value'))
  testContext.diagnostic(`tapCount=${tapCount}, requestCount=${requestCount}`)
  assert.ok(tapCount > 0 && tapCount <= MAX_TAP_COUNT, `tapCount=${tapCount}`)
  assert.ok(requestCount <= STACK_SIZE * MAX_REQUESTS_PER_RECORD, `requestCount=${requestCount}`)
  assert.deepEqual([vibrationCount, catalogue.getRequests({ path: /^\/marketplace/ })], [STACK_SIZE, []])
  const expectedValues = [FOLDER_ID, [1, 2].map(fieldId => ({ fieldId, value: NEAR_MINT }))]
  for (const { id } of stackReleases) {
    assert.deepEqual(findCopies(id).map(({ folderId, fieldValues }) => [folderId, fieldValues]), [expectedValues])
  }
})

test('offline, scans and a search are kept, and survive a restart', async () => {
  await user.goOffline()
  await page.unrouteAll()
  await user.restart()
  await user.pressButton('Scan a barcode')
  for (const barcode of [OWNED_BARCODE, SHARED_BARCODE]) {
    await user.scanBarcode(barcode)
    await user.pressButton('Keep to add')
    await user.getControl('button', 'Edit in To add').waitFor()
    await user.pressButton('Scan next')
  }
  await user.scanBarcode(SCANNED_BARCODE)
  await user.getControl('button', 'To add 3').waitFor()
  await user.pressButton('Search by title')
  await user.typeQuery('lenox avenue')
  await user.pressButton('Keep to add')
  await user.pressButton('Edit in To add')
  await user.getControl('textbox', 'Price Paid').fill(' 15 ')
  await user.pressButton('Save')
  await user.getElement('draft-form').waitFor({ state: 'detached' })

  await user.restart()
  await user.pressButton('To add 4')
  assert.match(await getDraft('“lenox avenue”').innerText(), /CDs · Price Paid 15/)
  assert.match(await getDraft('Tenor Of The Times').innerText(), /You own this already/)
  assert.equal(await getDraft('Not looked up yet').count(), 2)
})

test('a record is written down only with a text, Find uses an unsaved text, and a removal can be undone', async () => {
  await user.pressButton('Write one down')
  await user.pressButton('Keep to add')
  await user.waitForText(/^Type an artist/)
  await user.getControl('textbox', 'Record').fill('white label')
  await user.pressButton('Cancel editing')
  await user.pressButton('Keep editing')
  await user.pressButton('Keep to add')
  await user.pressButton(/^“white label”/)
  await user.getControl('textbox', 'Record').fill('white label promo')
  await user.pressButton('Find the release')
  assert.equal(await page.getByRole('searchbox').inputValue(), 'white label promo')
  await user.goBack()
  await user.pressButton('More')
  await user.pressButton('Remove from To add')
  await user.waitForCount('4')
  await user.pressButton('Undo')
  await user.waitForCount('5')
})

test('online, each code gets its answer, and Add sends only what the user has settled', async () => {
  await user.goOnline()
  await getDraft(/Nachtfahrt.*Not on your lists/).waitFor()
  assert.ok(await user.getControl('button', 'Add').isDisabled())
  await user.pressButton(/^Choose: Roots/)
  await user.pressButton(/^Choose Roots And Branches, 2004/)
  await user.pressButton('Find: “lenox avenue”')
  await user.pressButton(/^Choose Lenox Avenue/)
  await user.pressButton(/^Add anyway/)
  await user.pressButton('More')
  await user.chooseOption('Set the folder for all', /^Uncategorized/)
  await user.pressButton('More')
  await user.pressButton('Set grades for all')
  await user.getControl('radio', NEAR_MINT).first().click()
  await user.pressButton('Set grades')

  await user.goOffline()
  await waitForAssertions(async () => assert.ok(await user.getControl('button', 'Add 3').isDisabled()))
  await user.goOnline()
  await user.pressButton('Add 3')
  await user.waitForCount('2')
  assert.deepEqual([1, 2, 3, 4, 5].map(releaseId => findCopies(releaseId).length), [2, 0, 1, 0, 1])
  const [{ folderId, fieldValues }] = findCopies(5)
  assert.equal(folderId, UNCATEGORIZED_FOLDER_ID)
  assert.deepEqual(fieldValues, [{ fieldId: 1, value: NEAR_MINT }, { fieldId: PRICE_FIELD.id, value: '15' }])
})
