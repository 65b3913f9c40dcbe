// Limits that the app and the backend both enforce. Lengths count Unicode code points.

/** Per collection and per wantlist. Every page of a longer list is refused. */
export const MAX_LIST_ITEM_COUNT = 100_000
/** Of a search text, a catalogue number or a partial barcode. */
export const MAX_QUERY_LENGTH = 200
/** Of a want's note or a copy's field value. The catalogue may store less. */
export const MAX_NOTES_LENGTH = 10_000
/** Per edit of a copy. Each field value costs a catalogue request. */
export const MAX_FIELD_VALUE_COUNT = 10
/** After white space is collapsed. The catalogue's own limit is unknown. */
export const MAX_FOLDER_NAME_LENGTH = 60
/** Of any request body. */
export const MAX_BODY_BYTE_COUNT = 1024 * 1024
/** Per POST /prefetch. */
export const MAX_PREFETCH_ID_COUNT = 1000
/** Per POST /releases/lookup or POST /masters/lookup. */
export const MAX_LOOKUP_ID_COUNT = 200
/** A rating is an integer, and 0 means none. */
export const MAX_RATING = 5
/** Items per page of a catalogue list, and of prefetch results. */
export const PAGE_SIZE = 100
/** The app's timeout for a request. The backend's deadline is 2 s earlier. */
export const REQUEST_TIMEOUT_MS = 20_000
