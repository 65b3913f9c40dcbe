// What users read about the entries of the To add list.

import { MAX_DRAFT_COUNT } from '#core/entities/drafts.js'

import { formatCode } from './barcodes.js'
import { formatCount } from './counts.js'
import { quoteText } from './labels.js'

export const FULL_LIST_NOTICE = {
  title: 'To add is full',
  message: `It holds ${formatCount(MAX_DRAFT_COUNT)} entries. Add or remove some to make room.`
}

export function getDraftTitle ({ release, matches, code, text }) {
  return (release ?? matches[0])?.title ?? (code ? formatCode(code) : quoteText(text))
}
