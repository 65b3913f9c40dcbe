// The default collection fields of a Discogs account, the main demo account's own, and invented values for them.

import { createRandom } from '../random.js'

const GRADES = [
  'Mint (M)', 'Near Mint (NM or M-)', 'Very Good Plus (VG+)', 'Very Good (VG)',
  'Good Plus (G+)', 'Good (G)', 'Fair (F)', 'Poor (P)'
]
const SLEEVE_GRADES = ['Generic', 'No Cover', ...GRADES]
const WEIGHTED_GRADE_INDEXES = [0, 1, 1, 1, 1, 1, 2, 2, 2, 2, 2, 2, 3, 3, 4]
const COPY_NOTES = [
  'Record fair find', 'Birthday present', "From Dad's collection", 'Bought at the merch table', 'Still in shrink',
  'Small seam split at the top', 'Name written on the back', 'Plays better than it looks', 'Insert missing',
  'Upgrade when a cleaner one turns up', 'Found on holiday in Lisbon',
  'Original price sticker on the front', 'Signed on the inner sleeve', 'Charity shop, still amazed'
]

export const DEFAULT_FIELDS = [
  { id: 1, name: 'Media Condition', type: 'dropdown', position: 1, public: false, options: GRADES },
  { id: 2, name: 'Sleeve Condition', type: 'dropdown', position: 2, public: false, options: SLEEVE_GRADES },
  { id: 3, name: 'Notes', type: 'textarea', position: 3, public: false, lines: 3 }
]

const PRICE_FIELD = { id: 4, name: 'Price Paid', type: 'textarea', position: 4, public: false, lines: 1 }
const SHELF_FIELD = { id: 5, name: 'Shelf', type: 'textarea', position: 5, public: false, lines: 1 }
export const CUSTOM_FIELDS = [PRICE_FIELD, SHELF_FIELD]

/** `values` holds the media condition, sleeve condition and notes, in that order. */
export function createFieldValues (values) {
  return values.map((value, index) => ({ fieldId: DEFAULT_FIELDS[index].id, value })).filter(({ value }) => value)
}

export function generateCopyValues (random) {
  const gradeIndex = random.pickItem(WEIGHTED_GRADE_INDEXES)
  const sleeveGradeIndex = gradeIndex + random.getInteger(0, 1)
  const notes = random.getBoolean(0.15) && random.pickItem(COPY_NOTES)
  const rating = random.pickItem([0, 0, 0, 3, 4, 4, 5])
  const values = random.getBoolean(0.85) ? [GRADES[gradeIndex], GRADES[sleeveGradeIndex], notes] : []
  return { rating, fieldValues: createFieldValues(values) }
}

/** Returns `item` with values for some of CUSTOM_FIELDS. */
export function addCustomValues ({ item, release }) {
  const random = createRandom(`custom values:${release.id}`)
  const pricePaid = Math.ceil((release.suggestedPrice ?? 10) * random.getFloat(0.3, 1.1))
  const shelf = `${random.pickItem(['Hall', 'Den', 'Loft'])} ${random.getInteger(1, 6)}`
  const customValues = [
    { fieldId: PRICE_FIELD.id, value: `$${pricePaid}` },
    { fieldId: SHELF_FIELD.id, value: shelf }
  ].filter(() => random.getBoolean(0.4))
  return { ...item, fieldValues: [...item.fieldValues, ...customValues] }
}
