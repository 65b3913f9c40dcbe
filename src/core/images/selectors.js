// The download progress of the covers of owned and wanted releases.

/** Returns `{ savedCount, totalCount, isDownloading, pauseReason }`. `totalCount` is null until the list is known. */
export const selectCoverProgress = state => state.images

export function selectAreCoversComplete (state) {
  const { savedCount, totalCount } = selectCoverProgress(state)
  return savedCount === totalCount
}
