// A price in a row or tile, above the caption that gives its basis or age.

import { shallowEqual, useSelector } from 'react-redux'

import { getFieldValue } from '#core/entities/fields.js'
import { selectCopyFields } from '#core/entities/list-selectors.js'
import { isPriceComplete } from '#core/entities/prices.js'
import { selectCurrency, selectPrice } from '#core/entities/selectors.js'
import { getCopyValue } from '#core/entities/valuation.js'
import { formatMoney } from '#core/text/money.js'
import { getPriceBasisLabel } from '#views/text/labels.js'

import { Note } from './section.jsx'
import { Text } from './text.jsx'

const NOT_LOADED_TEXT = 'price not loaded'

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
  if (!price) return <Note>{NOT_LOADED_TEXT}</Note>
  if (price.lowest !== null) return <PriceLabel amount={price.lowest} currency={price.currency} caption={caption} />
  return (
    <>
      <Text variant='secondary' color='textSecondary'>none for sale</Text>
      <Note>{caption}</Note>
    </>
  )
}

function selectCopyValue (state, item) {
  const mediaCondition = getFieldValue(item, selectCopyFields(state).mediaCondition)
  return getCopyValue(selectPrice(state, item.releaseId), mediaCondition, selectCurrency(state))
}

export function CopyValueLabel ({ item }) {
  const value = useSelector(state => selectCopyValue(state, item), shallowEqual)
  const isLoaded = useSelector(state => isPriceComplete(selectPrice(state, item.releaseId), selectCurrency(state)))
  if (!value) return <Note>{isLoaded ? 'no price' : NOT_LOADED_TEXT}</Note>
  return <PriceLabel amount={value.amount} currency={value.currency} caption={getPriceBasisLabel(value)} />
}
