// Full-screen messages for the states in which no collection can be shown.

import { StyleSheet } from 'react-native'
import { useDispatch } from 'react-redux'

import { accountActions } from '#core/account/slice.js'
import { EmptyState } from '#views/components/empty-state.jsx'
import { Screen, ScrollContent } from '#views/layouts/screen.jsx'

function StatusPage (emptyStateProps) {
  return (
    <Screen>
      <ScrollContent reachesBottomEdge style={styles.content}><EmptyState {...emptyStateProps} /></ScrollContent>
    </Screen>
  )
}

export function CrashPage ({ resetErrorBoundary }) {
  const button = { label: 'Restart', variant: 'primary', onPress: () => resetErrorBoundary() }
  return (
    <StatusPage
      title='Sleevecase ran into a problem'
      message='Restarting keeps everything that is saved on this phone.'
      buttons={[button]}
    />
  )
}

function RetryPage ({ title, message }) {
  const dispatch = useDispatch()
  const button = { label: 'Try again', variant: 'primary', onPress: () => dispatch(accountActions.retryLaunch()) }
  return <StatusPage title={title} message={message} buttons={[button]} />
}

export function StorageFailurePage () {
  return (
    <RetryPage
      title='Sleevecase can’t use its storage'
      message='Check that this phone has free storage space, then try again.'
    />
  )
}

export function SignOutFailurePage () {
  return <RetryPage title='Sign-out didn’t finish' message='Some of your data may still be on this phone.' />
}

export function NewerDatabasePage () {
  return (
    <StatusPage
      title='Update Sleevecase'
      message='Your records were saved by a newer version. They are untouched and will open once you update the app.'
    />
  )
}

export function SigningOutPage () {
  return <StatusPage title='Signing out' message='Removing your records from this phone.' />
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' }
})
