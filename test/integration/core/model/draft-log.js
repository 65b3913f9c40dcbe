// Follows each draft until a copy on the catalogue holds its id. It shares no code with the app's rules.

import assert from 'node:assert/strict'

import { selectDrafts, selectStoredTables } from '#core/entities/selectors.js'
import { DRAFT_ID_FIELD_ID, readField } from './values.js'

export function createDraftLog ({ catalogue, username }) {
  // The last stored record of every draft since the last sign-out.
  const draftsById = new Map()
  const removedDraftIds = new Set()
  const releaseIdsBySentDraftId = new Map()
  // The stored collection when each draft was first sent.
  const earlierItemsByDraftId = new Map()
  const replacedReleaseIds = []
  // `{ draftId, instanceId }` of every copy that has ever held a draft's id.
  const links = []

  function observeLinks () {
    for (const item of catalogue.getAccount(username).collection) {
      const draftId = readField(item, DRAFT_ID_FIELD_ID)
      const isKnown = links.some(link => link.draftId === draftId && link.instanceId === item.instanceId)
      if (draftId && !isKnown) links.push({ draftId, instanceId: item.instanceId })
    }
  }

  function observeApp (app) {
    const drafts = app.select(selectDrafts)
    drafts.forEach(draft => draftsById.set(draft.id, draft))
    if (draftsById.size > 0) observeLinks()
  }

  function recordSending ({ app, draft: { id, release } }) {
    releaseIdsBySentDraftId.set(id, release.id)
    if (!earlierItemsByDraftId.has(id)) earlierItemsByDraftId.set(id, app.select(selectStoredTables).collectionItems)
  }

  // The app cannot know of a copy that was gone before it looked, so the draft's retry replaces that copy.
  function recordWebsiteRemoval ({ releaseId, fieldValues }) {
    observeLinks()
    const isSent = [...releaseIdsBySentDraftId.values()].includes(releaseId)
    if (isSent && fieldValues.length === 0) replacedReleaseIds.push(releaseId)
  }

  function getMaxCopyCount (releaseId) {
    return [...releaseIdsBySentDraftId.values(), ...replacedReleaseIds].filter(id => id === releaseId).length
  }

  function assertOneCopyPerDraft () {
    observeLinks()
    const countDistinctValues = property => new Set(links.map(link => link[property])).size
    assert.equal(countDistinctValues('draftId'), links.length, `A draft has two copies: ${JSON.stringify(links)}`)
    assert.equal(countDistinctValues('instanceId'), links.length, `Two drafts share a copy: ${JSON.stringify(links)}`)
    const isEarlierCopy = ({ draftId, instanceId }) => earlierItemsByDraftId.get(draftId).has(instanceId)
    assert.deepEqual(links.filter(isEarlierCopy), [], 'A draft took a copy that the user had before')
  }

  /** `removedKeys` names the items that the user has asked to remove. */
  function assertNoDraftLost ({ app, removedKeys }) {
    for (const { id, instanceId } of draftsById.values()) {
      const isRemovedByUser = removedDraftIds.has(id) || removedKeys.has(`copy ${instanceId}`)
      const isAdded = links.some(link => link.draftId === id)
      assert.ok(app.select(selectDrafts).has(id) || isAdded || isRemovedByUser, `The draft with id=${id} was lost`)
    }
  }

  return {
    observeApp,
    recordSending,
    recordRemoval: ({ id }) => removedDraftIds.add(id),
    recordWebsiteRemoval,
    recordWipe: () => draftsById.clear(),
    getMaxCopyCount,
    assertOneCopyPerDraft,
    assertNoDraftLost
  }
}
