// A draft is a record that the user means to add. It is local data and never a queued write.

/**
 * @typedef {ReleaseSummary & { country: ?string, thumbnailUrl: string }} DraftRelease
 *
 * @typedef {object} Draft It has at least one of `code`, `text` and `release`.
 * @property {string} id
 * @property {string} createdAt
 * @property {boolean} isKept False for a code that was only scanned.
 * @property {?Code} code
 * @property {DraftRelease[]} matches The releases that carry `code`. Only those that the phone knew until `isLookedUp`.
 * @property {boolean} isLookedUp Whether the catalogue has answered for `code`.
 * @property {?string} text
 * @property {?DraftRelease} release Null until a lookup or the user has identified the pressing.
 * @property {boolean} isDuplicateConfirmed Whether the user wants it although it is a further copy of `release`.
 * @property {number} folderId
 * @property {number} rating
 * @property {FieldValue[]} fieldValues Without empty values.
 * @property {number} [instanceId] The copy that was added, while its field values are not confirmed.
 */

export const MAX_DRAFT_COUNT = 1000
