// Makes a chart segment a button. Its accessible name is the segment's text alternative.

import { Touchable } from '#views/components/touchable.jsx'
import { formatQuantity } from '#views/text/counts.js'

export function SegmentButton ({ segment: { label, count, onPress }, ...touchableProps }) {
  return <Touchable aria-label={`${label}: ${formatQuantity(count, 'record')}`} isDisabled={count === 0} onPress={onPress} {...touchableProps} />
}
