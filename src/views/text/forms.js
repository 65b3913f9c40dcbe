// Wording that several forms share.

import { formatCount } from './counts.js'

export const EMPTY_VALUE_LABEL = 'Not set'
export const SHARED_RATING_NOTE = 'A rating applies to all your copies.'

export function describeExcessLength ({ length, maxLength }) {
  return `This is ${formatCount(length)} characters long; the limit is ${formatCount(maxLength)}.`
}
