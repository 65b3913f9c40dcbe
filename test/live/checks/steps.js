// The steps that several checks share.

import assert from 'node:assert/strict'
import { UNCATEGORIZED_FOLDER_ID } from '@sleevecase/common/collection.js'
import { LIST_LAG_MS } from '#core/entities/recent-writes.js'
import { SAFE_TEXT_LENGTH } from '#core/writes/attempts.js'
import { sleep } from '#server/shared/clock.js'
import { RELEASE_ID } from '../subjects.js'

const POLL_INTERVAL_MS = 5000

export async function addCopy ({ collectionApi }, folderId = UNCATEGORIZED_FOLDER_ID) {
  const { instanceId } = await collectionApi.createCopy({ releaseId: RELEASE_ID, folderId })
  return { instanceId, releaseId: RELEASE_ID, folderId }
}

/** Resolves to the copy as the read by release has it, or to undefined. */
export async function readCopy ({ collectionApi }, { instanceId }) {
  const copies = await collectionApi.fetchCopies({ releaseId: RELEASE_ID })
  return copies.find(copy => copy.instanceId === instanceId)
}

/** Polls `findItem` for as long as the app lets a write outrank the lists. Resolves to `{ item, lagMs }`. */
export async function waitForListItem ({ clock }, findItem) {
  const startMs = clock.now()
  while (true) {
    const item = await findItem()
    const lagMs = clock.now() - startMs
    if (item) return { item, lagMs }
    assert.ok(lagMs < LIST_LAG_MS, `The list does not show the write after LIST_LAG_MS=${LIST_LAG_MS}`)
    await sleep({ clock, durationMs: Math.min(POLL_INTERVAL_MS, LIST_LAG_MS - lagMs) })
  }
}

/** Returns text of `length` characters, some of which take several bytes or are special in HTML. */
export function createText (length) {
  return 'Sleevecase '.padEnd(length, 'é&7"<雨>')
}

/** `writeNotes(text)` resolves to the stored text. The app reads back only a note longer than SAFE_TEXT_LENGTH. */
export async function checkNotesLength (writeNotes) {
  const safeText = createText(SAFE_TEXT_LENGTH)
  assert.equal(await writeNotes(safeText), safeText)
  const longText = createText(4 * SAFE_TEXT_LENGTH)
  const describeText = storedText => `storedLength=${storedText?.length}`
  const outcome = await writeNotes(longText).then(describeText, error => `code=${error.code}`)
  return `A note of length=${longText.length} gave ${outcome}`
}
