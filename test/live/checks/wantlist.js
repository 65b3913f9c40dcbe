// Checks of wantlist writes and rows. They share one want, and the first one adds it.

import assert from 'node:assert/strict'
import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { RELEASE_ID as releaseId } from '../subjects.js'
import { checkNotesLength, waitForListItem } from './steps.js'

const getValues = ({ notes, rating }) => ({ notes, rating })

function waitForWant (session, { notes, rating }) {
  return waitForListItem(session, async () => {
    const { items } = await session.wantlistApi.fetchPage({ page: 1 })
    return items.find(want => want.releaseId === releaseId && want.notes === notes && want.rating === rating)
  })
}

export const WANTLIST_CHECKS = {
  async 'the wantlist shows a new want within LIST_LAG_MS, with its note, rating and genres' (session) {
    const values = { notes: 'Mono only', rating: 3 }
    assert.deepEqual(getValues(await session.wantlistApi.addWant({ releaseId, ...values })), values)
    const { item, lagMs } = await waitForWant(session, values)
    assert.notEqual(item.release.genres.length, 0)
    return `lagMs=${lagMs}`
  },

  async 'a repeated add, and an edit of one value, keep the other values' ({ wantlistApi }) {
    await wantlistApi.addWant({ releaseId, notes: 'Stereo only', rating: 3 })
    const wants = [
      await wantlistApi.addWant({ releaseId }),
      await wantlistApi.editWant({ releaseId, rating: 5 }),
      await wantlistApi.editWant({ releaseId, notes: 'Any' })
    ]
    assert.deepEqual(wants.map(want => [want.notes, want.rating]), [['Stereo only', 3], ['Stereo only', 5], ['Any', 5]])
  },

  async "a want's note keeps SAFE_TEXT_LENGTH characters" ({ wantlistApi }) {
    await wantlistApi.addWant({ releaseId })
    return checkNotesLength(async notes => (await wantlistApi.editWant({ releaseId, notes })).notes)
  },

  async "U+200B clears a want's note, and 0 its rating" (session) {
    const values = { notes: 'With the insert', rating: 2 }
    const clearedValues = { notes: null, rating: 0 }
    await session.wantlistApi.addWant({ releaseId, ...values })
    // Otherwise a lagging list could show the want as it was before it had a note.
    await waitForWant(session, values)
    assert.deepEqual(getValues(await session.wantlistApi.editWant({ releaseId, ...clearedValues })), clearedValues)
    const { lagMs } = await waitForWant(session, clearedValues)
    return `lagMs=${lagMs}`
  },

  async 'a removal can be repeated, and an edit does not add the want again' ({ wantlistApi }) {
    await wantlistApi.removeWant({ releaseId })
    await wantlistApi.removeWant({ releaseId })
    await assert.rejects(wantlistApi.editWant({ releaseId, notes: 'Removed' }), { code: ERROR_CODES.notFound })
  }
}
