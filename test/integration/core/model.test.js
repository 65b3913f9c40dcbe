// Model-based test over the real sagas, SQL repository and backend.
// MODEL_RUN_COUNT and MODEL_SEED select the sequences.

import { test } from 'node:test'

import fc from 'fast-check'

import { createFakeClock } from '#test/fakes/clock.js'
import { assertListsMatchCatalogue, startBackendOnClock } from '#test/support/app-fixture.js'
import { COMMANDS, assertConvergence } from './model/commands.js'
import { assertInvariants, findLoadedAccount } from './model/invariants.js'
import { clearFaults, startSystem } from './model/system.js'

const { MODEL_RUN_COUNT = 20, MODEL_SEED = 1, MODEL_START_INDEX: path } = process.env

test('the sync, write and sign-out invariants hold for any interleaving of actions and faults', async t => {
  const clock = createFakeClock()
  const backend = await startBackendOnClock({ clock })
  t.after(backend.stop)

  async function runSequence (listLagMs, commands) {
    const { model, real: system } = await startSystem({ backend, clock, listLagMs })
    const { app, catalogue } = system
    try {
      assertInvariants(model, system)
      await fc.asyncModelRun(() => ({ model, real: system }), commands)
      await assertConvergence({ model, system })
      app.setConnected(false)
      await app.restart()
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
    fc.asyncProperty(fc.constantFrom(0, 40_000), fc.commands(COMMANDS, { maxCommands: 30, size: 'max' }), runSequence),
    { numRuns: Number(MODEL_RUN_COUNT), seed: Number(MODEL_SEED), path, includeErrorInReport: true, endOnFailure: true }
  )
})
