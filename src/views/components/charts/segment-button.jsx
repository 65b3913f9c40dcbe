// Makes a chart segment a button. Its accessible name is the segment's text alternative.

import { Touchable } from '#views/components/touchable.jsx'
import { formatQuantity } from '#views/text/counts.js'

export function SegmentButton ({ segment: { label, count, onPress }, ...touchableProps }) {
  const accessibleName = `${label}: ${formatQuantity(count, 'record')}`
  return <Touchable aria-label={accessibleName} isDisabled={count === 0} onPress={onPress} {...touchableProps} />
}
