// The tracks, credits and runouts of a release as searchable lines, and the text by which FTS5 indexes them.

import { joinDistinct } from '#core/text/release-text.js'
import { hasUnspacedScript, joinSegments, tokenizeText } from '#core/text/tokenizer.js'
import { listVocabularyWords } from '#core/text/vocabulary.js'
import { createNameSearchText, joinWords } from './search-text.js'

export const LINE_SEPARATOR = '\n'
/** In the search text of a credit, it separates the names from the roles. */
export const ROLE_SEPARATOR = '\t'
/** In the index, it precedes each word of a role. No other word of letters starts with a symbol. */
export const ROLE_PREFIX = '§'
/** The index has this many characters from each segment of a runout on, so a longer prefix must be cut to it. */
export const MAX_INDEXED_SEQUENCE_LENGTH = 10

const RUNOUT_IDENTIFIER_TYPE = 'Matrix / Runout'
const PART_SEPARATOR = ' – '
const ROLES_PATTERN = new RegExp(`${ROLE_SEPARATOR}[^${LINE_SEPARATOR}]*`, 'g')

/** Returns a function from names to their search text. Artists and roles repeat, so it folds each name once. */
function createNameTokenizer () {
  const searchTextsByName = new Map()
  function getSearchText (name) {
    if (!searchTextsByName.has(name)) searchTextsByName.set(name, createNameSearchText(name))
    return searchTextsByName.get(name)
  }
  return names => [...new Set(names)].map(getSearchText).join('')
}

function createTrackLines (tracklist) {
  const tokenizeNames = createNameTokenizer()
  return tracklist.map(({ title, artistCredit, artists = [] }) => {
    const titleText = createNameSearchText(title)
    if (!artistCredit) return [title, titleText]
    return [artistCredit + PART_SEPARATOR + title, tokenizeNames([artistCredit, ...artists]) + titleText]
  })
}

// One line per person, with every role and every name under which the release credits them.
function createCreditLines (credits) {
  const creditsByName = new Map()
  for (const { name, creditedName, role } of credits) {
    if (!creditsByName.has(name)) creditsByName.set(name, { creditedNames: [], roles: [] })
    const { creditedNames, roles } = creditsByName.get(name)
    if (creditedName) creditedNames.push(creditedName)
    roles.push(role)
  }

  const tokenizeNames = createNameTokenizer()
  return Array.from(creditsByName, ([name, { creditedNames, roles }]) => {
    const nameText = creditedNames.length > 0 ? `${name} (as ${joinDistinct(creditedNames, ', ')})` : name
    const roleText = joinDistinct(roles, ', ')
    return [
      roleText ? nameText + PART_SEPARATOR + roleText : nameText,
      tokenizeNames([name, ...creditedNames]) + ROLE_SEPARATOR + tokenizeNames([roleText])
    ]
  })
}

function createRunoutLine ({ value }) {
  return [value, joinWords(tokenizeText(value).flat())]
}

// One string per group instead of one object per line keeps a record small and quick to parse.
function createLineGroup (lineType, lines) {
  const searchTextsByText = new Map(lines.filter(([, searchText]) => searchText !== ''))
  const texts = Array.from(searchTextsByText.keys(), text => text.replaceAll(LINE_SEPARATOR, ' ').trim())
  const searchTexts = [...searchTextsByText.values()]
  return { lineType, text: texts.join(LINE_SEPARATOR), searchText: searchTexts.join(LINE_SEPARATOR) }
}

/** Returns up to three groups `{ lineType, text, searchText }`. Line N of `searchText` belongs to line N of `text`. */
export function getTextLines ({ tracklist, credits = [], identifiers }) {
  const runouts = identifiers.filter(({ type }) => type === RUNOUT_IDENTIFIER_TYPE)
  return [
    createLineGroup('track', createTrackLines(tracklist)),
    createLineGroup('credit', createCreditLines(credits)),
    createLineGroup('runout', runouts.map(createRunoutLine))
  ].filter(group => group.searchText !== '')
}

// A runout is typed in any spacing, so it is indexed without spaces from each of its segments on.
function getIndexedRunoutText (searchText) {
  const segments = searchText.trim().split(' ')
  const sequences = segments.map((_, index) => joinSegments(segments, index).slice(0, MAX_INDEXED_SEQUENCE_LENGTH))
  // A query has each character of such a script as a word.
  return joinWords(hasUnspacedScript(searchText) ? sequences.concat(segments) : sequences)
}

function getIndexedRoleText (searchText) {
  return `${searchText.trimEnd().replaceAll(' ', ` ${ROLE_PREFIX}`)} `
}

const INDEXED_TEXT_GETTERS = {
  track: searchText => searchText,
  credit: searchText => searchText.replace(ROLES_PATTERN, getIndexedRoleText),
  runout: searchText => searchText.split(LINE_SEPARATOR).map(getIndexedRunoutText).join('')
}

export const LINE_TYPES = Object.keys(INDEXED_TEXT_GETTERS)

export function getIndexedLineText ({ lines }) {
  return lines.map(({ lineType, searchText }) => INDEXED_TEXT_GETTERS[lineType](searchText)).join('')
}

export function listLineVocabulary (records) {
  const wordGroups = records.flatMap(record => record.lines).filter(group => group.lineType !== 'runout')
  return listVocabularyWords(wordGroups.map(group => group.searchText).join(''))
}
