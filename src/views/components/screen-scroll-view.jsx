// The vertical scroll view of a screen.
// It reads the screen's focus itself, so opening another screen does not render its list again.

import { ScrollView } from 'react-native'

import { useIsScreenFocused } from '#views/navigation/use-app-navigation.js'

// FlashList needs every scroll event, and react-native-web's default reports only the first and the last.
const SCROLL_EVENT_THROTTLE_MS = 1

/** iOS ignores a tap on the status bar when more than one mounted scroll view has `scrollsToTop`. */
export function ScreenScrollView (scrollViewProps) {
  const isFocused = useIsScreenFocused()
  return (
    <ScrollView
      tabIndex={0}
      scrollsToTop={isFocused}
      scrollEventThrottle={SCROLL_EVENT_THROTTLE_MS}
      {...scrollViewProps}
    />
  )
}
