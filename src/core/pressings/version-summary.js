// What Release Detail shows of a version until its detail is loaded, and without a connection.

import { createPartialSummary } from '#core/entities/partial-summary.js'

const createIdentifiers = (type, values) => (values ?? []).map(value => ({ type, value, description: null }))

export function createVersionSummary ({ version, master }) {
  const { id, title, year, country, formats, labels, thumbUrl, barcodes, runouts } = version
  const { id: masterId, artistCredit } = master
  return {
    ...createPartialSummary({ id, masterId, title, artistCredit, year, thumbUrl }),
    country,
    formats,
    labels,
    identifiers: [...createIdentifiers('Barcode', barcodes), ...createIdentifiers('Matrix / Runout', runouts)]
  }
}
