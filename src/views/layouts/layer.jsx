// One of several full-size layers. An inactive layer keeps its layout and scroll position but takes no touch or focus.

import { StyleSheet, View } from 'react-native'

export function Layer ({ isActive, isVisible = true, children }) {
  const style = [StyleSheet.absoluteFill, !isActive && styles.inactive, !isVisible && styles.hidden]
  return (
    <View collapsable={false} aria-hidden={!isActive} inert={!isActive} style={style}>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  inactive: { pointerEvents: 'none' },
  hidden: { opacity: 0 }
})
