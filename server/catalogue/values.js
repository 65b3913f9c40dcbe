// Reads the values of a catalogue body that may be absent, null or of another type.

export function normalizeList (value) {
  return Array.isArray(value) ? value.filter(element => element !== null) : []
}

export function parsePositiveInteger (value) {
  const number = Number.parseInt(value, 10)
  return Number.isSafeInteger(number) && number > 0 ? number : null
}

/** Returns the id of an artist, label or company, or 0 when the catalogue does not link it. */
export function getEntityId (entity) {
  return parsePositiveInteger(entity.id) ?? 0
}
