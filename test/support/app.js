// Runs the real store, sagas and SQL repository in Node, with fake device services and a fake clock.

import assert from 'node:assert/strict'
import { setImmediate as yieldToEventLoop, setTimeout as sleep } from 'node:timers/promises'

import { selectAccountStatus, selectSignIn } from '#core/account/selectors.js'
import { accountActions } from '#core/account/slice.js'
import { selectQueuedActions } from '#core/entities/list-selectors.js'
import { selectDueChecks } from '#core/prefetch/selectors.js'
import { createApp } from '#core/store.js'
import { selectSync } from '#core/sync/selectors.js'
import { syncActions } from '#core/sync/slice.js'
import { createFakeClock } from '#test/fakes/clock.js'
import { createFakeNetwork } from '#test/fakes/network.js'
import { createFakeServices } from '#test/fakes/services.js'
import { createWasmRepository, createWasmSqlDriver } from '#test/fakes/sql-driver.js'

const WAIT_TIMEOUT_MS = 30_000
const BACKEND_POLL_INTERVAL_MS = 10

function selectIsPrefetchIdle (state) {
  const isQueuingDue = selectSync(state).syncState === 'syncing' || selectDueChecks(state).length > 0
  return !isQueuingDue && state.prefetch.pendingCount === 0
}

export async function hasPendingJobs (backend) {
  return (await backend.query("SELECT FROM prefetch_jobs WHERE status = 'pending' LIMIT 1")).length > 0
}

/** `backend` comes from startTestBackend. `services` replaces individual fakes. Resolves after the launch. */
export async function startTestApp ({
  backend,
  clock = createFakeClock(),
  sqlDriver = createWasmSqlDriver(),
  localSqlDriver = createWasmSqlDriver(),
  services: serviceOverrides,
  isConnected = true
}) {
  const network = createFakeNetwork()
  const services = {
    ...createFakeServices(),
    backendUrl: backend.backendUrl,
    repository: createWasmRepository({ sqlDriver, localSqlDriver }),
    clock,
    ...serviceOverrides
  }
  let instance

  const app = {
    services,
    sqlDriver,
    localSqlDriver,
    network,
    clock,
    /** Called after each action, also of a restarted app. */
    onStateChange: null,
    get store () { return instance.store },
    get imageCache () { return instance.imageCache },
    dispatch: action => instance.store.dispatch(action),
    select: (selector, ...parameters) => selector(instance.store.getState(), ...parameters),

    /**
     * Resolves with the first truthy `selector(state)`. Whenever the backend owes the app no response, the clock
     * skips to the app's next timer, unless `isTimeFrozen` is set or `isBackendBusy()` resolves to true.
     */
    async waitForState (selector, { isTimeFrozen = false, isBackendBusy } = {}) {
      const deadlineMs = Date.now() + WAIT_TIMEOUT_MS
      while (true) {
        const isBusy = await isBackendBusy?.()
        await yieldToEventLoop()
        const value = app.select(selector)
        if (value) return value
        const errorStacks = services.diagnostics.errors.map(error => error.stack)
        assert.ok(Date.now() < deadlineMs, `Timed out waiting for ${selector}; captured errors: ${errorStacks}`)
        if (isBusy) await sleep(BACKEND_POLL_INTERVAL_MS)
        else if (isTimeFrozen || network.activeRequestCount > 0 || !clock.fireNextTimer()) await sleep(1)
      }
    },

    /** Resolves when the app waits only for a timer or an event. */
    waitForIdle: () => app.waitForState(() => network.activeRequestCount === 0, { isTimeFrozen: true }),

    async waitForSync () {
      await app.waitForState(state => selectSync(state).syncState !== 'syncing')
      return app.select(selectSync)
    },

    /** Skips `durationMs` on the clock, timer by timer. */
    async passTime (durationMs) {
      let hasElapsed = false
      clock.setTimeout(() => { hasElapsed = true }, durationMs)
      await app.waitForState(() => hasElapsed)
      await app.waitForIdle()
    },

    waitForWrites: () => app.waitForState(state => selectQueuedActions(state).length === 0),

    waitForPrefetch: () => app.waitForState(
      state => selectIsPrefetchIdle(state) && network.activeRequestCount === 0,
      // Skipping from poll to poll while jobs run would expire their leases on a shared clock.
      { isBackendBusy: () => hasPendingJobs(backend) }
    ),

    async start () {
      instance = network.connectClient(() => createApp(services))
      instance.store.subscribe(() => app.onStateChange?.())
      await app.waitForState(state => selectAccountStatus(state) !== 'loading', { isTimeFrozen: true })
    },

    /** Stops the app as if it were killed, and fails if a saga reported an unexpected error. */
    async stop () {
      await instance.stop()
      assert.deepEqual(services.diagnostics.errors, [])
    },

    async restart () {
      await app.stop()
      await app.start()
    },

    /** Resolves when the account is signed in, before its first sync has finished. */
    async authorize ({ username = 'collector', confirmsSwitch = true } = {}) {
      app.dispatch(accountActions.startSignIn())
      const url = await backend.authorize({ startUrl: app.select(selectSignIn).startUrl, username })
      app.dispatch(accountActions.completeSignIn({ url }))
      await app.waitForState(state => selectSignIn(state).status !== 'exchanging')
      if (confirmsSwitch) app.dispatch(accountActions.confirmAccountSwitch())
      await app.waitForState(state => selectAccountStatus(state) !== 'loading')
    },

    async signIn (options) {
      await app.authorize(options)
      assert.equal(app.select(selectAccountStatus), 'signedIn')
      return app.waitForSync()
    },

    async signOut () {
      app.dispatch(accountActions.signOut())
      await app.waitForState(state => selectAccountStatus(state) === 'signedOut')
    },

    /** Runs "Sync now" and resolves with the result of selectSync. */
    syncNow () {
      app.dispatch(syncActions.requestSync())
      return app.waitForSync()
    },

    setConnected (isConnected) {
      network.isDown = !isConnected
      services.connectivity.emit({ isConnected })
    },

    setForeground: isForeground => services.appState.emit({ isForeground }),

    setDiskFull (isFull) {
      sqlDriver.isFull = isFull
      localSqlDriver.isFull = isFull
      services.preferences.isFull = isFull
    }
  }

  app.setConnected(isConnected)
  await app.start()
  return app
}
