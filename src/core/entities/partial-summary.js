// Completes a row of a master's versions or of an artist's releases to a ReleaseSummary.

/** Like a search row, the result has its whole artist credit as one artist without an id. */
export function createPartialSummary ({ id, masterId, title, artistCredit, year, thumbUrl }) {
  const artists = artistCredit ? [artistCredit] : []
  const unknownFields = { artistIds: artists.map(() => 0), labels: [], formats: [], genres: [], styles: [] }
  return { id, masterId, title, artists, artistCredit, year, coverUrl: thumbUrl ?? '', ...unknownFields }
}
