// Colour primitives. Only the theme modules read them; components read theme roles.

export const palette = {
  white: '#ffffff',
  black: '#000000',
  paper: {
    100: '#f7f7f4',
    200: '#f3ede4',
    300: '#f0e8dc',
    400: '#ece7dd',
    500: '#d6cfc3',
    600: '#bdb4a8',
    700: '#9a9185'
  },
  ink: {
    100: '#6e675f',
    200: '#5f5a54',
    300: '#4a3520',
    400: '#40372f',
    500: '#2b241e',
    600: '#23211d',
    700: '#221c17',
    800: '#14100d',
    900: '#120a06'
  },
  vermilion: { light: '#ff6a52', dark: '#c22e15', dim: '#54261b' },
  green: { light: '#6fcf8f', dark: '#1f6f3d' },
  amber: { light: '#e5b454', dark: '#7d5700', pale: '#f3dfa2', dim: '#5a4514' },
  red: { light: '#ff8a80', dark: '#b3261e' },
  lightSeries: ['#4a3520', '#c22e15', '#b5832a', '#3f6f6a', '#33507a', '#8c4a6b'],
  darkSeries: ['#e2d3bb', '#ff6a52', '#e5b454', '#6fb3aa', '#85a6db', '#d18fb0']
}
