// Reads the numbers of pending jobs. Triggers keep them in `prefetch_backlogs`, so no query here counts jobs.

import { PRIORITIES } from '../rate-limit/policy.js'
import { getDate } from '../shared/clock.js'
import { PREFETCH_MAX_IDLE_MS } from './jobs.js'

/**
 * @typedef {object} Backlog The pending jobs of one account and class.
 * @property {number} accountId
 * @property {'missing' | 'refresh'} jobClass
 * @property {number} jobCount
 * @property {number} requestCount What the jobs cost when nothing is cached. A seller's price takes two requests.
 */

const READ_BACKLOGS_SQL = `
  SELECT account_id AS "accountId", job_class AS "jobClass", job_count AS "jobCount",
    job_count + CASE WHEN has_seller_settings THEN price_count ELSE 0 END AS "requestCount"
  FROM prefetch_backlogs JOIN accounts ON id = account_id`

/** Selects the Backlogs of account $1, which are two once it has a queue. */
export const READ_ACCOUNT_BACKLOGS_SQL = `${READ_BACKLOGS_SQL} WHERE account_id = $1`
const READ_ACTIVE_BACKLOGS_SQL = `${READ_BACKLOGS_SQL} WHERE job_count > 0 AND last_request_at > $1`

function summarizeClass (allBacklogs, jobClass) {
  const backlogs = allBacklogs.filter(backlog => backlog.jobClass === jobClass)
  const sumProperty = name => backlogs.reduce((sum, backlog) => sum + backlog[name], 0)
  return { backlogs, jobCount: sumProperty('jobCount'), requestCount: sumProperty('requestCount') }
}

/** Returns `{ missing, refresh }`, each with its Backlogs and their sums: `{ backlogs, jobCount, requestCount }`. */
export function summarizeBacklogs (backlogs) {
  return {
    missing: summarizeClass(backlogs, PRIORITIES.missing),
    refresh: summarizeClass(backlogs, PRIORITIES.refresh)
  }
}

/** Covers every account whose jobs are running. */
export async function readActiveBacklogs ({ query, clock }) {
  return summarizeBacklogs(await query(READ_ACTIVE_BACKLOGS_SQL, [getDate(clock, -PREFETCH_MAX_IDLE_MS)]))
}

/** Returns the counts that both prefetch routes answer with. */
export function getQueueCounts ({ missing, refresh }) {
  return { pendingCount: missing.jobCount + refresh.jobCount, missingCount: missing.jobCount }
}
