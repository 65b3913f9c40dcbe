// The commands of the write sagas.

import { createAction } from '@reduxjs/toolkit'

export const writeActions = {
  addCopy: createAction('writes/addCopy'),
  removeCopy: createAction('writes/removeCopy'),
  editCopy: createAction('writes/editCopy'),
  addWant: createAction('writes/addWant'),
  editWant: createAction('writes/editWant'),
  removeWant: createAction('writes/removeWant'),
  retryAction: createAction('writes/retryAction'),
  dismissActions: createAction('writes/dismissActions'),
  /** Resumes the checks of a release's attempts after a launch. */
  resumeChecks: createAction('writes/resumeChecks')
}
