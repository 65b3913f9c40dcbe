// A simulated image host and file system on a virtual clock, for tests and benchmarks of the image cache.

import FakeTimers from '@sinonjs/fake-timers'
import { createImageCache } from '#core/images/image-cache.js'
import { createRateLimiter } from '#dev/catalogue/rate-limiter.js'
import { createFakeFileSystem } from '#test/fakes/file-system.js'

export function createImageUrls (count, prefix = 'cover') {
  return Array.from({ length: count }, (_, index) => `https://images.test/${prefix}-${index}.jpeg`)
}

/** Assign `host.createResponse` to change the responses. It has the contract of createFakeFileSystem's parameter. */
export function createImageHost ({ requestsPerMinute = Infinity, latencyMs = 100 } = {}) {
  const timers = FakeTimers.createClock(Date.UTC(2027, 0, 1), Infinity)
  const clock = {
    getNowMs: () => timers.now,
    setTimeout: timers.setTimeout,
    clearTimeout: timers.clearTimeout,
    scheduleTask: callback => timers.setTimeout(callback, 0)
  }
  const admitRequest = createRateLimiter(clock)
  const sleep = delayMs => new Promise(resolve => timers.setTimeout(resolve, delayMs))

  async function handleRequest (url) {
    const { isAdmitted } = admitRequest(requestsPerMinute)
    await sleep(latencyMs)
    if (isAdmitted) return host.createResponse(url)
    host.refusedCount++
    return { statusCode: 429 }
  }

  const host = {
    clock,
    sleep,
    fileSystem: createFakeFileSystem({ createResponse: handleRequest }),
    refusedCount: 0,
    createResponse: () => ({}),
    advanceTime: durationMs => timers.tickAsync(durationMs),
    countTimers: () => timers.countTimers(),

    /** Starts a cache on the host's files, as a launch of the app does. */
    async startCache ({ conditions = { isConnected: true }, ...options } = {}) {
      const cache = createImageCache({ fileSystem: host.fileSystem, clock, ...options })
      cache.setConditions(conditions)
      await cache.waitUntilReady()
      return cache
    },

    /** Resolves to the URIs, or null for each unavailable image. */
    async loadImages (cache, urls) {
      const uris = Promise.all(urls.map(cache.loadImage))
      await host.advanceTime(latencyMs * urls.length)
      return uris
    }
  }
  return host
}
