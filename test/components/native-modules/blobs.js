// Mocks of the modules that hold and read React Native's blobs.

import { device } from './device.js'

let lastBlobId = 0

/** Returns what the Networking module emits for a response of type blob. */
export function storeBlob (bytes) {
  const blobId = String(++lastBlobId)
  device.blobs.set(blobId, bytes)
  return { blobId, offset: 0, size: bytes.length }
}

export const BlobModule = {
  getConstants: () => ({ BLOB_URI_SCHEME: 'blob', BLOB_URI_HOST: null }),
  addNetworkingHandler () {},
  createFromParts () {},
  release: blobId => device.blobs.delete(blobId)
}

export const FileReaderModule = {
  readAsDataURL: async ({ blobId }) => `data:image/jpeg;base64,${device.blobs.get(blobId).toString('base64')}`
}
