import assert from 'node:assert/strict'
import { test } from 'node:test'

import { findCreditedReleaseIds, findRoles } from '#core/artists/appearances.js'
import { countOwnedCredits } from '#core/artists/credit-counts.js'
import { appendAlbums } from '#core/artists/discography.js'
import { createArtistSections, selectArtistLists } from '#core/artists/sections.js'
import { selectUnindexedReleaseCount } from '#core/artists/selectors.js'
import { createCreditedIds } from '#core/entities/credited-ids.js'
import { hasArtistPage } from '#core/entities/name-keys.js'
import { PREFERENCE_KEYS } from '#core/preferences/keys.js'
import { preferenceActions } from '#core/preferences/slice.js'
import { rootReducer } from '#core/reducers.js'
import { createFakeRepository } from '#test/fakes/repository.js'
import { addDetails, createDetail, createState } from '#test/support/store-state.js'
import { createSectionRows } from '#views/pages/artist/section-rows.js'
import { describeRoles } from '#views/text/artists.js'

const ARTIST = { id: 5, name: 'Ada' }
const BY_ARTIST = { artists: ['Ada'], artistIds: [5] }
const createCredit = (artistId, role = 'Piano') => ({ artistId, name: 'Ada', role, trackPositions: [] })

const details = [
  { id: 1, ...BY_ARTIST, credits: [createCredit(5)], companies: [{ id: 5 }] },
  { id: 4, credits: [createCredit(55)], labels: [{ id: 5 }] },
  { id: 5, credits: [createCredit(5, 'Producer'), createCredit(5, 'Organ'), createCredit(6, 'Bass')] },
  { id: 6, tracklist: [{ position: 'B2', title: 'Song', artistCredit: 'Ada', ...BY_ARTIST }] },
  { id: 9, credits: [createCredit(5)] },
  { id: 99, credits: [createCredit(5)], companies: [{ id: 5 }] }
].map(createDetail)
const unsyncedState = addDetails(createState([
  { id: 1, masterId: 100, ...BY_ARTIST, copies: [{}, {}] },
  { id: 2, ...BY_ARTIST, year: 1960 },
  { id: 3, artists: ['Ada'], year: null },
  { id: 4, artists: ['Ada'], artistIds: [55] },
  { id: 5 },
  { id: 6 },
  { id: 7, masterId: 200, ...BY_ARTIST, want: {} },
  { id: 8, masterId: 100, ...BY_ARTIST, want: {} },
  { id: 9, want: {} }
]), details)
const syncAction = preferenceActions.receiveStoredValues({ [PREFERENCE_KEYS.lastSyncAt]: '2026-06-15T12:00:00.000Z' })
const state = rootReducer(unsyncedState, syncAction)

const repository = createFakeRepository()
await repository.saveChanges({ upsert: { details, creditedIds: details.map(createCreditedIds) } })
const reader = repository.readConcurrently(reader => reader)
const creditedReleaseIds = await findCreditedReleaseIds({ reader, artistId: ARTIST.id })

function listSectionIds ({ state, albumIds = [] }) {
  const albums = appendAlbums([], albumIds.map(([masterId, releaseId]) => ({ masterId, releaseId })))
  const sections = createArtistSections({ lists: selectArtistLists(state), artist: ARTIST, creditedReleaseIds, albums })
  const listIds = ([sectionType, summaries]) => [sectionType, summaries && summaries.map(summary => summary.id)]
  return Object.fromEntries(Object.entries(sections).map(listIds))
}

test('sections have each listed release once, exclude namesakes, and match a summary without ids by name', () => {
  const expectedIds = { owned: [2, 1, 3], wanted: [7, 8], missing: [], ownedCredits: [5, 6], wantedCredits: [9] }
  assert.deepEqual(listSectionIds({ state }), expectedIds)
})

test('an album is missing unless some pressing of its master, or its own release id, is owned', () => {
  const albumIds = [[100, 50], [0, 2], [300, 3], [1, 60], [1, 60], [0, 100], [200, 70]]
  const { missing, wanted, otherWanted } = listSectionIds({ state, albumIds })
  assert.deepEqual([missing, wanted, otherWanted], [[7, 60, 100], undefined, [8]])
  assert.equal(listSectionIds({ state: unsyncedState, albumIds }).missing, null)
})

test('appendAlbums lists an album that two pages have once, and tells master ids from release ids', () => {
  const albums = appendAlbums([], [{ masterId: 1, releaseId: 10 }, { masterId: 0, releaseId: 2 }])
  const nextItems = [{ masterId: 2, releaseId: 20 }, { masterId: 0, releaseId: 2 }, { masterId: 1, releaseId: 10 }]
  assert.deepEqual(appendAlbums(albums, nextItems).map(album => album.id), [10, 2, 20])
})

test('the count of a credited name equals the owned records of its Artist screen', async () => {
  const credits = [createCredit(5), { ...createCredit(6), name: 'Leon' }, createCredit(0)]
  const counts = await countOwnedCredits({ state, reader, credits, companies: [{ id: 5 }, { id: 8 }, { id: 0 }] })
  const { owned, ownedCredits } = listSectionIds({ state })
  assert.deepEqual(counts.countsByArtistId, new Map([[5, owned.length + ownedCredits.length], [6, 1]]))
  assert.deepEqual(counts.countsByCompanyId, new Map([[5, 2], [8, 0]]))
})

test('counts are complete only after the first sync, with a current detail of every owned release', async () => {
  const isComplete = async state => (await countOwnedCredits({ state, reader, credits: [], companies: [] })).isComplete
  const outdatedState = addDetails(state, [{ id: 2 }, { id: 3, recordVersion: 1 }])
  const addMissingDetails = state => addDetails(state, [{ id: 2 }, { id: 3 }])
  assert.deepEqual([state, outdatedState].map(state => selectUnindexedReleaseCount(state)), [2, 1])
  const states = [outdatedState, addMissingDetails(unsyncedState), addMissingDetails(state)]
  assert.deepEqual(await Promise.all(states.map(isComplete)), [false, false, true])
})

test('a credit row names the roles and tracks, and nothing once the detail is cleared', async () => {
  const describeRelease = async releaseId => describeRoles(await findRoles({ reader, artistId: 5, releaseId }))
  assert.deepEqual(await Promise.all([5, 6, 404].map(describeRelease)), ['Producer, Organ', 'Track B2', ''])
})

test('"Various", "Unknown Artist" and a name without an id have no page', () => {
  assert.deepEqual([194, 355, 0, undefined, 5].map(id => hasArtistPage({ id })), [false, false, false, false, true])
})

test('a wanted pressing has the same kind of row before and after the discography loads', () => {
  const getRowType = sections => createSectionRows({ sections, columnCount: 3, expandedTypes: [] }).at(-1).rowType
  assert.deepEqual([{ wanted: [{ id: 1 }] }, { otherWanted: [{ id: 1 }] }].map(getRowType), ['pressing', 'pressing'])
})

test('a long section is collapsed unless it is the last one or expanded', () => {
  const summaries = Array.from({ length: 20 }, (_, id) => ({ id }))
  const sections = { owned: summaries, missing: summaries }
  const createRows = expandedTypes => createSectionRows({ sections, columnCount: 3, expandedTypes })
  assert.deepEqual(createRows([]).flatMap(row => row.hiddenCount ?? []), [11])
  assert.deepEqual([createRows([]).length, createRows(['owned']).length], [5 + 21, 8 + 21])
})
