// Estimates when an account's missing jobs will be finished.
// The load of all accounts is sampled in the background, so that a poll reads no row of another account.

import { MISSING_TOKENS_PER_REFRESH } from '../rate-limit/policy.js'
import { createBackgroundLoop } from '../shared/background-loop.js'
import { readActiveBacklogs, summarizeBacklogs } from './backlogs.js'

const SAMPLE_INTERVAL_MS = 10_000

export function createEstimator ({ database, clock, logger, policy, tokenBucket }) {
  const loop = createBackgroundLoop({ clock, runCycle })
  let load = { ...summarizeBacklogs([]), prefetchTokensPerMs: 1 / policy.spacingMs }

  async function runCycle () {
    try {
      const { prefetchTokensPerMs } = await tokenBucket.readUsage()
      load = { ...await readActiveBacklogs({ query: database.query, clock }), prefetchTokensPerMs }
    } catch (error) {
      logger.warn({ err: error }, 'Sampling the prefetch load failed')
    }
    return SAMPLE_INTERVAL_MS
  }

  /** Accounts take turns, so each other account runs at most `jobCount` jobs. */
  function countCompetingRequests ({ accountId, jobCount }) {
    const otherBacklogs = load.missing.backlogs.filter(backlog => backlog.accountId !== accountId)
    const countRequests = backlog => backlog.requestCount * Math.min(jobCount / backlog.jobCount, 1)
    return otherBacklogs.reduce((sum, backlog) => sum + countRequests(backlog), 0)
  }

  /** `jobCount` and `requestCount` are those of the account's missing jobs. */
  function estimateRemainingSeconds ({ accountId, jobCount, requestCount }) {
    const missingRequestCount = requestCount + countCompetingRequests({ accountId, jobCount })
    const refreshRequestCount = Math.min(load.refresh.requestCount, missingRequestCount / MISSING_TOKENS_PER_REFRESH)
    return Math.ceil((missingRequestCount + refreshRequestCount) / load.prefetchTokensPerMs / 1000)
  }

  return { estimateRemainingSeconds, sampleLoad: loop.requestCycle, stop: loop.stop }
}
