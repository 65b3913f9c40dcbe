// Phones hold keys that earlier code computed, so a fixture pins them. Its name has the version of the synced
// file that last recomputed them. To change a key, add such a migration and its fixture. Never edit a released one.

import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { test } from 'node:test'

import { pickSummaryFields } from '#core/entities/release-shapes.js'
import { addSummaryKeys, createDetailKeys } from '#core/entities/stored-keys.js'
import { getTextLines } from '#core/entities/text-lines.js'

const fixtureUrl = new URL('../../fixtures/stored-keys-2.json', import.meta.url)

for (const { release, summaryKeys, detailKeys, textLines } of JSON.parse(await readFile(fixtureUrl, 'utf8'))) {
  test(`the stored keys of "${release.title}" equal those of the current database version`, () => {
    const summary = pickSummaryFields(release)
    assert.deepEqual(addSummaryKeys(summary), { ...summary, ...summaryKeys })
    assert.deepEqual(createDetailKeys(release), detailKeys)
    assert.deepEqual(getTextLines(release), textLines)
  })
}
