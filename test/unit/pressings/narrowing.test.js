import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { createCodeKey, findMatchingCodes, splitAtMatches } from '#core/pressings/codes.js'
import { countFacetValues, narrowVersions } from '#core/pressings/narrowing.js'
import { createVersionEntries } from '#core/pressings/version-index.js'
import { applyFirstPage } from '#test/support/versions.js'
import { describeUndecidedVersions } from '#views/text/versions.js'

const record = applyFirstPage({
  versions: [
    { id: 1, runouts: ['WM 2041 A-2 PORKY', 'WM 2041 B-1'], descriptions: ['LP', 'Album'] },
    { id: 2, runouts: ['WM-2041-A2 ▽420', 'WM-2041-B3'], descriptions: ['LP', 'Album', 'Reissue'], year: 1977 },
    { id: 3, runouts: ['WJ 9012 A'], country: 'Japan', catno: 'WJ-9012~3', year: 1975 },
    { id: 4, catno: 'none', year: null, country: null },
    { id: 5, medium: 'CD', descriptions: [], catno: 'WMCD 41', barcodes: ['0 12345-67890 5'], year: 1990 }
  ]
})
const entries = createVersionEntries({ record, leadingIds: [] })

const listIds = entries => entries.map(entry => entry.version.id)
const runQuery = (query, filters = {}) => narrowVersions({ entries, query, filters })
const findIds = (query, filters) => listIds(runQuery(query, filters).matches)

function markMatches (text, query) {
  const segments = splitAtMatches(text, [createCodeKey(query)])
  return segments.map(segment => segment.isMatch ? `[${segment.text}]` : segment.text).join('')
}

test('versions are ordered by year with unknown last, after the leading ids', () => {
  assert.deepEqual(findIds(''), [1, 3, 2, 5, 4])
  assert.deepEqual(listIds(createVersionEntries({ record, leadingIds: [5, 99, 2] })), [5, 2, 1, 3, 4])
})

test('a query ignores case, spaces, punctuation, symbols and character width', () => {
  for (const query of ['wm2041 a-2', 'WM2041A2', ' w m 20.41 – a/2 ', 'ＷＭ２０４１Ａ２', '2041\u00a0a‑2']) {
    assert.deepEqual(findIds(query), [1, 2], query)
  }
  assert.deepEqual(findIds('a2 420'), [2])
  assert.deepEqual(findIds(' -▽ '), findIds(''))
})

test('a query matches catalogue numbers, but not "none", and barcodes in any written form', () => {
  assert.deepEqual([findIds('wj 9012-3'), findIds('none')], [[3], []])
  for (const query of ['012345678905', '0012345678905', '4567']) assert.deepEqual(findIds(query), [5], query)
})

test('the parts of a query match in separate codes only if no code has the whole query', () => {
  assert.deepEqual([findIds('a-2 b-3'), findIds('porky 2041 A 2'), findIds('a-2 b-9')], [[2], [1], []])
  assert.deepEqual([runQuery('a-2 b-3').isSplitMatch, runQuery('2041 b1').isSplitMatch], [true, false])
  assert.deepEqual(findIds('porkywm'), [])
})

test('versions without a runout that the query does not match are counted under the same filters', () => {
  assert.deepEqual(listIds(runQuery('porky').undecidedEntries), [5, 4])
  assert.deepEqual(listIds(runQuery('porky', { format: 'Vinyl' }).undecidedEntries), [4])
  assert.deepEqual([listIds(runQuery('wmcd').undecidedEntries), runQuery('').undecidedEntries], [[4], []])
  assert.equal(describeUndecidedVersions(runQuery('porky')), '2 more pressings have no runout on Discogs.')
  assert.equal(describeUndecidedVersions(runQuery('zzz', { format: 'CD' })), '1 pressing has no runout on Discogs.')
})

test('a version from the API is reported as unchecked, not as lacking a runout', () => {
  const apiRecord = applyFirstPage({ source: 'api', versions: [{ id: 1, runouts: null, barcodes: null }] })
  const apiEntries = createVersionEntries({ record: apiRecord, leadingIds: [] })
  const result = narrowVersions({ entries: apiEntries, query: 'porky', filters: {} })
  assert.equal(describeUndecidedVersions(result), '1 pressing couldn’t be checked by runout or barcode.')
})

test('a facet is counted under the query and the other filters, and keeps its selected value', () => {
  function countValues (options) {
    const { totalCount, counts } = countFacetValues({ entries, query: '', filters: {}, ...options })
    return [totalCount, ...counts.map(({ value, count }) => `${value} ${count}`)]
  }
  assert.deepEqual(countValues({ facet: 'country' }), [5, 'UK 3', 'Japan 1', 'unknown 1'])
  const filters = { format: 'Vinyl', year: '1975' }
  assert.deepEqual(countValues({ facet: 'year', filters }), [4, '1974 1', '1975 1', '1977 1', 'unknown 1'])
  assert.deepEqual(countValues({ facet: 'year', filters, query: 'porky' }), [1, '1974 1', '1975 0'])
  assert.deepEqual([findIds('', filters), findIds('', { country: 'unknown', label: 'Windmill' })], [[3], [4]])
  assert.deepEqual(['porky', 'zzz'].map(query => runQuery(query, filters).filteredOutCount), [1, 0])
})

test('descriptions are shared or rare among the matches, and a single match keeps all of its own', () => {
  assert.deepEqual(runQuery('a2').sharedDescriptions, ['LP', 'Album'])
  assert.deepEqual(runQuery('a2').rareDescriptions, ['Reissue'])
  assert.deepEqual([runQuery('porky').sharedDescriptions, runQuery('porky').rareDescriptions], [[], []])
})

test('a highlight covers the characters as written, with their inner punctuation and combining marks', () => {
  assert.equal(markMatches('WM 2041 A-2 PORKY', 'wm2041a2'), '[WM 2041 A-2] PORKY')
  assert.equal(markMatches('- A1 ▽ B1 ▽ A-1 -', 'a1'), '- [A1] ▽ B1 ▽ [A-1] -')
  assert.equal(markMatches('HOOJ 9̶5̶R̶ 101', '95'), 'HOOJ [9̶5̶]R̶ 101')
  assert.equal(markMatches('𝒜 Straße 🙂 7', 'astras'), '[𝒜 Straß]e 🙂 7')
  const { version } = entries[0]
  const codeTypes = findMatchingCodes(version, ['wm2041']).map(code => code.codeType)
  assert.deepEqual(codeTypes, ['catalogueNumber', 'runout', 'runout'])
})

test('any part of a runout finds its version, and is highlighted without changing the text', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'AbΣςß½é1２ -·▽\n\u0336가ガ𝒜'), maxLength: 8 })
  fc.assert(fc.property(textArbitrary, textArbitrary, textArbitrary, (prefix, query, suffix) => {
    fc.pre(createCodeKey(query) !== '')
    const runout = prefix + query + suffix
    const record = applyFirstPage({ versions: [{ id: 1, catno: '', runouts: [runout] }] })
    const entries = createVersionEntries({ record, leadingIds: [] })
    const { matches, keys } = narrowVersions({ entries, query, filters: {} })
    const segments = splitAtMatches(runout, keys)
    assert.equal(matches.length, 1)
    assert.equal(segments.map(segment => segment.text).join(''), runout)
    assert.ok(segments.some(({ text, isMatch }) => isMatch && createCodeKey(text).includes(keys[0])))
  }), { seed: 18, numRuns: 300 })
})
