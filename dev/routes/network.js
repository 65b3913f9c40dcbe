// The network between the preview and its servers. A request that the device settings block gets a closed socket.

import httpProxy from '@fastify/http-proxy'
import { parseDeviceSettings } from '#dev/preview/device-settings.js'

export const CATALOGUE_PREFIX = '/catalogue'

/** An onRoute hook for routes that stand for the phone's own storage, such as the bundle. They also answer offline. */
export function markAsDeviceRoute (routeOptions) {
  routeOptions.config = { ...routeOptions.config, isDeviceRoute: true }
}

export async function closeBlockedConnection (request, reply) {
  if (request.routeOptions.config.isDeviceRoute) return
  const { isOffline, isBackendDown } = parseDeviceSettings(request.headers.cookie)
  if (isOffline || (isBackendDown && !request.url.startsWith(CATALOGUE_PREFIX))) {
    reply.hijack()
    request.socket.destroy()
  }
}

/** Puts the authorization page and the images on the preview's origin, so that stored URLs survive a restart. */
export async function addCatalogueProxy (app, { catalogueUrl }) {
  app.register(httpProxy, { upstream: catalogueUrl, prefix: CATALOGUE_PREFIX, destroyAgent: true })
}
