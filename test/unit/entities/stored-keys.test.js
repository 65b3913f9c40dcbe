// Phones hold keys that earlier code computed, so each version of the synced file pins them in a fixture.
// To change a key, add a migration that recomputes it and a fixture for the new version. Never edit a released one.

import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { test } from 'node:test'

import { MIGRATIONS } from '#core/entities/migrations.js'
import { pickSummaryFields } from '#core/entities/release-shapes.js'
import { addSummaryKeys, createDetailKeys } from '#core/entities/stored-keys.js'
import { getTextLines } from '#core/entities/text-lines.js'

const fixtureUrl = new URL(`../../fixtures/stored-keys-${MIGRATIONS.synced.length}.json`, import.meta.url)

for (const { release, summaryKeys, detailKeys, textLines } of JSON.parse(await readFile(fixtureUrl, 'utf8'))) {
  test(`the stored keys of "${release.title}" equal those of the current database version`, () => {
    const summary = pickSummaryFields(release)
    assert.deepEqual(addSummaryKeys(summary), { ...summary, ...summaryKeys })
    assert.deepEqual(createDetailKeys(release), detailKeys)
    assert.deepEqual(getTextLines(release), textLines)
  })
}
