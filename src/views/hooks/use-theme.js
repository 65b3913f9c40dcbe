// Gives a component the colour roles of its nearest theme scope.

import { createContext, useContext } from 'react'

import { lightTheme } from '#styles/themes.js'

export const ThemeContext = createContext(lightTheme)

export function useTheme () {
  return useContext(ThemeContext)
}
