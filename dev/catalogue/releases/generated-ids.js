// The release ids of generated accounts. An id encodes its seed, artist, album and pressing, so an account holds
// no release data. A seed's range has three blocks, and each block holds two pressings of every album.

import { hashText } from '../random.js'

export const ALBUMS_PER_ARTIST = 8
/** Accounts list only the pressings of the first block. */
export const PRESSINGS_PER_BLOCK = 2
export const FIRST_GENERATED_ID = 100_000_000

// These sizes keep every id below 2^31.
const SEED_COUNT = 1000
const BLOCK_COUNT = 3
const ARTISTS_PER_BLOCK = 40_000
const ALBUMS_PER_BLOCK = ARTISTS_PER_BLOCK * ALBUMS_PER_ARTIST
const WEIGHTED_PRESSING_COUNTS = [1, 2, 3, 3, 3, 4, 4, 6]

export function isGeneratedReleaseId (id) {
  return id >= FIRST_GENERATED_ID
}

export function getAlbumNumber ({ seed, artistIndex, albumIndex }) {
  if (artistIndex >= ARTISTS_PER_BLOCK) {
    throw new RangeError(`artistIndex=${artistIndex} exceeds the id range of one seed; lower itemCount or wantCount`)
  }
  return seed % SEED_COUNT * BLOCK_COUNT * ALBUMS_PER_BLOCK + artistIndex * ALBUMS_PER_ARTIST + albumIndex
}

export function encodeReleaseId ({ albumNumber, pressingIndex }) {
  const blockIndex = Math.floor(pressingIndex / PRESSINGS_PER_BLOCK)
  const slotIndex = albumNumber + blockIndex * ALBUMS_PER_BLOCK
  return FIRST_GENERATED_ID + slotIndex * PRESSINGS_PER_BLOCK + pressingIndex % PRESSINGS_PER_BLOCK
}

export function decodeReleaseId (id) {
  const slotIndex = Math.floor((id - FIRST_GENERATED_ID) / PRESSINGS_PER_BLOCK)
  const blockIndex = Math.floor(slotIndex / ALBUMS_PER_BLOCK) % BLOCK_COUNT
  return {
    albumNumber: slotIndex - blockIndex * ALBUMS_PER_BLOCK,
    pressingIndex: blockIndex * PRESSINGS_PER_BLOCK + id % PRESSINGS_PER_BLOCK
  }
}

function encodePressingIds ({ albumNumber, pressingCount }) {
  return Array.from({ length: pressingCount }, (_, pressingIndex) => encodeReleaseId({ albumNumber, pressingIndex }))
}

/** Returns the ids of the pressings that an account may list of the album of `id`. */
export function listFirstBlockIds (id) {
  return encodePressingIds({ albumNumber: decodeReleaseId(id).albumNumber, pressingCount: PRESSINGS_PER_BLOCK })
}

/** Returns the ids of the pressings that the catalogue has of the album of `id`, whichever an account lists. */
export function listPressingIds (id) {
  const { albumNumber } = decodeReleaseId(id)
  const countIndex = hashText(`pressings:${albumNumber}`) % WEIGHTED_PRESSING_COUNTS.length
  return encodePressingIds({ albumNumber, pressingCount: WEIGHTED_PRESSING_COUNTS[countIndex] })
}
