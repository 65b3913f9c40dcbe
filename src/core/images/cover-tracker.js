// Tracks which covers of the collection and the wantlist are not on disk yet, so that progress needs no scan.

export function createCoverTracker ({ getFileName, isCached, isRejected }) {
  const urlsByFileName = new Map()
  const missingUrls = new Set()
  const rejectedUrls = new Set()

  function classifyUrl (url) {
    if (isRejected(url)) rejectedUrls.add(url)
    else if (!isCached(url)) missingUrls.add(url)
  }

  function reclassifyUrl (url) {
    missingUrls.delete(url)
    rejectedUrls.delete(url)
    classifyUrl(url)
  }

  return {
    /** In download order. */
    missingUrls,

    setUrls (urls) {
      for (const collection of [urlsByFileName, missingUrls, rejectedUrls]) collection.clear()
      for (const url of urls) {
        urlsByFileName.set(getFileName(url), url)
        classifyUrl(url)
      }
    },

    /** A cover that is still missing moves to the end of the order. */
    refreshFile (fileName) {
      if (urlsByFileName.has(fileName)) reclassifyUrl(urlsByFileName.get(fileName))
    },

    refreshRejectedUrls: () => [...rejectedUrls].forEach(reclassifyUrl),
    refreshAllUrls: () => urlsByFileName.forEach(reclassifyUrl),

    /** A cover that the host rejected is left out of the total, so that progress can finish. */
    getCounts () {
      const totalCount = urlsByFileName.size - rejectedUrls.size
      return { savedCount: totalCount - missingUrls.size, totalCount }
    }
  }
}
