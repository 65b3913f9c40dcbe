// Builds store states for selector tests through the real reducers, without sagas.

import { createDetailResult } from '#core/entities/details.js'
import { addPriceKeys } from '#core/entities/stored-keys.js'
import { createSummaryRecord } from '#core/entities/summaries.js'
import { PREFERENCE_KEYS } from '#core/preferences/keys.js'
import { preferenceActions } from '#core/preferences/slice.js'
import { rootReducer } from '#core/reducers.js'
import { repositoryActions } from '#core/repository/actions.js'
import { selectTextLines } from '#core/search/selectors.js'
import { searchActions } from '#core/search/slice.js'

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
  const defaults = { masterId: 0, title: `Title ${id}`, year: 1970, labels: [], formats, genres: [], styles: [], coverUrl: '' }
  return { id, artists, artistCredit: artists.join(', '), ...defaults, ...overrides }
}

export function createPrice (overrides) {
  const suggestion = { suggested: null, suggestionsByCondition: {}, suggestionCurrency: overrides.suggested ? 'USD' : null }
  return { lowest: null, currency: 'USD', numForSale: 0, fetchedAt: TIMESTAMP, ...suggestion, ...overrides }
}

export function applyTableChanges (state, changes) {
  return rootReducer(state, repositoryActions.receiveChanges(changes))
}

export function setCurrency (state, currency) {
  return rootReducer(state, preferenceActions.receiveStoredValues({ [PREFERENCE_KEYS.profile]: { userId: 1, username: 'collector', currency } }))
}

export function addPrices (state, prices) {
  return applyTableChanges(state, { upsert: { prices: prices.map(createPrice).map(addPriceKeys) } })
}

/** Stores partial Release objects and loads their track titles and runouts. */
export function addDetails (state, details) {
  const defaults = { have: 0, want: 0, country: null, barcodes: [], identifiers: [], tracklist: [], detailCachedAt: TIMESTAMP }
  const results = details.map(detail => createDetailResult({ releaseId: detail.id, detail: { ...defaults, ...detail } }))
  const textLines = new Map([...selectTextLines(state), ...results.map(({ textLines }) => [textLines.releaseId, { lineGroups: textLines.lines }])])
  return rootReducer(applyTableChanges(state, { upsert: { detailStats: results.map(result => result.stats) } }), searchActions.setTextLines(textLines))
}

/** Each of `releases` is a partial summary with optional `copies` (partial items; one by default, or none with `want`) and `want`. */
export function addReleases (state, releases) {
  const collectionItems = releases.flatMap(({ id, want, copies = want ? [] : [{}] }) => copies.map((copy, index) =>
    ({ instanceId: id * 10 + index, releaseId: id, folderId: 1, dateAdded: TIMESTAMP, rating: 0, fieldValues: [], ...copy })))
  const wantItems = releases.filter(({ want }) => want).map(({ id, want }) => ({ releaseId: id, dateAdded: TIMESTAMP, notes: null, ...want }))
  return applyTableChanges(state, { upsert: { collectionItems, wantItems, summaries: releases.map(createSummary).map(createSummaryRecord) } })
}

/** Returns a USD account with the folders Uncategorized (1), Jazz (10) and Rock (11), and the fields media (7), sleeve (8) and notes (9). */
export function createState (releases) {
  return addReleases(applyTableChanges(setCurrency(undefined, 'USD'), { upsert: { folders: FOLDERS, fields: FIELDS } }), releases)
}

export function createView (overrides) {
  return { listType: 'collection', sortField: 'artist', sortDirection: 'asc', folderId: 0, query: '', filters: {}, ...overrides }
}
