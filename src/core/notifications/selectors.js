export const selectLatestNotification = state => state.notifications.latest
