// Nested text in which each occurrence of a typed code is marked.

import { splitAtMatches } from '#core/pressings/codes.js'
import { Text } from '#views/components/text.jsx'
import { useTheme } from '#views/hooks/use-theme.js'

export function HighlightedText ({ text, keys }) {
  const style = { backgroundColor: useTheme().highlight }
  return splitAtMatches(text, keys).map((segment, index) => segment.isMatch
    ? <Text key={index} testID='match' variant='secondary' style={style}>{segment.text}</Text>
    : segment.text)
}
