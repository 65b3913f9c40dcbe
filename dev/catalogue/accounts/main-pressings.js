// The main demo account's generated releases: three pressings of each album, and further ones that no list holds.

import { DISCOGRAPHIES } from '../data/discographies.js'
import { GENRE_PROFILES } from '../data/genre-profiles.js'
import { EXAMPLE_RELEASES } from '../examples.js'
import {
  addDataGaps, generateAlbum, generateCareer, generatePressing, generateVariant, LAST_YEAR
} from '../releases/pressings.js'

const PRESSING_COUNT = 3
const FIRST_RELEASE_ID = 31_000_000
const FIRST_VARIANT_ID = 31_100_000
const FIRST_REISSUE_ID = 31_200_000
const FIRST_MASTER_ID = 3_100_000
const ALBUMS_PER_VARIANT = 4
const MAX_VERSION_COUNT = 50

// Designs rotate within a genre, so the albums of one artist differ when they stand side by side.
function listAlbums ([profileName, discography]) {
  const { designs } = GENRE_PROFILES[profileName]
  return discography.trim().split('\n').flatMap(line => {
    const [artistName, titles] = line.trim().split(': ')
    const career = generateCareer({ artistName, profileName })
    return titles.split('; ').map((title, albumIndex) => ({ career, title, albumIndex }))
  }).map((album, index) => ({ ...album, design: designs[index % designs.length] }))
}

/** Returns one array of pressings per album, the original first. */
export function createPressingGroups () {
  return Object.entries(DISCOGRAPHIES).flatMap(listAlbums).map(({ design, ...options }, index) => {
    const album = generateAlbum({ ...options, masterId: FIRST_MASTER_ID + index })
    return Array.from({ length: PRESSING_COUNT }, (_, pressingIndex) => {
      const id = FIRST_RELEASE_ID + index * PRESSING_COUNT + pressingIndex
      const pressing = addDataGaps(generatePressing({ id, album, pressingIndex }))
      const isNewerThanDump = pressing.year === LAST_YEAR && id % 2 === 0
      return { ...pressing, cover: { design }, isNewerThanDump }
    })
  })
}

/** Returns a variant with the same barcode for some of `pressings`. */
export function createVariants (pressings) {
  return pressings
    .filter((pressing, index) => index % ALBUMS_PER_VARIANT === 0 && pressing.barcodes.length > 0)
    .map((pressing, index) => generateVariant({ id: FIRST_VARIANT_ID + index, pressing }))
}

/** Returns the reissues that bring the album of the `whiteCover` example to MAX_VERSION_COUNT versions. */
export function createReissues (featuredReleases) {
  const original = featuredReleases.find(release => release.id === EXAMPLE_RELEASES.whiteCover.id)
  const featuredCount = featuredReleases.filter(release => release.masterId === original.masterId).length
  const album = { ...original, label: { name: original.labels[0].name, prefix: 'AIR' } }
  return Array.from({ length: MAX_VERSION_COUNT - featuredCount }, (_, index) => {
    const reissue = generatePressing({ id: FIRST_REISSUE_ID + index, album, pressingIndex: index + 1 })
    return { ...reissue, cover: original.cover }
  })
}
