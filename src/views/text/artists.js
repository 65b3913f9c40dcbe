// What the Artist screen says about a discography, a credit, and the records that it could not check.

import { formatCount, formatQuantity } from './counts.js'
import { joinParts } from './labels.js'

const MAX_LISTED_POSITION_COUNT = 4

/** In display order. */
export const ARTIST_SECTION_TITLES = {
  owned: 'In your collection',
  wanted: 'On your wantlist',
  missing: 'Missing',
  otherWanted: 'Also on your wantlist',
  ownedCredits: 'Also on your records',
  wantedCredits: 'Also on records you want'
}

export function describeOwnedShare ({ ownedCount, albumCount, hasMore }) {
  const total = formatQuantity(albumCount, 'release')
  return `You own ${formatCount(ownedCount)} of ${hasMore ? `their first ${total}` : total}`
}

function describeTracks (positions) {
  if (positions.length === 0) return ''
  const canList = positions.length <= MAX_LISTED_POSITION_COUNT && positions.every(Boolean)
  if (!canList) return formatQuantity(positions.length, 'track')
  return `${positions.length === 1 ? 'Track' : 'Tracks'} ${joinParts(positions, ', ')}`
}

export function describeRoles ({ roles, trackPositions }) {
  return joinParts([describeTracks(trackPositions), joinParts(roles, ', ')])
}

export function describeUnindexedReleases (releaseCount) {
  return `The credits of ${formatCount(releaseCount)} of your records aren’t saved yet, so this name may be on more.`
}
