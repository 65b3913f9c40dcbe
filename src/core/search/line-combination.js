// Covers the words of a query with several lines of one release, such as a composer's credit and a track.
// A long release has almost any two words somewhere, so each line must match by whole words that identify it.

import { joinWords } from '#core/entities/search-text.js'
import { LINE_SEPARATOR, ROLE_SEPARATOR } from '#core/entities/text-lines.js'
import { findMatchingLine } from './matching-line.js'
import { includesAll } from './query.js'
import { OPTIONAL_WORDS, SPELLING_BIT, countTerms, matchVariants, mergeTermMasks, pickLines } from './query-variants.js'

const MAX_LINE_COUNT = 3
// In search text, two spaces separate the names and the title of a line.
const FIELD_PATTERN = /(?: \S+)+ /g

/** A first name alone identifies nobody. Otherwise "paul simon" would match Paul Jones beside Carly Simon. */
function matchesName (nameText, variants) {
  const nameWords = nameText.trim().split(' ')
  // A word with punctuation is followed by its suffixes: 'jeanluc luc ponty'.
  const secondNameIndex = nameWords.findIndex(word => !nameWords[0].endsWith(word))
  const firstNameText = secondNameIndex === -1 ? '' : joinWords(nameWords.slice(0, secondNameIndex))
  return (matchVariants(nameText, variants) & ~matchVariants(firstNameText, variants)) !== 0
}

function matchesWholeTitle (titleText, words) {
  const queryText = words.join('')
  return titleText.split(' ').every(word => queryText.includes(word) || OPTIONAL_WORDS.includes(word))
}

/** Returns 'name', 'title' or 'titlePart' for the text that the query identifies the line by, or null. */
function getMatchBasis ({ lineType, searchText, variants, words }) {
  const nameTexts = searchText.split(ROLE_SEPARATOR)[0].match(FIELD_PATTERN) ?? []
  const titleText = lineType === 'track' ? nameTexts.pop() : ''
  if (nameTexts.some(nameText => matchesName(nameText, variants))) return 'name'
  if (matchVariants(titleText, variants) === 0) return null
  return matchesWholeTitle(titleText, words) ? 'title' : 'titlePart'
}

function listIdentifiedLines ({ group: { lineType, text, searchText: groupText }, variants, words, distinctiveMask }) {
  return groupText.split(LINE_SEPARATOR).flatMap((searchText, index) => {
    const termMask = matchVariants(searchText, variants)
    const basis = (termMask & distinctiveMask) !== 0 && getMatchBasis({ lineType, searchText, variants, words })
    return basis ? [{ lineType, text: text.split(LINE_SEPARATOR)[index], termMask, basis }] : []
  })
}

const isTrack = line => line.lineType === 'track'
const isTitlePart = line => line.basis === 'titlePart'
const getLineRank = line => Number(isTrack(line)) + Number(isTitlePart(line))

/** Part of a title combines with no other track. Otherwise "blue moon" would match Blue Train beside Moon River. */
function isValidCombination (lines, missingMask) {
  if (lines.length < 2 || lines.length > MAX_LINE_COUNT) return false
  if (lines.some(isTitlePart) && lines.filter(isTrack).length > 1) return false
  return (missingMask & ~mergeTermMasks(lines)) === 0
}

/** Returns two or three `{ lineType, text, termMask }` that have every word of `missingMask` together, or none. */
export function findLineCombination ({ lineGroups, expandedQuery, missingMask }) {
  const { words, requiredMask, wholeWordVariants } = expandedQuery
  const distinctiveMask = expandedQuery.distinctiveMask & missingMask
  // With close spellings, "andy ross" would match Mandy beside Gross.
  if ((requiredMask & SPELLING_BIT) !== 0 || countTerms(distinctiveMask) < 2) return []

  const filterVariants = group => wholeWordVariants
    .filter(({ termMask, patterns }) => (termMask & requiredMask) !== 0 && includesAll(group.searchText, patterns))
  const wordGroups = lineGroups
    .filter(group => group.lineType !== 'runout')
    .map(group => ({ group, variants: filterVariants(group) }))

  // The words that no track or credit has must be one sequence in one runout.
  const runoutMask = missingMask & ~mergeTermMasks(wordGroups.flatMap(({ variants }) => variants))
  const runoutGroups = lineGroups.filter(group => group.lineType === 'runout')
  const runoutLine = (runoutMask & distinctiveMask) !== 0 &&
    findMatchingLine({ lineGroups: runoutGroups, expandedQuery, missingMask: runoutMask })
  if (runoutMask !== 0 && !runoutLine?.endsAtWordEnd) return []

  const identifiedLines = wordGroups
    .flatMap(wordGroup => listIdentifiedLines({ ...wordGroup, words, distinctiveMask }))
    .sort((first, second) => getLineRank(first) - getLineRank(second))
  const lines = pickLines(identifiedLines, missingMask).concat(runoutLine || [])
  return isValidCombination(lines, missingMask) ? lines : []
}
