/** Returns `{ savedCount, totalCount, isDownloading, pauseReason }` for the covers of owned and wanted releases. */
export const selectCoverProgress = state => state.images
