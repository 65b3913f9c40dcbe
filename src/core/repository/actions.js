// The events that the repository reports to the store.

import { createAction } from '@reduxjs/toolkit'

export const repositoryActions = {
  /** The payload is a change set that the repository already holds. */
  receiveChanges: createAction('repository/receiveChanges'),
  reportCorruption: createAction('repository/reportCorruption')
}
