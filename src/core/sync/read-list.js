// Reads all pages of one list. Each page is stored as a checkpoint, so that a sync can resume after the app was killed.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { MAX_LIST_ITEM_COUNT } from '@sleevecase/common/limits.js'
import { all, call, put, select } from 'redux-saga/effects'

import { sendRequest } from '#core/api/request.js'
import { selectStoredTables } from '#core/entities/selectors.js'
import { isRecordStored } from '#core/repository/changes.js'
import { commitChanges, loadRecords } from '#core/repository/sagas.js'
import { getNowMs, getTimestamp } from '#core/runtime/effects.js'
import { AppError } from '#core/runtime/errors.js'
import { createPageRecord, hasConstantTotal, isListDataFresh } from './lists.js'
import { syncActions } from './slice.js'

const CONCURRENT_PAGE_COUNT = 4

/** Returns the page's record, or null when the list has become shorter than `page`. */
function * readPage ({ list, page }) {
  const fetchedAt = yield call(getTimestamp)
  let response
  try {
    response = yield call(sendRequest, list.createRequest({ page }), { isBackground: true })
  } catch (error) {
    if (error.code === ERROR_CODES.notFound && page > 1) return null
    throw error
  }
  if (response.itemCount > MAX_LIST_ITEM_COUNT) {
    const message = `itemCount=${response.itemCount} exceeds MAX_LIST_ITEM_COUNT=${MAX_LIST_ITEM_COUNT}`
    throw new AppError(message, { code: ERROR_CODES.limitExceeded })
  }
  const tables = yield select(selectStoredTables)
  const pageRecord = createPageRecord({ list, response, tables, fetchedAt })
  yield call(commitChanges, () => ({ upsert: { [list.pageTableName]: [pageRecord] } }))
  return pageRecord
}

/** Returns the recent pages that an unfinished sync stored after `requestedAt`, if given, consecutive from page 1. */
export function * loadCheckpoint ({ list, requestedAt }) {
  const nowMs = yield call(getNowMs)
  const pages = (yield call(loadRecords, list.pageTableName)).sort((first, second) => first.page - second.page)
  const isUnusable = ({ page, fetchedAt }, index) =>
    page !== index + 1 || !isListDataFresh({ fetchedAt, nowMs }) || Date.parse(fetchedAt) <= Date.parse(requestedAt)
  const endIndex = pages.findIndex(isUnusable)
  return endIndex === -1 ? pages : pages.slice(0, endIndex)
}

// A removal on any stored page shifts the rows of the last one, so one request verifies them all.
function * verifyCheckpoint ({ list, checkpoint }) {
  if (checkpoint.length < 2) return null
  const { page, itemCount, ids } = checkpoint.at(-1)
  const currentPage = yield call(readPage, { list, page })
  const pages = [...checkpoint.slice(0, -1), currentPage]
  const isUnchanged = isRecordStored({ record: { itemCount, ids }, storedRecord: currentPage })
  return isUnchanged && hasConstantTotal(pages) ? pages : null
}

/** Returns the page records in order. Unless `isLastRead`, it stops as soon as the total changes. */
export function * readList ({ list, checkpoint, isLastRead }) {
  let pages = yield call(verifyCheckpoint, { list, checkpoint })
  if (!pages) {
    yield call(commitChanges, () => ({ clear: [list.pageTableName] }))
    pages = [yield call(readPage, { list, page: 1 })]
  }
  const [{ pageCount, itemCount }] = pages
  while (true) {
    const loadedCount = Math.min(itemCount, pages.reduce((count, page) => count + (page?.ids.length ?? 0), 0))
    yield put(syncActions.updateProgress({ [list.listType]: { loadedCount, totalCount: itemCount } }))
    if (pages.length >= pageCount || !(isLastRead || hasConstantTotal(pages))) return pages

    const requestCount = Math.min(CONCURRENT_PAGE_COUNT, pageCount - pages.length)
    const pageNumbers = Array.from({ length: requestCount }, (_, index) => pages.length + index + 1)
    pages.push(...(yield all(pageNumbers.map(page => call(readPage, { list, page })))))
  }
}
