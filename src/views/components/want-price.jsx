// The lowest price of a wanted release.

import { useSelector } from 'react-redux'

import { selectPrice } from '#core/entities/selectors.js'
import { formatMoney } from '#core/text/money.js'
import { formatShortTimestamp } from '#views/text/dates.js'

import { LowestPriceLabel } from './price-label.jsx'
import { Text } from './text.jsx'

function describePriceDrop ({ previousLowest, lowest, currency }) {
  return `down ${formatMoney({ amount: previousLowest - lowest, currency })}`
}

export function WantPrice ({ releaseId }) {
  const price = useSelector(state => selectPrice(state, releaseId))
  const hasDropped = price?.lowest != null && price.lowest < price.previousLowest
  return (
    <>
      <LowestPriceLabel price={price} caption={price && `as of ${formatShortTimestamp(price.fetchedAt)}`} />
      {hasDropped && <Text variant='captionBold' color='success'>{describePriceDrop(price)}</Text>}
    </>
  )
}
