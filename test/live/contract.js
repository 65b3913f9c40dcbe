// Runs every check on a session, and then removes what the checks added, whatever their outcome.

import { MAX_APPLY_DELAY_MS } from '#server/catalogue/collection-api.js'
import { createCopyEditor } from '#server/collection/copy-editor.js'
import { sleep } from '#server/shared/clock.js'
import { ACCOUNT_CHECKS } from './checks/account.js'
import { COLLECTION_CHECKS } from './checks/collection.js'
import { DATABASE_CHECKS } from './checks/database.js'
import { FOLDER_CHECKS } from './checks/folders.js'
import { RATE_LIMIT_CHECKS } from './checks/rate-limit.js'
import { WANTLIST_CHECKS } from './checks/wantlist.js'
import { RELEASE_ID } from './subjects.js'

const MAX_CLEANUP_ATTEMPT_COUNT = 3

// The first group sees the account before any write, and the last one sees every response.
const CHECKS_BY_TITLE = {
  ...ACCOUNT_CHECKS,
  ...DATABASE_CHECKS,
  ...COLLECTION_CHECKS,
  ...FOLDER_CHECKS,
  ...WANTLIST_CHECKS,
  ...RATE_LIMIT_CHECKS
}

async function removeCopies ({ collectionApi }) {
  const copyEditor = createCopyEditor({ collectionApi })
  for (const copy of await collectionApi.fetchCopies({ releaseId: RELEASE_ID })) {
    try {
      // A rating belongs to the release, and would outlast the copy.
      if (copy.rating > 0) await copyEditor.editCopy({ copy, changes: { rating: 0 } })
    } finally {
      await copyEditor.removeCopy({ copy })
    }
  }
}

function removeWant ({ wantlistApi }) {
  return wantlistApi.removeWant({ releaseId: RELEASE_ID })
}

async function removeFolders ({ collectionApi, initialFolderIds }) {
  const addedFolders = (await collectionApi.fetchFolders()).filter(({ id }) => !initialFolderIds.includes(id))
  for (const { id: folderId } of addedFolders) await collectionApi.deleteFolder({ folderId })
}

/** It removes what the account has now, not what the replies named, because a reply can be lost. */
async function removeAdditions (session, attemptCount = 1) {
  const { clock, profile, getUnknownOutcomeTime } = session
  await sleep({ clock, durationMs: Math.max(getUnknownOutcomeTime() + MAX_APPLY_DELAY_MS - clock.now(), 0) })
  const errors = []
  for (const runRemoval of [removeCopies, removeWant, removeFolders]) {
    await runRemoval(session).catch(error => errors.push(error))
  }
  if (errors.length === 0) return
  if (attemptCount < MAX_CLEANUP_ATTEMPT_COUNT) return removeAdditions(session, attemptCount + 1)
  const advice = `On the website, remove release ${RELEASE_ID} and any new folder from ${profile.username}.`
  throw new AggregateError(errors, `The clean-up failed. ${advice}`)
}

/**
 * `reportCheck(title, runCheck)` runs one check and reports its outcome. `runCheck()` rejects when Discogs does not
 * behave as assumed, and may resolve to a remark on what it saw. No check starts after `signal` aborts.
 */
export async function runContract ({ session, reportCheck, signal }) {
  const initialFolderIds = (await session.collectionApi.fetchFolders()).map(folder => folder.id)
  try {
    for (const [title, runCheck] of Object.entries(CHECKS_BY_TITLE)) {
      signal?.throwIfAborted()
      await reportCheck(title, () => runCheck(session))
    }
  } finally {
    await removeAdditions({ ...session, initialFolderIds })
  }
}
