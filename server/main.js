// The backend's entry point: validates the configuration, applies migrations, listens, and drains on SIGTERM or SIGINT.

import closeWithGrace from 'close-with-grace'
import { REQUEST_TIMEOUT_MS } from '@sleevecase/common/limits.js'
import { createBackend } from './backend.js'
import { loadConfig } from './config.js'

const SHUTDOWN_TIMEOUT_MS = REQUEST_TIMEOUT_MS + 5000

try {
  const config = loadConfig(process.env)
  const app = await createBackend({ config })
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err, signal }) => {
    if (err) app.log.error({ err }, 'Shutting down after an uncaught error')
    else app.log.info({ signal }, 'Shutting down')
    await app.close()
  })
  await app.listen({ host: config.host, port: config.port })
} catch (error) {
  console.error(`The backend did not start: ${error.message || error.code}`)
  process.exit(1)
}
