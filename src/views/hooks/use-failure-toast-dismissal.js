// Dismisses the toast of a failed write when a screen opens that shows the same failure, so that it covers nothing.

import { useEffect } from 'react'
import { useStore } from 'react-redux'

import { selectCurrentNotification } from '#core/notifications/selectors.js'
import { notificationActions } from '#core/notifications/slice.js'

export function useFailureToastDismissal () {
  const store = useStore()
  useEffect(() => {
    const notification = selectCurrentNotification(store.getState())
    if (notification?.type === 'writeFailed') store.dispatch(notificationActions.dismissNotification(notification))
  }, [store])
}
