// Pages through a master's versions in the mirror, and leaves to the catalogue what the mirror lacks.

import { setImmediate } from 'node:timers/promises'
import { countBy } from '@sleevecase/common/counts.js'
import { mapMaster, mapMirrorVersion } from '../catalogue/map-discography.js'
import { assertPageExists } from '../shared/errors.js'
import { MAX_ITEMS_BYTE_COUNT } from './lookups.js'

export const VERSION_SOURCES = Object.freeze({ mirror: 'mirror', api: 'api' })

// The process serves other requests between two chunks.
const VERSIONS_PER_CHUNK = 100

async function decodeVersions (decoders) {
  const versions = []
  for (const decodeRelease of decoders) {
    versions.push(mapMirrorVersion(decodeRelease()))
    if (versions.length % VERSIONS_PER_CHUNK === 0) await setImmediate()
  }
  return versions
}

/** A version can have hundreds of runouts, so a page is bounded by its JSON's size. A first item may exceed that. */
function splitIntoPages (versions) {
  const pages = []
  let pageByteCount = Infinity
  for (const version of versions) {
    const byteCount = Buffer.byteLength(`${JSON.stringify(version)},`)
    if (pageByteCount + byteCount >= MAX_ITEMS_BYTE_COUNT) {
      pages.push([])
      pageByteCount = 0
    }
    pages.at(-1).push(version)
    pageByteCount += byteCount
  }
  return pages
}

/** Returns the index of the oldest version with the most frequent title. Other editions translate or extend it. */
function findTypicalVersionIndex (versions) {
  const countsByTitle = countBy(versions, version => version.title)
  const maxCount = Math.max(...countsByTitle.values())
  return versions.findIndex(({ title }) => countsByTitle.get(title) === maxCount)
}

async function buildMirrorPage ({ masterId, page, mirrorDate, decoders }) {
  const versions = await decodeVersions(decoders)
  const pages = splitIntoPages(versions)
  assertPageExists({ page, pageCount: pages.length })
  // The releases dump has no record of the master itself.
  const decodeTypicalRelease = decoders[findTypicalVersionIndex(versions)]
  return {
    page,
    pageCount: pages.length,
    itemCount: versions.length,
    items: pages[page - 1],
    master: { id: masterId, ...mapMaster(decodeTypicalRelease()), originalYear: versions[0].year },
    source: VERSION_SOURCES.mirror,
    mirrorDate,
    fetchedAt: new Date(mirrorDate).toISOString()
  }
}

export function createVersions ({ mirror, discographies }) {
  async function getApiPage (request) {
    const versionPage = await discographies.getVersionPage(request)
    return { ...versionPage, source: VERSION_SOURCES.api, mirrorDate: await mirror.readDate() }
  }

  async function getPage ({ context, masterId, page, source }) {
    if (source === VERSION_SOURCES.api) return getApiPage({ context, masterId, page })
    const { mirrorDate, decoders } = await mirror.findVersions(masterId)
    if (decoders.length === 0) return getApiPage({ context, masterId, page })
    return buildMirrorPage({ masterId, page, mirrorDate, decoders })
  }

  return { getPage }
}
