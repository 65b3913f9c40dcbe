// Lets any component open a bottom sheet above the whole app.

import { createContext, useContext } from 'react'

export const SheetContext = createContext(null)

/** Read by the open sheet: `{ isClosing, onClosed }`. */
export const SheetStateContext = createContext(null)

/** Returns `{ openSheet(element), closeSheet() }`. A new sheet replaces the open one. */
export function useSheet () {
  return useContext(SheetContext)
}
