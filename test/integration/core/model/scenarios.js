// The commands of the model-based test that have several steps on the same items.

import { selectCanWrite } from '#core/account/selectors.js'
import { selectFailedActions } from '#core/entities/list-selectors.js'
import { selectFolderWrites } from '#core/folders/selectors.js'
import { syncActions } from '#core/sync/slice.js'
import { writeActions } from '#core/writes/actions.js'
import { DRAFT_EDITS, RUN_CONTROLS } from './bulk-edits.js'
import { startFolderWrite } from './folder-edits.js'
import { assertInvariants } from './invariants.js'
import { restartApp } from './lifecycle.js'
import { startWrite } from './list-edits.js'
import { createRequestWaiter } from './system.js'
import { createText } from './values.js'

export function retryFailedActions ({ app }) {
  for (const { id } of app.select(selectFailedActions)) app.dispatch(writeActions.retryAction({ id }))
}

export function dismissFailedActions ({ app, account }) {
  for (const action of app.select(selectFailedActions)) {
    account.writeLog.recordDismissal(action)
    app.dispatch(writeActions.dismissActions({ ids: [action.id] }))
  }
}

export const FOLLOW_UPS = { none: () => {}, retryFailedActions, dismissFailedActions, restartApp }

// Independent commands seldom pick one item twice.
export async function writeOneItemTwice (context) {
  const { kinds: [firstKind, secondKind], followUps: [firstFollowUp, secondFollowUp], app } = context
  startWrite({ ...context, kind: firstKind })
  await app.waitForWrites()
  assertInvariants(context.model, context.system)
  await FOLLOW_UPS[firstFollowUp](context)
  startWrite({ ...context, kind: secondKind, variant: (context.variant + 1) % 6, fault: 'none' })
  await FOLLOW_UPS[secondFollowUp](context)
}

export async function writeOneFolderTwice (context) {
  const { app, account, isRestarted } = context
  const name = createText(account)
  const waitForRequests = createRequestWaiter({ app, requestCount: context.variant })
  startFolderWrite({ ...context, name })
  await waitForRequests()
  if (isRestarted) await restartApp(context)
  await app.waitForState(state => selectFolderWrites(state).runningWrite === null || !selectCanWrite(state))
  assertInvariants(context.model, context.system)
  startFolderWrite({ ...context, name, fault: 'none' })
}

export const INTERRUPTIONS = {
  ...RUN_CONTROLS,
  ...DRAFT_EDITS,
  none: () => {},
  restartApp,
  editLastCopy: context => startWrite({ ...context, kind: 'editCopy', index: context.index + context.count - 1 }),
  editNewestCopy: context => startWrite({ ...context, kind: 'editCopy', index: -1 }),
  removeNewestCopy: context => startWrite({ ...context, kind: 'removeCopy', index: -1 }),
  addSameRelease: context => startWrite({ ...context, kind: 'addCopy' }),
  deleteNewestFolder: context =>
    startFolderWrite({ ...context, kind: 'delete', index: -1, name: createText(context.account) }),
  requestSync: ({ app }) => app.dispatch(syncActions.requestSync()),
  async fillDisk ({ app }) {
    app.setDiskFull(true)
    await app.waitForIdle()
    app.setDiskFull(false)
  },
  async loseConnection ({ app }) {
    app.setConnected(false)
    await app.waitForIdle()
    app.setConnected(true)
  }
}

/** Returns a command function that starts a bulk run, and interrupts it twice while it is in progress. */
export const interruptRun = startRun => async context => {
  const waitForRequests = createRequestWaiter({ app: context.app, requestCount: context.delayRequestCount })
  await startRun(context)
  await waitForRequests()
  for (const name of context.interruptions) {
    await INTERRUPTIONS[name]({ ...context, fault: 'none' })
    assertInvariants(context.model, context.system)
  }
}
