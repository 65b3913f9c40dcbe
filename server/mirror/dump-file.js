// A dump on disk: the date in its name, the checksum file beside it, and its decompressed bytes.

import { createHash } from 'node:crypto'
import { createReadStream } from 'node:fs'
import { access, constants, readdir, readFile, stat } from 'node:fs/promises'
import { basename, dirname, join } from 'node:path'
import { createGunzip } from 'node:zlib'
import { DAY_MS } from '@sleevecase/common/cache-ages.js'
import { ImportError } from './import-error.js'

const CHUNK_BYTE_COUNT = 1024 * 1024
const CHECKSUM_FILE_PATTERN = /CHECKSUM.*\.txt$/i
// sha256sum marks binary mode with an asterisk before the name.
const CHECKSUM_LINE_PATTERN = /([0-9a-f]{64})[ \t]+\*?(.*\S)/gi

/**
 * @typedef {object} DumpFile
 * @property {string} filePath
 * @property {number} byteCount The compressed size.
 * @property {string} dumpDate As YYYY-MM-DD.
 * @property {?string} expectedChecksum A SHA-256 in hexadecimal, or null without a checksum file.
 */

function parseDumpDate (fileName) {
  const dumpDate = /(\d{4})(\d\d)(\d\d)/.exec(fileName)?.slice(1).join('-')
  const date = new Date(dumpDate)
  const isCalendarDate = date.getTime() >= 0 && date.toISOString().startsWith(dumpDate)
  if (!isCalendarDate) {
    throw new ImportError(`The file name "${fileName}" holds no date. Expected discogs_YYYYMMDD_releases.xml.gz.`)
  }
  if (date > Date.now() + DAY_MS) throw new ImportError(`The file name's date, ${dumpDate}, is in the future.`)
  return dumpDate
}

/** A download tool can rename both files, so the dump also matches the line with its published name. */
async function readExpectedChecksum ({ filePath, dumpDate }) {
  const dateDigits = dumpDate.replaceAll('-', '')
  const directory = dirname(filePath)
  const fileNames = (await readdir(directory)).filter(name => CHECKSUM_FILE_PATTERN.test(name))
  const texts = await Promise.all(fileNames.map(name => readFile(join(directory, name), 'utf8')))
  const lines = [...texts.join('\n').matchAll(CHECKSUM_LINE_PATTERN)]
  const checksumsByName = new Map(lines.map(([, checksum, name]) => [basename(name), checksum.toLowerCase()]))
  const publishedName = `discogs_${dateDigits}_releases.xml.gz`
  const checksum = checksumsByName.get(basename(filePath)) ?? checksumsByName.get(publishedName) ?? null
  const datedName = fileNames.find(name => name.includes(dateDigits))
  if (datedName && !checksum) throw new ImportError(`${datedName} lists no checksum for ${basename(filePath)}.`)
  return checksum
}

/** Returns the DumpFile without reading the dump. */
export async function inspectDumpFile (filePath) {
  await access(filePath, constants.R_OK).catch(error => {
    throw new ImportError(`Cannot read ${filePath} (${error.code}).`, { cause: error })
  })
  const stats = await stat(filePath)
  if (!stats.isFile()) throw new ImportError(`${filePath} is not a file.`)
  const dumpDate = parseDumpDate(basename(filePath))
  const expectedChecksum = await readExpectedChecksum({ filePath, dumpDate })
  return { filePath, byteCount: stats.size, dumpDate, expectedChecksum }
}

/** A pass of its own takes a fraction of the import's time, so a broken download is refused before any loading. */
export async function verifyChecksum ({ dumpFile: { filePath, byteCount, expectedChecksum }, onProgress }) {
  const hash = createHash('sha256')
  const fileStream = createReadStream(filePath, { highWaterMark: CHUNK_BYTE_COUNT })
  for await (const chunk of fileStream) {
    hash.update(chunk)
    await onProgress({ completedFraction: fileStream.bytesRead / byteCount })
  }
  const checksum = hash.digest('hex')
  if (checksum === expectedChecksum) return
  throw new ImportError(
    `Wrong checksum: the file's SHA-256 is ${checksum}, expected ${expectedChecksum}. Download it again.`
  )
}

function convertGunzipError (error) {
  if (!error.code?.startsWith('Z_')) return error
  if (error.message === 'incorrect header check') {
    return new ImportError('The file is not gzip data. Expected the .xml.gz file as Discogs publishes it.')
  }
  const condition = error.code === 'Z_BUF_ERROR' ? 'truncated' : 'corrupt'
  return new ImportError(`The file is ${condition} (gzip: ${error.message}). Download it again.`)
}

/** Yields `{ bytes, completedFraction }`: decompressed bytes, and the share of the file that has been consumed. */
export async function * readXmlChunks ({ filePath, byteCount }) {
  const fileStream = createReadStream(filePath, { highWaterMark: CHUNK_BYTE_COUNT })
  const gunzip = createGunzip({ chunkSize: CHUNK_BYTE_COUNT })
  fileStream.on('error', error => gunzip.destroy(error))
  try {
    for await (const bytes of fileStream.pipe(gunzip)) {
      yield { bytes, completedFraction: gunzip.bytesWritten / byteCount }
    }
  } catch (error) {
    throw convertGunzipError(error)
  } finally {
    fileStream.destroy()
  }
}
