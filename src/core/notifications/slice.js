// The latest event to tell the user about. It holds a type and codes; the views own the wording.

import { createSlice, nanoid } from '@reduxjs/toolkit'

export const { actions: notificationActions, reducer: notificationReducer } = createSlice({
  name: 'notifications',
  initialState: { latest: null },
  reducers: {
    showNotification: {
      prepare: notification => ({ payload: { ...notification, id: nanoid() } }),
      reducer (state, { payload }) {
        state.latest = payload
      }
    }
  }
})
