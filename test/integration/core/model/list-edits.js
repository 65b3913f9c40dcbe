// The changes to an account's lists that the model-based test makes, in the app and on the catalogue's website.

import {
  selectCollectionItems, selectFailedActions, selectQueuedActions, selectWantItems
} from '#core/entities/list-selectors.js'
import { releaseActions } from '#core/releases/slice.js'
import { syncActions } from '#core/sync/slice.js'
import { writeActions } from '#core/writes/actions.js'
import { COLLECTION_PAGES } from '#test/support/app-fixture.js'
import { FOLDER_IDS, NOTES_FIELD_ID } from './system.js'

const SEARCH_ROW = {
  masterId: 0,
  title: 'Title',
  artists: [],
  artistCredit: '',
  year: null,
  labels: [],
  formats: [],
  genres: [],
  styles: [],
  coverUrl: '',
  thumbnailUrl: ''
}

export const pickElement = (elements, elementIndex) => [...elements].at(elementIndex % [...elements].length)

export const WRITES = {
  addCopy ({ app, account, index }) {
    account.copyLimit++
    const releaseId = pickElement(account.releaseIds, index)
    app.dispatch(writeActions.addCopy({ releaseId, folderId: pickElement(FOLDER_IDS, index) }))
  },
  removeCopy ({ app, model, index }) {
    const instanceId = pickElement(app.select(selectCollectionItems).keys(), index)
    model.removedKeys.add(`copy ${instanceId}`)
    app.dispatch(writeActions.removeCopy({ instanceId }))
  },
  editCopy ({ app, account, index }) {
    const instanceId = pickElement(app.select(selectCollectionItems).keys(), index)
    const fieldValues = [{ fieldId: NOTES_FIELD_ID, value: account.username }]
    const changes = { folderId: pickElement(FOLDER_IDS, index), rating: Math.abs(index), fieldValues }
    app.dispatch(writeActions.editCopy({ instanceId, changes }))
  },
  addWant ({ app, account, index }) {
    app.dispatch(writeActions.addWant({ releaseId: pickElement(account.releaseIds, index), notes: account.username }))
  },
  removeWant ({ app, model, index }) {
    const releaseId = pickElement(app.select(selectWantItems).keys(), index)
    model.removedKeys.add(`want ${releaseId}`)
    app.dispatch(writeActions.removeWant({ releaseId }))
  }
}

export const WEBSITE_EDITS = {
  addCopy ({ website, account, username, releaseId }) {
    account.copyLimit++
    website.addCopy({ username, releaseId })
  },
  removeCopy ({ app, website, account, username, collection, instanceId }) {
    // If this copy is the result of an add whose reply was lost, the retry of that add replaces it and is no duplicate.
    const { releaseId } = collection.find(item => item.instanceId === instanceId)
    const hasUnconfirmedAdd = [...app.select(selectQueuedActions), ...app.select(selectFailedActions)]
      .some(action => action.kind === 'addCollection' && action.releaseId === releaseId)
    if (hasUnconfirmedAdd && !account.initialInstanceIds.includes(instanceId)) account.copyLimit++
    // The copy may have been created since the invariants were last checked.
    account.observedInstanceIds.add(instanceId)
    website.removeCopy({ username, instanceId })
  },
  replaceCopy (edit) {
    WEBSITE_EDITS.removeCopy(edit)
    WEBSITE_EDITS.addCopy(edit)
  },
  moveCopy: ({ website, username, instanceId }) => website.editCopy({ username, instanceId, folderId: FOLDER_IDS[1] }),
  rateCopy: ({ website, username, instanceId }) => website.editCopy({ username, instanceId, rating: 2 }),
  addWant: ({ website, username, releaseId }) => website.addWant({ username, releaseId }),
  removeWant ({ website, username, wantlist: [firstWant] }) {
    if (firstWant) website.removeWant({ username, releaseId: firstWant.releaseId })
  }
}

export function startWrite (context) {
  const searchRows = context.account.releaseIds.map(id => ({ ...SEARCH_ROW, id }))
  context.app.dispatch(releaseActions.receiveCatalogueSummaries(searchRows))
  // Untargeted faults seldom hit the one request that applies a write.
  if (context.isReplyLost) context.catalogue.addFault({ type: 'dropReply', method: 'POST', count: 1 })
  WRITES[context.kind](context)
}

export function editOnWebsite ({ app, catalogue, account, kind, index, isBetweenPages }) {
  function applyEdit () {
    const { username, collection, wantlist } = catalogue.getAccount(account.username)
    const { instanceId } = pickElement(collection, index)
    const releaseId = pickElement(account.releaseIds, index)
    const { website } = catalogue
    WEBSITE_EDITS[kind]({ app, website, account, username, collection, wantlist, instanceId, releaseId })
  }
  if (!isBetweenPages) return applyEdit()
  catalogue.beforeRequest({ ...COLLECTION_PAGES, query: { page: 2 }, count: 1 }, applyEdit)
  app.dispatch(syncActions.requestSync())
}
