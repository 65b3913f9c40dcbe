// Model-based test over the real sagas, SQL repository and backend.
// MODEL_RUN_COUNT and MODEL_SEED select the sequences.

import { test } from 'node:test'

import fc from 'fast-check'

import { createFakeClock } from '#test/fakes/clock.js'
import { assertListsMatchCatalogue, startBackendOnClock } from '#test/support/app-fixture.js'
import { assertDraftsCanBeAdded } from './model/bulk-edits.js'
import { COMMANDS } from './model/commands.js'
import { assertInvariants, findLoadedAccount } from './model/invariants.js'
import { assertConvergence, restartApp } from './model/lifecycle.js'
import { clearFaults, startSystem } from './model/system.js'

const { MODEL_RUN_COUNT = 20, MODEL_SEED = 1, MODEL_START_INDEX: path } = process.env

// Full pages and prefetch cost more than the rest of a sequence, so most sequences start without them.
const SYSTEM_OPTIONS = fc.record({
  listLagMs: fc.constantFrom(0, 40_000),
  // With 102 copies, one removal shifts a row between two pages and two removals drop the last page.
  copyCount: fc.constantFrom(8, 8, 8, 102),
  isForeground: fc.constantFrom(false, false, false, true)
})

test('the sync, write and sign-out invariants hold for any interleaving of actions and faults', async t => {
  const clock = createFakeClock()
  const backend = await startBackendOnClock({ clock })
  t.after(backend.stop)

  async function runSequence (options, commands) {
    const { model, real: system } = await startSystem({ backend, clock, ...options })
    const { app, catalogue } = system
    try {
      assertInvariants(model, system)
      await fc.asyncModelRun(() => ({ model, real: system }), commands)
      await assertConvergence({ model, system })
      await assertDraftsCanBeAdded({ ...system, account: findLoadedAccount(model, system) })
      app.setConnected(false)
      await restartApp({ model, system })
      assertInvariants(model, system)
      assertListsMatchCatalogue({ app, catalogue, username: findLoadedAccount(model, system).username })
    } finally {
      await app.stop()
      clearFaults(system)
      await app.waitForIdle()
      catalogue.clearRequests()
      await backend.reset()
    }
  }

  await fc.assert(
    fc.asyncProperty(SYSTEM_OPTIONS, fc.commands(COMMANDS, { maxCommands: 30, size: 'max' }), runSequence),
    { numRuns: Number(MODEL_RUN_COUNT), seed: Number(MODEL_SEED), path, includeErrorInReport: true, endOnFailure: true }
  )
})
