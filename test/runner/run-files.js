// Runs the test files that the arguments name in this process, one after the other.
// Each file becomes a suite, so that its top-level hooks apply only to its own tests.

import { describe } from 'node:test'
import { pathToFileURL } from 'node:url'

for (const path of process.argv.slice(2)) await describe(path, () => import(pathToFileURL(path)))
