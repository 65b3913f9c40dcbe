// Recent catalogue responses, kept so that repeating a search or a scan costs no request.

import { LRUCache } from 'lru-cache'

const MAX_RESPONSE_COUNT = 50
const RESPONSE_MAX_AGE_MS = 30 * 60 * 1000

export function createResponseCache ({ clock }) {
  return new LRUCache({
    max: MAX_RESPONSE_COUNT,
    ttl: RESPONSE_MAX_AGE_MS,
    ttlResolution: 0,
    perf: { now: () => clock.getNowMs() }
  })
}
