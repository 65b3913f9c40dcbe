// Maps each colour role to a primitive. Every text role reaches 4.5:1 on both surfaces of its theme.

import { palette } from './palette.js'

const { paper, ink, vermilion, green, amber, red } = palette

export const TEXT_ROLES = ['text', 'textSecondary', 'textTertiary', 'accent', 'success', 'warning', 'error']

export const lightTheme = {
  isDark: false,
  surface: paper[100],
  surfaceSecondary: paper[300],
  text: ink[600],
  textSecondary: ink[200],
  textTertiary: ink[100],
  border: paper[500],
  divider: paper[400],
  accent: vermilion.dark,
  success: green.dark,
  warning: amber.dark,
  error: red.dark,
  selection: ink[300],
  highlight: amber.pale,
  scrim: ink[900],
  chartSeries: palette.lightSeries,
  chartRemainder: paper[700]
}

export const darkTheme = {
  isDark: true,
  surface: ink[800],
  surfaceSecondary: ink[700],
  text: paper[200],
  textSecondary: paper[600],
  textTertiary: paper[700],
  border: ink[400],
  divider: ink[500],
  accent: vermilion.light,
  success: green.light,
  warning: amber.light,
  error: red.light,
  selection: palette.darkSeries[0],
  highlight: amber.dim,
  scrim: palette.black,
  chartSeries: palette.darkSeries,
  chartRemainder: ink[100]
}

/** The scope of progress panels and the value headline: one colour on near black. */
export const statusTheme = {
  ...darkTheme,
  ...Object.fromEntries(TEXT_ROLES.map(role => [role, vermilion.light])),
  surface: ink[900],
  surfaceSecondary: ink[900],
  border: vermilion.dim,
  divider: vermilion.dim
}
