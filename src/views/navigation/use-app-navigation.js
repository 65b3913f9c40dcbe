// Navigation functions with stable identities, so that a row or a cover does not re-render when the location changes.

import { createContext, useContext } from 'react'

export const NavigationContext = createContext(null)
export const ScreenFocusContext = createContext(true)

/** Returns the functions that NavigationProvider creates. */
export function useAppNavigation () {
  return useContext(NavigationContext)
}

/** Returns false while the screen is mounted behind another screen or tab. */
export function useIsScreenFocused () {
  return useContext(ScreenFocusContext)
}
