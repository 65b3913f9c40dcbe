// Fills the backend's mirror from the fake catalogue's dump, with the real importer.

import { rmSync } from 'node:fs'
import { mkdtemp } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { importDump } from '#server/mirror/importer.js'

const DEFAULT_DUMP_DATE = '2025-12-01'

/** Replaces any mirror, even a newer or larger one. `dumpOptions` go to `writeDump`. Resolves to the summary. */
export async function importCatalogueDump ({ catalogue, databaseUrl, dumpDate = DEFAULT_DUMP_DATE, ...dumpOptions }) {
  const directory = await mkdtemp(join(tmpdir(), 'sleevecase-dump-'))
  const removeDirectory = () => rmSync(directory, { recursive: true })
  process.once('exit', removeDirectory)
  try {
    const filePath = await catalogue.writeDump({ directory, dumpDate, ...dumpOptions })
    return await importDump({ databaseUrl, filePath, isForced: true })
  } finally {
    process.off('exit', removeDirectory)
    removeDirectory()
  }
}
