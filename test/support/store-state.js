// Builds store states for selector tests through the real reducers, without sagas.

import { RELEASE_RECORD_VERSION } from '@sleevecase/common/record-versions.js'

import { createDetailRecords } from '#core/entities/details.js'
import { addPriceKeys } from '#core/entities/stored-keys.js'
import { createSummaryRecord } from '#core/entities/summaries.js'
import { PREFERENCE_KEYS } from '#core/preferences/keys.js'
import { preferenceActions } from '#core/preferences/slice.js'
import { rootReducer } from '#core/reducers.js'
import { repositoryActions } from '#core/repository/actions.js'

const TIMESTAMP = '2026-06-15T12:00:00.000Z'
const GRADES = ['Mint (M)', 'Very Good Plus (VG+)', 'Good (G)']
const FIELDS = [
  { id: 7, name: 'Media Condition', type: 'dropdown', position: 1, options: GRADES },
  { id: 8, name: 'Sleeve Condition', type: 'dropdown', position: 2, options: [...GRADES, 'No Cover'] },
  { id: 9, name: 'Notes', type: 'textarea', position: 3, options: [] }
]
const FOLDERS = [{ id: 1, name: 'Uncategorized' }, { id: 10, name: 'Jazz' }, { id: 11, name: 'Rock' }]

export function createSummary ({ id, artists = ['Artist'], ...overrides }) {
  const formats = [{ name: 'Vinyl', qty: 1, descriptions: [], text: null }]
  const defaults = { masterId: 0, title: `Title ${id}`, year: 1970, labels: [], formats, genres: [], styles: [] }
  const artistIds = artists.map(() => 0)
  return { id, artists, artistIds, artistCredit: artists.join(', '), coverUrl: '', ...defaults, ...overrides }
}

export function createPrice (overrides) {
  const suggestionCurrency = overrides.suggested ? 'USD' : null
  const suggestion = { suggested: null, suggestionsByCondition: {}, suggestionCurrency }
  return { lowest: null, currency: 'USD', numForSale: 0, fetchedAt: TIMESTAMP, ...suggestion, ...overrides }
}

export function applyTableChanges (state, changes) {
  return rootReducer(state, repositoryActions.receiveChanges(changes))
}

export function setCurrency (state, currency) {
  const profile = { userId: 1, username: 'collector', currency }
  return rootReducer(state, preferenceActions.receiveStoredValues({ [PREFERENCE_KEYS.profile]: profile }))
}

export function addPrices (state, prices) {
  return applyTableChanges(state, { upsert: { prices: prices.map(createPrice).map(addPriceKeys) } })
}

export function createDetail (overrides) {
  const defaults = { have: 0, want: 0, country: null, barcodes: [], identifiers: [], tracklist: [] }
  return { ...defaults, recordVersion: RELEASE_RECORD_VERSION, detailCachedAt: TIMESTAMP, ...overrides }
}

/** Stores the stats of partial Release objects. */
export function addDetails (state, details) {
  const detailStats = details.map(detail => createDetailRecords(createDetail(detail)).detailStats)
  return applyTableChanges(state, { upsert: { detailStats } })
}

function createCopies ({ id, want, copies = want ? [] : [{}] }) {
  const defaults = { releaseId: id, folderId: 1, dateAdded: TIMESTAMP, rating: 0, fieldValues: [] }
  return copies.map((copy, index) => ({ instanceId: id * 10 + index, ...defaults, ...copy }))
}

const createWant = ({ id, want }) => ({ releaseId: id, dateAdded: TIMESTAMP, notes: null, ...want })

/**
 * Each of `releases` is a partial summary with optional `copies` and `want`, which are partial items.
 * A release has one copy by default, or none with `want`.
 */
export function addReleases (state, releases) {
  const collectionItems = releases.flatMap(createCopies)
  const wantItems = releases.filter(({ want }) => want).map(createWant)
  const summaries = releases.map(createSummary).map(createSummaryRecord)
  return applyTableChanges(state, { upsert: { collectionItems, wantItems, summaries } })
}

/** Returns a USD account with FOLDERS and FIELDS. */
export function createState (releases) {
  const state = applyTableChanges(setCurrency(undefined, 'USD'), { upsert: { folders: FOLDERS, fields: FIELDS } })
  return addReleases(state, releases)
}

export function createView (overrides) {
  const sort = { sortField: 'artist', sortDirection: 'asc' }
  return { listType: 'collection', ...sort, folderId: 0, query: '', filters: {}, ...overrides }
}
