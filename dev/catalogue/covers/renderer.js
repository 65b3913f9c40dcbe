// Rasterizes sleeve images to JPEG.
// The cache is keyed by content, so servers in one process can define the same id differently.

import { hash } from 'node:crypto'

import { LRUCache } from 'lru-cache'
import sharp from 'sharp'

import { drawImage } from './sleeve.js'

const MAX_CACHE_BYTE_COUNT = 64 * 1024 * 1024

function convertToJpeg (svg) {
  return sharp(Buffer.from(svg)).removeAlpha().jpeg({ quality: 88, optimiseCoding: false }).toBuffer()
}

const imageCache = new LRUCache({
  maxSize: MAX_CACHE_BYTE_COUNT,
  sizeCalculation: image => image.length,
  fetchMethod: (key, staleImage, { context: svg }) => convertToJpeg(svg)
})

export function renderImage ({ release, imageIndex, size }) {
  const svg = drawImage({ release, imageIndex, size })
  return imageCache.fetch(hash('sha1', svg), { context: svg })
}
