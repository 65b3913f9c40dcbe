// A price in a row or tile, above the caption that gives its basis or age.

import { formatMoney } from '#core/text/money.js'

import { Note } from './section.jsx'
import { Text } from './text.jsx'

export function PriceLabel ({ amount, currency, caption }) {
  return (
    <>
      <Text variant='bodyBold'>{formatMoney({ amount, currency })}</Text>
      <Note>{caption}</Note>
    </>
  )
}

/** Tells a price that is not loaded (`price` is nullish) apart from a release with nothing for sale. */
export function LowestPriceLabel ({ price, caption }) {
  if (!price) return <Note>price not loaded</Note>
  if (price.lowest !== null) return <PriceLabel amount={price.lowest} currency={price.currency} caption={caption} />
  return (
    <>
      <Text variant='secondary' color='textSecondary'>none for sale</Text>
      <Note>{caption}</Note>
    </>
  )
}
