export function * watchArtists () {}
