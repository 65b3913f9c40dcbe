// Logger options. URLs hold verifiers, search text and record ids, so a request is logged by its route pattern only.

// PostgreSQL errors carry row values in `detail`, so the fields are listed rather than copied.
function serializeError ({ name, code, message, stack, cause }) {
  return { type: name, code, message, stack, cause: cause && serializeError(cause) }
}

export function createLoggerOptions ({ level, stream }) {
  return {
    level,
    stream,
    serializers: { req: request => ({ method: request.method, route: request.routeOptions?.url }), err: serializeError }
  }
}

export function logResponse (request, reply, done) {
  const durationMs = Math.round(reply.elapsedTime)
  request.log.info({ req: request, statusCode: reply.statusCode, durationMs }, 'Request completed')
  done()
}
