// Derives a theme from a cover's palette, adjusted until every text role reaches 4.5:1 on both surfaces.

import { colord, extend } from 'colord'
import a11yPlugin from 'colord/plugins/a11y'
import mixPlugin from 'colord/plugins/mix'

import { palette } from './palette.js'
import { darkTheme, lightTheme, TEXT_ROLES } from './themes.js'

extend([a11yPlugin, mixPlugin])

const MIN_TEXT_CONTRAST = 4.6
// Contrast between the surface and pure white or black. The margin over MIN_TEXT_CONTRAST keeps text roles distinct.
const MIN_SURFACE_CONTRAST = { dark: 10, light: 14 }
const MIN_LIGHT_SURFACE_LUMINANCE = 0.4
const MIX_STEP_COUNT = 20

function mixUntilContrast ({ color, targetColor, backgroundColor, minContrast }) {
  for (let step = 0; step < MIX_STEP_COUNT; step++) {
    const candidate = colord(color).mix(targetColor, step / MIX_STEP_COUNT).toHex()
    if (colord(candidate).contrast(backgroundColor) >= minContrast) return candidate
  }
  return targetColor
}

/** A light cover gives a light surface only when `prefersDark` is false. */
export function createCoverTheme ({ coverPalette, prefersDark }) {
  const isDark = prefersDark || colord(coverPalette.bg).luminance() < MIN_LIGHT_SURFACE_LUMINANCE
  const [foregroundLimit, backgroundLimit] = isDark ? [palette.white, palette.black] : [palette.black, palette.white]
  const baseTheme = isDark ? darkTheme : lightTheme
  const surface = mixUntilContrast({
    color: coverPalette.bg,
    targetColor: backgroundLimit,
    backgroundColor: foregroundLimit,
    minContrast: MIN_SURFACE_CONTRAST[isDark ? 'dark' : 'light']
  })
  const mixSurface = ratio => colord(surface).mix(foregroundLimit, ratio).toHex()
  const theme = {
    ...baseTheme,
    surface,
    surfaceSecondary: mixSurface(0.06),
    divider: mixSurface(0.12),
    border: mixSurface(0.24),
    textSecondary: mixSurface(0.78),
    textTertiary: mixSurface(0.64),
    accent: coverPalette.accent
  }
  for (const role of TEXT_ROLES) {
    theme[role] = mixUntilContrast({
      color: theme[role],
      targetColor: foregroundLimit,
      backgroundColor: theme.surfaceSecondary,
      minContrast: MIN_TEXT_CONTRAST
    })
  }
  return theme
}
