// The checkbox in the corner of a cover. It is decorative: the cell carries the role and the state.

import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { lightTheme } from '#styles/themes.js'
import { ThemeContext } from '#views/hooks/use-theme.js'

import { Icon } from './icon.jsx'

const BOX_SIZE = 24

/** Renders nothing while `isChecked` is undefined. Its colours suit any artwork, so they ignore the system theme. */
export function CheckMark ({ isChecked }) {
  if (isChecked === undefined) return null
  return (
    <ThemeContext value={lightTheme}>
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked ? <Icon name='check' color='surface' size={18} /> : <View style={styles.shade} />}
      </View>
    </ThemeContext>
  )
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: lightTheme.surface
  },
  checkedBox: { backgroundColor: lightTheme.accent },
  shade: { flex: 1, alignSelf: 'stretch', backgroundColor: lightTheme.scrim, opacity: 0.45 }
})
