// Versions of the record shapes that the backend sends and the app stores.

/**
 * The current version of the `Release` shape. Raise it when `Release` gains a field. A record's `recordVersion` is
 * the highest version whose fields it has in full, so a record with a lower one is readable but incomplete.
 */
export const RELEASE_RECORD_VERSION = 2
