// Text variants. Departure Mono is a pixel font, so it is used only at multiples of 11.

const REGULAR_FONT = 'CommitMono-400Regular'
const BOLD_FONT = 'CommitMono-700Regular'
const DISPLAY_FONT = 'DepartureMono-Regular'

export const typography = {
  display: { fontFamily: DISPLAY_FONT, fontSize: 33, lineHeight: 42 },
  title: { fontFamily: DISPLAY_FONT, fontSize: 22, lineHeight: 28 },
  body: { fontFamily: REGULAR_FONT, fontSize: 15, lineHeight: 21 },
  bodyBold: { fontFamily: BOLD_FONT, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: REGULAR_FONT, fontSize: 13, lineHeight: 18 },
  secondaryBold: { fontFamily: BOLD_FONT, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: REGULAR_FONT, fontSize: 12, lineHeight: 16 },
  captionBold: { fontFamily: BOLD_FONT, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: REGULAR_FONT, fontSize: 12, lineHeight: 16, letterSpacing: 0.6, textTransform: 'uppercase' },
  button: { fontFamily: BOLD_FONT, fontSize: 13, lineHeight: 18, letterSpacing: 0.4, textTransform: 'uppercase' }
}

/** Upper bound of the system font scale for single words in a fixed share of the width, such as tab labels. */
export const COMPACT_MAX_FONT_SCALE = 1.1
