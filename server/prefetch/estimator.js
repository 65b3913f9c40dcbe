// Estimates when an account's missing jobs will be finished, or its refreshes when none is missing.
// The load of all accounts is sampled in the background, so that a poll reads no row of another account.

import { MISSING_TOKENS_PER_REFRESH, PRIORITIES } from '../rate-limit/policy.js'
import { createBackgroundLoop } from '../shared/background-loop.js'
import { readActiveBacklogs, summarizeBacklogs } from './backlogs.js'

const SAMPLE_INTERVAL_MS = 10_000

// For each class, the other class and the tokens that it takes per token of this one.
const CLASS_SHARES = {
  [PRIORITIES.missing]: { otherClass: PRIORITIES.refresh, otherTokenRatio: 1 / MISSING_TOKENS_PER_REFRESH },
  [PRIORITIES.refresh]: { otherClass: PRIORITIES.missing, otherTokenRatio: MISSING_TOKENS_PER_REFRESH }
}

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
  function countCompetingRequests ({ accountId, jobClass, jobCount }) {
    const otherBacklogs = load[jobClass].backlogs.filter(backlog => backlog.accountId !== accountId)
    const countRequests = backlog => backlog.requestCount * Math.min(jobCount / backlog.jobCount, 1)
    return otherBacklogs.reduce((sum, backlog) => sum + countRequests(backlog), 0)
  }

  /** `backlogs` is the result of summarizeBacklogs for the account. */
  function estimateRemainingSeconds ({ accountId, backlogs }) {
    const jobClass = backlogs.missing.jobCount > 0 ? PRIORITIES.missing : PRIORITIES.refresh
    const { jobCount, requestCount } = backlogs[jobClass]
    const { otherClass, otherTokenRatio } = CLASS_SHARES[jobClass]
    const classRequestCount = requestCount + countCompetingRequests({ accountId, jobClass, jobCount })
    const otherRequestCount = Math.min(load[otherClass].requestCount, classRequestCount * otherTokenRatio)
    return Math.ceil((classRequestCount + otherRequestCount) / load.prefetchTokensPerMs / 1000)
  }

  return { estimateRemainingSeconds, sampleLoad: loop.requestCycle, stop: loop.stop }
}
