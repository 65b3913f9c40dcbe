// Builds the services of background prefetch.

import { JOB_CLASSES, PRIORITIES } from '../rate-limit/policy.js'
import { createBudgetReport } from './budget-report.js'
import { createEstimator } from './estimator.js'
import { createPrefetchJobs } from './jobs.js'
import { createPrefetchQueue } from './queue.js'
import { createPrefetchResults } from './results.js'
import { createPrefetchWorkers } from './workers.js'

export function createPrefetch (dependencies) {
  const queue = createPrefetchQueue(dependencies)
  const estimator = createEstimator(dependencies)
  const budgetReport = createBudgetReport(dependencies)
  const { readResults } = createPrefetchResults({ ...dependencies, estimator })
  const prefetchJobs = createPrefetchJobs(dependencies)
  const createWorkers = jobClass => createPrefetchWorkers({ ...dependencies, prefetchJobs, jobClass })
  const workerPools = JOB_CLASSES.map(createWorkers)
  const pollJobs = () => workerPools.forEach(workers => workers.pollJobs())

  /** As the queue's enqueueJobs, and starts on the jobs at once. */
  async function submitJobs (batch) {
    const queueCounts = await queue.enqueueJobs(batch)
    pollJobs()
    if (batch.jobClass !== PRIORITIES.refresh) estimator.sampleLoad()
    return queueCounts
  }

  function start () {
    pollJobs()
    estimator.sampleLoad()
    budgetReport.start()
  }

  function stop () {
    return Promise.all([...workerPools, estimator, budgetReport].map(service => service.stop()))
  }

  return { queue, submitJobs, readResults, start, stop }
}
