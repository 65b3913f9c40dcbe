// Limits that the app and the backend both enforce.

export const MAX_LIST_ITEM_COUNT = 100_000
export const MAX_QUERY_LENGTH = 200
export const MAX_NOTES_LENGTH = 10_000
/** Per edit of a copy. Each field value costs a catalogue request. */
export const MAX_FIELD_VALUE_COUNT = 10
export const MAX_FOLDER_NAME_LENGTH = 60
export const MAX_BODY_BYTE_COUNT = 1024 * 1024
export const MAX_PREFETCH_ID_COUNT = 1000
export const MAX_LOOKUP_ID_COUNT = 200
export const MAX_RATING = 5
export const PAGE_SIZE = 100
export const REQUEST_TIMEOUT_MS = 20_000
