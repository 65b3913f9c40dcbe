// Builds the stored records of a master: its year and version count, and the barcodes of its pressings.

import { createAccountSelector } from '#core/runtime/memoization.js'
import { createBarcodeRecord } from './master-barcodes.js'
import { selectStoredTables } from './selectors.js'

/** A release without a master is an album of its own. Master ids and release ids overlap, hence the sign. */
export const getAlbumKey = summary => summary.masterId || -summary.id

export function listMasterIds (summaries) {
  const masterIds = new Set()
  summaries.forEach(({ masterId }) => masterIds.add(masterId))
  masterIds.delete(0)
  return masterIds
}

/** Changes when an album joins or leaves the stored lists. */
export const selectMasterChecksum = createAccountSelector(
  [state => selectStoredTables(state).summaries],
  summaries => [...listMasterIds(summaries)].reduce((sum, masterId) => sum + masterId, 0)
)

/** Returns the change set for the answered `masterIds`. Those that are not among `masters` are stored as empty. */
export function createMasterChanges ({ masterIds, masters, mirrorDate }) {
  const mastersById = new Map(masters.map(master => [master.id, master]))
  const createMasterRecord = id => {
    const { originalYear = null, versionCount = 0 } = mastersById.get(id) ?? {}
    return { id, originalYear, versionCount, mirrorDate }
  }
  const masterBarcodes = masters.filter(master => master.barcodes.length > 0).map(createBarcodeRecord)
  const upsert = { masters: masterIds.map(createMasterRecord), masterBarcodes }
  return { remove: { masterBarcodes: masterIds }, upsert }
}
