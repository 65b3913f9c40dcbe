// Shows the current notification as a toast and announces it to screen readers.

import { useEffect, useLayoutEffect } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast from 'react-native-toast-message'
import { useSelector, useStore } from 'react-redux'

import { selectCurrentNotification } from '#core/notifications/selectors.js'
import { notificationActions } from '#core/notifications/slice.js'
import { MAX_CONTENT_WIDTH, MOVE_DURATION_MS, OVERLAY_SHADOW, spacing } from '#styles/metrics.js'
import { darkTheme } from '#styles/themes.js'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { ThemeContext } from '#views/hooks/use-theme.js'
import { joinParts } from '#views/text/labels.js'
import { describeNotification } from '#views/text/notifications.js'

const SHORT_DURATION_MS = 3000
const LONG_DURATION_MS = 8000
// Clears the tab bar with the progress strip, and the action bar of Release Detail.
const BOTTOM_OFFSET = 112

function ToastCard ({ isVisible, text1, text2, hide, props: { buttonLabel, onButtonPress } }) {
  if (!isVisible) return null
  function handlePress () {
    hide()
    onButtonPress()
  }
  return (
    <ThemeContext value={darkTheme}>
      <View role='alert' style={styles.card}>
        <View style={styles.lines}>
          <Text variant='secondaryBold'>{text1}</Text>
          {Boolean(text2) && <Text variant='caption' color='textSecondary' numberOfLines={4}>{text2}</Text>}
        </View>
        {buttonLabel && (
          <Touchable style={styles.button} onPress={handlePress}>
            <Text variant='button' color='accent' style={styles.buttonLabel}>{buttonLabel}</Text>
          </Touchable>
        )}
      </View>
    </ThemeContext>
  )
}

const TOAST_CONFIG = { notification: toastProps => <ToastCard {...toastProps} /> }

function selectDescription (state) {
  const notification = selectCurrentNotification(state)
  return notification && describeNotification({ notification, state })
}

function selectAnnouncement (state) {
  const description = selectDescription(state)
  return description && joinParts([description.title, description.message], '. ')
}

export function ToastHost () {
  const store = useStore()
  const insets = useSafeAreaInsets()
  const animationDurationMs = useReducedMotion() ? 0 : MOVE_DURATION_MS
  const notificationId = useSelector(state => selectCurrentNotification(state)?.id)
  const announcement = useSelector(selectAnnouncement)

  // The screens that precede the routes show their own errors.
  useLayoutEffect(() => { store.dispatch(notificationActions.clearNotifications()) }, [store])

  useEffect(() => {
    const notification = selectCurrentNotification(store.getState())
    if (!notification) return Toast.hide()
    const dismissNotification = () => { store.dispatch(notificationActions.dismissNotification(notification)) }
    const description = selectDescription(store.getState())
    if (!description) return dismissNotification()

    const { title, message, button } = description
    Toast.show({
      text1: title,
      text2: message,
      visibilityTime: button || notification.errorCode ? LONG_DURATION_MS : SHORT_DURATION_MS,
      animationConfig: { type: 'timing', duration: animationDurationMs },
      props: { buttonLabel: button?.label, onButtonPress: () => button.actions.forEach(store.dispatch) },
      onHide: dismissNotification
    })
    AccessibilityInfo.announceForAccessibility(announcement)
  }, [animationDurationMs, announcement, notificationId, store])

  const bottomOffset = insets.bottom + BOTTOM_OFFSET
  return <Toast config={TOAST_CONFIG} type='notification' position='bottom' bottomOffset={bottomOffset} />
}

const styles = StyleSheet.create({
  card: {
    width: '92%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: darkTheme.border,
    backgroundColor: darkTheme.surfaceSecondary,
    boxShadow: OVERLAY_SHADOW
  },
  lines: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.md, paddingVertical: spacing.smd },
  button: { maxWidth: '40%', justifyContent: 'center', paddingRight: spacing.md },
  buttonLabel: { textAlign: 'right' }
})
