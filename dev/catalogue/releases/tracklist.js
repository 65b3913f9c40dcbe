// Invents a tracklist on request. Pressings of one master share their tracks; the positions follow the format.

import { GENRE_PROFILES } from '../data/genre-profiles.js'
import { ARTIST_TEMPLATES, TITLE_TEMPLATES } from '../data/title-templates.js'
import { createRandom } from '../random.js'
import { generateGenreCredit } from './credits.js'
import { countDiscs, hasFormat } from './formats.js'
import { generateText } from './templates.js'

const ALBUM_DURATION_SECONDS = 41 * 60
const SINGLE_TRACK_DURATION_SECONDS = 230
const SIDE_LETTERS = 'ABCDEFGH'

export function getSideLetters (release) {
  const hasSides = hasFormat(release, 'Vinyl') || hasFormat(release, 'Cassette')
  const sideCount = hasSides ? 2 * Math.max(1, countDiscs(release.formats)) : 0
  return [...SIDE_LETTERS.slice(0, sideCount)]
}

function formatDuration (seconds) {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`
}

function listPositions ({ sideLetters, trackCount }) {
  const getSide = trackIndex => sideLetters[Math.floor(trackIndex * sideLetters.length / trackCount)] ?? ''
  const sides = Array.from({ length: trackCount }, (_, index) => getSide(index))
  return sides.map((side, index) => {
    const firstIndex = sides.indexOf(side)
    const isOnlyTrackOfSide = side !== '' && firstIndex === sides.lastIndexOf(side)
    return isOnlyTrackOfSide ? side : `${side}${index - firstIndex + 1}`
  })
}

function generateTracks (release) {
  const random = createRandom(`tracks:${release.masterId || release.id}`)
  const { titleTemplates, trackCountRange } = GENRE_PROFILES[release.profileName]
  const isSingle = hasFormat(release, 'Single') || hasFormat(release, '7"')
  const trackCount = isSingle ? 2 : random.getInteger(...trackCountRange)
  const hasTitleTrack = isSingle || (titleTemplates !== 'classical' && random.getBoolean(0.5))
  const hasDurations = random.getBoolean(0.92)
  const meanSeconds = isSingle ? SINGLE_TRACK_DURATION_SECONDS : ALBUM_DURATION_SECONDS / trackCount

  const titles = new Set(hasTitleTrack ? [release.title] : [])
  while (titles.size < trackCount) titles.add(generateText({ templates: TITLE_TEMPLATES[titleTemplates], random }))
  const positions = listPositions({ sideLetters: getSideLetters(release), trackCount })
  const generateDuration = () => formatDuration(meanSeconds * random.getFloat(0.6, 1.4))
  return [...titles].map((title, index) => (
    { position: positions[index], type_: 'track', title, duration: hasDurations ? generateDuration() : '' }
  ))
}

/** Every track of a compilation has its own artist. On other albums, some tracks credit their writer. */
export function getTracklist (release) {
  if (release.tracklist) return release.tracklist
  const { profileName } = release
  const random = createRandom(`track credits:${release.masterId || release.id}`)
  const templates = ARTIST_TEMPLATES[GENRE_PROFILES[profileName].artistTemplates]
  const isCompilation = release.artists[0]?.name === 'Various'
  return generateTracks(release).map(track => {
    if (isCompilation) return { ...track, artists: [{ name: generateText({ templates, random }) }] }
    const hasWriter = !release.credits && random.getBoolean(0.15)
    if (!hasWriter) return track
    return { ...track, extraartists: [generateGenreCredit({ profileName, role: 'Written-By', random })] }
  })
}
