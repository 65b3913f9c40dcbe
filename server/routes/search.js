// The catalogue search routes. Their input is neither stored nor logged.

import { completeBarcode, parseBarcode } from '@sleevecase/common/barcodes.js'
import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { MAX_QUERY_LENGTH } from '@sleevecase/common/limits.js'
import { ApiError } from '../shared/errors.js'
import { createObjectSchema } from '../shared/json-schema.js'
import { createPageSchema, PAGE_NUMBER, PRIORITY, PRIORITY_QUERY } from './schemas.js'

const SEARCH_TEXT = { type: 'string', maxLength: MAX_QUERY_LENGTH, pattern: '\\S' }
const BARCODE = { type: 'string', description: 'EAN-13, UPC-A, UPC-E or EAN-8, with its check digit' }
const SEARCH_CRITERIA = {
  q: { ...SEARCH_TEXT, description: 'Any text' },
  catno: { ...SEARCH_TEXT, description: 'A catalogue number. Equal numbers are first on each page of 100.' },
  partialBarcode: { ...SEARCH_TEXT, description: 'A barcode without its first digit, its check digit or both' }
}

function checkCriteria (query) {
  const names = Object.keys(SEARCH_CRITERIA)
  if (names.filter(name => name in query).length !== 1) {
    throw new ApiError(ERROR_CODES.invalidRequest, `querystring must have exactly one of ${names.join(', ')}`)
  }
  if (query.partialBarcode && completeBarcode(query.partialBarcode).length === 0) {
    throw new ApiError(ERROR_CODES.invalidRequest, 'querystring/partialBarcode is not 10 to 12 digits of a longer code')
  }
}

export function registerSearchRoutes (app, { searchApi }) {
  app.get('/search', {
    schema: {
      operationId: 'searchReleases',
      summary: 'Search the catalogue for releases by one of q, catno and partialBarcode',
      querystring: createObjectSchema({}, { ...SEARCH_CRITERIA, page: PAGE_NUMBER, priority: PRIORITY }),
      response: { 200: createPageSchema('SearchRow') }
    }
  }, ({ query }, reply) => {
    checkCriteria(query)
    const { q: text, catno: catalogueNumber, partialBarcode, page } = query
    const context = reply.createPrioritizedContext()
    if (partialBarcode) return searchApi.searchPartialBarcode({ context, partialBarcode })
    if (catalogueNumber) return searchApi.searchCatalogueNumber({ context, catalogueNumber, page })
    return searchApi.searchReleases({ context, text, page })
  })

  app.get('/barcode/:code', {
    schema: {
      operationId: 'searchBarcode',
      summary: 'List the releases that carry a barcode',
      params: createObjectSchema({ code: BARCODE }),
      querystring: PRIORITY_QUERY,
      response: { 200: createPageSchema('SearchRow') }
    }
  }, (request, reply) => {
    const { barcode, errorCode } = parseBarcode(request.params.code)
    if (errorCode) throw new ApiError(ERROR_CODES.invalidRequest, `params/code is not a barcode: ${errorCode}`)
    return searchApi.searchBarcode({ context: reply.createPrioritizedContext(), barcode })
  })
}
