// The pagination envelope and the 404 for a page past the end.

import { createHttpError } from '../errors.js'
import { API_URL } from './urls.js'

const DEFAULT_PAGE_SIZE = 50
const MAX_PAGE_SIZE = 100

function parsePositiveInteger (text, defaultValue) {
  return /^[1-9]\d*$/.test(text) ? Number(text) : defaultValue
}

function createOutOfRangeError ({ page, pageCount }) {
  return createHttpError({ statusCode: 404, message: `Page ${page} is outside of valid range [1, ${pageCount}].` })
}

/**
 * The counts describe `items`, and the rows come from `listedItems`.
 * `reportedPageCount` reproduces the wrong upper bound in the 404 message of search and wantlist.
 */
export function paginateItems ({
  request,
  items,
  listedItems = items,
  maxItemCount = Infinity,
  reportedPageCount,
  createPageError = createOutOfRangeError
}) {
  const page = parsePositiveInteger(request.query.page, 1)
  const pageSize = Math.min(parsePositiveInteger(request.query.per_page, DEFAULT_PAGE_SIZE), MAX_PAGE_SIZE)
  const pageCount = Math.max(1, Math.ceil(Math.min(items.length, maxItemCount) / pageSize))
  if (page > pageCount) throw createPageError({ page, pageCount: reportedPageCount ?? pageCount })

  function getPageUrl (pageNumber) {
    const query = new URLSearchParams({ ...request.query, page: pageNumber, per_page: pageSize })
    return `${API_URL}${request.logEntry.path}?${query}`
  }

  const urls = {
    ...(page > 1 && { first: getPageUrl(1), prev: getPageUrl(page - 1) }),
    ...(page < pageCount && { last: getPageUrl(pageCount), next: getPageUrl(page + 1) })
  }
  return {
    pagination: { page, pages: pageCount, per_page: pageSize, items: items.length, urls },
    items: listedItems.slice((page - 1) * pageSize, page * pageSize)
  }
}
