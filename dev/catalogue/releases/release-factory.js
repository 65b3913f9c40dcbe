// Builds the release record for any id. The record depends only on the id and the given options.

import { GENRE_PROFILES } from '../data/genre-profiles.js'
import { ARTIST_TEMPLATES, TITLE_TEMPLATES } from '../data/title-templates.js'
import { createRandom } from '../random.js'
import { generateBarcode } from './barcodes.js'
import { addDataGaps, generateAlbum, generateCareer, generatePressing } from './pressings.js'
import { generateText } from './templates.js'

export const ALBUMS_PER_ARTIST = 8
export const PRESSINGS_PER_ALBUM = 2

const FIRST_GENERATED_ID = 100_000_000
const CUSTOM_MASTER_ID_OFFSET = 5_000_000
const LABEL_TEMPLATES = ['{coined}', '{surname} Records', '{adjective} {noun}', '{term} Recordings']
const COMMON_PROFILE_NAMES = ['hardBop', 'classicRock', 'postPunk', 'indieRock', 'indieRock', 'techno', 'soul', 'folk']
const WEIGHTED_PROFILE_NAMES = [
  ...Object.keys(GENRE_PROFILES), ...COMMON_PROFILE_NAMES, ...COMMON_PROFILE_NAMES, ...COMMON_PROFILE_NAMES
]

export function isGeneratedReleaseId (id) {
  return id >= FIRST_GENERATED_ID
}

export function getGeneratedReleaseId ({ artistIndex, albumIndex, pressingIndex }) {
  return FIRST_GENERATED_ID + (artistIndex * ALBUMS_PER_ARTIST + albumIndex) * PRESSINGS_PER_ALBUM + pressingIndex
}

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

// A generated id encodes its artist, album and pressing, so neighbouring ids share an artist or a master.
function createGeneratedRelease (id) {
  const albumNumber = Math.floor((id - FIRST_GENERATED_ID) / PRESSINGS_PER_ALBUM)
  const album = generateArtistAlbum({
    artistKey: Math.floor(albumNumber / ALBUMS_PER_ARTIST),
    profileNames: WEIGHTED_PROFILE_NAMES,
    albumIndex: albumNumber % ALBUMS_PER_ARTIST,
    masterId: FIRST_GENERATED_ID + CUSTOM_MASTER_ID_OFFSET + albumNumber
  })
  return addDataGaps(generatePressing({ id, album, pressingIndex: id % PRESSINGS_PER_ALBUM }))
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

/** An entry of `options.artists` is a name or `{ name, anv, join }`. */
export function createRelease (options) {
  const { id } = options
  const defaults = isGeneratedReleaseId(id) ? createGeneratedRelease(id) : createCompleteRelease(id)
  const release = { ...defaults, ...options }
  release.artists = release.artists.map(artist => typeof artist === 'string' ? { name: artist } : artist)
  return release
}
