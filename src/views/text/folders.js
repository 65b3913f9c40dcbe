// Describes a folder write: why it is refused, that it is running, or how it has ended.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { MAX_FOLDER_NAME_LENGTH } from '@sleevecase/common/limits.js'

import { FOLDER_ERROR_CODES } from '#core/folders/rules.js'

import { getErrorMessage } from './error-messages.js'
import { describeExcessLength } from './forms.js'
import { quoteText } from './labels.js'

export const FOLDERS_DISABLED_EFFECT = 'folders can’t be changed now'

const PAST_PARTICIPLES = { create: 'created', rename: 'renamed', delete: 'deleted' }

const NAME_ERROR_MESSAGES = {
  [FOLDER_ERROR_CODES.blankName]: 'Type a name for the folder.',
  [ERROR_CODES.folderNameTaken]: 'Another of your folders has this name.',
  [FOLDER_ERROR_CODES.reservedName]: 'Discogs uses “All” for your whole collection. Choose another name.',
  [ERROR_CODES.catalogueRejected]: 'Discogs didn’t accept this name.'
}

const ERROR_MESSAGES = {
  [ERROR_CODES.folderNotEmpty]: 'Only an empty folder can be deleted. Move its records first.',
  [FOLDER_ERROR_CODES.notSynced]: 'Your first sync isn’t finished, so this folder may not be empty.',
  [FOLDER_ERROR_CODES.referenced]: 'An entry of To add, or a change that isn’t saved yet, still uses this folder.',
  [FOLDER_ERROR_CODES.notApplied]: 'The change didn’t go through. It is safe to try again.',
  [ERROR_CODES.notFound]: 'This folder is no longer on Discogs.'
}

export const getFolderErrorMessage = errorCode => ERROR_MESSAGES[errorCode] ?? getErrorMessage(errorCode)

/** Returns undefined unless the name is the cause of the failure. */
export function getNameErrorMessage ({ kind, name, errorCode }) {
  if (kind === 'delete') return undefined
  if (errorCode !== FOLDER_ERROR_CODES.longName) return NAME_ERROR_MESSAGES[errorCode]
  return describeExcessLength({ length: [...name].length, maxLength: MAX_FOLDER_NAME_LENGTH })
}

/** `write` is a FolderWrite merged with its FolderOutcome. Returns `{ title, message }`. */
export function describeFinishedWrite (write) {
  const participle = PAST_PARTICIPLES[write.kind]
  if (write.status === 'confirmed') return { title: `Folder ${participle}`, message: write.name }
  if (write.errorCode === FOLDER_ERROR_CODES.nameMismatch) {
    const message = `Discogs now lists ${quoteText(write.remoteName)}. If that is this folder, don’t try again.`
    return { title: `Folder not ${participle} as typed`, message }
  }
  const isRejected = write.status === 'rejected'
  const title = isRejected ? `Folder not ${participle}` : `Folder ${participle} on Discogs, but not on this phone`
  return { title, message: getNameErrorMessage(write) ?? getFolderErrorMessage(write.errorCode) }
}

export function describeRunningWrite ({ kind, name }) {
  const subject = kind === 'delete' ? 'a deletion' : quoteText(name)
  return `Waiting for Discogs to confirm ${subject}. Folders can be changed again after that.`
}
