import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createLocalSearch, describeMatches } from '#test/support/local-search.js'
import { createState } from '#test/support/store-state.js'

const createTrack = (title, artist) => artist ? { title, artistCredit: artist, artists: [artist] } : { title }

const BRAHMS_CREDIT = { name: 'Johannes Brahms', role: 'Composed By' }
const RELEASES = [
  {
    id: 1,
    year: 1984,
    copies: [{ fieldValues: [{ fieldId: 9, value: 'Signed' }, { fieldId: 7, value: 'Very Good Plus (VG+)' }] }],
    tracklist: ['Lullaby, Op. 49', 'Blue Danube', 'Moon River', 'Bolero'].map(title => createTrack(title)),
    credits: [BRAHMS_CREDIT, { name: 'Herbert von Karajan', role: 'Conductor' }, { name: 'Jean-Luc Ponty', role: '' }],
    identifiers: ['LN-4012-A RKM', 'LN-4012-B PORKY'].map(value => ({ type: 'Matrix / Runout', value }))
  },
  {
    id: 2,
    tracklist: [createTrack('Vain', 'Carly Simon'), createTrack('High Time', 'Paul Jones'), createTrack('Go', 'E.B.E.')]
  }
]
const search = await createLocalSearch({ state: createState(RELEASES), details: RELEASES })

const BRAHMS = 'Credit: Johannes Brahms – Composed By'
const KARAJAN = 'Credit: Herbert von Karajan – Conductor'
const LULLABY = 'Track: Lullaby, Op. 49'
const SIMON = 'Track: Carly Simon – Vain'

for (const [description, queries, expectedPrefix, expectedLines] of [
  ['a credit and a track', ['brahms lullaby', 'lullaby johannes brahms'], 'combination 1', [BRAHMS, LULLABY]],
  ['two credits', ['karajan brahms', 'brahms composed karajan'], 'combination 1', [BRAHMS, KARAJAN]],
  ['three lines', ['karajan brahms lullaby'], 'combination 1', [BRAHMS, KARAJAN, LULLABY]],
  ['two lines and a year', ['brahms lullaby 1984'], 'combination 1', [BRAHMS, LULLABY, 'Year: 1984']],
  ['two lines and a note', ['brahms lullaby signed'], 'combination 1', [BRAHMS, LULLABY, 'Notes: Signed']],
  ['two whole titles', ['moon river and bolero'], 'combination 1', ['Track: Moon River', 'Track: Bolero']],
  ['a credit and a runout', ['brahms LN-4012-B porky'], 'combination 1', [BRAHMS, 'Runout: LN-4012-B PORKY']],
  ['two track artists', ['carly simon paul jones'], 'combination 2', [SIMON, 'Track: Paul Jones – High Time']],
  ['a name with punctuation and another', ['simon E.B.E.'], 'combination 2', [SIMON, 'Track: E.B.E. – Go']],
  ['a track and a note', ['lullaby signed', 'signed lull'], 'track 1', [LULLABY, 'Notes: Signed']]
]) {
  test(`a query matches by ${description}`, async () => {
    for (const query of queries) {
      const expectedMatches = [`${expectedPrefix} ${expectedLines.join(' | ')}`]
      assert.deepEqual([query, describeMatches(await search(query))], [query, expectedMatches])
    }
  })
}

for (const [description, queries] of [
  ['a first name and another surname', ['herbert brahms', 'johannes karajan', 'luc brahms', 'paul simon']],
  ['prefixes in separate lines', ['bra lul', 'kara brah', 'b k l']],
  ['a short word in another line', ['brahms op']],
  ['parts of two titles', ['blue moon', 'bolero moon']],
  ['a name and the role of another', ['brahms conductor']],
  ['two runouts, or one out of sequence', ['rkm porky', 'brahms LN-4012-A porky', 'brahms LN-4012-Q', 'brahms pork']],
  ['a close spelling in separate lines', ['brahms lullabi']],
  ['a track and a common word of a grade', ['good river']],
  ['more than three lines', ['karajan brahms ponty bolero']]
]) {
  test(`a query does not match by ${description}`, async () => {
    for (const query of queries) assert.deepEqual([query, (await search(query)).allIds], [query, []])
  })
}

test('matches in separate lines follow those in one line, and do not use up their limit', async () => {
  const createRelease = id =>
    ({ id, credits: [BRAHMS_CREDIT], tracklist: [createTrack(id === 999 ? 'Brahms Lullaby' : 'Lullaby')] })
  const details = Array.from({ length: 200 }, (_, index) => createRelease(800 + index))
  const searchMany = await createLocalSearch({ state: createState(details), details })
  const { sections } = await searchMany('brahms lullaby')
  const sectionSizes = sections.map(({ sectionType, matches }) => [sectionType, matches.length])
  assert.deepEqual(sectionSizes, [['track', 1], ['combination', 199]])
})
