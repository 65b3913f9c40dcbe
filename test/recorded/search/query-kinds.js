// The ways in which a collector asks for a release. Each kind lists its queries for `{ release, notes }`.
// `pickItem(values)` returns a seeded choice.

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz']
const EDITS = [
  (word, index, letter) => word.slice(0, index) + letter + word.slice(index + 1),
  (word, index) => word.slice(0, index) + word.slice(index + 1),
  (word, index, letter) => word.slice(0, index) + letter + word.slice(index),
  (word, index) => word.slice(0, index) + word.slice(index + 1, index + 2) + word[index] + word.slice(index + 2)
]

const listArtists = release => release.artists.filter(name => name !== 'Various')
const listLabelNames = release => release.labels.map(label => label.name)

function narrowArtist (listValues) {
  return ({ release }) =>
    listArtists(release).flatMap(name => listValues(release).filter(Boolean).map(value => `${name} ${value}`))
}

function rewriteTexts ({ listTexts, pattern, replacement }) {
  return ({ release }) =>
    listTexts(release).filter(text => pattern.test(text)).map(text => text.replace(pattern, replacement))
}

function misspellNames ({ listNames, wordPattern, listEditRanges }) {
  return ({ release, pickItem }) => {
    const pickIndex = ([start, end]) => pickItem([...Array(end).keys()].slice(start))
    const editRange = (word, range) => pickItem(EDITS)(word, pickIndex(range), pickItem(LETTERS))
    const replacement = word => listEditRanges(word.length).reduce(editRange, word)
    return rewriteTexts({ listTexts: listNames, pattern: wordPattern, replacement })({ release })
  }
}

const listNames = release => [...listArtists(release), ...listLabelNames(release)]
const listNumbers = release => release.labels.map(({ name, catno }) => `${name} ${catno}`)
const ONE_EDIT = { wordPattern: /(?<=^| )[a-z]{5,}(?= |$)/i, listEditRanges: length => [[0, length]] }
const TWO_EDITS = { wordPattern: /(?<=^| )[a-z]{10,}(?= |$)/i, listEditRanges: length => [[5, length], [0, 4]] }

const listTrackArtists = release => release.tracklist.flatMap(track => track.artists ?? [])
const listTrackTitles = release => release.tracklist.map(track => track.title)
const listSurnames = release => release.credits.map(credit => credit.name.split(' ').at(-1))

function combineFacts (listFirstFacts, listSecondFacts) {
  return ({ release, notes, pickItem }) => {
    const firstFacts = listFirstFacts(release, notes)
    if (firstFacts.length === 0) return []
    const firstFact = pickItem(firstFacts)
    return listSecondFacts(release, notes).filter(fact => fact !== firstFact).map(fact => `${firstFact} ${fact}`)
  }
}

export const QUERY_KINDS = {
  'track artist and title': ({ release }) =>
    release.tracklist.filter(track => track.artistCredit).map(track => `${track.artistCredit} ${track.title}`),
  'canonical credit': ({ release }) => release.credits.map(credit => credit.name),
  'credited name': ({ release }) => release.credits.flatMap(credit => credit.creditedName ?? []),
  note: ({ notes }) => notes,
  year: narrowArtist(release => [release.year]),
  format: narrowArtist(release => release.formats.flatMap(format => [format.name, ...format.descriptions])),
  variant: narrowArtist(release => release.formats.map(format => format.text)),
  country: narrowArtist(release => [release.country]),
  genre: narrowArtist(release => release.genres),
  style: narrowArtist(release => release.styles),
  'added article': rewriteTexts({ listTexts: listNames, pattern: /^(?!the )/i, replacement: 'the ' }),
  'added label suffix': rewriteTexts({ listTexts: listLabelNames, pattern: /(?<!records)$/i, replacement: ' records' }),
  'joined name': rewriteTexts({ listTexts: listNames, pattern: /^([a-z]+)\.? ([a-z]+)\b/i, replacement: '$1$2' }),
  'respaced number': rewriteTexts({ listTexts: listNumbers, pattern: /(\d\d)(\d\d)(\d)$/, replacement: '$1 $2-$3' }),
  'number without zeros': rewriteTexts({ listTexts: listNumbers, pattern: /(?<!\d)0+(\d+)$/, replacement: '$1' }),
  'spelled-out "and"': rewriteTexts({
    listTexts: release => [release.title, ...listArtists(release)],
    pattern: / ?(?:'n'| '?n'? | & ) ?/i,
    replacement: ' and '
  }),
  'one edit': misspellNames({ listNames: listArtists, ...ONE_EDIT }),
  'two edits': misspellNames({ listNames: listArtists, ...TWO_EDITS }),
  'one edit in a track artist': misspellNames({ listNames: listTrackArtists, ...ONE_EDIT }),
  runout: ({ release }) =>
    release.identifiers.filter(({ type }) => type === 'Matrix / Runout').map(({ value }) => value),
  'credit and track': combineFacts(listSurnames, listTrackTitles),
  'two credits': combineFacts(listSurnames, listSurnames),
  'two track artists': combineFacts(listTrackArtists, listTrackArtists),
  'track and note': combineFacts(listTrackTitles, (release, notes) => notes),
  'unpadded inner number': rewriteTexts({ listTexts: listNumbers, pattern: /(?<!\d)0+(?=\d+\D)/, replacement: '' }),
  'three or more joined words': rewriteTexts({
    listTexts: listNames,
    pattern: /^[a-z]+( [a-z]+){2,}$/i,
    replacement: name => name.replaceAll(' ', '')
  })
}
