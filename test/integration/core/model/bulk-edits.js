// The bulk writes and drafts that the model-based test makes, and what the user can do to them.

import assert from 'node:assert/strict'
import { setImmediate as yieldToEventLoop } from 'node:timers/promises'

import { draftActions } from '#core/drafts/slice.js'
import {
  selectCollectionItems, selectFailedActions, selectFolders, selectWantItems
} from '#core/entities/list-selectors.js'
import { selectDrafts } from '#core/entities/selectors.js'
import { selectStoppedRunActions } from '#core/writes/bulk-selectors.js'
import { bulkActions } from '#core/writes/bulk-slice.js'
import { selectDraftWriteStates } from '#core/writes/selectors.js'
import { WRITE_FAULTS, createWantChanges } from './list-edits.js'
import { waitForCompletion } from './system.js'
import {
  DRAFT_ID_FIELD_ID, FOLDER_IDS, createNote, createSearchRow, createText, pickElement, pickElements
} from './values.js'

const COPY_EDIT = { kind: 'editCollection', method: 'POST', createAction: bulkActions.editCopies }
const WANT_EDIT = { kind: 'editWant', method: 'POST', createAction: bulkActions.editWants }

/** Uncategorized or the newest folder, which another command may have created and may delete. */
function pickFolderId ({ app, variant }) {
  return variant % 2 === 0 ? FOLDER_IDS[0] : Math.max(FOLDER_IDS[1], ...app.select(selectFolders).map(({ id }) => id))
}

export const BULK_WRITES = {
  moveCopies: { ...COPY_EDIT, createChanges: context => ({ folderId: pickFolderId(context) }) },
  rateCopies: { ...COPY_EDIT, createChanges: ({ variant }) => ({ rating: variant }) },
  editCopies: {
    ...COPY_EDIT,
    createChanges: ({ account, variant }) =>
      ({ folderId: FOLDER_IDS[(variant + 1) % 2], rating: (variant + 1) % 6, fieldValues: createNote(account) })
  },
  removeCopies: { kind: 'removeCollection', method: 'DELETE', createAction: bulkActions.removeCopies },
  editWants: { ...WANT_EDIT, createChanges: createWantChanges },
  removeWants: { kind: 'removeWant', method: 'DELETE', createAction: bulkActions.removeWants }
}

// The log gets what the user asked for, so it also checks the values that the app leaves out as unchanged.
export function startBulkWrite (context) {
  const { app, account, model, fault } = context
  const { kind, method, createAction, createChanges } = BULK_WRITES[context.kind]
  const listedItems = app.select(kind.endsWith('Want') ? selectWantItems : selectCollectionItems).values()
  const items = pickElements(listedItems, context).filter(item => !(item.instanceId < 0))
  const changes = createChanges?.(context)
  WRITE_FAULTS[fault]({ ...context, method })
  for (const { instanceId, releaseId } of items) {
    account.writeLog.recordAction({ app, action: { kind, instanceId, releaseId, changes } })
    if (method === 'DELETE') model.removedKeys.add(instanceId ? `copy ${instanceId}` : `want ${releaseId}`)
  }
  const instanceIds = items.map(item => item.instanceId)
  app.dispatch(createAction({ instanceIds, releaseIds: items.map(item => item.releaseId), changes }))
}

function recordDraftValues ({ writeLog }, { release, instanceId, rating, folderId }) {
  if (rating > 0) writeLog.recordUntrackedValue({ key: `rating ${release.id}`, value: rating })
  writeLog.recordUntrackedValue({ key: `folder ${instanceId}`, value: folderId })
}

function addAllDrafts ({ app, account }) {
  const drafts = [...app.select(selectDrafts).values()]
  for (const draft of drafts) {
    account.draftLog.recordSending({ app, draft })
    recordDraftValues(account, draft)
  }
  app.dispatch(bulkActions.addDrafts({ draftIds: drafts.map(({ id }) => id) }))
}

/** The first two drafts have the same release. */
export async function keepAndAddDrafts (context) {
  const { app, account, index, count, variant, fault } = context
  for (let offset = 0; offset < Math.min(count, 3); offset++) {
    const id = createText(account)
    app.dispatch(draftActions.createDraft({
      id,
      release: createSearchRow(pickElement(account.releaseIds, index + Math.floor(offset / 2))),
      isDuplicateConfirmed: variant !== 2,
      folderId: pickFolderId({ app, variant: variant + offset }),
      rating: variant < 4 ? 0 : offset + 1,
      fieldValues: [{ fieldId: DRAFT_ID_FIELD_ID, value: id }, ...(variant % 3 === 0 ? createNote(account) : [])]
    }))
  }
  await yieldToEventLoop()
  WRITE_FAULTS[fault]({ ...context, method: 'POST', path: variant % 3 === 1 ? '/fields/' : undefined })
  addAllDrafts(context)
}

/** Without faults, every draft is added, unless it is an unconfirmed duplicate or its copy was removed. */
export async function assertDraftsCanBeAdded (context) {
  const { app } = context
  addAllDrafts(context)
  await waitForCompletion(context)
  for (const { id, isDuplicateConfirmed } of app.select(selectDrafts).values()) {
    const errorCode = app.select(selectDraftWriteStates).get(id)?.errorCode
    const isRefusedDuplicate = errorCode === 'alreadyOwned' && !isDuplicateConfirmed
    assert.ok(isRefusedDuplicate || errorCode === 'not_found', `The draft with id=${id} has errorCode=${errorCode}`)
  }
}

export const DRAFT_EDITS = {
  moveDraft ({ app, account, index }) {
    const draft = pickElement(app.select(selectDrafts).values(), index)
    if (!draft) return
    const changes = { folderId: FOLDER_IDS.find(folderId => folderId !== draft.folderId) }
    recordDraftValues(account, { ...draft, ...changes })
    app.dispatch(draftActions.editDrafts({ draftIds: [draft.id], changes }))
  },
  removeDraft ({ app, account, index }) {
    const draft = pickElement(app.select(selectDrafts).values(), index)
    if (!draft) return
    account.draftLog.recordRemoval(draft)
    app.dispatch(draftActions.removeDrafts({ draftIds: [draft.id] }))
  }
}

export const RUN_CONTROLS = {
  addAllDrafts,
  stopRuns: ({ app }) => app.dispatch(bulkActions.stopRuns()),
  resumeStoppedRun: ({ app }) => app.dispatch(bulkActions.resumeStoppedRun()),
  discardStoppedRun ({ app, account }) {
    app.select(selectStoppedRunActions).forEach(account.writeLog.recordDismissal)
    app.dispatch(bulkActions.discardStoppedRun())
  },
  retryTogether ({ app }) {
    app.dispatch(bulkActions.retryActions({ ids: app.select(selectFailedActions).map(({ id }) => id) }))
  }
}
