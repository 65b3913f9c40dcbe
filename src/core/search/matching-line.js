// Finds the track title or runout that made a release match.

import { LINE_SEPARATOR } from '#core/entities/text-lines.js'
import { matchesTerm } from './query.js'

/**
 * Returns the first `{ line, lineType }` with every term that `summarySearchText` lacks, or null.
 * `clauses` come from parseQuery.
 */
export function findMatchingLine ({ lineGroups, summarySearchText, clauses }) {
  for (const terms of clauses) {
    const lineTerms = terms.filter(term => !matchesTerm(summarySearchText, term))
    const matchesLine = lineSearchText => lineTerms.every(term => matchesTerm(lineSearchText, term))
    for (const { lineType, text, searchText } of lineGroups) {
      const lineIndex = searchText.split(LINE_SEPARATOR).findIndex(matchesLine)
      if (lineIndex !== -1) return { line: text.split(LINE_SEPARATOR)[lineIndex], lineType }
    }
  }
  return null
}
