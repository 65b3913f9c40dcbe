// Export has no state of its own.

import { createAction } from '@reduxjs/toolkit'

export const exportActions = { exportList: createAction('export/exportList') }
