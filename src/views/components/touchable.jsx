// The base of every control: a touch target of the minimum size with pressed and disabled feedback.

import { Pressable, StyleSheet } from 'react-native'

import { MIN_TOUCH_SIZE } from '#styles/metrics.js'

import { guardPress } from './double-tap-guard.js'

const REPEATABLE_ROLES = ['checkbox', 'radio']

/** A double tap counts as one press, unless `isRepeatable`: the control stays in position and is tapped in series. */
export function Touchable ({
  role = 'button', isDisabled = false, isRepeatable = REPEATABLE_ROLES.includes(role), style, onPress, ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, isDisabled && styles.disabled]}
      onPress={guardPress({ onPress, isRepeatable })}
      {...pressableProps}
    />
  )
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 }
})
