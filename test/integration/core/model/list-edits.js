// The changes to an account's lists that the model-based test makes, in the app and on the catalogue's website.

import { selectCollectionItems, selectPendingActions, selectWantItems } from '#core/entities/list-selectors.js'
import { releaseActions } from '#core/releases/slice.js'
import { syncActions } from '#core/sync/slice.js'
import { writeActions } from '#core/writes/actions.js'
import { COLLECTION_PAGES } from '#test/support/app-fixture.js'
import { FOLDER_IDS, createNote, createSearchRow, createText, pickElement } from './values.js'

const pickCopyId = ({ app, index }) => pickElement(app.select(selectCollectionItems).keys(), index)
const pickWantId = ({ app, index }) => pickElement(app.select(selectWantItems).keys(), index)
const listWantKeys = releaseId => [`want ${releaseId}`, `want note ${releaseId}`, `want rating ${releaseId}`]

export function createWantChanges ({ account, variant }) {
  return [{ notes: createText(account), rating: variant }, { notes: '' }, { rating: variant }][variant % 3]
}

/** `method` is that of the first catalogue call that changes something. */
export const WRITES = {
  addCopy: {
    method: 'POST',
    createAction ({ account, index, variant }) {
      const releaseId = pickElement(account.releaseIds, index)
      const changes = variant < 3 ? {} : { fieldValues: createNote(account) }
      return writeActions.addCopy({ releaseId, folderId: FOLDER_IDS[variant % 2], changes })
    }
  },
  removeCopy: {
    method: 'DELETE',
    createAction: context => writeActions.removeCopy({ instanceId: pickCopyId(context) })
  },
  editCopy: {
    method: 'POST',
    createAction (context) {
      const { account, variant } = context
      const changes = { folderId: FOLDER_IDS[variant % 2], rating: variant, fieldValues: createNote(account) }
      return writeActions.editCopy({ instanceId: pickCopyId(context), changes })
    }
  },
  editNote: {
    method: 'POST',
    createAction: context =>
      writeActions.editCopy({ instanceId: pickCopyId(context), changes: { fieldValues: createNote(context.account) } })
  },
  addWant: {
    method: 'PUT',
    createAction ({ account: { releaseIds, username }, index, variant }) {
      const values = variant % 2 === 0 ? {} : { notes: createText({ username }), rating: variant }
      return writeActions.addWant({ releaseId: pickElement(releaseIds, index), ...values })
    }
  },
  editWant: {
    method: 'POST',
    createAction: context =>
      writeActions.editWant({ releaseId: pickWantId(context), changes: createWantChanges(context) })
  },
  removeWant: {
    method: 'DELETE',
    createAction: context => writeActions.removeWant({ releaseId: pickWantId(context) })
  }
}

const createCatalogueFault = fault => ({ catalogue, method, path }) =>
  catalogue.addFault({ ...fault, method, path, count: 1 })
const createNetworkFault = type => ({ system }) => { system.networkFault = { type, skipCount: 0, count: 2 } }

/** Untargeted faults seldom hit the one request that applies a write. */
export const WRITE_FAULTS = {
  none: () => {},
  droppedReply: createCatalogueFault({ type: 'dropReply' }),
  gatewayError: createCatalogueFault({ type: 'serverError', status: 502 }),
  rejection: createCatalogueFault({ type: 'rejection' }),
  rateLimit: createCatalogueFault({ type: 'rateLimit' }),
  shortDelay: createCatalogueFault({ type: 'lateApply', delayMs: 3000 }),
  longDelay: createCatalogueFault({ type: 'lateApply', delayMs: 50_000 }),
  lostReplies: createNetworkFault('lostReply'),
  lateReplies: createNetworkFault('timeoutAfterDelivery')
}

export const WEBSITE_EDITS = {
  addCopy ({ website, writeLog, username, releaseId }) {
    writeLog.recordWebsiteAdd(website.addCopy({ username, releaseId }))
  },
  removeCopy ({ website, writeLog, draftLog, username, copy }) {
    draftLog.recordWebsiteRemoval(copy)
    writeLog.recordWebsiteRemoval(copy)
    website.removeCopy({ username, instanceId: copy.instanceId })
  },
  replaceCopy (edit) {
    WEBSITE_EDITS.removeCopy(edit)
    WEBSITE_EDITS.addCopy(edit)
  },
  moveCopy ({ website, writeLog, username, copy: { instanceId } }) {
    writeLog.recordWebsiteEdit(`folder ${instanceId}`)
    website.editCopy({ username, instanceId, folderId: FOLDER_IDS[1] })
  },
  rateCopy ({ website, writeLog, username, copy: { instanceId, releaseId } }) {
    writeLog.recordWebsiteEdit(`rating ${releaseId}`)
    website.editCopy({ username, instanceId, rating: 2 })
  },
  addWant ({ website, writeLog, username, releaseId }) {
    writeLog.recordWebsiteEdit(...listWantKeys(releaseId))
    website.addWant({ username, releaseId })
  },
  removeWant ({ website, writeLog, username, wantlist: [firstWant] }) {
    if (!firstWant) return
    writeLog.recordWebsiteEdit(...listWantKeys(firstWant.releaseId))
    website.removeWant({ username, releaseId: firstWant.releaseId })
  }
}

export function startWrite (context) {
  const { app, account, model, kind, fault } = context
  const { method, createAction } = WRITES[kind]
  app.dispatch(releaseActions.receiveCatalogueSummaries(account.releaseIds.map(createSearchRow)))
  const previousIds = app.select(selectPendingActions).map(({ id }) => id)
  app.dispatch(createAction(context))
  const action = app.select(selectPendingActions).find(({ id }) => !previousIds.includes(id))
  if (!action) return

  WRITE_FAULTS[fault]({ ...context, method })
  account.writeLog.recordAction({ app, action })
  if (kind === 'removeCopy') model.removedKeys.add(`copy ${action.instanceId}`)
  if (kind === 'removeWant') model.removedKeys.add(`want ${action.releaseId}`)
}

export function editOnWebsite ({ app, catalogue, account, kind, index, isBetweenPages }) {
  function applyEdit () {
    const { collection, wantlist } = catalogue.getAccount(account.username)
    const copy = pickElement(collection, index)
    const releaseId = pickElement(account.releaseIds, index)
    if (copy) WEBSITE_EDITS[kind]({ ...account, website: catalogue.website, wantlist, copy, releaseId })
  }
  if (!isBetweenPages) return applyEdit()
  catalogue.beforeRequest({ ...COLLECTION_PAGES, query: { page: 2 }, count: 1 }, applyEdit)
  app.dispatch(syncActions.requestSync())
}
