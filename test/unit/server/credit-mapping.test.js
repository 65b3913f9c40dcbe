import assert from 'node:assert/strict'
import { test } from 'node:test'
import { mapRelease } from '#server/catalogue/map-release.js'

const CELLIST = { id: 7, name: 'Mira Oduya (2)', anv: '', role: 'Cello' }
const TRACKLIST = [
  { type_: 'heading', position: '', title: 'Side One' },
  { position: 'A1' },
  { type_: 'index', position: '', sub_tracks: [{ position: 'A2.a' }, { position: 'A2.b' }] },
  { position: 'B1' },
  { position: 'B2' }
]

function mapBody (body) {
  return mapRelease({ id: 1, title: 'Title', tracklist: TRACKLIST, ...body })
}

function mapPositions (body) {
  return mapBody(body).credits.map(credit => credit.trackPositions)
}

test('mapRelease keeps the ids of artists, track artists, labels and companies, and maps a missing one to 0', () => {
  const artists = [{ id: 2, name: 'Omen (3)', anv: 'The Omen' }, { name: 'Guest' }]
  const release = mapBody({
    artists,
    labels: [{ id: 4, name: 'Lantern (2)', catno: 'LN 1' }],
    companies: [{ id: 5, name: 'Quay (4)', catno: 'Q-1', entity_type_name: 'Pressed By' }, { name: 'Attic' }],
    tracklist: [{ title: 'Duet', artists }, { title: 'Solo', artists: [] }]
  })
  assert.deepEqual(release.artistIds, [2, 0])
  assert.deepEqual(release.labels, [{ id: 4, name: 'Lantern', catno: 'LN 1' }])
  assert.deepEqual(release.companies, [
    { id: 5, name: 'Quay', role: 'Pressed By', catno: 'Q-1' },
    { id: 0, name: 'Attic', role: '', catno: '' }
  ])
  const track = { position: '', duration: '', type: 'track' }
  assert.deepEqual(release.tracklist, [
    { ...track, title: 'Duet', artistCredit: 'The Omen, Guest', artists: ['Omen', 'Guest'], artistIds: [2, 0] },
    { ...track, title: 'Solo', artistCredit: '' }
  ])
})

test('a credit has a creditedName only when it differs from the canonical name', () => {
  const extraartists = [CELLIST, { ...CELLIST, anv: 'Mira Oduya' }, { ...CELLIST, anv: 'M. Oduya' }]
  const credit = { artistId: 7, name: 'Mira Oduya', creditedName: null, role: 'Cello', trackPositions: [] }
  assert.deepEqual(mapBody({ extraartists }).credits, [credit, { ...credit, creditedName: 'M. Oduya' }])
})

test('a range of tracks is expanded by the tracklist, and other text is kept', () => {
  for (const [tracks, expectedPositions] of [
    ['A1 to B1', ['A1', 'A2.a', 'A2.b', 'B1']],
    ['A1 to A2', ['A1', 'A2.a', 'A2.b']],
    ['A1,A2.b & B1 to B2; B2,', ['A1', 'A2.b', 'B1', 'B2']],
    ['B1 to A1, A1 to C9, Side A', ['B1 to A1', 'A1 to C9', 'Side A']],
    [null, []]
  ]) {
    assert.deepEqual(mapPositions({ extraartists: [{ ...CELLIST, tracks }] }), [expectedPositions])
  }
})

test('equal credits of the release, a track, a work and a sub-track merge, and those of namesakes do not', () => {
  const extraartists = [CELLIST]
  const tracklist = [
    { position: '2', extraartists },
    { position: '', extraartists, sub_tracks: [{ position: '3' }, { position: '4' }] },
    { position: '', sub_tracks: [{ position: '5' }, { position: '6', extraartists }] },
    { position: '7', extraartists: [{ ...CELLIST, id: 8, name: 'Mira Oduya' }] }
  ]
  const mergedPositions = mapPositions({ tracklist, extraartists: [{ ...CELLIST, tracks: '1, 2' }] })
  assert.deepEqual(mergedPositions, [['1', '2', '3', '4', '6'], ['7']])
  assert.deepEqual(mapPositions({ tracklist, extraartists }), [[], ['7']])
})
