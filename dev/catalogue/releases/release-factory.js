// Builds the release record for any id. The record depends only on the id and the given options.

import { GENRE_PROFILES } from '../data/genre-profiles.js'
import { ARTIST_TEMPLATES, TITLE_TEMPLATES } from '../data/title-templates.js'
import { createRandom } from '../random.js'
import { generateBarcode } from './barcodes.js'
import { ALBUMS_PER_ARTIST, decodeReleaseId, FIRST_GENERATED_ID, isGeneratedReleaseId } from './generated-ids.js'
import { addDataGaps, generateAlbum, generateCareer, generatePressing, generateVariant } from './pressings.js'
import { generateText } from './templates.js'

const CUSTOM_MASTER_ID_OFFSET = 5_000_000
// This pressing of a generated album has the barcode of the previous one.
const VARIANT_PRESSING_INDEX = 3
const LABEL_TEMPLATES = ['{coined}', '{surname} Records', '{adjective} {noun}', '{term} Recordings']
const COMMON_PROFILE_NAMES = ['hardBop', 'classicRock', 'postPunk', 'indieRock', 'indieRock', 'techno', 'soul', 'folk']
const WEIGHTED_PROFILE_NAMES = [
  ...Object.keys(GENRE_PROFILES), ...COMMON_PROFILE_NAMES, ...COMMON_PROFILE_NAMES, ...COMMON_PROFILE_NAMES
]

function generateArtistAlbum ({ artistKey, profileNames, albumIndex, masterId }) {
  const random = createRandom(`artist:${artistKey}`)
  const profileName = random.pickItem(profileNames)
  const { artistTemplates, titleTemplates } = GENRE_PROFILES[profileName]
  const artistName = generateText({ templates: ARTIST_TEMPLATES[artistTemplates], random })
  const career = generateCareer({ artistName, profileName })
  if (random.getBoolean(0.6)) {
    const name = generateText({ templates: LABEL_TEMPLATES, random })
    career.label = { name, prefix: name.slice(0, 3).toUpperCase() }
  }
  const title = generateText({ templates: TITLE_TEMPLATES[titleTemplates], random: createRandom(`title:${masterId}`) })
  return generateAlbum({ career, albumIndex, masterId, title })
}

function createGeneratedRelease (id) {
  const { albumNumber, pressingIndex } = decodeReleaseId(id)
  if (pressingIndex === VARIANT_PRESSING_INDEX) return generateVariant({ id, pressing: createGeneratedRelease(id - 1) })
  const album = generateArtistAlbum({
    artistKey: Math.floor(albumNumber / ALBUMS_PER_ARTIST),
    profileNames: WEIGHTED_PROFILE_NAMES,
    albumIndex: albumNumber % ALBUMS_PER_ARTIST,
    masterId: FIRST_GENERATED_ID + CUSTOM_MASTER_ID_OFFSET + albumNumber
  })
  return addDataGaps(generatePressing({ id, album, pressingIndex }))
}

function createCompleteRelease (id) {
  const album = generateArtistAlbum({
    artistKey: `custom:${id}`,
    profileNames: COMMON_PROFILE_NAMES,
    albumIndex: 0,
    masterId: CUSTOM_MASTER_ID_OFFSET + id
  })
  return { ...generatePressing({ id, album }), barcodes: [generateBarcode({ id })] }
}

/**
 * An entry of `options.artists` is a name or `{ name, anv, join }`, one of `credits` is `{ name, anv, role, tracks }`,
 * and one of `companies` is `{ name, role, catno }`. Each may have an `id`, which otherwise follows from the name.
 * `runouts` has one text for each side.
 */
export function createRelease (options) {
  const { id } = options
  const defaults = isGeneratedReleaseId(id) ? createGeneratedRelease(id) : createCompleteRelease(id)
  const release = { ...defaults, ...options }
  release.artists = release.artists.map(artist => typeof artist === 'string' ? { name: artist } : artist)
  return release
}
