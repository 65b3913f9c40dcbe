// Writes the store's releases as a monthly dump: gzipped XML, and a checksum file beside it.

import { hash } from 'node:crypto'
import { createWriteStream } from 'node:fs'
import { readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { pipeline } from 'node:stream/promises'
import { constants, createGzip } from 'node:zlib'

import { splitIntoChunks } from '#core/runtime/arrays.js'
import { isGeneratedReleaseId } from '../releases/generated-ids.js'
import { serializeReleaseDetail } from '../serializers/releases.js'
import { WEBSITE_URL } from '../serializers/urls.js'
import { formatReleaseXml } from './release-xml.js'

// The process serves requests between two chunks.
const RELEASES_PER_CHUNK = 20

function * generateXml ({ store, releaseIds }) {
  const writtenMasterIds = new Set([0])

  function formatRecord (release) {
    const isMainRelease = !writtenMasterIds.has(release.masterId)
    writtenMasterIds.add(release.masterId)
    const body = serializeReleaseDetail({ release, currency: 'USD', publicUrl: WEBSITE_URL })
    return `${formatReleaseXml({ body, isMainRelease })}\n`
  }

  yield '<releases>\n'
  for (const chunk of splitIntoChunks(releaseIds, RELEASES_PER_CHUNK)) {
    const releases = chunk.map(store.getListedRelease).filter(release => !release.isRemoved && !release.isNewerThanDump)
    yield releases.map(formatRecord).join('')
  }
  yield '</releases>\n'
}

/** `dumpDate` is 'YYYY-MM-DD'. `directory` must exist. Resolves to the dump's path. */
export async function writeDump ({ store, directory, dumpDate, hasGeneratedReleases = true }) {
  const releaseIds = store.getReleaseIds()
    .filter(releaseId => hasGeneratedReleases || !isGeneratedReleaseId(releaseId))
    .sort((left, right) => left - right)
  const namePrefix = `discogs_${dumpDate.replaceAll('-', '')}`
  const fileName = `${namePrefix}_releases.xml.gz`
  const filePath = path.join(directory, fileName)
  const gzip = createGzip({ level: constants.Z_BEST_SPEED })
  await pipeline(generateXml({ store, releaseIds }), gzip, createWriteStream(filePath))
  const checksum = hash('sha256', await readFile(filePath))
  await writeFile(path.join(directory, `${namePrefix}_CHECKSUM.txt`), `${checksum} ${fileName}\n`)
  return filePath
}
