import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectAreCoversComplete, selectCoverProgress } from '#core/images/selectors.js'
import { selectHasMeasurementFailed, selectStorageUsage } from '#core/settings/selectors.js'
import { settingsActions } from '#core/settings/slice.js'
import { COLLECTION_PAGES, createAppFixture, createIdRange } from '#test/support/app-fixture.js'

const startApp = createAppFixture()

async function advanceSeconds (app, secondCount) {
  for (let index = 0; index < secondCount; index++) {
    app.clock.advanceTime(1000)
    await app.waitForState(() => true, { isTimeFrozen: true })
  }
}

test('storage figures follow downloads between openStorageUsage and closeStorageUsage', async t => {
  const { app } = await startApp(t, { collection: createIdRange(1, 40) })
  app.dispatch(settingsActions.openStorageUsage())
  const initialUsage = await app.waitForState(selectStorageUsage)
  assert.equal(initialUsage.imageByteCount, 0)

  app.setForeground(true)
  await app.waitForPrefetch()
  await app.waitForState(selectAreCoversComplete)
  await advanceSeconds(app, 3)
  const usage = app.select(selectStorageUsage)
  assert.equal(usage.imageByteCount, 100 * app.select(selectCoverProgress).totalCount)
  assert.equal(usage.databaseByteCount, await app.services.repository.getByteCount())
  assert.ok(usage.imageByteCount > 0 && usage.databaseByteCount > initialUsage.databaseByteCount)

  app.dispatch(settingsActions.closeStorageUsage())
  await app.imageCache.loadImage('https://images.test/cover.jpeg')
  await advanceSeconds(app, 3)
  assert.equal(app.select(selectStorageUsage), usage)
})

test('a failed measurement is reported, and the next change measures again', async t => {
  const { app } = await startApp(t)
  const rejectMeasurement = async () => { throw new Error('Input/output error') }
  t.mock.method(app.services.repository, 'getByteCount', rejectMeasurement, { times: 1 })
  app.dispatch(settingsActions.openStorageUsage())
  await app.waitForState(selectHasMeasurementFailed)
  app.setForeground(true)
  await app.waitForState(selectStorageUsage)
  assert.equal(app.select(selectHasMeasurementFailed), false)
})

test('the cover total stays unknown while the first sync reads the lists', async t => {
  const context = await startApp(t, { collection: [1, 2, 3], isSignedIn: false, isForeground: true })
  const { app, catalogue } = context
  const hold = catalogue.holdReply(COLLECTION_PAGES)
  await app.authorize(context)
  await hold.received
  await advanceSeconds(app, 4)
  assert.equal(app.select(selectCoverProgress).totalCount, null)
  hold.release()
  await app.waitForState(selectAreCoversComplete)
  assert.equal(app.select(selectCoverProgress).savedCount, 3)
})

test('after "Clear cache", covers return with the sync of a return to the foreground', async t => {
  const { app } = await startApp(t, { collection: [1, 2, 3], isForeground: true })
  await app.waitForState(selectAreCoversComplete)
  app.dispatch(settingsActions.clearCache())
  await app.waitForState(state => selectCoverProgress(state).pauseReason === 'cleared')
  assert.equal(app.select(selectCoverProgress).savedCount, 0)
  app.setForeground(false)
  app.setForeground(true)
  await app.waitForState(selectAreCoversComplete)
  assert.equal(app.select(selectCoverProgress).savedCount, 3)
})
