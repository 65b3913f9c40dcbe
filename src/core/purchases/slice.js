// Whether the single purchase has been made.

import { createSlice } from '@reduxjs/toolkit'

const startTransaction = () => ({ status: 'pending', errorCode: null })

export const { actions: purchaseActions, reducer: purchaseReducer } = createSlice({
  name: 'purchases',
  initialState: { status: 'loading', errorCode: null },
  reducers: {
    buyApp: startTransaction,
    restorePurchase: startTransaction,
    receivePurchaseState (state, { payload: { isUnlocked, errorCode = null } }) {
      return { status: isUnlocked ? 'unlocked' : 'locked', errorCode }
    }
  }
})
