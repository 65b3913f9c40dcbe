import assert from 'node:assert/strict'
import { test } from 'node:test'

import { MAX_QUERY_LENGTH } from '@sleevecase/common/limits.js'
import measureEditDistance from 'damerau-levenshtein'
import fc from 'fast-check'

import { createNameSearchText } from '#core/entities/search-text.js'
import { isShortText } from '#core/search/query-variants.js'
import { tokenizeQuery } from '#core/search/query.js'
import { createLocalSearch } from '#test/support/local-search.js'
import { createState } from '#test/support/store-state.js'

const SYNTAX_TEXTS = [
  '""', '"a', 'a" OR "b', '**', 'ab*', 'NEAR(a b)', 'a NOT b', 'AND', 'words:x', '^^', '{}', '--', "''", '%_', '\\\\',
  '\0\0', '\ud800', '🎸', '△▽', '龍'.repeat(MAX_QUERY_LENGTH), 'a1 '.repeat(66), 'z'.repeat(MAX_QUERY_LENGTH)
]

test('any text finds the track, credit, runout and note that have it', async () => {
  const textArbitrary = fc.oneof(fc.string({ unit: 'grapheme' }), fc.string({ unit: 'binary' }), fc.string())
  const texts = [...SYNTAX_TEXTS, ...fc.sample(textArbitrary, { seed: 17, numRuns: 150 })]
    .filter(text => !isShortText(tokenizeQuery(text).flat().join('')))
  const releases = texts.flatMap(text => [
    { text, tracklist: [{ title: text }] },
    { text, credits: [{ name: text, role: '' }] },
    { text: `${text} x`, identifiers: [{ type: 'Matrix / Runout', value: `${text} x` }] },
    { text, copies: [{ fieldValues: [{ fieldId: 9, value: text }] }] }
  ]).map((release, index) => ({ id: index + 1, ...release }))
  const search = await createLocalSearch({ state: createState(releases), details: releases })
  for (const { id, text } of releases.filter(({ text }) => tokenizeQuery(text).flat().join('') !== 'x')) {
    assert.ok((await search(text)).allIds.includes(id), `id=${id} query=${JSON.stringify(text)}`)
  }
})

test('close matches equal a comparison with every stored word, in memory and on disk', async () => {
  const wordArbitrary = fc.string({ unit: fc.constantFrom(...'bcд'), minLength: 4, maxLength: 11 })
  const words = fc.sample(wordArbitrary, { seed: 17, numRuns: 400 })
  const releases = words.map((word, index) =>
    ({ id: index + 1, artists: [], ...(index % 2 === 0 ? { title: word } : { tracklist: [{ title: word }] }) }))
  const search = await createLocalSearch({ state: createState(releases), details: releases })
  let closeCount = 0
  for (const query of fc.sample(wordArbitrary, { seed: 18, numRuns: 200 })) {
    const isRespelled = query.length >= 7 || !words.some(word => word.startsWith(query))
    function isClose (word) {
      const letterCount = word.length > query.length ? query.length + 1 : query.length
      const maxEditCount = Number(letterCount >= 5) + Number(letterCount >= 9)
      return isRespelled && !word.startsWith(query) && measureEditDistance(query, word).steps <= maxEditCount
    }
    const { matches = [] } = (await search(query)).sections.find(({ sectionType }) => sectionType === 'close') ?? {}
    const closeWords = matches.map(({ entry }) => words[entry.release.id - 1])
    assert.deepEqual([query, closeWords.sort()], [query, words.filter(isClose).sort()])
    closeCount += closeWords.length
  }
  assert.ok(closeCount > 200, `closeCount=${closeCount}`)
})

test('a name of plain letters has the search text that the tokenizer gives it', () => {
  fc.assert(fc.property(fc.stringMatching(/^[A-Za-z]+( [A-Za-z]+)*$/), name => {
    assert.equal(createNameSearchText(name), createNameSearchText(`${name} `))
  }), { seed: 17 })
})
