// Builds the services of background prefetch.

import { createPrefetchJobs } from './jobs.js'
import { createPrefetchQueue } from './queue.js'
import { createPrefetchResults } from './results.js'
import { createPrefetchWorkers } from './workers.js'

export function createPrefetch (dependencies) {
  const prefetchJobs = createPrefetchJobs(dependencies)
  const workers = createPrefetchWorkers({ ...dependencies, prefetchJobs })
  return {
    queue: createPrefetchQueue(dependencies),
    results: createPrefetchResults(dependencies),
    workers,
    start: workers.pollJobs,
    stop: workers.stop
  }
}
