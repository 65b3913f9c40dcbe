// Where the backend sends a sign-in that ran in the phone's browser.

export const APP_CALLBACK_URL = 'app.sleevecase://auth/callback'
