// Memoizes each image URL's file name, which costs a hash, and its ready state, whose identity React compares.

import { createFileName } from './image-files.js'

export function createUrlMemo ({ fileSystem }) {
  const fileNamesByUrl = new Map()
  const readyStatesByFileName = new Map()
  let isStopped = false

  function getFileName (url) {
    const knownFileName = fileNamesByUrl.get(url)
    if (knownFileName) return knownFileName
    const fileName = createFileName(url)
    // Mounted views and aborted downloads still pass the account's URLs after stop().
    if (!isStopped) fileNamesByUrl.set(url, fileName)
    return fileName
  }

  return {
    getFileName,

    getReadyState (url) {
      const fileName = getFileName(url)
      if (!readyStatesByFileName.has(fileName)) {
        readyStatesByFileName.set(fileName, { status: 'ready', uri: fileSystem.getFileUri(fileName) })
      }
      return readyStatesByFileName.get(fileName)
    },

    start () { isStopped = false },

    /** Drops every URL, and keeps none until start(). */
    stop () {
      isStopped = true
      fileNamesByUrl.clear()
      readyStatesByFileName.clear()
    }
  }
}
