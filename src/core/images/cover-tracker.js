// Tracks which covers of the collection and the wantlist are not on disk yet, so that progress needs no scan.
// A new list is staged in steps, while the current one stays in use.

const createEmptyList = () => ({ urlsByFileName: new Map(), missingUrls: new Set(), isKnown: false })

export function createCoverTracker ({ getFileName, isCached }) {
  let currentList = createEmptyList()
  let stagedList = createEmptyList()

  function classifyUrl ({ missingUrls }, url) {
    missingUrls.delete(url)
    if (!isCached(url)) missingUrls.add(url)
  }

  return {
    /** In download order. */
    getMissingUrls: () => currentList.missingUrls,

    clearUrls () {
      currentList = createEmptyList()
      stagedList = createEmptyList()
    },

    stageUrls (urls) {
      for (const url of urls) {
        stagedList.urlsByFileName.set(getFileName(url), url)
        if (!isCached(url)) stagedList.missingUrls.add(url)
      }
    },

    activateStagedUrls () {
      currentList = { ...stagedList, isKnown: true }
      stagedList = createEmptyList()
    },

    /** A cover that is still missing moves to the end of the order. */
    refreshFile (fileName) {
      for (const list of [currentList, stagedList]) {
        if (list.urlsByFileName.has(fileName)) classifyUrl(list, list.urlsByFileName.get(fileName))
      }
    },

    refreshAllUrls () {
      for (const list of [currentList, stagedList]) list.urlsByFileName.forEach(url => classifyUrl(list, url))
    },

    getCounts () {
      const { urlsByFileName, missingUrls, isKnown } = currentList
      return { savedCount: urlsByFileName.size - missingUrls.size, totalCount: isKnown ? urlsByFileName.size : null }
    }
  }
}
