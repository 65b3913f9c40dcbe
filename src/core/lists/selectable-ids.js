// Which rows of a list can be selected for a bulk action.

/** A copy whose add is not confirmed has a negative instanceId, which the catalogue does not know. */
export const isSelectableId = itemId => itemId > 0

/** Returns the distinct item ids of the entries and further matches among `rows`, in their order. */
export function listSelectableIds (rows) {
  const itemIds = new Set()
  for (const row of rows) {
    const entry = row.match?.entry ?? row
    if (entry.item && isSelectableId(entry.key)) itemIds.add(entry.key)
  }
  return Array.from(itemIds)
}
