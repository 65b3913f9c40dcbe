// The ids and values that the model-based test writes.

export const FOLDER_IDS = [1, 10]
export const NOTES_FIELD_ID = 3
/** Only a draft writes this field. Its value is the draft's id, which identifies the draft's copy. */
export const DRAFT_ID_FIELD_ID = 4

let textCount = 0

export const pickElement = ([...elements], elementIndex) => elements.at(elementIndex % elements.length)

/** Returns up to `count` consecutive elements, from `index` on. */
export function pickElements ([...elements], { index, count }) {
  const length = Math.min(count, elements.length)
  return Array.from({ length }, (_, offset) => pickElement(elements, index + offset))
}

/** Every text is unique, and names its account. */
export const createText = ({ username }) => `${username}/${++textCount}`

export const createNote = account => [{ fieldId: NOTES_FIELD_ID, value: createText(account) }]

export const readField = ({ fieldValues }, id) => fieldValues?.find(({ fieldId }) => fieldId === id)?.value

export function createSearchRow (id) {
  const lists = { artists: [], labels: [], formats: [], genres: [], styles: [] }
  return { ...lists, id, masterId: 0, title: 'Title', artistCredit: '', year: null, coverUrl: '', thumbnailUrl: '' }
}
