// The notification that is on screen.

export const selectCurrentNotification = state => state.notifications[0] ?? null
