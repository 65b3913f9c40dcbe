// The command that stores a want's target price.

import { createAction } from '@reduxjs/toolkit'

export const targetActions = {
  /** Takes `{ releaseId, amount, currency }`. An `amount` of null removes the target. */
  setTargetPrice: createAction('targets/setTargetPrice')
}
