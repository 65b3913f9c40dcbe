// SQL that the prefetch modules share.

function joinCacheEntry ({ alias, releaseId = 'job.release_id', entryType, scope }) {
  // LIMIT keeps this a primary-key lookup while the table statistics lag behind a large first sync.
  return `LEFT JOIN LATERAL (
    SELECT data, fetched_at FROM cache_entries WHERE release_id = ${releaseId} AND entry_type = ${entryType} AND scope = ${scope} LIMIT 1
  ) ${alias} ON true`
}

/** Joins `job` to `account` and to its cache entries: `entry` (the detail or the lowest price), `suggestions` and `settings`. */
export const JOBS_WITH_ENTRIES = `
  prefetch_jobs job JOIN accounts account ON account.id = job.account_id
  ${joinCacheEntry({
    alias: 'entry',
    entryType: "CASE job.resource_type WHEN 'detail' THEN 'detail' ELSE 'lowestPrice' END",
    scope: "CASE job.resource_type WHEN 'detail' THEN '' ELSE account.currency END"
  })}
  ${joinCacheEntry({ alias: 'suggestions', entryType: "'suggestions'", scope: 'account.id::text' })}
  ${joinCacheEntry({ alias: 'settings', releaseId: '0', entryType: "'sellerSettings'", scope: 'account.id::text' })}`

export const ARE_SUGGESTIONS_REFUSED = '(settings.fetched_at IS NOT NULL AND settings.data IS NULL)'
