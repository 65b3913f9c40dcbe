// Builds the stored records of a master: its year and version count, and the barcodes of its pressings.

function createBarcodeRecord ({ id, barcodes }) {
  return { masterId: id, barcodes, searchText: ` ${barcodes.map(barcode => barcode.key).join(' ')} ` }
}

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
