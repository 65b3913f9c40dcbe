// Renders at most one sheet above its children, which are inert while it is open.

import { useMemo, useState } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'

import { Layer } from '#views/layouts/layer.jsx'

import { SheetContext, SheetStateContext } from './use-sheet.js'

export function SheetHost ({ children }) {
  const [sheet, setSheet] = useState({ key: 0, element: null, isClosing: false })
  const controls = useMemo(() => ({
    openSheet (element) {
      // The keyboard is drawn above the sheet.
      Keyboard.dismiss()
      setSheet(({ key }) => ({ key: key + 1, element, isClosing: false }))
    },
    closeSheet: () => setSheet(current => ({ ...current, isClosing: true }))
  }), [])
  const sheetState = useMemo(() => ({
    isClosing: sheet.isClosing,
    onClosed: () => setSheet(current => current.key === sheet.key ? { ...current, element: null } : current)
  }), [sheet.isClosing, sheet.key])
  const isOpen = sheet.element !== null && !sheet.isClosing

  return (
    <SheetContext value={controls}>
      <View style={styles.host}>
        <Layer isActive={!isOpen}>{children}</Layer>
        {sheet.element && (
          <Layer key={sheet.key} isActive={isOpen}>
            <SheetStateContext value={sheetState}>{sheet.element}</SheetStateContext>
          </Layer>
        )}
      </View>
    </SheetContext>
  )
}

const styles = StyleSheet.create({
  host: { flex: 1, overflow: 'hidden' }
})
