// Cover palette from react-native-image-colors.

import { getColors } from 'react-native-image-colors'
import { MISSING_SWATCH_COLOR, selectPalette } from './palette-selection.js'

export async function extractPalette (fileUri) {
  return selectPalette(await getColors(fileUri, { fallback: MISSING_SWATCH_COLOR }))
}
