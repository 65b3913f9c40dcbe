// Logs every hour how all processes together used the catalogue's budget, and what is left to do.

import { DAY_MS, HOUR_MS } from '@sleevecase/common/cache-ages.js'
import { WINDOW_MS } from '../rate-limit/policy.js'
import { createBackgroundLoop } from '../shared/background-loop.js'
import { readActiveBacklogs } from './backlogs.js'

const FIND_OLDEST_MISSING_JOB_SQL = `
  SELECT min(queued_at) AS "queuedAt" FROM prefetch_jobs
  WHERE account_id = ANY($1) AND job_class = 'missing' AND status = 'pending'`

function describeBacklogs ({ backlogs, jobCount }) {
  return { jobCount, accountCount: backlogs.length }
}

function countRequestsByPriority ({ sample, previousSample }) {
  const getDifference = ([priority, count]) => [priority, count - previousSample.totalCounts[priority]]
  return Object.fromEntries(Object.entries(sample.totalCounts).map(getDifference))
}

/** One large account takes hours without being behind, so a wait of less than a day counts only without progress. */
function isFallingBehind ({ sample, previousSample, oldestMissingAgeMs }) {
  const hasBacklogShrunk = sample.missing.jobCount < previousSample.missing.jobCount
  return oldestMissingAgeMs > (hasBacklogShrunk ? DAY_MS : HOUR_MS)
}

export function createBudgetReport ({ database, clock, logger, policy, tokenBucket }) {
  const loop = createBackgroundLoop({ clock, runCycle })
  let previousSample = null

  async function readSample () {
    const { totalCounts } = await tokenBucket.readUsage()
    return { ...await readActiveBacklogs({ query: database.query, clock }), totalCounts, timeMs: clock.now() }
  }

  async function readOldestMissingAgeMs ({ missing, timeMs }) {
    const accountIds = missing.backlogs.map(backlog => backlog.accountId)
    const [{ queuedAt }] = await database.query(FIND_OLDEST_MISSING_JOB_SQL, [accountIds])
    return queuedAt ? timeMs - queuedAt : 0
  }

  async function logReport (sample) {
    const periodMs = sample.timeMs - previousSample.timeMs
    const oldestMissingAgeMs = await readOldestMissingAgeMs(sample)
    const report = {
      periodSeconds: Math.round(periodMs / 1000),
      requestLimit: Math.round(policy.limit * periodMs / WINDOW_MS),
      requestCounts: countRequestsByPriority({ sample, previousSample }),
      backlog: { missing: describeBacklogs(sample.missing), refresh: describeBacklogs(sample.refresh) },
      oldestMissingJobSeconds: Math.round(oldestMissingAgeMs / 1000)
    }
    logger.info(report, 'Catalogue budget')
    if (isFallingBehind({ sample, previousSample, oldestMissingAgeMs })) {
      logger.warn(report, 'Missing prefetch jobs are falling behind')
    }
  }

  async function runCycle () {
    try {
      const sample = await readSample()
      if (previousSample) await logReport(sample)
      previousSample = sample
    } catch (error) {
      logger.warn({ err: error }, 'Reporting the catalogue budget failed')
    }
    return HOUR_MS
  }

  return { start: loop.requestCycle, stop: loop.stop }
}
