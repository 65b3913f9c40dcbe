// The catalogue search routes. Their input is neither stored nor logged.

import { parseBarcode } from '@sleevecase/common/barcodes.js'
import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { MAX_QUERY_LENGTH } from '@sleevecase/common/limits.js'
import { ApiError } from '../shared/errors.js'
import { createObjectSchema } from '../shared/json-schema.js'
import { createPageSchema, PAGE_NUMBER } from './schemas.js'

const SEARCH_TEXT = { type: 'string', maxLength: MAX_QUERY_LENGTH, pattern: '\\S' }
const BARCODE = { type: 'string', description: 'EAN-13, UPC-A, UPC-E or EAN-8, with its check digit' }

export function registerSearchRoutes (app, { searchApi }) {
  app.get('/search', {
    schema: {
      operationId: 'searchReleases',
      summary: 'Search the catalogue for releases',
      querystring: createObjectSchema({ q: SEARCH_TEXT }, { page: PAGE_NUMBER }),
      response: { 200: createPageSchema('SearchRow') }
    }
  }, ({ query }, reply) => {
    const context = reply.createCallContext()
    return searchApi.searchReleases({ context, text: query.q, page: query.page })
  })

  app.get('/barcode/:code', {
    schema: {
      operationId: 'searchBarcode',
      summary: 'List the releases that carry a barcode',
      params: createObjectSchema({ code: BARCODE }),
      response: { 200: createPageSchema('SearchRow') }
    }
  }, (request, reply) => {
    const { barcode, errorCode } = parseBarcode(request.params.code)
    if (errorCode) throw new ApiError(ERROR_CODES.invalidRequest, `params/code is not a barcode: ${errorCode}`)
    return searchApi.searchBarcode({ context: reply.createCallContext(), barcode })
  })
}
