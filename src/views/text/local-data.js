// Describes the data that exists only on this phone, and the outcome of saving or restoring its backup.

import { BACKUP_ERROR_CODES, MAX_BACKUP_BYTE_COUNT } from '#core/backup/backup-file.js'
import { APP_ERROR_CODES } from '#core/runtime/errors.js'

import { formatQuantity } from './counts.js'
import { getErrorMessage } from './error-messages.js'

const COUNT_FORMATTERS = {
  valueDayCount: count => `${formatQuantity(count, 'day')} of value history`,
  targetPriceCount: count => formatQuantity(count, 'target price'),
  draftCount: count => `${formatQuantity(count, 'record')} in To add`,
  scannedCodeCount: count => formatQuantity(count, 'scanned code'),
  unsavedChangeCount: count => formatQuantity(count, 'unsaved or unconfirmed change')
}

const RESTORE_FAILURE_MESSAGES = {
  [BACKUP_ERROR_CODES.tooLarge]: `This file is over ${MAX_BACKUP_BYTE_COUNT / 1e6} MB, the limit for a backup.`,
  [BACKUP_ERROR_CODES.unreadable]: 'This file couldn’t be read. Check that it is a backup and has been downloaded.',
  [BACKUP_ERROR_CODES.notBackup]: 'This file isn’t a Sleevecase backup, or is too damaged to recognize.',
  [BACKUP_ERROR_CODES.damaged]: 'This backup is damaged or was edited. Try another copy of it.',
  [BACKUP_ERROR_CODES.newerVersion]: 'This backup is from a newer version of Sleevecase. Update the app to restore it.',
  [BACKUP_ERROR_CODES.otherAccount]: 'This backup is from another Discogs account. Sign in as that user to restore it.'
}

// The share sheet does not report whether the user sent the file anywhere.
const SAVED_NOTICE = {
  color: 'text',
  title: 'Check your backup',
  message: 'Make sure the file arrived where you saved or sent it.'
}

/** Returns a phrase for each of `counts` that is not zero. */
export function listLocalData (counts) {
  return Object.entries(COUNT_FORMATTERS).flatMap(([name, format]) => counts[name] > 0 ? format(counts[name]) : [])
}

function describeSave ({ errorCode }) {
  if (!errorCode) return SAVED_NOTICE
  const isDiskFull = errorCode === APP_ERROR_CODES.storageFull
  const message = isDiskFull ? getErrorMessage(errorCode) : 'The file couldn’t be saved or shared.'
  return { title: 'Backup not saved', message }
}

function describeRestore ({ errorCode, ...counts }) {
  if (errorCode) {
    const cause = RESTORE_FAILURE_MESSAGES[errorCode] ?? getErrorMessage(errorCode)
    return { title: 'Backup not restored', message: `${cause} Nothing was changed.` }
  }
  const restoredData = listLocalData(counts).join(' and ')
  if (restoredData === '') {
    const message = 'This phone already has everything in this backup, or something newer.'
    return { color: 'success', title: 'Nothing new to restore', message }
  }
  const keptTargets = formatQuantity(counts.keptTargetCount, 'newer target price')
  const keptNote = counts.keptTargetCount > 0 ? ` Kept ${keptTargets} from this phone.` : ''
  return { color: 'success', title: 'Backup restored', message: `Restored ${restoredData}.${keptNote}` }
}

/** Returns the props of a Notice. */
export function describeBackupOutcome ({ operation, outcome }) {
  return operation === 'save' ? describeSave(outcome) : describeRestore(outcome)
}
