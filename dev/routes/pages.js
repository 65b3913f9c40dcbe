// The preview's pages, and the workers and their libraries, which Metro cannot bundle.

import { createRequire } from 'node:module'
import { dirname, join } from 'node:path'
import fastifyStatic from '@fastify/static'
import { PROJECT_DIRECTORY } from '#dev/expo-cli.js'

const { resolve: resolveModule } = createRequire(import.meta.url)

const PAGE_FILE_NAMES = { '/': 'shell.html', '/controls': 'shell.html', '/app': 'app.html', '/favicon.ico': 'icon.svg' }
const STATIC_DIRECTORIES = {
  '/preview/services/': join(PROJECT_DIRECTORY, 'dev/services'),
  '/preview/fonts/': join(PROJECT_DIRECTORY, 'assets/fonts'),
  '/preview/idb-keyval/': dirname(resolveModule('idb-keyval')),
  '/preview/sqlite/': dirname(resolveModule('@sqlite.org/sqlite-wasm/sqlite3.wasm'))
}

export async function addPageRoutes (app) {
  app.addHook('onRequest', async (request, reply) => {
    reply.header('service-worker-allowed', '/app')
  })
  await app.register(fastifyStatic, { root: join(PROJECT_DIRECTORY, 'dev/preview'), prefix: '/preview/' })
  for (const [prefix, root] of Object.entries(STATIC_DIRECTORIES)) {
    app.register(fastifyStatic, { root, prefix, decorateReply: false })
  }
  for (const [path, fileName] of Object.entries(PAGE_FILE_NAMES)) {
    app.get(path, (request, reply) => reply.sendFile(fileName))
  }
}
