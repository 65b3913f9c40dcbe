// The main demo account's generated releases: three pressings of each album, and further ones that no list holds.

import { FURTHER_VERSIONS } from '../data/album-editions.js'
import { DISCOGRAPHIES } from '../data/discographies.js'
import { QUARTET_CREDITS } from '../data/featured-albums.js'
import { GENRE_PROFILES } from '../data/genre-profiles.js'
import { TITLE_TEMPLATES } from '../data/title-templates.js'
import { EXAMPLE_RELEASES } from '../examples.js'
import { createRandom } from '../random.js'
import { generateBarcode } from '../releases/barcodes.js'
import {
  addDataGaps, generateAlbum, generateCareer, generatePressing, generateVariant, LAST_YEAR
} from '../releases/pressings.js'
import { generateText } from '../releases/templates.js'

const PRESSING_COUNT = 3
const FIRST_RELEASE_ID = 31_000_000
const FIRST_VARIANT_ID = 31_100_000
const FIRST_VERSION_ID = 31_200_000
const FIRST_MISSING_RELEASE_ID = 31_300_000
const FIRST_MASTER_ID = 3_100_000
const FIRST_MISSING_MASTER_ID = 3_130_000
const ALBUMS_PER_VARIANT = 4
const FIRST_VERSION_BARCODE_YEAR = 1987

// Designs rotate within a genre, so the albums of one artist differ when they stand side by side.
function listAlbums ([profileName, discography]) {
  const { designs } = GENRE_PROFILES[profileName]
  return discography.trim().split('\n').flatMap(line => {
    const [artistName, titles] = line.trim().split(': ')
    const career = generateCareer({ artistName, profileName })
    return titles.split('; ').map((title, albumIndex) => ({ career, title, albumIndex }))
  }).map((album, index) => ({ ...album, design: designs[index % designs.length] }))
}

const listAllAlbums = () => Object.entries(DISCOGRAPHIES).flatMap(listAlbums)

/** Returns one array of pressings per album, the original first. */
export function createPressingGroups () {
  return listAllAlbums().map(({ design, ...options }, index) => {
    const album = generateAlbum({ ...options, masterId: FIRST_MASTER_ID + index })
    const credits = album.artists[0].name === EXAMPLE_RELEASES.owned.artist ? QUARTET_CREDITS : undefined
    return Array.from({ length: PRESSING_COUNT }, (_, pressingIndex) => {
      const id = FIRST_RELEASE_ID + index * PRESSING_COUNT + pressingIndex
      const pressing = addDataGaps(generatePressing({ id, album, pressingIndex }))
      const isNewerThanDump = pressing.year === LAST_YEAR && id % 2 === 0
      return { ...pressing, cover: { design }, credits, isNewerThanDump }
    })
  })
}

/** Returns a variant with the same barcode for some of `pressings`. */
export function createVariants (pressings) {
  return pressings
    .filter((pressing, index) => index % ALBUMS_PER_VARIANT === 0 && pressing.barcodes.length > 0)
    .map((pressing, index) => generateVariant({ id: FIRST_VARIANT_ID + index, pressing }))
}

/** Returns the versions of EXAMPLE_MASTER that are not among `featuredReleases`. */
export function createFurtherVersions (featuredReleases) {
  const original = featuredReleases.find(release => release.id === EXAMPLE_RELEASES.whiteCover.id)
  return FURTHER_VERSIONS.map((version, index) => {
    const id = FIRST_VERSION_ID + index
    const hasBarcode = version.year >= FIRST_VERSION_BARCODE_YEAR
    return { ...original, ...version, id, barcodes: hasBarcode ? [generateBarcode({ ...version, id })] : [] }
  })
}

/** Returns a later album of each artist, which no list holds. */
export function createMissingAlbums () {
  const lastAlbumsByArtist = new Map(listAllAlbums().map(album => [album.career.artists[0].name, album]))
  return [...lastAlbumsByArtist.values()].map(({ career, albumIndex }, index) => {
    const masterId = FIRST_MISSING_MASTER_ID + index
    const templates = TITLE_TEMPLATES[GENRE_PROFILES[career.profileName].titleTemplates]
    const title = generateText({ templates, random: createRandom(`title:${masterId}`) })
    const album = generateAlbum({ career, albumIndex: albumIndex + 1, masterId, title })
    return generatePressing({ id: FIRST_MISSING_RELEASE_ID + index, album })
  })
}
