// The text by which a query found a record, with its label.

import { Text } from './text.jsx'

/** Each line of `text` is truncated separately, so a long one cannot hide the next. */
export function MatchingLine ({ text }) {
  if (!text) return null
  return text.split('\n').map((line, index) => (
    <Text key={index} variant='caption' color='accent' numberOfLines={4}>{line}</Text>
  ))
}
