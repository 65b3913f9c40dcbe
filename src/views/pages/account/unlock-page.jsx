// Offers the single purchase while the Purchases service reports the app as locked.

import { useDispatch, useSelector } from 'react-redux'

import { selectPurchase } from '#core/purchases/selectors.js'
import { purchaseActions } from '#core/purchases/slice.js'
import { Button } from '#views/components/button.jsx'
import { Notice } from '#views/components/notice.jsx'

import { IntroLayout } from './intro-layout.jsx'

const FAILURE_NOTICES = {
  purchaseFailed: {
    title: 'Purchase not completed',
    message: 'The store didn’t confirm it. Check your connection and try again.'
  },
  restoreFailed: {
    title: 'Purchase not restored',
    message: 'The store couldn’t be asked for your purchase. Check your connection and try again.'
  },
  nothingToRestore: {
    title: 'No purchase to restore',
    message: 'Check that you are signed in to the store account that bought Sleevecase.'
  }
}

export function UnlockPage () {
  const dispatch = useDispatch()
  const { status, errorCode } = useSelector(selectPurchase)
  const isPending = status === 'pending'
  const buyApp = () => dispatch(purchaseActions.buyApp())
  const restorePurchase = () => dispatch(purchaseActions.restorePurchase())
  return (
    <IntroLayout title='Unlock Sleevecase' message='Pay once and keep it. No subscription, no ads and no tracking.'>
      {errorCode && <Notice {...FAILURE_NOTICES[errorCode]} />}
      <Button variant='primary' label='Buy' isDisabled={isPending} onPress={buyApp} />
      <Button label='Restore purchase' isDisabled={isPending} onPress={restorePurchase} />
    </IntroLayout>
  )
}
