// The values that a want's form edits, and the changes that saving them sends.

import { areTextsEqual, omitEmptyChanges } from './assignments.js'

export const pickWantValues = ({ notes, rating }) => ({ notes: notes ?? '', rating: rating ?? 0 })

/** Returns those of `values` that differ from any of `baselines`. All come from pickWantValues. */
export function findWantChanges ({ values: { notes, rating }, baselines }) {
  const isNoteChanged = baselines.some(baseline => !areTextsEqual(baseline.notes, notes))
  const isRatingChanged = baselines.some(baseline => baseline.rating !== rating)
  return omitEmptyChanges({
    notes: isNoteChanged ? notes.trim() : undefined,
    rating: isRatingChanged ? rating : undefined
  })
}
