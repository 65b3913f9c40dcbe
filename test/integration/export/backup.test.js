import assert from 'node:assert/strict'
import { test } from 'node:test'

import { DAY_MS } from '@sleevecase/common/cache-ages.js'

import { selectBackup } from '#core/backup/selectors.js'
import { backupActions } from '#core/backup/slice.js'
import { selectTargetPrices } from '#core/entities/selectors.js'
import { selectIsValueOutdated, selectValueHistory } from '#core/entities/value-selectors.js'
import { targetActions } from '#core/targets/actions.js'
import { assertDeviceWiped, createAppFixture } from '#test/support/app-fixture.js'

const startApp = createAppFixture()

const readLocalData = app => [app.select(selectValueHistory), app.select(selectTargetPrices)]

async function runOperation (app, action) {
  app.dispatch(action)
  await app.waitForState(state => !selectBackup(state).isRunning)
  return app.select(selectBackup).outcome
}

/** Backs up two days of values and two targets, one without a want. Then wipes, signs in and picks that backup. */
async function startWipedApp (testContext) {
  const { app, username } = await startApp(testContext, { collection: [1], wantlist: [3] })
  for (const releaseId of [3, 4]) app.dispatch(targetActions.setTargetPrice({ releaseId, amount: 9, currency: 'EUR' }))
  app.clock.advanceTime(2 * DAY_MS)
  await app.syncNow()
  const savedData = readLocalData(app)
  assert.deepEqual(await runOperation(app, backupActions.saveBackup()), {})
  const [{ text }] = app.services.fileSharing.sharedFiles
  await app.signOut()
  await app.signIn({ username })
  app.services.filePicker.pickTextFile = async () => ({ text })
  return { app, savedData, text }
}

test('a backup restores offline, survives a restart, and restores nothing the second time', async t => {
  const { app, savedData } = await startWipedApp(t)
  app.setConnected(false)
  for (const expectedCount of [1, 0]) {
    const outcome = await runOperation(app, backupActions.restoreBackup())
    assert.deepEqual(outcome, { valueDayCount: expectedCount, targetPriceCount: expectedCount, keptTargetCount: 0 })
    await app.restart()
    assert.deepEqual(readLocalData(app), savedData)
    assert.equal(app.select(selectIsValueOutdated), false)
  }
})

test('a restore on a full disk says so and changes nothing', async t => {
  const { app } = await startWipedApp(t)
  const expectedData = readLocalData(app)
  app.setDiskFull(true)
  assert.deepEqual(await runOperation(app, backupActions.restoreBackup()), { errorCode: 'storageFull' })
  app.setDiskFull(false)
  await app.restart()
  assert.deepEqual(readLocalData(app), expectedData)
})

test('a restore that is interrupted by a restart is stored whole or not at all, and can be repeated', async t => {
  const { app, savedData } = await startWipedApp(t)
  const wipedData = readLocalData(app)
  app.setConnected(false)

  app.dispatch(backupActions.restoreBackup())
  await app.restart()
  assert.deepEqual([readLocalData(app), app.select(selectBackup).isRunning], [wipedData, false])

  const { repository } = app.services
  const { mock } = t.mock.method(repository, 'saveChanges')
  const commitStart = new Promise(resolve => mock.mockImplementationOnce(changes => {
    resolve()
    return repository.saveChanges(changes)
  }))
  app.dispatch(backupActions.restoreBackup())
  await commitStart
  await app.restart()
  assert.deepEqual([readLocalData(app), app.select(selectBackup).isRunning], [savedData, false])
})

test('a file that arrives after a sign-out restores nothing', async t => {
  const { app, text } = await startWipedApp(t)
  let pickFile
  app.services.filePicker.pickTextFile = () => new Promise(resolve => { pickFile = resolve })
  app.dispatch(backupActions.restoreBackup())
  await app.signOut()
  pickFile({ text })
  await app.passTime(1000)
  assertDeviceWiped(app)
})

test('a cancelled pick has no outcome, and a failed read or share has its error code', async t => {
  const { app } = await startApp(t, { collection: [1] })
  const rejectOperation = () => Promise.reject(new Error('No space left on device'))
  assert.equal(await runOperation(app, backupActions.restoreBackup()), null)
  app.services.filePicker.pickTextFile = rejectOperation
  assert.deepEqual(await runOperation(app, backupActions.restoreBackup()), { errorCode: 'backupUnreadable' })
  app.services.fileSharing.shareTextFile = rejectOperation
  assert.deepEqual(await runOperation(app, backupActions.saveBackup()), { errorCode: 'storageFull' })
})
