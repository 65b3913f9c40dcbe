import assert from 'node:assert/strict'
import { test } from 'node:test'

import { formatTrackPositions, groupCompanies, groupCredits } from '#core/releases/credit-groups.js'

function createCredit (artistId, role, trackPositions = []) {
  return { artistId, name: 'Ada', creditedName: null, role, trackPositions }
}

const listIdsByRole = groups => groups.map(({ role, entries }) => [role, entries.map(entry => entry.id)])

test('groupCredits splits roles, keeps namesakes apart, and joins the roles that have equal names', () => {
  const credits = [createCredit(1, 'Piano, Composed By, Vocals'), createCredit(2, 'Vocals'), createCredit(3, '')]
  assert.deepEqual(listIdsByRole(groupCredits(credits)), [['Piano, Composed By', [1]], ['Vocals', [1, 2]], ['', [3]]])
})

test('groupCredits splits only at commas outside brackets', () => {
  const groups = groupCredits([createCredit(1, 'Bass [Fretless, Uncredited], Vocals'), createCredit(2, 'Bass [Open')])
  assert.deepEqual(listIdsByRole(groups), [['Bass', [1, 2]], ['Vocals', [1]]])
  assert.deepEqual(groups[0].entries.map(entry => entry.detail), ['Fretless, Uncredited', 'Open'])
})

test('groupCredits lists a name once in a role, with all its tracks or with none for the whole release', () => {
  const [{ entries }] = groupCredits([
    createCredit(1, 'Guitar [Lead]', ['A1']), createCredit(1, 'Guitar [Slide]', ['A1', 'B2']),
    createCredit(2, 'Guitar', ['A2']), createCredit(2, 'Guitar')
  ])
  const expectedValues = [['Lead, Slide', ['A1', 'B2']], ['', []]]
  assert.deepEqual(entries.map(entry => [entry.detail, entry.trackPositions]), expectedValues)
})

test('groupCredits tells names without an id apart by their text', () => {
  const [{ entries }] = groupCredits([createCredit(0, 'Design'), { ...createCredit(0, 'Design'), name: 'Roy' }])
  assert.deepEqual(entries.map(entry => entry.name), ['Ada', 'Roy'])
})

test('groupCompanies keeps a catalogue number as the detail', () => {
  const groups = groupCompanies([
    { id: 1, name: 'Pier Nine', role: 'Recorded At', catno: '' },
    { id: 2, name: 'Quayside', role: 'Pressed By', catno: 'P-12' },
    { id: 1, name: 'Pier Nine', role: 'Mixed At', catno: 'none' }
  ])
  assert.deepEqual(listIdsByRole(groups), [['Recorded At, Mixed At', [1]], ['Pressed By', [2]]])
  assert.equal(groups[1].entries[0].detail, 'P-12')
})

test('formatTrackPositions shortens three or more adjacent tracks to a range', () => {
  const tracklistPositions = ['A1', 'A2', 'A3', 'B1', 'B2', 'B3']
  const formatPositions = trackPositions => formatTrackPositions({ trackPositions, tracklistPositions })
  assert.equal(formatPositions(['Side C', 'B2', 'A1', 'A2', 'A3', 'B3']), 'A1 to A3, B2, B3, Side C')
  assert.equal(formatPositions([]), '')
})
