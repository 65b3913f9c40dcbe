// The image host. It needs no credentials and sends no rate limit headers.

import { createApiError } from '../errors.js'
import { IMAGE_SIZE, THUMBNAIL_SIZE } from '../serializers/urls.js'

const IMAGE_ROUTE_OPTIONS = { config: { kind: 'image' } }
const FILE_NAME_PATTERN = new RegExp(`^(\\d+)-(${IMAGE_SIZE}|${THUMBNAIL_SIZE})\\.jpeg$`)
const TRANSPARENT_GIF = Buffer.from('R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7', 'base64')

export async function registerImageRoutes (app, { store }) {
  app.get('/images/spacer.gif', IMAGE_ROUTE_OPTIONS, async (request, reply) =>
    reply.type('image/gif').send(TRANSPARENT_GIF))

  app.get('/images/:releaseId/:fileName', IMAGE_ROUTE_OPTIONS, async ({ params }, reply) => {
    const release = store.getListedRelease(Number(params.releaseId))
    const [, imageIndex, size] = FILE_NAME_PATTERN.exec(params.fileName)?.map(Number) ?? []
    if (!release || !size || imageIndex >= release.imageCount) throw createApiError('unknownResource')
    // Imported on first use: most tests request no image and need neither sharp nor the fonts.
    const { renderImage } = await import('../covers/renderer.js')
    const image = await renderImage({ release, imageIndex, size })
    // A browser's HTTP cache would hide a cover that the app failed to store.
    return reply.type('image/jpeg').header('cache-control', 'no-store').send(image)
  })
}
