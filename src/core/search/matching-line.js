// Finds the track, credit or runout of a release that has the query words which its other fields lack.
// A line's score is the number of query words that it has, plus a fraction when they end where its own words do.

import { LINE_SEPARATOR, ROLE_SEPARATOR } from '#core/entities/text-lines.js'
import { includesAll } from './query.js'
import { SPELLING_BIT, countTerms, matchVariants, mergeTermMasks } from './query-variants.js'

const WHOLE_WORD_SCORE = 0.5

const removeSpaces = text => text.replaceAll(' ', '')

/** Returns a function that scores one line of the group, or null when no line of `groupText` can match. */
function createWordScorer (groupText, { words, variants }, missingMask) {
  const groupVariants = variants.filter(variant => includesAll(groupText, variant.patterns))
  if ((missingMask & ~mergeTermMasks(groupVariants)) !== 0) return null

  return searchText => {
    const termMask = matchVariants(searchText, groupVariants)
    if ((missingMask & ~termMask) !== 0) return 0
    // A role narrows a name. By itself, "guitar" would match half of a collection.
    const [nameText] = searchText.split(ROLE_SEPARATOR)
    if (nameText !== searchText && matchVariants(nameText, groupVariants) === 0) return 0
    return countTerms(termMask) + (words.every(word => searchText.includes(` ${word} `)) ? WHOLE_WORD_SCORE : 0)
  }
}

/** Returns 0 unless `words`, without spaces, continue from the start of one of the segments of `searchText`. */
function scoreSequence (searchText, words) {
  const sequence = removeSpaces(words.join(''))
  const segments = searchText.split(' ')
  const joinedText = segments.join('')
  if (!joinedText.includes(sequence)) return 0
  let length = 0
  const boundaries = segments.map(segment => (length += segment.length))
  const starts = boundaries.filter(boundary => joinedText.startsWith(sequence, boundary))
  if (starts.length === 0) return 0
  return words.length + (starts.some(start => boundaries.includes(start + sequence.length)) ? WHOLE_WORD_SCORE : 0)
}

// The missing words and all between them must be one sequence. Adjacent words that continue it raise the score.
function createSequenceScorer (groupText, { words }, missingMask) {
  if ((missingMask & SPELLING_BIT) !== 0) return null
  const isMissing = (word, index) => (missingMask & 1 << index) !== 0
  const firstIndex = words.findIndex(isMissing)
  const lastIndex = words.findLastIndex(isMissing)
  if (!removeSpaces(groupText).includes(removeSpaces(words.slice(firstIndex, lastIndex + 1).join('')))) return null

  return searchText => {
    const scoreRange = (start, end) => scoreSequence(searchText, words.slice(start, end))
    let start = firstIndex
    let end = lastIndex + 1
    while (start > 0 && scoreRange(start - 1, end) > 0) start--
    while (end < words.length && scoreRange(start, end + 1) > 0) end++
    return scoreRange(start, end)
  }
}

/** Among lines with the same score, the shortest has the least text that the query does not account for. */
function findBestLine (groupText, scoreLine) {
  let best = { score: 0, searchText: '' }
  groupText.split(LINE_SEPARATOR).forEach((searchText, index) => {
    const score = scoreLine(searchText)
    const isBetter = score === best.score ? searchText.length < best.searchText.length : score > best.score
    if (isBetter) best = { score, searchText, index }
  })
  return best
}

/** Returns the best `{ lineType, text, score, termMask, endsAtWordEnd }` with every word of `missingMask`, or null. */
export function findMatchingLine ({ lineGroups, expandedQuery, missingMask }) {
  let bestLine = null
  for (const group of lineGroups) {
    const createScorer = group.lineType === 'runout' ? createSequenceScorer : createWordScorer
    const scoreLine = createScorer(group.searchText, expandedQuery, missingMask)
    if (!scoreLine) continue
    const { score, searchText, index } = findBestLine(group.searchText, scoreLine)
    if (score <= (bestLine?.score ?? 0)) continue
    const termMask = missingMask | matchVariants(searchText, expandedQuery.variants)
    const text = group.text.split(LINE_SEPARATOR)[index]
    bestLine = { lineType: group.lineType, text, score, termMask, endsAtWordEnd: !Number.isInteger(score) }
  }
  return bestLine
}
