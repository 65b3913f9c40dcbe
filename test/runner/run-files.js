// Runs the test files that no other process has claimed in the claim directory, one after the other.
// Each file becomes a suite, so that its top-level hooks apply only to its own tests.

import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { describe } from 'node:test'
import { pathToFileURL } from 'node:url'

const [claimDirectory, ...paths] = process.argv.slice(2)

function claimFile (path) {
  try {
    writeFileSync(join(claimDirectory, encodeURIComponent(path)), '', { flag: 'wx' })
    return true
  } catch (error) {
    if (error.code !== 'EEXIST') throw error
    return false
  }
}

for (const path of paths) {
  if (claimFile(path)) await describe(path, () => import(pathToFileURL(path)))
}
