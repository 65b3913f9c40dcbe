// The rules for ratings and notes that collection items and wants share.

import { MAX_RATING } from '@sleevecase/common/limits.js'

import { createValidationError } from './errors.js'

/** An omitted `rating` is valid. */
export function assertValidRating (rating = 0) {
  const isValid = Number.isInteger(rating) && rating >= 0 && rating <= MAX_RATING
  if (!isValid) throw createValidationError('rating')
}

/** `maxNotesLength` counts code points. */
export function truncateNotes (notes, { maxNotesLength }) {
  return [...notes].slice(0, maxNotesLength).join('')
}
