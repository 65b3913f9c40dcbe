// The backend's own catalogue client without a database. Its calls are spaced as those of prefetch are.

import { createCallContext } from '#server/catalogue/call-context.js'
import { createCatalogueClient } from '#server/catalogue/client.js'
import { createTransport } from '#server/catalogue/transport.js'
import { createPolicy, WINDOW_MS } from '#server/rate-limit/policy.js'
import { sleep, systemClock } from '#server/shared/clock.js'
import { VERSION } from '#server/version.js'

function ignoreCall () {}

/** Replaces the token bucket for sequential calls. Any sign of an exhausted limit pauses them for a whole window. */
function createThrottle ({ clock, policy }) {
  let nextCallAtMs = 0

  async function acquireTokens () {
    await sleep({ clock, durationMs: Math.max(nextCallAtMs - clock.now(), 0) })
    nextCallAtMs = clock.now() + Math.ceil(policy.spacingMs)
    return [{ spentAtMs: clock.now() }]
  }

  function pauseCalls ({ pauseMs }) {
    if (pauseMs > 0) nextCallAtMs = clock.now() + Math.max(pauseMs, WINDOW_MS)
  }

  return { acquireTokens, pauseCalls, recordTokenUse: ignoreCall, refundToken: ignoreCall }
}

/** `clock` times the waits between calls. `responses` logs the `{ path, status, headers, timeMs }` of each call. */
export function createLiveClient ({ config, credentials, clock = systemClock }) {
  const policy = createPolicy(config.catalogue)
  const transport = createTransport({ config, clock: systemClock, fetch, version: VERSION })
  const responses = []

  async function sendRequest (request) {
    const response = await transport.sendRequest(request)
    responses.push({ path: request.path, status: response.status, headers: response.headers, timeMs: clock.now() })
    return response
  }

  const client = createCatalogueClient({
    config,
    clock,
    policy,
    logger: console,
    tokenBucket: createThrottle({ clock, policy }),
    transport: { sendRequest },
    cipher: { decryptValue: () => credentials },
    accounts: { revokeCredentials: ignoreCall }
  })
  const context = createCallContext({ account: null, callerId: 'live', deadlineMs: Infinity })
  return { client, context, responses }
}
