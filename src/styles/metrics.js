// Spacing, sizes and durations shared by all components.

export const spacing = { xxs: 2, xs: 4, sm: 8, smd: 12, md: 16, lg: 24, xl: 32 }

export const MIN_TOUCH_SIZE = 44
export const MAX_CONTENT_WIDTH = 680
export const FADE_DURATION_MS = 150
export const MOVE_DURATION_MS = 280
export const OVERLAY_SHADOW = '0 0 24px rgba(0, 0, 0, 0.25)'

/** Centres a column of text and controls on a tablet. */
export const contentColumn = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' }
