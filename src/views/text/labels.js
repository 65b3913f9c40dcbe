// Names that users see for codes in the state, and the notices that Discogs requires word for word.

import { isolateText } from '#core/text/direction.js'
import { NO_BREAK_SPACE } from '#core/text/release-text.js'

export const DISCLAIMER =
  'This application uses Discogs’ API but is not affiliated with, sponsored or endorsed by Discogs. ' +
  '‘Discogs’ is a trademark of Zink Media, LLC.'
export const DATA_CREDIT = 'Data provided by Discogs.'

export const UNSYNCED_LISTS_NOTE = 'Your first sync isn’t finished, so some of your records may be missing.'
export const UNKNOWN_FOLDER_NAME = 'Unknown folder'
export const DELETED_FIELD_NAME = 'Deleted field'

export function getFolderName ({ folders, folderId }) {
  return folders.find(folder => folder.id === folderId)?.name ?? UNKNOWN_FOLDER_NAME
}

/** Returns "VG+" for "Very Good Plus (VG+)". */
export function abbreviateCondition (condition) {
  return /\(([^\s)]+)/.exec(condition)?.[1] ?? condition
}

export function getPriceBasisLabel ({ basis, condition }) {
  return basis === 'suggested' ? `suggested, ${abbreviateCondition(condition)}` : 'lowest listed'
}

/** Joins the truthy `parts` for display, each with its own text direction. */
export function joinParts (parts, separator = ' · ') {
  return parts.filter(Boolean).map(isolateText).join(separator)
}

/** Puts a title, note or query in quotation marks, with its own text direction. */
export function quoteText (text) {
  return `“${isolateText(text)}”`
}

/** Marks `text` as a link. Unlike an icon, the mark follows the last word when the text wraps. */
export function appendChevron (text) {
  return `${isolateText(text)}${NO_BREAK_SPACE}›`
}
