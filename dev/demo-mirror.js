// Keeps the mirror of `npm run dev` equal to the demo data. The large account's releases take too long to import at
// every start, so a fingerprint of the data's sources is stored with the mirror. Any import drops it with its table.

import { hash } from 'node:crypto'
import { readdir, readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { format, subMonths } from 'date-fns'
import { runStatement } from './database.js'
import { PROJECT_DIRECTORY } from './expo-cli.js'
import { SetupError } from './setup-error.js'

const SOURCE_DIRECTORIES = ['common', 'dev/catalogue', 'server/mirror']
const READ_FINGERPRINT_SQL = `
  SELECT obj_description(oid, 'pg_class') AS fingerprint FROM pg_class WHERE oid = to_regclass('mirror.releases')`
const FOREIGN_MIRROR_MESSAGE = 'The database has a mirror that is not demo data, which "npm run dev" would replace.\n' +
  'Set DATABASE_URL to another database, or run "DROP SCHEMA mirror CASCADE" in this one.'

function getDumpDate (ageInMonths) {
  return format(subMonths(Date.now(), ageInMonths), 'yyyy-MM-01')
}

async function readSources (directory) {
  const fileNames = await readdir(join(PROJECT_DIRECTORY, directory), { recursive: true })
  const sourceNames = fileNames.filter(fileName => fileName.endsWith('.js')).sort()
  return Promise.all(sourceNames.map(fileName => readFile(join(PROJECT_DIRECTORY, directory, fileName), 'utf8')))
}

async function computeFingerprint (accounts) {
  const sources = await Promise.all(SOURCE_DIRECTORIES.map(readSources))
  // The recorded account's releases come from files outside the project.
  const definedReleases = accounts.map(account => account.releases)
  return hash('sha256', JSON.stringify([getDumpDate(0), sources, definedReleases]))
}

/**
 * Replaces a missing or outdated mirror with last month's dump, which lacks the generated releases.
 * Resolves to a function that imports this month's, which has them, or to null when the mirror is current.
 */
export async function prepareDemoMirror ({ databaseUrl, accounts, importMirror }) {
  const fingerprint = await computeFingerprint(accounts)
  const [storedMirror] = await runStatement({ databaseUrl, sql: READ_FINGERPRINT_SQL })
  if (storedMirror?.fingerprint === null) throw new SetupError(FOREIGN_MIRROR_MESSAGE)
  if (storedMirror?.fingerprint === fingerprint) return null

  async function importWithFingerprint (storedFingerprint, importOptions) {
    await importMirror(importOptions)
    await runStatement({ databaseUrl, sql: `COMMENT ON TABLE mirror.releases IS '${storedFingerprint}'` })
  }
  await importWithFingerprint('incomplete', { dumpDate: getDumpDate(1), hasGeneratedReleases: false })
  return () => importWithFingerprint(fingerprint, { dumpDate: getDumpDate(0) })
}
