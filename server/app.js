// Builds the Fastify instance. Background work starts when it is ready; closing it stops that work and ends `pool`.

import Fastify, { LogController } from 'fastify'
import { MAX_BODY_BYTE_COUNT, REQUEST_TIMEOUT_MS } from '@sleevecase/common/limits.js'
import { registerApi } from './http/api.js'
import { handleError, handleUnknownRoute } from './http/error-handler.js'
import { createLoggerOptions } from './http/logging.js'
import { createServices } from './services.js'
import { getDate, systemClock } from './shared/clock.js'

export function buildApp ({ config, pool, clock = systemClock, fetch = globalThis.fetch, logStream }) {
  // The app corrects its own clock by this header.
  const setDateHeader = reply => reply.header('date', getDate(clock).toUTCString())
  const app = Fastify({
    logger: createLoggerOptions({ level: config.logLevel, stream: logStream }),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustProxy,
    bodyLimit: MAX_BODY_BYTE_COUNT,
    requestTimeout: REQUEST_TIMEOUT_MS,
    exposeHeadRoutes: false,
    return503OnClosing: false,
    // These replies pass through no hook.
    frameworkErrors: (error, request, reply) => handleError(error, request, setDateHeader(reply))
  })
  const services = createServices({ config, pool, clock, fetch, logger: app.log })
  let isClosing = false

  app.addHook('onReady', async () => services.start())
  app.addHook('preClose', async () => { isClosing = true })
  app.addHook('onSend', (request, reply, payload, done) => {
    setDateHeader(reply)
    // A keep-alive connection that was busy when closing began would otherwise delay the shutdown.
    if (isClosing) reply.header('connection', 'close')
    done()
  })
  app.addHook('onClose', async () => {
    await services.stop()
    await pool.end()
  })
  app.setNotFoundHandler(handleUnknownRoute)
  app.register(registerApi, { config, clock, services })
  return app
}
