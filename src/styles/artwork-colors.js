// Colours of the drawn sleeves on the Welcome and Unlock screens. They are artwork, so they do not follow the theme.

export const ARTWORK_COLORS = [
  { background: '#14365c', primary: '#f2c14e', secondary: '#e8eef5' },
  { background: '#0f3d39', primary: '#7be0c3', secondary: '#f3ede4' },
  { background: '#e4572e', primary: '#ffc857', secondary: '#23211d' },
  { background: '#f8d7e0', primary: '#d7263d', secondary: '#1b1b3a' },
  { background: '#121212', primary: '#f3ede4', secondary: '#ff6a52' },
  { background: '#f3d34a', primary: '#23211d', secondary: '#c22e15' },
  { background: '#5d1049', primary: '#ff8fb1', secondary: '#ffd9a0' },
  { background: '#e9e3d5', primary: '#2a9d8f', secondary: '#24323c' },
  { background: '#3b1208', primary: '#f08a4b', secondary: '#f7dcb4' },
  { background: '#2b4f7e', primary: '#a9cdf0', secondary: '#ffffff' },
  { background: '#c9d8b6', primary: '#27452d', secondary: '#c22e15' }
]
