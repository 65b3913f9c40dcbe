// Lets a tab replace the tab bar and the status lines with a bar of its own.

import { createContext, useContext, useLayoutEffect } from 'react'
import { useLocation } from 'react-router-native'

/** Sets the path of the tab that hides the bar. It is null for a stacked screen, which has no tab bar. */
export const HiddenTabBarContext = createContext(null)

export function useHiddenTabBar (isHidden) {
  const setHidingTabPath = useContext(HiddenTabBarContext)
  const { pathname } = useLocation()
  useLayoutEffect(() => {
    if (!isHidden || !setHidingTabPath) return
    setHidingTabPath(pathname)
    return () => setHidingTabPath(null)
  }, [isHidden, pathname, setHidingTabPath])
}
