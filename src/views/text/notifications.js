// Turns a notification from the store into a toast's title, message and optional button.

import { selectFolders, selectWantItems } from '#core/entities/list-selectors.js'
import { selectReleaseSummary } from '#core/releases/selectors.js'
import { syncActions } from '#core/sync/slice.js'
import { writeActions } from '#core/writes/actions.js'

import { getErrorMessage, getWriteFailureTitle } from './error-messages.js'
import { getFolderName } from './labels.js'

function describeAddedCopy ({ releaseId, folderId }, state) {
  const title = `Added to ${getFolderName({ folders: selectFolders(state), folderId })}`
  if (!selectWantItems(state).has(releaseId)) return { title }
  const button = { label: 'Take off wantlist', action: writeActions.removeWant({ releaseId }) }
  return { title, message: 'It is still on your wantlist.', button }
}

const DESCRIPTION_BUILDERS = {
  copyAdded: describeAddedCopy,
  copyRemoved: () => ({ title: 'Removed from your collection' }),
  copyEdited: () => ({ title: 'Changes saved' }),
  wantAdded: () => ({ title: 'Added to your wantlist' }),
  wantRemoved: ({ releaseId, notes }, state) => ({
    title: 'Removed from your wantlist',
    message: selectReleaseSummary(state, releaseId)?.title,
    button: { label: 'Undo', action: writeActions.addWant({ releaseId, notes }) }
  }),
  writeFailed: ({ kind, errorCode }) => ({
    title: getWriteFailureTitle(kind),
    message: `${getErrorMessage(errorCode)} You can retry it in Settings.`
  }),
  syncFailed: ({ errorCode }) => ({
    title: 'Sync didn’t finish',
    message: `${getErrorMessage(errorCode)} Your records are still here.`,
    button: { label: 'Retry', action: syncActions.requestSync() }
  }),
  storageFailed: ({ errorCode }) => ({ title: 'Not saved on this phone', message: getErrorMessage(errorCode) }),
  cacheCleared: () => ({ title: 'Cache cleared' }),
  exportFailed: () => ({ title: 'Export didn’t finish', message: 'The file couldn’t be saved or shared.' })
}

export function describeNotification ({ notification, state }) {
  return DESCRIPTION_BUILDERS[notification.type](notification, state)
}
