// Turns a notification from the store into a toast's title, message and optional button.

import { selectFolders, selectWantItems } from '#core/entities/list-selectors.js'
import { selectReleaseSummary } from '#core/releases/selectors.js'
import { selectSync } from '#core/sync/selectors.js'
import { syncActions } from '#core/sync/slice.js'
import { isolateText } from '#core/text/direction.js'
import { writeActions } from '#core/writes/actions.js'
import { selectUnsettledActions } from '#core/writes/selectors.js'

import { describeBulkRefusal } from './bulk-writes.js'
import { formatQuantity } from './counts.js'
import { DRAFT_DESCRIPTION_BUILDERS } from './draft-notifications.js'
import { getErrorMessage } from './error-messages.js'
import { describeFinishedWrite } from './folders.js'
import { getFolderName, joinParts } from './labels.js'
import { selectOutcomeText } from './writes.js'

function describeAddedCopy ({ releaseId, folderId }, state) {
  const title = `Added to ${isolateText(getFolderName({ folders: selectFolders(state), folderId }))}`
  if (!selectWantItems(state).has(releaseId)) return { title }
  const button = { label: 'Take off wantlist', actions: [writeActions.removeWant({ releaseId })] }
  return { title, message: 'It is still on your wantlist.', button }
}

function describeRemovedWants ({ items }, state) {
  const wantsByReleaseId = new Map(items.map(want => [want.releaseId, want]))
  const removedWants = [...wantsByReleaseId.values()].filter(({ releaseId }) => !selectWantItems(state).has(releaseId))
  if (removedWants.length === 0) return null
  const subject = removedWants.length === 1 ? 'Removed' : `${formatQuantity(removedWants.length, 'record')} removed`
  return {
    title: `${subject} from your wantlist`,
    message: joinParts(removedWants.map(({ releaseId }) => selectReleaseSummary(state, releaseId)?.title)),
    button: { label: 'Undo', actions: removedWants.map(want => writeActions.addWant(want)) }
  }
}

function describeFailedWrite ({ actionId, kind, errorCode }, state) {
  if (!actionId) return selectOutcomeText(state, { kind, error: errorCode })
  const action = selectUnsettledActions(state).find(({ id }) => id === actionId)
  return action?.state === 'failed' ? selectOutcomeText(state, action) : null
}

function describeFailedSync ({ errorCode }, state) {
  if (selectSync(state).syncState !== 'error') return null
  return {
    title: 'Sync didn’t finish',
    message: `${getErrorMessage(errorCode)} Your records are still here.`,
    button: { label: 'Retry', actions: [syncActions.requestSync()] }
  }
}

const DESCRIPTION_BUILDERS = {
  ...DRAFT_DESCRIPTION_BUILDERS,
  copyAdded: describeAddedCopy,
  copyRemoved: () => ({ title: 'Removed from your collection' }),
  copyEdited: () => ({ title: 'Changes saved' }),
  wantAdded: () => ({ title: 'Added to your wantlist' }),
  wantEdited: () => ({ title: 'Changes saved' }),
  wantsRemoved: describeRemovedWants,
  writeFailed: describeFailedWrite,
  bulkRefused: describeBulkRefusal,
  folderWriteFinished: describeFinishedWrite,
  syncFailed: describeFailedSync,
  storageFailed: ({ errorCode }) => ({ title: 'Storage problem', message: getErrorMessage(errorCode) }),
  cacheCleared: () => ({ title: 'Cache cleared' }),
  shareFailed: () => ({ title: 'Couldn’t open the share sheet' }),
  exportFailed: () => ({ title: 'Export didn’t finish', message: 'The file couldn’t be saved or shared.' })
}

/** Returns null when the notification is no longer true. */
export function describeNotification ({ notification, state }) {
  return DESCRIPTION_BUILDERS[notification.type](notification, state)
}
