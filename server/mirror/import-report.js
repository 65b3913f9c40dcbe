// The text that the import command prints: progress with the time left, and the summary.

// An estimate from less work than this mostly measures the start-up.
const MIN_ESTIMATE_ELAPSED_MS = 2000

export function formatCount (count) {
  return Math.round(count).toLocaleString('en-US')
}

function formatDuration (durationMs) {
  const seconds = Math.ceil(durationMs / 1000)
  return seconds < 60 ? `${seconds} s` : `${Math.floor(seconds / 60)} min ${seconds % 60} s`
}

function formatByteCount (byteCount) {
  return byteCount < 1e9 ? `${(byteCount / 1e6).toFixed(1)} MB` : `${(byteCount / 1e9).toFixed(1)} GB`
}

function formatCompletion ({ completedFraction, phaseElapsedMs }) {
  const percentage = `${Math.floor(completedFraction * 100)}%`
  if (phaseElapsedMs < MIN_ESTIMATE_ELAPSED_MS || completedFraction === 0) return percentage
  const remainingMs = phaseElapsedMs * (1 - completedFraction) / completedFraction
  return `${percentage}, about ${formatDuration(remainingMs)} left`
}

/** `progress` is an ImportProgress with `phaseElapsedMs`, the time since its phase began. */
export function formatProgress (progress) {
  const { phase, releaseCount, skippedCount, failedAttemptCount } = progress
  if (phase === 'checksum') return `Verifying the checksum: ${formatCompletion(progress)}`
  if (phase === 'load') {
    const counts = `${formatCount(releaseCount)} loaded, ${formatCount(skippedCount)} skipped`
    return `Loading releases: ${formatCompletion(progress)} (${counts})`
  }
  if (phase === 'index') return 'Building the indexes'
  const waitText = failedAttemptCount > 0 ? ': waiting for another session, such as a backup, to release them' : ''
  return `Swapping the tables${waitText}`
}

/** Returns one indented line for each reported record of the LoadCounts. */
export function formatSkippedRecords ({ skippedCount, firstSkippedRecords }) {
  const lines = firstSkippedRecords.map(({ id, reason }) => `  id=${id ?? 'unknown'}: ${reason}`)
  const unlistedCount = skippedCount - lines.length
  return unlistedCount > 0 ? [...lines, `  and ${formatCount(unlistedCount)} more`] : lines
}

export function formatSummary (summary) {
  const { dumpDate, previousDumpDate, releaseCount, skippedCount, isChecksumVerified, byteCount, durationMs } = summary
  return [
    `Imported the dump of ${dumpDate}${previousDumpDate ? `, replacing the mirror of ${previousDumpDate}` : ''}.`,
    `Releases: ${formatCount(releaseCount)}`,
    `Skipped:  ${formatCount(skippedCount)}`,
    ...formatSkippedRecords(summary),
    `Checksum: ${isChecksumVerified ? 'verified' : 'not verified, because no CHECKSUM.txt of that date is beside it'}`,
    `Size:     ${formatByteCount(byteCount)} with indexes`,
    `Time:     ${formatDuration(durationMs)}, ${formatCount(releaseCount * 1000 / durationMs)} releases a second`
  ].join('\n')
}
