import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectFields } from '#core/entities/list-selectors.js'
import { selectUnknownOriginalYearCount } from '#core/lists/original-year.js'
import { createFacetSelector, createListSelector, selectFacetOptions } from '#core/lists/selectors.js'
import {
  addDetails, addPrices, applyTableChanges, createState, createView, setCurrency
} from '#test/support/store-state.js'
import { getActiveFilterLabel } from '#views/text/list-labels.js'

const MINT = 'Mint (M)'
const GOOD = 'Good (G)'
const CLEANED_FIELD = { id: 12, name: 'Cleaned', type: 'dropdown', position: 4, options: ['Yes', 'unknown'] }

function createCopy ({ rating = 0, ...valuesByFieldId }) {
  return { rating, fieldValues: Object.entries(valuesByFieldId).map(([id, value]) => ({ fieldId: Number(id), value })) }
}

const addRecords = (state, upsert) => applyTableChanges(state, { upsert })
const listKeys = (state, view) => createListSelector()(state, createView(view)).rows.map(row => row.key)
const describeCounts = counts => counts.map(({ value, count }) => `${value} ${count}`)

const collectionState = addDetails(addRecords(createState([
  { id: 1, masterId: 50, copies: [createCopy({ 7: GOOD, rating: 3 }), createCopy({ 7: GOOD, 8: MINT, rating: 3 })] },
  { id: 2, masterId: 50, copies: [createCopy({ 7: MINT, 12: 'Yes', rating: 5 })] },
  { id: 3, masterId: 4, copies: [createCopy({ 12: 'unknown' })] },
  { id: 4 },
  { id: 5 },
  { id: 6, masterId: 4, want: {} }
]), { fields: [CLEANED_FIELD] }), [{ id: 1, country: 'UK' }, { id: 2, country: 'Unknown' }, { id: 3 }])

test('filters select by grade, rating, dropdown field, country and duplicates', () => {
  for (const [filters, expectedKeys] of [
    [{ field7: [MINT] }, [20]],
    [{ field7: [''] }, [30, 40, 50]],
    [{ field7: [GOOD], field8: [''] }, [10]],
    [{ field12: ['unknown'] }, [30]],
    [{ field99: ['Yes'] }, []],
    [{ rating: ['5', '3'] }, [10, 11, 20]],
    [{ rating: ['0'] }, [30, 40, 50]],
    [{ country: ['UK'] }, [10, 11]],
    [{ country: ['unknown'] }, [20, 30]],
    [{ country: ['notLoaded'] }, [40, 50]],
    [{ duplicate: ['release'] }, [10, 11]],
    [{ duplicate: ['album', 'release'] }, [10, 11, 20]]
  ]) {
    assert.deepEqual(listKeys(collectionState, { filters }), expectedKeys, JSON.stringify(filters))
  }
})

test('grades and ratings are counted from best to worst, with the missing value last', () => {
  const facets = createFacetSelector()(collectionState, createView())
  assert.deepEqual(describeCounts(facets.field7), [`${MINT} 1`, `${GOOD} 2`, ' 3'])
  assert.deepEqual(describeCounts(facets.rating), ['5 1', '3 2', '0 3'])
  assert.deepEqual(describeCounts(facets.country), ['UK 2', 'unknown 2', 'notLoaded 2'])
})

test('selectFacetOptions ignores other filters, and omits a facet that cannot narrow the list', () => {
  const facetOptions = selectFacetOptions(collectionState, createView())
  const expectedFacets = ['field7', 'field8', 'rating', 'country', 'field12', 'duplicate', 'rarity']
  assert.deepEqual(facetOptions.map(({ facet }) => facet), expectedFacets)
  assert.deepEqual(selectFacetOptions(collectionState, createView({ filters: { rating: ['5'] } })), facetOptions)
  const [{ options }] = selectFacetOptions(collectionState, createView({ filters: { format: ['CD'] } }))
  assert.deepEqual(options, [{ value: 'Vinyl', maxCount: 6 }, { value: 'CD', maxCount: 0 }])
})

test('the chip of an active filter names its facet where the value does not', () => {
  const fields = selectFields(collectionState)
  for (const [filterName, value, expectedLabel] of [
    ['genre', 'unknown', 'Unknown genre'],
    ['decade', 'unknown', 'Unknown decade'],
    ['country', 'notLoaded', 'Country not loaded'],
    ['field7', MINT, 'Media Condition: M'],
    ['field8', '', 'Sleeve Condition: Ungraded'],
    ['field12', 'unknown', 'Cleaned: unknown'],
    ['field12', '', 'Cleaned: Not set'],
    ['field99', 'Yes', 'Deleted field: Yes'],
    ['rating', '1', '1 star'],
    ['rating', '0', 'Unrated'],
    ['label', 'unknown', 'unknown']
  ]) {
    assert.equal(getActiveFilterLabel({ filterName, value, fields }), expectedLabel)
  }
})

test('the sort by original year uses the earlier of the master’s and the pressing’s year', () => {
  const state = addRecords(createState([
    { id: 1, masterId: 11, year: 2015 },
    { id: 2, masterId: 12, year: 1965 },
    { id: 3, masterId: 13, year: 1980 },
    { id: 4, masterId: 14, year: null },
    { id: 5, year: null }
  ]), {
    masters: [[11, 1959], [12, 1990], [14, 1970]].map(([id, originalYear]) => ({ id, originalYear, versionCount: 2 }))
  })
  assert.deepEqual(listKeys(state, { sortField: 'originalYear' }), [10, 20, 40, 30, 50])
  assert.deepEqual(listKeys(state, { sortField: 'originalYear', sortDirection: 'desc' }), [30, 40, 20, 10, 50])
  assert.equal(selectUnknownOriginalYearCount(state, 'collection'), 1)
})

const wantlistState = addRecords(addPrices(createState([1, 2, 3, 4, 5, 6].map(id => ({ id, want: { rating: 0 } }))), [
  { releaseId: 1, lowest: 20, previousLowest: 21 },
  { releaseId: 2, lowest: 20.01, previousLowest: 50 },
  { releaseId: 3, lowest: null, previousLowest: 90 },
  { releaseId: 4, lowest: 5, previousLowest: 4 },
  { releaseId: 6, lowest: 5, previousLowest: null }
]), {
  targetPrices: [1, 2, 3, 4, 5].map(releaseId => ({ releaseId, amount: 20, currency: releaseId === 4 ? 'EUR' : 'USD' }))
})

test('a target is reached only by a listing at or below it in the same currency', () => {
  const listWants = (state, value) => listKeys(state, { listType: 'wantlist', filters: { price: [value] } })
  assert.deepEqual(listWants(wantlistState, 'targetReached'), [1])
  assert.deepEqual(listWants(wantlistState, 'targetSet'), [1, 2, 3, 4, 5])
  assert.deepEqual(listWants(wantlistState, 'dropped'), [1, 2])
  const euroPrices = [1, 4].map(releaseId => ({ releaseId, lowest: 5, currency: 'EUR' }))
  assert.deepEqual(listWants(addPrices(setCurrency(wantlistState, 'EUR'), euroPrices), 'targetReached'), [4])
})

test('the sort by price drop puts wants without a drop last in both directions', () => {
  const view = { listType: 'wantlist', sortField: 'priceDrop' }
  assert.deepEqual(listKeys(wantlistState, { ...view, sortDirection: 'desc' }), [2, 1, 3, 4, 5, 6])
  assert.deepEqual(listKeys(wantlistState, view), [1, 2, 3, 4, 5, 6])
})
