// Logger options. URLs hold verifiers, search text and record ids, so a request is logged by its route pattern only.

// PostgreSQL errors carry row values in `detail`, so the fields are listed rather than copied.
function serializeError (error) {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack, cause: error.cause && serializeError(error.cause) }
}

export function createLoggerOptions ({ level, stream }) {
  return {
    level,
    stream,
    serializers: { req: request => ({ method: request.method, route: request.routeOptions?.url }), err: serializeError }
  }
}

export function logResponse (request, reply, done) {
  request.log.info({ req: request, statusCode: reply.statusCode, durationMs: Math.round(reply.elapsedTime) }, 'Request completed')
  done()
}
