// Answers batch lookups of releases and masters from the cache and the mirror. It never calls the catalogue.

import { RELEASE_RECORD_VERSION } from '@sleevecase/common/record-versions.js'
import { buildRelease } from '../cache/details.js'
import { mapRelease } from '../catalogue/map-release.js'

/** The limit on the JSON of a response's items, which the phone parses in one task. A first item may exceed it. */
export const MAX_ITEMS_BYTE_COUNT = 1_000_000

function buildMirrorRelease ({ body, mirrorDate }) {
  const detailCachedAt = new Date(mirrorDate).toISOString()
  return Object.assign(mapRelease(body), { isFromMirror: true, recordVersion: RELEASE_RECORD_VERSION, detailCachedAt })
}

function buildMaster ({ pressings: pressingBodies, ...master }) {
  const barcodesByKey = new Map()
  for (const body of pressingBodies.sort((left, right) => left.id - right.id)) {
    const { id, year, country, formats } = mapRelease(body)
    for (const key of body.barcodeKeys) {
      if (!barcodesByKey.has(key)) barcodesByKey.set(key, { key, pressings: [] })
      barcodesByKey.get(key).pressings.push({ id, year, country, formats })
    }
  }
  return { ...master, barcodes: [...barcodesByKey.values()] }
}

/**
 * Returns the JSON text of `{ items, remainingIds, mirrorDate }`. Measuring an item serializes it, so its text is kept.
 * `buildItem(id)` returns null for an item that was not read because of the limit.
 */
function serializeBoundedResponse ({ knownIds, buildItem, mirrorDate }) {
  const itemTexts = []
  let byteCount = 0
  for (const id of knownIds) {
    const item = buildItem(id)
    if (!item) break
    const itemText = JSON.stringify(item)
    byteCount += Buffer.byteLength(itemText)
    if (byteCount > MAX_ITEMS_BYTE_COUNT && itemTexts.length > 0) break
    itemTexts.push(itemText)
  }
  const remainingIds = knownIds.slice(itemTexts.length)
  return `{"items":[${itemTexts}],"remainingIds":[${remainingIds}],"mirrorDate":${JSON.stringify(mirrorDate)}}`
}

/** Both lookups resolve to the JSON text of their response. */
export function createLookups ({ details, mirror }) {
  async function lookUpReleases (requestedIds) {
    const releaseIds = [...new Set(requestedIds)]
    const [{ mirrorDate, decodersById }, entries] = await Promise.all([
      mirror.findReleases({ releaseIds, maxByteCount: MAX_ITEMS_BYTE_COUNT }),
      Promise.all(releaseIds.map(details.readEntry))
    ])
    // A converted body has fewer fields than the mirror's, so it answers only for a release that the mirror lacks.
    const isPreferred = ([id, entry]) => entry.hasBody && !(entry.convertedRecordVersion && decodersById.has(id))
    const entriesById = new Map(releaseIds.map((id, index) => [id, entries[index]]).filter(isPreferred))

    function buildItem (id) {
      if (entriesById.has(id)) return Object.assign(buildRelease(entriesById.get(id)), { isFromMirror: false })
      const decodeRelease = decodersById.get(id)
      return decodeRelease && buildMirrorRelease({ body: decodeRelease(), mirrorDate })
    }

    const knownIds = releaseIds.filter(id => entriesById.has(id) || decodersById.has(id))
    return serializeBoundedResponse({ knownIds, buildItem, mirrorDate })
  }

  async function lookUpMasters (requestedIds) {
    const masterIds = [...new Set(requestedIds)]
    const { mirrorDate, decodersById } = await mirror.findMasters({ masterIds, maxByteCount: MAX_ITEMS_BYTE_COUNT })

    function buildItem (id) {
      const decodeMaster = decodersById.get(id)
      return decodeMaster && buildMaster(decodeMaster())
    }

    return serializeBoundedResponse({ knownIds: [...decodersById.keys()], buildItem, mirrorDate })
  }

  return { lookUpReleases, lookUpMasters }
}
