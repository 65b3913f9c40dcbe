// The release routes. They answer from the shared cache and call the catalogue only for what is stale.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { ApiError } from '../shared/errors.js'
import { getModelReference, ID_PARAMS } from './schemas.js'

export function registerReleaseRoutes (app, { details, prices }) {
  app.get('/releases/:id', {
    schema: {
      operationId: 'getRelease',
      summary: 'Read the details of a release',
      params: ID_PARAMS,
      response: { 200: getModelReference('Release') }
    }
  }, async ({ params: { id: releaseId } }, reply) => {
    const release = await details.getRelease({ context: reply.createCallContext(), releaseId })
    if (!release) throw new ApiError(ERROR_CODES.notFound, `The catalogue has no release with id=${releaseId}`)
    return release
  })

  app.get('/releases/:id/price', {
    schema: {
      operationId: 'getPrice',
      summary: 'Read the lowest price and the suggestions; empty for a release that does not exist',
      params: ID_PARAMS,
      response: { 200: getModelReference('PriceInfo') }
    }
  }, (request, reply) => prices.getFreshRecord({ context: reply.createCallContext(), releaseId: request.params.id }))
}
