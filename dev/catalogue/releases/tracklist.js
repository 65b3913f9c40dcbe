// Invents a tracklist on request. Pressings of one master share their tracks; the positions follow the format.

import { GENRE_PROFILES } from '../data/genre-profiles.js'
import { TITLE_TEMPLATES } from '../data/title-templates.js'
import { createRandom } from '../random.js'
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

export function getTracklist (release) {
  if (release.tracklist) return release.tracklist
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
