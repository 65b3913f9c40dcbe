// `npm run import:dump -- [--force] FILE`: replaces the mirror with a Discogs releases dump. Needs only DATABASE_URL.

import { resolve } from 'node:path'
import { parseArgs } from 'node:util'
import { ImportError } from './mirror/import-error.js'
import { formatProgress, formatSummary } from './mirror/import-report.js'
import { importDump } from './mirror/importer.js'

const USAGE = 'Usage: npm run import:dump -- [--force] discogs_YYYYMMDD_releases.xml.gz'
const PROGRESS_INTERVAL_MS = 5000

function parseArguments () {
  try {
    const { values, positionals } = parseArgs({ options: { force: { type: 'boolean' } }, allowPositionals: true })
    if (positionals.length !== 1) throw new Error(`Expected 1 file, received ${positionals.length}.`)
    // npm runs a script in the package's root, and INIT_CWD is the directory in which it was called.
    return { filePath: resolve(process.env.INIT_CWD ?? '', positionals[0]), isForced: values.force }
  } catch (error) {
    throw new ImportError(`${error.message}\n${USAGE}`)
  }
}

function getDatabaseUrl () {
  if (/^postgres(ql)?:\/\//.test(process.env.DATABASE_URL)) return process.env.DATABASE_URL
  throw new ImportError("Set DATABASE_URL to the postgresql:// address of the backend's database.")
}

/** Prints a line when a phase begins, and then at intervals. Whole lines suit a terminal and a cron log alike. */
function createProgressPrinter () {
  let phaseState = {}
  return function printProgress (progress) {
    const nowMs = performance.now()
    if (progress.phase !== phaseState.phase) phaseState = { phase: progress.phase, startMs: nowMs, nextLineMs: nowMs }
    if (nowMs < phaseState.nextLineMs) return
    phaseState.nextLineMs = nowMs + PROGRESS_INTERVAL_MS
    console.log(formatProgress({ ...progress, phaseElapsedMs: nowMs - phaseState.startMs }))
  }
}

const controller = new AbortController()
for (const signalName of ['SIGINT', 'SIGTERM']) process.on(signalName, () => controller.abort())

try {
  const summary = await importDump({
    ...parseArguments(),
    databaseUrl: getDatabaseUrl(),
    onProgress: createProgressPrinter(),
    signal: controller.signal
  })
  console.log(formatSummary(summary))
} catch (error) {
  console.error(error instanceof ImportError ? `Error: ${error.message}` : error.stack)
  process.exitCode = 1
}
