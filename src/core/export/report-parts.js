// Splits a long report into several files.

/**
 * A web view lays out the whole file in memory before it prints, which takes about 150 kB for each copy.
 * expo-print does not handle the end of that process: Android then ends the app, and iOS never reports a result.
 */
export const MAX_PART_COPY_COUNT = 2000

/** Returns at least one part. Copies and parts are numbered from 1. */
export function listReportParts (copyCount) {
  const partCount = Math.max(1, Math.ceil(copyCount / MAX_PART_COPY_COUNT))
  return Array.from({ length: partCount }, (_, index) => ({
    partNumber: index + 1,
    partCount,
    firstCopyNumber: index * MAX_PART_COPY_COUNT + 1,
    lastCopyNumber: Math.min((index + 1) * MAX_PART_COPY_COUNT, copyCount)
  }))
}
