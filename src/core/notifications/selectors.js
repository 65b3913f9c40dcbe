export const selectCurrentNotification = state => state.notifications[0] ?? null
