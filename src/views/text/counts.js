// Formats counts, sizes and durations for users.

const countFormat = new Intl.NumberFormat('en-US')
const BYTES_PER_MEGABYTE = 1e6
const BYTES_PER_GIGABYTE = 1e9

export function formatCount (count) {
  return countFormat.format(count)
}

export function formatQuantity (count, singularNoun, pluralNoun = `${singularNoun}s`) {
  return `${formatCount(count)} ${count === 1 ? singularNoun : pluralNoun}`
}

export function formatCopyCount (count) {
  return formatQuantity(count, 'copy', 'copies')
}

export function formatProgress ({ count, totalCount }) {
  return `${formatCount(count)} of ${formatCount(totalCount)}`
}

export function formatByteCount (byteCount) {
  return byteCount >= BYTES_PER_GIGABYTE
    ? `${(byteCount / BYTES_PER_GIGABYTE).toFixed(1)} GB`
    : `${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB`
}

export function formatRemainingTime (seconds) {
  if (seconds < 60) return 'under a minute'
  const minutes = Math.round(seconds / 60)
  return minutes < 100 ? `about ${minutes} min` : `about ${Math.round(minutes / 60)} hours`
}
