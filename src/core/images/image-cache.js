// The image cache that views and sagas use.
// Its state is outside Redux, so a finished download re-renders only its own image.

import { systemClock } from '#core/runtime/clock.js'
import { createCoverTracker } from './cover-tracker.js'
import { createDownloadQueue } from './download-queue.js'
import { createFileStore } from './file-store.js'
import { createHostLimiter } from './host-limiter.js'
import { isImageUrl } from './image-files.js'
import { createSubscriptions } from './subscriptions.js'
import { createUrlMemo } from './url-memo.js'

const MAX_BYTE_COUNT = 1e9
// Prefetch stops here, so that it never evicts an image that the user has seen.
const PREFETCH_SHARE = 0.9
const PENDING_STATE = { status: 'pending', uri: null }
const UNAVAILABLE_STATE = { status: 'unavailable', uri: null }

/** Nothing is downloaded until setConditions reports a connection. */
export function createImageCache ({ fileSystem, clock = systemClock, maxByteCount = MAX_BYTE_COUNT }) {
  let conditions = { isConnected: false, isMetered: false, isForeground: true }
  let isDiskLow = false
  let isIndexLoaded = false
  let isPrefetchSuspended = false
  let onStatusChange = null

  const urlMemo = createUrlMemo({ fileSystem })
  const { getFileName } = urlMemo
  const subscriptions = createSubscriptions({ clock })
  const hostLimiter = createHostLimiter({ clock })
  const fileStore = createFileStore({
    fileSystem,
    maxByteCount,
    onRemove: fileName => coverTracker.refreshFile(fileName)
  })
  const queue = createDownloadQueue({
    clock,
    hostLimiter,
    getVisibleUrls: () => canDownload() ? getUncachedVisibleUrls() : [],
    getPrefetchUrls: () => canPrefetch() ? coverTracker.getMissingUrls() : [],
    downloadImage: ({ url, signal }) => fileStore.downloadImage({ url, fileName: getFileName(url), signal }),
    onSettle (url) {
      coverTracker.refreshFile(getFileName(url))
      subscriptions.notifyListeners(url)
      onStatusChange?.()
    }
  })
  const coverTracker = createCoverTracker({ getFileName, isCached })

  function getUncachedVisibleUrls () {
    return subscriptions.getUrls().filter(url => !isCached(url)).sort(subscriptions.comparePriority)
  }

  function isCached (url) {
    return fileStore.hasFile(getFileName(url))
  }

  function canDownload () {
    return isIndexLoaded && conditions.isConnected
  }

  /** Returns what forbids prefetch, or null. Reasons that outlast a change of connection come first. */
  function getBlockingReason () {
    if (isDiskLow) return 'diskLow'
    if (fileStore.getByteCount() >= maxByteCount * PREFETCH_SHARE) return 'cacheFull'
    if (isPrefetchSuspended) return 'cleared'
    if (!conditions.isConnected) return 'offline'
    return conditions.isMetered ? 'metered' : null
  }

  function canPrefetch () {
    return isIndexLoaded && conditions.isForeground && getBlockingReason() === null
  }

  function getCoverProgress () {
    const missingUrls = coverTracker.getMissingUrls()
    const hasMissingUrls = missingUrls.size > 0
    const pauseReason = hasMissingUrls ? getBlockingReason() ?? queue.getBackoffReason(missingUrls) : null
    const isDownloading = hasMissingUrls && canPrefetch() && pauseReason === null
    return { ...coverTracker.getCounts(), isDownloading, pauseReason }
  }

  function publishChanges () {
    subscriptions.getUrls().forEach(subscriptions.notifyListeners)
    onStatusChange?.()
    queue.startDownloads()
  }

  function getImageState (url) {
    if (!isImageUrl(url)) return UNAVAILABLE_STATE
    if (!isIndexLoaded) return PENDING_STATE
    if (!isCached(url)) return conditions.isConnected && !queue.hasFailed(url) ? PENDING_STATE : UNAVAILABLE_STATE
    return urlMemo.getReadyState(url)
  }

  function subscribe (url, listener) {
    if (!isImageUrl(url)) return () => {}
    const unsubscribe = subscriptions.addListener(url, listener)
    if (isCached(url)) fileStore.touchFile(getFileName(url))
    else queue.startDownloads()
    onStatusChange?.()
    return unsubscribe
  }

  function retryFailedImages () {
    queue.clearFailures()
    publishChanges()
  }

  /** Failed images get another attempt under the new conditions. */
  function setConditions (changes) {
    urlMemo.start()
    conditions = { ...conditions, ...changes }
    if (!conditions.isConnected) queue.abortDownloads()
    retryFailedImages()
  }

  fileStore.waitUntilReady().then(() => {
    isIndexLoaded = true
    for (const url of subscriptions.getUrls()) fileStore.touchFile(getFileName(url))
    publishChanges()
  })

  return {
    getImageState,
    subscribe,

    /** Resolves to the file's URI, or to null when the image is unavailable. */
    loadImage: url => new Promise(resolve => {
      const unsubscribe = subscribe(url, resolveIfSettled)
      function resolveIfSettled () {
        const { status, uri } = getImageState(url)
        if (status === 'pending') return
        unsubscribe()
        resolve(uri)
      }
      resolveIfSettled()
    }),

    getByteCount: () => fileStore.waitUntilReady().then(fileStore.getByteCount),

    /** Deletes every file. Visible images load again; prefetch waits for resumePrefetch. */
    async clear () {
      isPrefetchSuspended = true
      queue.abortDownloads()
      try {
        await fileStore.clear()
      } finally {
        queue.clearFailures()
        coverTracker.refreshAllUrls()
        publishChanges()
      }
    },

    // The remaining methods are for the sagas in this directory.

    setConditions,
    waitUntilReady: fileStore.waitUntilReady,
    flushJournal: fileStore.flush,
    reconcileFiles: () => fileStore.reconcileFiles().then(publishChanges),
    stageCoverUrls: coverTracker.stageUrls,
    getCoverProgress,
    retryFailedImages,
    getHostLimit: hostLimiter.getRequestsPerMinute,
    setHostLimit: hostLimiter.setRequestsPerMinute,
    setStatusListener (listener) { onStatusChange = listener },

    /** Replaces the covers to prefetch with the staged ones, followed by `urls`. */
    setCoverUrls (urls = []) {
      coverTracker.stageUrls(urls)
      coverTracker.activateStagedUrls()
      publishChanges()
    },

    resumePrefetch () {
      isPrefetchSuspended = false
      publishChanges()
    },

    setIsDiskLow (value) {
      isDiskLow = value
      publishChanges()
    },

    /** Stops downloads and timers, and memoizes no URL until the next setConditions. The files stay. */
    stop () {
      coverTracker.clearUrls()
      setConditions({ isConnected: false })
      urlMemo.stop()
    }
  }
}
