// The text by which a query found a record, with its label.

import { Text } from './text.jsx'

export function MatchingLine ({ text }) {
  return Boolean(text) && <Text variant='caption' color='accent' numberOfLines={4}>{text}</Text>
}
