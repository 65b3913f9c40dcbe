// Chooses between the screens that precede the routes: Unlock, Welcome, the sign-in pages and First Sync.

import { useEffect, useState } from 'react'
import { useSelector } from 'react-redux'

import { selectAccountStatus, selectIsSigningIn, selectSignIn } from '#core/account/selectors.js'
import { selectHasSynced, selectProfile } from '#core/entities/selectors.js'
import { selectPurchase } from '#core/purchases/selectors.js'
import { AccountSwitchPage } from '#views/pages/account/account-switch-page.jsx'
import { AuthorizationPage } from '#views/pages/account/authorization-page.jsx'
import {
  NewerDatabasePage, SigningOutPage, SignOutFailurePage, StorageFailurePage
} from '#views/pages/account/status-pages.jsx'
import { FirstSyncPage } from '#views/pages/account/first-sync-page.jsx'
import { UnlockPage } from '#views/pages/account/unlock-page.jsx'
import { WelcomePage } from '#views/pages/account/welcome-page.jsx'
import { AppRoutes } from '#views/routes.jsx'
import { useSheet } from '#views/sheets/use-sheet.js'

const STATUS_PAGES = {
  signedOut: WelcomePage,
  signingOut: SigningOutPage,
  signOutFailed: SignOutFailurePage,
  newerDatabase: NewerDatabasePage,
  storageFailed: StorageFailurePage
}

function AccountPages ({ isExpired }) {
  const hasSynced = useSelector(selectHasSynced)
  const [isFirstSync, setIsFirstSync] = useState(!hasSynced)
  const [isBrowsingExpired, setIsBrowsingExpired] = useState(false)

  function browseSavedRecords () {
    setIsFirstSync(false)
    setIsBrowsingExpired(isExpired)
  }
  const showsWelcome = isExpired && !isBrowsingExpired
  if (showsWelcome) return <WelcomePage isExpired onBrowse={hasSynced ? browseSavedRecords : undefined} />
  return isFirstSync ? <FirstSyncPage onBrowse={browseSavedRecords} /> : <AppRoutes />
}

export function AccountGate ({ onReady }) {
  const { closeSheet } = useSheet()
  const accountStatus = useSelector(selectAccountStatus)
  const userId = useSelector(state => selectProfile(state)?.userId)
  const purchaseStatus = useSelector(state => selectPurchase(state).status)
  const isSigningIn = useSelector(selectIsSigningIn)
  const isConfirmingSwitch = useSelector(state => selectSignIn(state).status === 'confirmingSwitch')
  const isLoading = accountStatus === 'loading' || purchaseStatus === 'loading'

  useEffect(() => {
    if (!isLoading) onReady?.()
  }, [isLoading, onReady])

  // A sheet belongs to a screen that a sign-in or a change of the account's status removes.
  useEffect(() => closeSheet, [accountStatus, closeSheet, isSigningIn])

  if (isLoading) return null
  if (purchaseStatus !== 'unlocked') return <UnlockPage />
  if (isConfirmingSwitch) return <AccountSwitchPage />
  if (isSigningIn) return <AuthorizationPage />
  const StatusPage = STATUS_PAGES[accountStatus]
  return StatusPage ? <StatusPage /> : <AccountPages key={userId} isExpired={accountStatus === 'expired'} />
}
