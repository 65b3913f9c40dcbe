// Lets any component open a bottom sheet above the whole app.

import { createContext, useContext } from 'react'

export const SheetContext = createContext(null)

/** Read by the screens: whether a sheet covers them. */
export const IsSheetOpenContext = createContext(false)

/** Read by the open sheet: `{ isClosing, onClosed }`. */
export const SheetStateContext = createContext(null)

/**
 * Returns `{ openSheet(element), pushSheet(element), closeSheet() }`. Inside a sheet, `openSheet` replaces that sheet,
 * `pushSheet` covers it and keeps its state, and `closeSheet` closes it together with those that cover it.
 */
export function useSheet () {
  return useContext(SheetContext)
}
