// The recorded account in Chromium: connect, sync, restart offline, then browse, sort and search.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { readAccountItems } from '#dev/catalogue/accounts/account-reader.js'
import { loadRecordedAccount } from '#dev/catalogue/accounts/recorded-account.js'
import { startSession } from '#test/e2e/flows/session.js'
import { waitForAssertions } from '#test/support/wait-until.js'

const account = await loadRecordedAccount({ directory: process.env.RECORDED_RESPONSES_DIRECTORY })
const releases = readAccountItems(account).collection.map(item => item.basic_information)
const { user } = await startSession({ accounts: [account], settings: { isMetered: true } })

function hasTitleFromYear (text, year) {
  return releases.some(release => release.year === year && text.includes(release.title.trim()))
}

test('after a restart offline, the app shows 3,104 items and 286 wants', async () => {
  await user.connectAccount(account)
  await user.goOffline()
  await user.restart()
  await user.waitForText(/^Offline/)
  assert.equal(await user.getElement('screen-subtitle').innerText(), '3,104')
  await user.openTab('Wantlist')
  await user.waitForCount(286)
  await user.openTab('Collection')
})

test('sorting by year starts at the oldest or newest year and ends without a year', async () => {
  const years = releases.map(release => release.year).filter(Boolean)
  for (const [directionLabel, firstYear] of [['Ascending', Math.min(...years)], ['Descending', Math.max(...years)]]) {
    await user.sortBy('Year', directionLabel)
    await user.waitForReleases(([firstText]) => hasTitleFromYear(firstText, firstYear))
    await waitForAssertions(async () => assert.ok(hasTitleFromYear(await user.readLastRelease(), 0)))
  }
})

test('a title with diacritics is found without them', async () => {
  const { title } = releases.find(release => /[éö]/.test(release.title))
  await user.typeQuery(title.normalize('NFD').replace(/\p{Mark}/gu, ''))
  await user.getRelease(title).waitFor()
  assert.match(await user.getElement('screen-subtitle').innerText(), /^\d of 3,104$/)
})

test('the scroll index has a text of its own for each folder', async () => {
  await user.typeQuery('')
  await user.sortBy('Folder')
  await user.getControl('heading', /^Folder \d/).first().waitFor()
  const folderCount = new Set(account.collection.map(item => item.folderId)).size
  const texts = (await user.getElement('scroll-index').innerText()).split('\n')
  assert.equal(new Set(texts).size, folderCount)
  for (const text of texts) assert.match(text, /^(F\d\d|Unc)$/)
})
