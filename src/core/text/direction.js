// Isolates the direction of displayed fields. Results hold control characters, so they are never stored or put in CSV.

// The right-to-left blocks, the high surrogates of those outside the BMP, and the right-to-left controls.
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\ud802\ud803\ud83a\ud83b\u200f\u202b\u202e]/
const LEFT_TO_RIGHT_MARK = '\u200e'
const FIRST_STRONG_ISOLATE = '\u2068'
const POP_DIRECTIONAL_ISOLATE = '\u2069'

// The mark keeps the paragraph left-to-right for renderers that take its direction from inside an isolate.
function isolateLine (line) {
  if (!RIGHT_TO_LEFT_PATTERN.test(line)) return line
  return LEFT_TO_RIGHT_MARK + FIRST_STRONG_ISOLATE + line + POP_DIRECTIONAL_ISOLATE
}

/** Stops `text` from reordering adjacent text. Without a right-to-left character, `text` is returned unchanged. */
export function isolateText (text) {
  // A line break ends an isolate.
  return RIGHT_TO_LEFT_PATTERN.test(text) ? text.replace(/.+/g, isolateLine) : text
}
