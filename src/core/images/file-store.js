// The image files on disk and their LRU index.
// The index holds file names only, because the directory moves when iOS updates the app.

import { LRUCache } from 'lru-cache'
import { isCompleteImage } from './image-files.js'
import { createJournal, isJournalFile } from './journal.js'

function classifyStatus (statusCode) {
  if (statusCode === 429) return 'rateLimited'
  return statusCode >= 500 || statusCode === 408 ? 'failed' : 'rejected'
}

/** `onRemove(fileName)` reports a file that was evicted or found missing. */
export function createFileStore ({ fileSystem, maxByteCount, onRemove }) {
  const index = new LRUCache({
    maxSize: maxByteCount,
    sizeCalculation: byteCount => byteCount,
    disposeAfter: handleDisposal
  })
  const journal = createJournal({ fileSystem, index })
  const downloadingFileNames = new Set()
  // An unreadable journal gives an empty cache.
  let indexReadyPromise = fileSystem.createDirectory().then(journal.load).catch(() => {})

  function isOrphan (fileName) {
    return !index.has(fileName) && !downloadingFileNames.has(fileName) && !isJournalFile(fileName)
  }

  // A file that cannot be deleted now is an orphan for the next reconciliation.
  function deleteFile (fileName) {
    return fileSystem.deleteFile(fileName).catch(() => {})
  }

  function recordRemoval (fileName) {
    journal.addRecord(fileName, 0)
    onRemove(fileName)
  }

  function handleDisposal (byteCount, fileName, reason) {
    if (reason !== 'evict') return
    deleteFile(fileName)
    recordRemoval(fileName)
  }

  async function downloadAndIndex ({ url, fileName, signal }) {
    await indexReadyPromise
    await fileSystem.createDirectory()
    if (signal.aborted) return 'aborted'
    const { statusCode, byteCount } = await fileSystem.downloadFile({ url, fileName, signal })
    if (statusCode !== 200) return classifyStatus(statusCode)
    // An empty body says nothing about the image, so it is retried soon.
    if (byteCount === 0) return 'failed'
    if (byteCount > maxByteCount || !await isCompleteImage({ fileSystem, fileName, byteCount })) return 'rejected'
    if (signal.aborted) return 'aborted'
    index.set(fileName, byteCount)
    journal.addRecord(fileName, byteCount)
    await journal.flush()
    return 'stored'
  }

  async function deleteAllFiles () {
    index.clear()
    await journal.reset()
    await fileSystem.deleteDirectory()
  }

  return {
    waitUntilReady: () => indexReadyPromise,
    hasFile: fileName => index.has(fileName),
    getByteCount: () => index.calculatedSize,
    flush: journal.flush,

    /** Marks a file as the most recently used. The next flush stores that. */
    touchFile (fileName) {
      const byteCount = index.get(fileName)
      if (byteCount) journal.addRecord(fileName, byteCount)
    },

    /**
     * Resolves to 'stored', 'rejected' (likely to persist), 'failed' (transient), 'rateLimited' or 'aborted'.
     * Only 'stored' leaves a file.
     */
    async downloadImage ({ url, fileName, signal }) {
      downloadingFileNames.add(fileName)
      const outcome = await downloadAndIndex({ url, fileName, signal }).catch(() => 'failed')
      if (outcome !== 'stored') await deleteFile(fileName)
      downloadingFileNames.delete(fileName)
      return signal.aborted ? 'aborted' : outcome
    },

    /** Repairs what a crash leaves: records without a file, and files without a record. */
    async reconcileFiles () {
      await indexReadyPromise
      const indexedFileNames = [...index.keys()]
      await fileSystem.createDirectory()
      const listedFileNames = new Set(await fileSystem.listFileNames())
      for (const fileName of indexedFileNames) {
        if (!listedFileNames.delete(fileName) && index.delete(fileName)) recordRemoval(fileName)
      }
      for (const fileName of listedFileNames) {
        if (isOrphan(fileName)) await deleteFile(fileName)
      }
    },

    /** The caller aborts running downloads first. Later downloads wait for the deletion. */
    clear () {
      const deletion = indexReadyPromise.then(deleteAllFiles)
      indexReadyPromise = deletion.catch(() => {})
      return deletion
    }
  }
}
