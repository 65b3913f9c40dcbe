// Collects the credits of a release, its tracks and its sub-tracks into one list.

import { normalizeText, removeNameSuffix } from './text.js'
import { getEntityId, normalizeList } from './values.js'

const POSITION_SEPARATOR_PATTERN = /[,;&]/
const RANGE_SEPARATOR = ' to '

function listTracks (tracks) {
  return normalizeList(tracks).flatMap(track => [track, ...listTracks(track.sub_tracks)])
}

function listPositions (tracks) {
  return tracks.map(track => normalizeText(track.position)).filter(Boolean)
}

/** The bound "C1" also covers the sub-track "C1.2". */
function isCoveredBy (position, bound) {
  return position === bound || position.startsWith(`${bound}.`)
}

/** Expands "A1 to A3" by the tracklist's `positions`. Any other text stays as the contributor wrote it. */
function expandRange (text, positions) {
  const bounds = text.split(RANGE_SEPARATOR).map(normalizeText)
  if (bounds.length !== 2) return [text]
  const firstIndex = positions.findIndex(position => isCoveredBy(position, bounds[0]))
  const lastIndex = positions.findLastIndex(position => isCoveredBy(position, bounds[1]))
  const isRange = firstIndex >= 0 && lastIndex >= firstIndex
  return isRange ? positions.slice(firstIndex, lastIndex + 1) : [text]
}

function parsePositions (text, positions) {
  const parts = normalizeText(text).split(POSITION_SEPARATOR_PATTERN).map(normalizeText)
  return parts.filter(Boolean).flatMap(part => expandRange(part, positions))
}

function mapCredit (artist, trackPositions) {
  const name = removeNameSuffix(artist.name)
  const printedName = removeNameSuffix(artist.anv) || name
  const creditedName = printedName === name ? null : printedName
  return { artistId: getEntityId(artist), name, creditedName, role: normalizeText(artist.role), trackPositions }
}

/** `credits` differ only in their positions. One for the whole release includes the others. */
function mergeCredits (credits) {
  const isForWholeRelease = credits.some(credit => credit.trackPositions.length === 0)
  const positions = isForWholeRelease ? [] : credits.flatMap(credit => credit.trackPositions)
  return { ...credits[0], trackPositions: [...new Set(positions)] }
}

function groupEqualCredits (credits) {
  const groupsByKey = new Map()
  for (const credit of credits) {
    const key = [credit.artistId, credit.name, credit.creditedName, credit.role].join('\n')
    if (!groupsByKey.has(key)) groupsByKey.set(key, [])
    groupsByKey.get(key).push(credit)
  }
  return [...groupsByKey.values()]
}

/** A work has no position of its own, so its credits apply to its sub-tracks. */
function mapTrackCredits (track) {
  return normalizeList(track.extraartists).map(artist => mapCredit(artist, listPositions(listTracks([track]))))
}

export function mapCredits ({ extraartists, tracklist }) {
  const tracks = listTracks(tracklist)
  const positions = listPositions(tracks)
  const mapReleaseCredit = artist => mapCredit(artist, parsePositions(artist.tracks, positions))
  const credits = [...normalizeList(extraartists).map(mapReleaseCredit), ...tracks.flatMap(mapTrackCredits)]
  return groupEqualCredits(credits).map(mergeCredits)
}
