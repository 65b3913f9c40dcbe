// Maps a catalogue body to the Release of format 1, which has no ids, credits, companies or track artists.

import { mapRelease } from '#server/catalogue/map-release.js'

export function mapFormat1Release (body) {
  const { artistIds, credits, companies, ...release } = mapRelease(body)
  return {
    ...release,
    labels: release.labels.map(({ id, ...label }) => label),
    tracklist: release.tracklist.map(({ artists, artistIds, ...track }) => track)
  }
}
