import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createEntityFilterValue } from '#core/entities/name-keys.js'
import { createScrollIndex } from '#core/lists/scroll-index.js'
import { createListSelector } from '#core/lists/selectors.js'
import { createState, createView } from '#test/support/store-state.js'
import { getFilterValueLabel } from '#views/text/list-labels.js'

const FIRST_OMEN = { id: 1, name: 'Omen' }
const SECOND_OMEN = { id: 12, name: 'Omen' }

/** The release has `entities` as both its artists and its labels. A higher id has a later year. */
function createRelease (id, ...entities) {
  const labels = entities.map(entity => ({ ...entity, catno: '' }))
  const artistIds = entities.map(entity => entity.id)
  return { id, year: 1970 + id, artists: entities.map(entity => entity.name), artistIds, labels }
}

function listReleaseIds (state, view) {
  return createListSelector()(state, createView(view)).rows.map(row => row.release.id)
}

test('namesakes sort apart, each followed by its collaborations, and before a longer name', () => {
  const state = createState([
    createRelease(1, { id: 3, name: 'Omen 2' }),
    createRelease(2, FIRST_OMEN, { id: 4, name: 'Guest' }),
    createRelease(3, SECOND_OMEN),
    createRelease(4, FIRST_OMEN),
    createRelease(5, SECOND_OMEN),
    createRelease(6, FIRST_OMEN),
    createRelease(7, { id: 5, name: '' })
  ])
  assert.deepEqual(listReleaseIds(state), [4, 6, 2, 3, 5, 1, 7])
  assert.deepEqual(listReleaseIds(state, { sortDirection: 'desc' }), [1, 3, 5, 2, 4, 6, 7])
  const { rows } = createListSelector()(state, createView())
  assert.deepEqual(createScrollIndex({ rows, sortField: 'artist' }).map(({ label }) => label), ['O', '?'])
})

test('labels with one name sort apart', () => {
  const releases = [FIRST_OMEN, SECOND_OMEN, FIRST_OMEN].map((label, index) => createRelease(index + 1, label))
  const state = createState(releases.map(({ id, year, labels }) => ({ id, year, labels })))
  assert.deepEqual(listReleaseIds(state, { sortField: 'label' }), [1, 3, 2])
})

for (const filterName of ['artist', 'label']) {
  test(`the ${filterName} filter compares ids, and names when either side has no id`, () => {
    const state = createState([
      createRelease(1, FIRST_OMEN),
      createRelease(2, SECOND_OMEN),
      createRelease(3, { id: 4, name: 'Guest' }, FIRST_OMEN, FIRST_OMEN),
      createRelease(4, { ...FIRST_OMEN, name: 'Omen Renamed' }),
      createRelease(5, { id: 0, name: 'Omen' }),
      { ...createRelease(6, { name: 'Omen' }), artistIds: undefined },
      createRelease(7, { id: 0, name: '1' })
    ])
    for (const [entity, expectedIds] of [
      [FIRST_OMEN, [1, 3, 4, 5, 6]],
      [SECOND_OMEN, [2, 5, 6]],
      [{ name: 'Omen' }, [1, 2, 3, 5, 6]],
      [{ id: 0, name: '1' }, [7]]
    ]) {
      const value = createEntityFilterValue(entity)
      assert.deepEqual(listReleaseIds(state, { filters: { [filterName]: [value] } }).sort(), expectedIds)
      assert.equal(getFilterValueLabel({ filterName, value }), entity.name)
    }
  })
}
