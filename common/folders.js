// The rules for folders and their names, which the app's forms and the backend both apply.

import { ALL_FOLDER_ID, UNCATEGORIZED_FOLDER_ID } from './collection.js'
import { MAX_FOLDER_NAME_LENGTH } from './limits.js'

// Pasted text brings soft hyphens and direction marks. The joiners U+200C and U+200D stay, because emoji need them.
const INVISIBLE_PATTERN = /[\u00ad\u200e\u200f\u202a-\u202e\u2060-\u2069]/g
const VARIATION_SELECTOR_PATTERN = /\ufe0e|\ufe0f/g
const SPACING_PATTERN = /[\s\p{Cc}\u200b]+/gu
// Unicode normalization takes quadratic time in a run of combining marks: minutes for a 1 MB request body.
const MAX_UNNORMALIZED_LENGTH = 1000

/** Returns whether the folder is "All" or "Uncategorized", which can be neither renamed nor deleted. */
export function isPermanentFolder (folderId) {
  return folderId === ALL_FOLDER_ID || folderId === UNCATEGORIZED_FOLDER_ID
}

/** Returns the name that is stored for `text`, which is empty when `text` is blank. */
export function normalizeFolderName (text) {
  return text.replace(INVISIBLE_PATTERN, '').normalize('NFC').replace(SPACING_PATTERN, ' ').trim()
}

/** The limit counts code points. */
export function isFolderNameTooLong (text) {
  return text.length > MAX_UNNORMALIZED_LENGTH || [...normalizeFolderName(text)].length > MAX_FOLDER_NAME_LENGTH
}

/** Names that differ only in case, spacing, the style of quotation marks or emoji presentation have one key. */
export function getFolderNameKey (name) {
  return normalizeFolderName(name)
    .replace(VARIATION_SELECTOR_PATTERN, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .toLowerCase()
}

export function findFolderByName ({ folders, name }) {
  const nameKey = getFolderNameKey(name)
  return folders.find(folder => getFolderNameKey(folder.name) === nameKey)
}
