// Joins a release's artists into one line of text.

export function removeNamesakeSuffix (name) {
  return name.replace(/ \(\d+\)$/, '')
}

/** `hasMarks` keeps the `(2)` of a namesake and adds the `*` of a name variation, as search titles do. */
export function formatArtistCredit (artists, { hasMarks = false } = {}) {
  return artists.map(({ name, anv, join }, index) => {
    const creditedName = hasMarks ? (anv ? `${anv}*` : name) : anv || removeNamesakeSuffix(name)
    if (index === artists.length - 1) return creditedName
    return !join || join === ',' ? `${creditedName}, ` : `${creditedName} ${join} `
  }).join('')
}
