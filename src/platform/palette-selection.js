// Reduces the swatches of react-native-image-colors, whose names differ by platform, to `{ bg, accent }`.

import { colord } from 'colord'

/**
 * The library substitutes this value for a swatch that it did not find.
 * Android's 5-bit quantizer cannot produce it.
 */
export const MISSING_SWATCH_COLOR = '#FF01FE'

const ACCENT_SWATCH_NAMES = ['vibrant', 'lightVibrant', 'darkVibrant', 'lightMuted', 'muted', 'darkMuted']
const SWATCH_NAMES_BY_PLATFORM = {
  ios: { background: ['background'], accent: ['primary', 'secondary', 'detail'] },
  // Android ignores near-white and near-black pixels, so a white or black cover has no dominant swatch.
  // Its `average` is no substitute: it includes the empty part of a buffer that is 500 pixels wide.
  android: { background: ['dominant'], accent: ACCENT_SWATCH_NAMES },
  // The web module's `dominant` is its last swatch, not its most frequent one.
  web: { background: ['darkVibrant', 'darkMuted', 'dominant'], accent: ACCENT_SWATCH_NAMES }
}

/** Favors a saturated color that is distant from the background. Among greys, distance alone decides. */
function scoreAccent ({ color, background }) {
  const { r, g, b } = colord(color).toRgb()
  const backgroundRgb = colord(background).toRgb()
  const chroma = Math.max(r, g, b) - Math.min(r, g, b)
  return (chroma + 1) * Math.hypot(r - backgroundRgb.r, g - backgroundRgb.g, b - backgroundRgb.b)
}

export function selectPalette (swatches) {
  const swatchNames = SWATCH_NAMES_BY_PLATFORM[swatches.platform]
  const getColors = names => names.map(name => swatches[name]).filter(color => color !== MISSING_SWATCH_COLOR)
  const [background] = getColors(swatchNames.background)
  if (!background) throw new Error(`The image has no background swatch, platform=${swatches.platform}`)
  const [accent = background] = getColors(swatchNames.accent)
    .sort((left, right) => scoreAccent({ color: right, background }) - scoreAccent({ color: left, background }))
  return { bg: background.toLowerCase(), accent: accent.toLowerCase() }
}
