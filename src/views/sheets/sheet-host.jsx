// Renders a stack of sheets above its children. Only the topmost open layer takes input.

import { nanoid } from '@reduxjs/toolkit'
import { useMemo, useState } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'

import { Layer } from '#views/layouts/layer.jsx'

import { IsSheetOpenContext, SheetContext, SheetStateContext } from './use-sheet.js'

/** `openSheet` and `closeSheet` act on the sheets from `sheetIndex` on, and `pushSheet` on those from `pushIndex`. */
function createControls ({ setSheets, sheetIndex, pushIndex }) {
  function insertSheet ({ element, index }) {
    // The keyboard is drawn above the sheet.
    Keyboard.dismiss()
    const sheet = { id: nanoid(), element, isClosing: false }
    setSheets(sheets => [...sheets.slice(0, index), sheet])
  }
  const startClosing = (sheet, index) => index < sheetIndex ? sheet : { ...sheet, isClosing: true }
  return {
    openSheet: element => insertSheet({ element, index: sheetIndex }),
    pushSheet: element => insertSheet({ element, index: pushIndex }),
    closeSheet: () => setSheets(sheets => sheets.map(startClosing))
  }
}

function removeSheet ({ sheets, id }) {
  const index = sheets.findIndex(sheet => sheet.id === id)
  return index === -1 ? sheets : sheets.slice(0, index)
}

function SheetLayer ({ sheet: { id, element, isClosing }, sheetIndex, isActive, setSheets }) {
  const controls = useMemo(
    () => createControls({ setSheets, sheetIndex, pushIndex: sheetIndex + 1 }),
    [setSheets, sheetIndex]
  )
  const sheetState = useMemo(
    () => ({ isClosing, onClosed: () => setSheets(sheets => removeSheet({ sheets, id })) }),
    [id, isClosing, setSheets]
  )
  return (
    <Layer isActive={isActive}>
      <SheetContext value={controls}>
        <SheetStateContext value={sheetState}>{element}</SheetStateContext>
      </SheetContext>
    </Layer>
  )
}

export function SheetHost ({ children }) {
  const [sheets, setSheets] = useState([])
  const controls = useMemo(() => createControls({ setSheets, sheetIndex: 0, pushIndex: 0 }), [])
  const topSheet = sheets.findLast(sheet => !sheet.isClosing)
  return (
    <SheetContext value={controls}>
      <View style={styles.host}>
        <Layer isActive={!topSheet}>
          <IsSheetOpenContext value={Boolean(topSheet)}>{children}</IsSheetOpenContext>
        </Layer>
        {sheets.map((sheet, index) => (
          <SheetLayer
            key={sheet.id}
            sheet={sheet}
            sheetIndex={index}
            isActive={sheet === topSheet}
            setSheets={setSheets}
          />
        ))}
      </View>
    </SheetContext>
  )
}

const styles = StyleSheet.create({
  host: { flex: 1, overflow: 'hidden' }
})
