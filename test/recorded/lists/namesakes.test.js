// The recorded collection has several artists and labels that share a name.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createEntityFilterValue, listArtists } from '#core/entities/name-keys.js'
import { createListSelector } from '#core/lists/selectors.js'
import { loadRecordedAccount } from '#dev/catalogue/accounts/recorded-account.js'
import { mapSummary } from '#server/catalogue/map-release.js'
import { createState, createView } from '#test/support/store-state.js'

const { collection } = await loadRecordedAccount({ directory: process.env.RECORDED_RESPONSES_DIRECTORY })
const bodiesById = new Map(collection.map(item => [item.releaseId, item.recordedSummary]))
const bodies = [...bodiesById.values()]
const summaries = bodies.map(mapSummary)
const state = createState(summaries)

function listReleaseIds (view) {
  return createListSelector()(state, createView(view)).rows.map(row => row.release.id)
}

for (const [field, bodyKey, listEntities] of [
  ['artist', 'artists', listArtists],
  ['label', 'labels', summary => summary.labels]
]) {
  test(`the ${field} filter of each namesake selects exactly the releases that carry its id`, () => {
    const entities = [...new Map(summaries.flatMap(listEntities).map(entity => [entity.id, entity])).values()]
    const namesakes = entities.filter(entity => entities.some(other => other !== entity && other.name === entity.name))
    assert.ok(namesakes.length >= 2)
    for (const entity of namesakes) {
      const expectedIds = bodies.filter(body => body[bodyKey].some(({ id }) => id === entity.id)).map(body => body.id)
      const releaseIds = listReleaseIds({ filters: { [field]: [createEntityFilterValue(entity)] } })
      assert.deepEqual(releaseIds.sort(), expectedIds.sort(), entity.name)
    }
  })

  test(`the releases of each first ${field} are adjacent in the ${field} sort`, () => {
    for (const sortDirection of ['asc', 'desc']) {
      const releaseIds = listReleaseIds({ sortField: field, sortDirection })
      const entityIds = releaseIds.map(releaseId => bodiesById.get(releaseId)[bodyKey][0]?.id)
      const runIds = entityIds.filter((id, index) => id !== entityIds[index - 1])
      assert.deepEqual(runIds, [...new Set(entityIds)])
    }
  })
}
