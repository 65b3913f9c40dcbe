// The images that are on screen, with their listeners.

// Subscriptions this close together belong to one screen or one scroll step.
const BATCH_DURATION_MS = 200

export function createSubscriptions ({ clock }) {
  const subscriptionsByUrl = new Map()
  let batchTimeMs = -Infinity

  const getBatchTimeMs = url => subscriptionsByUrl.get(url).batchTimeMs

  return {
    /** Returns the function that removes `listener`. */
    addListener (url, listener) {
      if (clock.getNowMs() - batchTimeMs > BATCH_DURATION_MS) batchTimeMs = clock.getNowMs()
      const listeners = subscriptionsByUrl.get(url)?.listeners ?? new Set()
      subscriptionsByUrl.set(url, { listeners: listeners.add(listener), batchTimeMs })
      return () => {
        if (listeners.delete(listener) && listeners.size === 0) subscriptionsByUrl.delete(url)
      }
    },

    notifyListeners (url) {
      for (const listener of [...subscriptionsByUrl.get(url)?.listeners ?? []]) listener()
    },

    getUrls: () => [...subscriptionsByUrl.keys()],

    /** Covered screens stay mounted, so the latest batch is the one in front. A batch keeps its reading order. */
    comparePriority: (firstUrl, secondUrl) => getBatchTimeMs(secondUrl) - getBatchTimeMs(firstUrl)
  }
}
