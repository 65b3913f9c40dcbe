// Seeded queries over the recorded account. The fake catalogue generates the details that were not recorded.

import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { gunzipSync } from 'node:zlib'

import { mergeRelease } from '#core/entities/release-shapes.js'
import { createSummaryRecord } from '#core/entities/summaries.js'
import { readAccountItems, readRelease } from '#dev/catalogue/accounts/account-reader.js'
import { loadRecordedAccount } from '#dev/catalogue/accounts/recorded-account.js'
import { createRandom } from '#dev/catalogue/random.js'
import { mapCollectionItem, mapWantItem } from '#server/catalogue/map-lists.js'
import { mapRelease } from '#server/catalogue/map-release.js'
import { createLocalSearch, describeMatches } from '#test/support/local-search.js'
import { applyTableChanges } from '#test/support/store-state.js'

import { QUERY_KINDS } from './query-kinds.js'

const QUERY_COUNT_PER_KIND = 50
const UNOWNED_ARTIST_COUNT = 200

const directory = process.env.RECORDED_RESPONSES_DIRECTORY
const account = await loadRecordedAccount({ directory })
const { collection, wantlist, fields } = readAccountItems(account)
const collectionItems = collection.map(mapCollectionItem)
const wantItems = wantlist.map(mapWantItem)
const itemsByReleaseId = new Map([...collectionItems, ...wantItems].map(item => [item.releaseId, item]))
const summaries = Array.from(itemsByReleaseId.values(), item => createSummaryRecord(item.release))
const details = summaries.map(({ id }) => mapRelease(readRelease({ account, releaseId: id }).detail))
const state = applyTableChanges(undefined, { upsert: { collectionItems, wantItems, summaries, fields } })
const search = await createLocalSearch({ state, details })

const { pickItem, shuffleItems } = createRandom('recall')

function createSubject (detail) {
  const { release: summary, fieldValues = [], notes } = itemsByReleaseId.get(detail.id)
  const release = mergeRelease({ summary, details: [detail] })
  return { release, notes: [notes, ...fieldValues.map(({ value }) => value)].filter(Boolean) }
}

test('1,300 seeded queries find at least 98% of their releases', async t => {
  const subjects = details.map(createSubject)
  const misses = []
  let queryCount = 0
  for (const [kind, listQueries] of Object.entries(QUERY_KINDS)) {
    const candidates = subjects.filter(subject => listQueries({ ...subject, pickItem: ([value]) => value }).length > 0)
    for (let index = 0; index < QUERY_COUNT_PER_KIND; index++, queryCount++) {
      const subject = pickItem(candidates)
      const query = pickItem(listQueries({ ...subject, pickItem })).toLowerCase()
      if (!(await search(query)).allIds.includes(subject.release.id)) misses.push(`${kind}: ${query}`)
    }
  }
  t.diagnostic(`missCount=${misses.length} ${misses.join('; ')}`)
  assert.equal(queryCount, 1300)
  assert.ok(misses.length <= queryCount * 0.02, misses.join('\n'))
})

test('200 artists that the account does not own have no exact match, and at most 2% match separate lines', async t => {
  const dumpText = gunzipSync(readFileSync(path.join(directory, 'dump/discogs_20260801_releases.xml.gz'))).toString()
  const names = Array.from(dumpText.matchAll(/<artists><artist><id>\d+<\/id><name>([A-Za-z\d ]+)</g), match => match[1])
  const foldText = text => text.normalize('NFD').toLowerCase().replace(/\p{M}/gu, '')
  const foldWords = text => ` ${foldText(text).match(/[a-z]+|\d+/g).join(' ')}`
  const listedTexts = summaries.map(({ artists, artistCredit, title, labels }, index) => {
    const labelTexts = labels.map(({ name, catno }) => `${name} ${catno}`)
    return foldWords([...artists, artistCredit, title, ...labelTexts, ...details[index].barcodes].join(' '))
  })
  // A name such as "Air" is a prefix of listed words, and the rule for exact matches requires those to be shown.
  function isListedPrefix (name) {
    const prefixes = foldWords(name).match(/ \w+/g)
    return listedTexts.some(text => prefixes.every(prefix => text.includes(prefix)))
  }
  const sampledNames = shuffleItems([...new Set(names)]).slice(0, 2 * UNOWNED_ARTIST_COUNT)
  const unownedNames = sampledNames.filter(name => !isListedPrefix(name))
  t.diagnostic(`${sampledNames.length - unownedNames.length} of ${sampledNames.length} names are listed prefixes`)
  assert.ok(unownedNames.length >= UNOWNED_ARTIST_COUNT)
  const combinedNames = []
  for (const name of unownedNames.slice(0, UNOWNED_ARTIST_COUNT)) {
    const { exactIds, sections } = await search(name)
    assert.deepEqual([name, exactIds], [name, []])
    if (sections.some(({ sectionType }) => sectionType === 'combination')) combinedNames.push(name)
  }
  t.diagnostic(`combinedNames=${combinedNames}`)
  assert.ok(combinedNames.length <= UNOWNED_ARTIST_COUNT * 0.02, combinedNames.join('\n'))
})

// A third value is an artist that the reference query matches only by the starts of unrelated words.
for (const [query, referenceQuery, ...unrelatedArtists] of [
  ['the bee gees', 'bee gees'],
  ['the numero group', 'numero group'],
  ['blue note records', 'blue note'],
  ['subpop', 'sub pop'],
  ['sunra', 'sun ra', 'The Rattles'],
  ['rd burman', 'R. D. Burman', 'Ron Burman'],
  ['fontana 984 730-2', '984 730-2'],
  ['ankst 56', 'ankst 056'],
  ['american stars and bars', 'american stars n bars']
]) {
  test(`"${query}" finds the exact matches of "${referenceQuery}"`, async () => {
    const expectedIds = (await search(referenceQuery)).exactIds
    const { allIds } = await search(query)
    const missedSummaries = summaries.filter(({ id }) => expectedIds.includes(id) && !allIds.includes(id))
    assert.ok(expectedIds.length > 0)
    assert.deepEqual(missedSummaries.map(summary => summary.artists[0]), unrelatedArtists)
  })
}

test('"rachmaninov" offers the stored spelling as a close match', async () => {
  assert.match(describeMatches(await search('rachmaninov')).join('\n'), /^close \d+ Artist: .*Rachmaninoff/m)
})
