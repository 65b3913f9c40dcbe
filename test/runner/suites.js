// Defines each suite by the checks of its prerequisites. One without a `job` runs the files in test/NAME on node:test.

import { existsSync } from 'node:fs'
import { createRequire } from 'node:module'
import { runMaintenanceStatement } from '#dev/database.js'
import { SetupError } from '#dev/setup-error.js'
import { findChromium } from '#test/e2e/support/chromium.js'
import { readLiveSettings } from '#test/live/settings.js'

const JEST_PATH = createRequire(import.meta.url).resolve('jest/bin/jest')

const checkPostgres = () => runMaintenanceStatement('SELECT 1')

function checkRecordedResponses () {
  if (!existsSync(process.env.RECORDED_RESPONSES_DIRECTORY ?? '')) {
    const message = 'The recorded suite needs RECORDED_RESPONSES_DIRECTORY ' +
      'to name a directory of recorded Discogs responses.'
    throw new SetupError(message)
  }
}

export const SUITES = {
  unit: { checks: [] },
  integration: { checks: [checkPostgres] },
  components: { checks: [], job: { nodeArguments: [JEST_PATH] } },
  e2e: { checks: [checkPostgres, findChromium], needsPreview: true },
  recorded: { checks: [checkRecordedResponses, checkPostgres, findChromium], needsPreview: true },
  live: {
    checks: [() => readLiveSettings(process.env)],
    job: {
      nodeArguments: ['--test-reporter=spec', 'test/live/contract.test.js'],
      // Without a timeout or a pipe, which could end the process before it has removed what it added.
      spawnOptions: { stdio: 'inherit', timeout: 0 }
    }
  }
}
