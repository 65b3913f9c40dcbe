import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createAccount } from '#dev/catalogue/accounts/custom-account.js'
import { createIdRange } from '#test/support/app-fixture.js'

import { startSession } from './flows/session.js'

const accounts = [createAccount({ username: 'collector', collection: createIdRange(1, 42) })]
const { user, catalogue, username } = await startSession({ accounts })

const waitForRow = (label, value) => user.waitForText(value, user.getText(label).locator('..'))

test('refused covers are counted and explained, and neither "Ready" nor a download is claimed', async t => {
  t.after(catalogue.addFault({ kind: 'image', type: 'imageForbidden' }).remove)
  await user.connectAccount({ username })
  await user.pressButton('Settings')
  await waitForRow('Prices', '42 of 42')
  await waitForRow('Covers', '0 of 42')
  await waitForRow('Of that, covers', '0.0 MB')
  await user.waitForText(/^Some covers couldn’t be downloaded/)
  assert.equal(await user.page.getByText(/^(Ready for offline use|Saving covers)/).count(), 0)
})

test('Sync now fetches the refused covers, and the storage figures follow', async () => {
  await user.pressButton('Sync now')
  await waitForRow('Covers', '42 of 42')
  await user.waitForText('Ready for offline use')
  await waitForRow('Of that, covers', /^(?!0\.0 )[\d.]+ MB$/)
})
