// Short descriptions of pressings and of the user's copies.

import { formatFormats } from '#core/text/release-text.js'
import { formatQuantity } from './counts.js'
import { formatDate } from './dates.js'
import { abbreviateCondition, joinParts } from './labels.js'

const MAX_COPY_LINE_COUNT = 3

export const UNKNOWN_YEAR_TEXT = 'Year unknown'
export const VERDICTS_BY_RELATION = {
  owned: { title: 'You own this', color: 'success' },
  wanted: { title: 'On your wantlist', color: 'accent' },
  otherPressingOwned: { title: 'You own another pressing', color: 'warning' },
  otherPressingWanted: { title: 'You want another pressing', color: 'warning' }
}

export function describeOrigin ({ year, country }) {
  return joinParts([year, country]) || UNKNOWN_YEAR_TEXT
}

export function describeEdition ({ year, formats, country }) {
  return joinParts([year, country, formatFormats(formats)])
}

export function describeOtherPressings (label, [pressing, ...furtherPressings]) {
  const remainder = furtherPressings.length > 0 && `and ${furtherPressings.length} more`
  return joinParts([`${label}: ${describeEdition(pressing)}`, remainder], ', ')
}

function describeCopy ({ folderName, mediaCondition, sleeveCondition }) {
  const [mediaGrade, sleeveGrade] = [mediaCondition, sleeveCondition].map(abbreviateCondition)
  const grades = sleeveGrade && !mediaGrade ? `sleeve ${sleeveGrade}` : joinParts([mediaGrade, sleeveGrade], ' / ')
  return joinParts([folderName, grades])
}

/** `copies` come from useCopyDetails. Returns at most MAX_COPY_LINE_COUNT lines. */
export function describeCopies (copies) {
  if (copies.length <= MAX_COPY_LINE_COUNT) return copies.map(describeCopy)
  const lines = copies.slice(0, MAX_COPY_LINE_COUNT - 1).map(describeCopy)
  return [...lines, `and ${formatQuantity(copies.length - lines.length, 'more copy', 'more copies')}`]
}

/** Returns the option of a copy picker for a copy from useCopyDetails. */
export function createCopyOption ({ instanceId, folderName, dateAdded, mediaCondition, sleeveCondition, notes }) {
  const lines = [
    `Added ${formatDate(dateAdded)}`,
    mediaCondition && `Media: ${mediaCondition}`,
    sleeveCondition && `Sleeve: ${sleeveCondition}`,
    notes
  ]
  return { value: instanceId, label: folderName, description: joinParts(lines, '\n') }
}
