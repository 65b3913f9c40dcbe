// The events to tell the user about, the one on screen first. Each has a type and codes; the views own the wording.

import { createSlice, nanoid } from '@reduxjs/toolkit'

export const { actions: notificationActions, reducer: notificationReducer } = createSlice({
  name: 'notifications',
  initialState: [],
  reducers: {
    /**
     * Replaces the earlier notifications, but waits behind those that have `hasOffer`. One with `items` is merged
     * into an earlier one of its type.
     */
    showNotification: {
      prepare: notification => ({ payload: { ...notification, id: nanoid() } }),
      reducer (notifications, { payload }) {
        const mergeTarget = payload.items && notifications.find(({ type }) => type === payload.type)
        if (!mergeTarget) return [...notifications.filter(({ hasOffer }) => hasOffer), payload]
        Object.assign(mergeTarget, { id: payload.id, items: [...mergeTarget.items, ...payload.items] })
      }
    },
    dismissNotification: (notifications, { payload }) => notifications.filter(({ id }) => id !== payload.id),
    clearNotifications: () => []
  }
})
