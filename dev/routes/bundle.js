// Serves the preview's bundle and fonts at the same paths, from Metro or from a production build.

import { join } from 'node:path'
import httpProxy from '@fastify/http-proxy'
import fastifyStatic from '@fastify/static'

export const BUNDLE_PATH = '/dev/index.bundle'
export const BUNDLE_FILE_NAME = 'index.js'

const METRO_HTTP_PATHS = ['/dev', '/assets', '/symbolicate']
const METRO_WEBSOCKET_PATHS = ['/hot', '/message']

export function createLiveBundleRoutes ({ metroUrl }) {
  return async app => {
    for (const prefix of [...METRO_HTTP_PATHS, ...METRO_WEBSOCKET_PATHS]) {
      const websocket = METRO_WEBSOCKET_PATHS.includes(prefix)
      app.register(httpProxy, { upstream: metroUrl, prefix, rewritePrefix: prefix, destroyAgent: true, websocket })
    }
  }
}

export function createBuiltBundleRoutes ({ buildDirectory }) {
  return async app => {
    await app.register(fastifyStatic, { root: join(buildDirectory, 'assets'), prefix: '/assets/' })
    app.get(BUNDLE_PATH, (request, reply) => reply.sendFile(BUNDLE_FILE_NAME, buildDirectory))
  }
}
