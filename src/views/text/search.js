// What users read about the matches of a local search.

import { formatCount, formatQuantity } from './counts.js'
import { UNSYNCED_LISTS_NOTE, joinParts } from './labels.js'

export const SECTION_TITLES = {
  wording: 'Written differently',
  attribute: 'Year, format, country or style',
  note: 'Your notes and fields',
  track: 'Tracks',
  credit: 'Credits',
  runout: 'Runouts',
  combination: 'Words found separately',
  close: 'Close matches'
}

const LINE_LABELS = {
  artist: 'Artist',
  title: 'Title',
  label: 'Label',
  barcode: 'Barcode',
  year: 'Year',
  format: 'Format',
  variant: 'Variant',
  country: 'Country',
  genre: 'Genre',
  style: 'Style',
  wantNote: 'Note',
  track: 'Track',
  credit: 'Credit',
  runout: 'Runout'
}

// A stored line joins an artist and a title, or a name and its roles.
const LINE_PART_SEPARATOR = ' – '

export function formatMatchingLine ({ lineType, fieldName = LINE_LABELS[lineType], text }) {
  const isolatedText = joinParts(text.split(LINE_PART_SEPARATOR), LINE_PART_SEPARATOR)
  return joinParts([fieldName, isolatedText], ': ')
}

export function describeFurtherMatches ({ matchCount, isPartial }) {
  if (isPartial) return `${formatCount(matchCount)}+ more matches`
  return formatQuantity(matchCount, 'more match', 'more matches')
}

/** Returns '' when every record was searched in full. */
export function describeUnsearchedRecords ({ unsearchableCount, hasSynced }) {
  if (!hasSynced) return UNSYNCED_LISTS_NOTE
  if (!unsearchableCount) return ''
  const subject = `${formatQuantity(unsearchableCount, 'record')} of yours`
  const verb = unsearchableCount === 1 ? 'is' : 'are'
  return `${subject} ${verb} not fully searchable yet, because some details aren’t on this phone.`
}
