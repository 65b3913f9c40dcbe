// The lowest price of a wanted release, with its time, its drop and the user's target, in at most four short lines.

import { useSelector } from 'react-redux'

import { selectPrice, selectTargetPrices } from '#core/entities/selectors.js'
import { getPriceDrop, isTargetReached } from '#core/entities/target-prices.js'
import { formatMoney } from '#core/text/money.js'
import { formatShortTimestamp } from '#views/text/dates.js'

import { LowestPriceLabel } from './price-label.jsx'
import { Note } from './section.jsx'
import { Text } from './text.jsx'

function TargetMark ({ price, targetPrice }) {
  if (isTargetReached({ price, targetPrice })) return <Text variant='captionBold' color='success'>target met</Text>
  return <Note>{`target ${formatMoney({ ...targetPrice, isRounded: Number.isInteger(targetPrice.amount) })}`}</Note>
}

export function WantPrice ({ releaseId }) {
  const price = useSelector(state => selectPrice(state, releaseId))
  const targetPrice = useSelector(state => selectTargetPrices(state).get(releaseId))
  const dropAmount = getPriceDrop(price)
  const dropText = dropAmount !== null && `down ${formatMoney({ amount: dropAmount, currency: price.currency })}`
  return (
    <>
      <LowestPriceLabel price={price} caption={price && `as of ${formatShortTimestamp(price.fetchedAt)}`} />
      {dropText && <Text variant='captionBold' color='success'>{dropText}</Text>}
      {targetPrice && <TargetMark price={price} targetPrice={targetPrice} />}
    </>
  )
}
