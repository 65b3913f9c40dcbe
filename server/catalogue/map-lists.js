// Maps collection items, wants and page envelopes. `pagination.urls` can echo credentials and is never forwarded.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { MAX_LIST_ITEM_COUNT, PAGE_SIZE } from '@sleevecase/common/limits.js'
import { ApiError } from '../shared/errors.js'
import { mapSummary } from './map-release.js'
import { createInvalidResponseError } from './responses.js'
import { normalizeList } from './values.js'

/** The catalogue cannot empty a want's note, so clients clear it with a zero-width space. */
export const CLEARED_NOTES = '\u200b'

export function isBlankNotes (notes) {
  return !notes?.replaceAll(CLEARED_NOTES, '').trim()
}

function mapListedRelease (item) {
  const dateAdded = new Date(item.date_added).toJSON()
  if (dateAdded === null) throw createInvalidResponseError('date_added is not a date')
  const release = mapSummary({ ...item.basic_information, id: item.id })
  return { releaseId: item.id, rating: item.rating ?? 0, dateAdded, release }
}

/** `folderId` is null when the catalogue omits it. */
export function mapCollectionItem (item) {
  return {
    instanceId: item.instance_id,
    folderId: item.folder_id ?? null,
    fieldValues: normalizeList(item.notes).map(note => ({ fieldId: note.field_id, value: String(note.value ?? '') })),
    ...mapListedRelease(item)
  }
}

export function mapWantItem (item) {
  return { notes: isBlankNotes(item.notes) ? null : item.notes, ...mapListedRelease(item) }
}

/** Oldest first, so that an addition during a sync does not shift the earlier pages. */
export function createListQuery (page) {
  return { page, per_page: PAGE_SIZE, sort: 'added', sort_order: 'asc' }
}

export function mapPage ({ pagination, items }) {
  return { page: pagination.page, pageCount: Math.max(pagination.pages, 1), itemCount: pagination.items, items }
}

export function assertPageNumber ({ pagination, expectedPage }) {
  if (pagination.page !== expectedPage) {
    throw createInvalidResponseError(`page=${pagination.page}, expectedPage=${expectedPage}`)
  }
}

export function mapListPage ({ pagination, items, expectedPage }) {
  assertPageNumber({ pagination, expectedPage })
  if (pagination.items > MAX_LIST_ITEM_COUNT) {
    const message = `itemCount=${pagination.items} exceeds the limit of ${MAX_LIST_ITEM_COUNT} items per list`
    throw new ApiError(ERROR_CODES.limitExceeded, message)
  }
  return mapPage({ pagination, items })
}
