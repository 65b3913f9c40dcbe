// A draft is a record that the user means to add. It is local data and never a queued write.

/**
 * @typedef {object} Draft
 * @property {string} id
 * @property {string} createdAt
 * @property {boolean} isKept False for a code that was only scanned.
 * @property {?Code} code
 * @property {?string} text
 * @property {?ReleaseSummary} release Null until a lookup or the user has identified the pressing.
 * @property {number} folderId
 * @property {number} rating
 * @property {FieldValue[]} fieldValues
 * @property {number} [instanceId] The copy that was added, while its field values are not confirmed.
 */

export const MAX_DRAFT_COUNT = 1000
