// Tracks which covers of the collection and the wantlist are not on disk yet, so that progress needs no scan.

export function createCoverTracker ({ getFileName, isCached }) {
  const urlsByFileName = new Map()
  const missingUrls = new Set()
  let isListKnown = false

  function classifyUrl (url) {
    missingUrls.delete(url)
    if (!isCached(url)) missingUrls.add(url)
  }

  function clearUrls () {
    urlsByFileName.clear()
    missingUrls.clear()
    isListKnown = false
  }

  return {
    /** In download order. */
    missingUrls,
    clearUrls,

    setUrls (urls) {
      clearUrls()
      for (const url of new Set(urls)) {
        urlsByFileName.set(getFileName(url), url)
        classifyUrl(url)
      }
      isListKnown = true
    },

    /** A cover that is still missing moves to the end of the order. */
    refreshFile (fileName) {
      if (urlsByFileName.has(fileName)) classifyUrl(urlsByFileName.get(fileName))
    },

    refreshAllUrls: () => urlsByFileName.forEach(classifyUrl),

    getCounts: () => ({
      savedCount: urlsByFileName.size - missingUrls.size,
      totalCount: isListKnown ? urlsByFileName.size : null
    })
  }
}
