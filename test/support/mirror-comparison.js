// Compares what the mirror holds of a fake account with what the fake catalogue's API serves.

import assert from 'node:assert/strict'
import { MAX_LOOKUP_ID_COUNT } from '@sleevecase/common/limits.js'
import { readRelease } from '#dev/catalogue/accounts/account-reader.js'
import { mapRelease } from '#server/catalogue/map-release.js'

const API_ONLY_FIELDS = { have: null, want: null, images: [], coverUrl: '' }

/** Asserts that each mirrored release of `releaseIds` maps as its API body does. Returns the other ids. */
export async function compareWithMirror ({ sendRequest, account, releaseIds }) {
  const pendingIds = [...releaseIds]
  const missingIds = new Set(releaseIds)
  while (pendingIds.length > 0) {
    const batch = { releaseIds: pendingIds.splice(0, MAX_LOOKUP_ID_COUNT) }
    const { body } = await sendRequest('POST', '/releases/lookup', { body: batch })
    pendingIds.push(...body.remainingIds)
    for (const { recordVersion, detailCachedAt, ...release } of body.items) {
      const apiRelease = mapRelease(readRelease({ account, releaseId: release.id }).detail)
      assert.deepEqual(release, { ...apiRelease, ...API_ONLY_FIELDS, isFromMirror: true })
      missingIds.delete(release.id)
    }
  }
  return [...missingIds]
}
