// The fake catalogue's other pressings, credits and namesakes.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { getStoredBarcodeKey } from '@sleevecase/common/barcodes.js'

import { readRelease } from '#dev/catalogue/accounts/account-reader.js'
import { createAccount } from '#dev/catalogue/accounts/custom-account.js'
import { createGeneratedAccount } from '#dev/catalogue/accounts/generated-account.js'
import { createMainAccount } from '#dev/catalogue/accounts/main-account.js'
import { EXAMPLE_ARTIST, EXAMPLE_MASTER, EXAMPLE_RELEASES } from '#dev/catalogue/examples.js'
import { createStore } from '#dev/catalogue/store.js'
import { mapRelease } from '#server/catalogue/map-release.js'

function mapReleases (account) {
  const releaseIds = createStore({ accounts: [account] }).getReleaseIds()
  return releaseIds.map(releaseId => mapRelease(readRelease({ account, releaseId }).detail))
}

function groupReleases (releases, listKeys) {
  const groupsByKey = new Map()
  for (const release of releases) {
    for (const key of new Set(listKeys(release))) groupsByKey.set(key, [...groupsByKey.get(key) ?? [], release])
  }
  return [...groupsByKey.values()]
}

const groupByMaster = releases => groupReleases(releases, release => [release.masterId || `release ${release.id}`])
const countUniqueValues = values => new Set(values).size

const mainAccount = createMainAccount()
const mainReleases = mapReleases(mainAccount)
const generatedAccount = createGeneratedAccount({ itemCount: 200, wantCount: 20, seed: 999 })

for (const [account, releases] of [[mainAccount, mainReleases], [generatedAccount, mapReleases(generatedAccount)]]) {
  test(`most albums of ${account.username} have several unlisted pressings, and some share a barcode`, () => {
    const listedIds = new Set([...account.collection, ...account.wantlist].map(item => item.releaseId))
    const albums = groupByMaster(releases)
    const hasSeveralUnlisted = pressings => pressings.filter(({ id }) => !listedIds.has(id)).length >= 2
    assert.ok(albums.filter(hasSeveralUnlisted).length > albums.length * 0.6)
    for (const pressings of albums) {
      assert.equal(countUniqueValues(pressings.map(({ title, artistIds }) => `${title} ${artistIds}`)), 1)
    }
    assert.ok(releases.every(({ id }) => id < 2 ** 31))

    const barcodeGroups = groupReleases(releases, ({ barcodes }) => barcodes.map(getStoredBarcodeKey).filter(Boolean))
    const sharedGroups = barcodeGroups.filter(pressings => pressings.length > 1)
    assert.ok(sharedGroups.length > 20)
    assert.ok(sharedGroups.every(pressings => groupByMaster(pressings).length === 1))
  })
}

test('the versions of EXAMPLE_MASTER have distinct runouts, although several share all other facts', () => {
  const versions = mainReleases.filter(release => release.masterId === EXAMPLE_MASTER.id)
  const runouts = versions.map(({ identifiers }) => identifiers.find(({ type }) => type === 'Matrix / Runout')?.value)
  const runoutKeys = runouts.filter(Boolean).map(runout => runout.replace(/[\s\p{P}]/gu, ''))
  assert.equal(versions.length, EXAMPLE_MASTER.versionCount)
  assert.equal(versions.length - countUniqueValues(runoutKeys), EXAMPLE_MASTER.versionWithoutRunoutCount)
  assert.equal(countUniqueValues(runoutKeys), runoutKeys.length)
  const getFacts = ({ year, country, labels, formats }) => [JSON.stringify([year, country, labels, formats])]
  assert.equal(Math.max(...groupReleases(versions, getFacts).map(group => group.length)), 6)
})

test('the demo account lacks an album of most artists, and EXAMPLE_ARTIST has its stated counts', () => {
  const ownedIds = new Set(mainAccount.collection.map(item => item.releaseId))
  const isOwned = pressings => pressings.some(({ id }) => ownedIds.has(id))
  const discographies = groupReleases(mainReleases, release => release.artistIds).filter(isOwned).map(groupByMaster)
  assert.ok(discographies.filter(albums => !albums.every(isOwned)).length > discographies.length * 0.9)

  const albums = groupByMaster(mainReleases.filter(release => release.artistIds.includes(EXAMPLE_ARTIST.id)))
  const expectedCounts = [EXAMPLE_ARTIST.releaseCount, EXAMPLE_ARTIST.ownedReleaseCount]
  assert.deepEqual([albums.length, albums.filter(isOwned).length], expectedCounts)
})

test('the demo has one pair of namesakes, and no other name has two ids', () => {
  const hasTwoIds = releases => countUniqueValues(releases.map(release => release.artistIds[0])) > 1
  const namesakeGroups = groupReleases(mainReleases, release => [release.artists[0]]).filter(hasTwoIds)
  assert.deepEqual(namesakeGroups.map(([release]) => release.artists[0]), [EXAMPLE_RELEASES.withoutArt.artist])
})

test('credited people recur across artists, and some credits have another name or single tracks', () => {
  for (const role of ['Composed By', 'Conductor', 'Producer', 'Written-By']) {
    const listArtistIds = ({ credits }) => credits.filter(credit => credit.role === role).map(credit => credit.artistId)
    const hasSeveralArtists = releases => countUniqueValues(releases.map(release => release.artistCredit)) > 1
    assert.ok(groupReleases(mainReleases, listArtistIds).some(hasSeveralArtists), role)
  }
  const { credits } = mainReleases.find(release => release.id === EXAMPLE_RELEASES.owned.id)
  const { name, trackPositions } = credits.find(credit => credit.creditedName === 'Dex Lamont')
  assert.deepEqual([name, trackPositions], ['Dexter Amory', ['A1', 'A2', 'A3', 'B2']])
})

test('a compilation has an artist for each track, and given ids and credits are served unchanged', () => {
  const labels = [{ id: 5, name: 'Lantern', catno: 'LN 1' }]
  const releases = [{ id: 7, artists: ['Various'] }, { id: 8, artists: [{ id: 4, name: 'Omen' }], labels, credits: [] }]
  const [compilation, album] = mapReleases(createAccount({ releases }))
  assert.ok(compilation.tracklist.every(track => track.artistIds[0] > 0))
  assert.deepEqual([album.artistIds, album.labels, album.credits], [[4], labels, []])
})
