// Starts the fake catalogue and the real backend, and adds the preview's routes to the backend's origin.

import { createBackend } from '#server/backend.js'
import { loadConfig } from '#server/config.js'
import { DEV_HOST } from './addresses.js'
import { startFakeCatalogue } from './catalogue/server.js'
import { importCatalogueDump } from './mirror.js'
import { replaceAppScheme } from './routes/app-scheme.js'
import { addControlRoutes } from './routes/controls.js'
import { addCatalogueProxy, CATALOGUE_PREFIX, closeBlockedConnection, markAsDeviceRoute } from './routes/network.js'
import { addPageRoutes } from './routes/pages.js'
import { addPrinterRoute } from './routes/printer.js'

// The main demo account's details and prices take about a minute at this rate.
const DEMO_REQUESTS_PER_MINUTE = 2400
// Constant, so that a signed-in preview survives a restart. It encrypts only the fake catalogue's tokens.
const DEMO_ENCRYPTION_KEY = Buffer.alloc(32, 'sleevecase').toString('base64')

export async function startServers ({
  port,
  databaseUrl,
  accounts,
  bundleRoutes,
  requestsPerMinute = DEMO_REQUESTS_PER_MINUTE,
  catalogueOptions,
  backendEnvironment,
  clock,
  hasMirror = false
}) {
  const url = `http://${DEV_HOST}:${port}`
  const publicUrl = url + CATALOGUE_PREFIX
  const catalogue = await startFakeCatalogue({ accounts, requestsPerMinute, publicUrl, ...catalogueOptions })
  const importMirror = dumpOptions => importCatalogueDump({ catalogue, databaseUrl, ...dumpOptions })
  let backend

  async function stop () {
    catalogue.clearFaults()
    await backend?.close()
    await catalogue.close()
  }

  try {
    backend = await createBackend({
      clock,
      config: loadConfig({
        DATABASE_URL: databaseUrl,
        PUBLIC_URL: url,
        TOKEN_ENCRYPTION_KEY: DEMO_ENCRYPTION_KEY,
        CATALOGUE_REQUESTS_PER_MINUTE: String(requestsPerMinute),
        LOG_LEVEL: 'error',
        ...catalogue.getBackendEnvironment(),
        ...backendEnvironment
      })
    })
    // A browser opens spare connections that never carry a request, and a graceful close would wait for them.
    backend.addHook('preClose', async () => backend.server.closeAllConnections())
    backend.addHook('onRequest', closeBlockedConnection)
    backend.addHook('onSend', replaceAppScheme)
    backend.register(addCatalogueProxy, { catalogueUrl: catalogue.url })
    backend.register(async app => {
      app.addHook('onRoute', markAsDeviceRoute)
      app.register(addPageRoutes)
      app.register(addPrinterRoute)
      app.register(addControlRoutes, { catalogue, accounts })
      app.register(bundleRoutes)
    })
    await backend.listen({ host: DEV_HOST, port })
    if (hasMirror) await importMirror()
  } catch (error) {
    await stop()
    throw error
  }
  return { url, catalogue, importMirror, stop }
}
