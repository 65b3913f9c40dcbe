// The base of every control: a touch target of the minimum size with pressed and disabled feedback.

import { Pressable, StyleSheet } from 'react-native'

import { MIN_TOUCH_SIZE } from '#styles/metrics.js'

export function Touchable ({ isDisabled = false, style, ...pressableProps }) {
  return (
    <Pressable
      role='button'
      disabled={isDisabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  )
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 }
})
