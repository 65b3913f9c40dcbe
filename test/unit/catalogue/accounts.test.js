import assert from 'node:assert/strict'
import { test } from 'node:test'

import { includesBarcode, parseBarcode } from '@sleevecase/common/barcodes.js'

import { readAccountItems, readRelease } from '#dev/catalogue/accounts/account-reader.js'
import { createDemoAccounts } from '#dev/catalogue/accounts/demo-accounts.js'
import { createGeneratedAccount } from '#dev/catalogue/accounts/generated-account.js'
import { UNLISTED_RELEASES } from '#dev/catalogue/data/unlisted-releases.js'
import { EXAMPLE_RELEASES, SAMPLE_BARCODES } from '#dev/catalogue/examples.js'
import { formatArtistCredit } from '#dev/catalogue/releases/artist-credit.js'
import { createRelease } from '#dev/catalogue/releases/release-factory.js'

const demoAccounts = createDemoAccounts()
const [mainAccount] = demoAccounts
const mainReleases = mainAccount.releases.map(createRelease)

const getReleaseIds = ({ collection, wantlist }) => [...collection, ...wantlist].map(item => item.releaseId)

function findReleaseIds (barcodeText) {
  const { barcode } = parseBarcode(barcodeText)
  const matches = mainReleases.filter(release => includesBarcode({ storedBarcodes: release.barcodes, barcode }))
  return matches.map(release => release.id)
}

test('the demo accounts have their documented sizes and unique instance ids', () => {
  assert.deepEqual(
    demoAccounts.map(account => [account.collection.length, account.wantlist.length, account.hasSellerSettings]),
    [[530, 50, true], [0, 0, false], [60, 8, false], [20_000, 400, false]]
  )
  assert.equal(new Set(demoAccounts.flatMap(account => account.collection.map(item => item.instanceId))).size, 20_590)
  assert.ok(mainAccount.folders.some(folder => folder.name === 'Jazz'))
})

test('each example agrees with its release and has the list membership that its name states', () => {
  const expectedCountsByName = {
    duplicate: [2, 0],
    wanted: [0, 1],
    wantedNoneForSale: [0, 1],
    wantedPressing: [0, 1],
    wantedVersion: [0, 1],
    wantedAlbum: [0, 1]
  }
  for (const [name, { id, title, artist, barcode }] of Object.entries(EXAMPLE_RELEASES)) {
    const { detail } = readRelease({ account: mainAccount, releaseId: id })
    const countMatches = items => items.filter(item => item.releaseId === id).length
    const counts = [mainAccount.collection, mainAccount.wantlist].map(countMatches)
    const expectedCounts = name in UNLISTED_RELEASES ? [0, 0] : expectedCountsByName[name] ?? [1, 0]
    assert.deepEqual([detail.title, formatArtistCredit(detail.artists), counts], [title, artist, expectedCounts])
    if (barcode) assert.ok(findReleaseIds(barcode).includes(id), name)
  }
})

test('the oldest example precedes every other dated release', () => {
  const earlyReleases = mainReleases.filter(({ year }) => year > 0 && year <= 1953)
  assert.deepEqual(earlyReleases.map(release => release.id), [EXAMPLE_RELEASES.oldest.id])
})

test('each sample barcode matches the expected number of releases', () => {
  assert.deepEqual(SAMPLE_BARCODES.map(({ barcode }) => findReleaseIds(barcode).length), [1, 1, 1, 2, 1, 3, 1, 1, 0])
})

test('a generated account depends only on its seed, and two seeds share no release', () => {
  const options = { itemCount: 300, wantCount: 30, hasDuplicates: false }
  const createSeededAccount = seed => createGeneratedAccount({ ...options, seed })
  assert.deepEqual(readAccountItems(createSeededAccount(1)), readAccountItems(createSeededAccount(1)))
  const releaseIds = [1, 2, 999].flatMap(seed => getReleaseIds(createSeededAccount(seed)))
  assert.equal(new Set(releaseIds).size, 990)
  assert.ok(Math.max(...releaseIds) < 2 ** 31)
})

test('generated releases have unique valid barcodes, tracks and no unexpanded template', () => {
  const account = createGeneratedAccount({ itemCount: 2000, hasDuplicates: false })
  const releaseIdsByBarcode = new Map()
  for (const releaseId of getReleaseIds(account)) {
    const { title, notes, tracklist, identifiers } = readRelease({ account, releaseId }).detail
    assert.ok(tracklist.length >= 2)
    assert.doesNotMatch([title, notes, ...tracklist.map(track => track.title)].join(' '), /[{|}]|undefined/)
    for (const { value } of identifiers.filter(({ type }) => type === 'Barcode')) {
      const { barcode, errorCode } = parseBarcode(value)
      assert.deepEqual([errorCode, releaseIdsByBarcode.get(barcode) ?? releaseId], [undefined, releaseId])
      releaseIdsByBarcode.set(barcode, releaseId)
    }
  }
  assert.ok(releaseIdsByBarcode.size > 1000)
})
