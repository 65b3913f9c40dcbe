// Sleeve palettes. `foreground` is legible on `background`; `accents` run from light to dark.

import { colord } from 'colord'

function definePalette (hexValues) {
  const [background, foreground, ...accents] = hexValues.split(' ').map(hexValue => `#${hexValue}`)
  const isBackgroundDarker = colord(background).brightness() < colord(foreground).brightness()
  const [dark, light] = isBackgroundDarker ? [background, foreground] : [foreground, background]
  return { background, foreground, accents, dark, light }
}

export const PALETTES = {
  midnight: definePalette('12355b f1f4f2 f4c24f 4f9bc4 25608f'),
  harvest: definePalette('e4572e 23110b ffc857 f7933b a8321a'),
  pine: definePalette('0f3b38 eaf6ee 8fe8c8 3fae93 1d6b62'),
  rose: definePalette('f7d6de 1d1a3a ff9fb2 f0566b c81d44'),
  lemon: definePalette('f3d34a 1b1a17 fff4cf ec8a2f c8402a'),
  ember: definePalette('35100a fbe9d7 ffb866 ee7439 a5301c'),
  lagoon: definePalette('e9e4d4 1f2f38 f0b67f 35a796 21707a'),
  plum: definePalette('3d0c37 fdeaf3 ffb3c7 ec4f88 8f2a86'),
  fjord: definePalette('d5e2ea 14263a f4efe2 7ba3bd 3c6488'),
  cocoa: definePalette('3a2317 fbeed2 f6c453 e58332 b5432a'),
  tangerine: definePalette('fbefd9 33190f ffc145 f77f2a d6401f'),
  neon: definePalette('160f38 fdf3ff ffd166 ff5d9e 5f3bd1'),
  cobalt: definePalette('1836b2 fff8ec ffd9c2 ff6f4d 0d1f73'),
  moss: definePalette('2c3820 f3efd8 e3d37a 9db05a 5a7238'),
  terracotta: definePalette('f0dfc8 3b2119 e9b872 cf7248 8f3f2c'),
  poppy: definePalette('c81f26 fff5e6 ffd9a0 f58a5b 6e0f1a'),
  mint: definePalette('c7ead9 10302b fff6dc ff8a6b 1f7f72'),
  lilac: definePalette('d9cdf0 241a45 fff0c9 f08aa8 6549b8'),
  petrol: definePalette('0b2f3f f5efe0 f5d491 ee6c4d 1b7187'),
  mustard: definePalette('d9a121 1d1a14 f8ecd0 d9582b 20565c'),
  primary: definePalette('f2ecdf 17171a f6c21c e2432b 1f4fa3'),
  sky: definePalette('7ec4e8 0f2440 fffaf0 ff8c69 1d63b0'),
  oxblood: definePalette('4d1220 f8e8da eec79a d4735e 8c2b38'),
  acid: definePalette('121411 f1f5e6 d9f24a 4fc46a 1d6b52'),
  coral: definePalette('ff8970 2a1433 ffe8c2 ffc05c 8a2a63'),
  emerald: definePalette('0d6b45 fff7dc ffd83d ef6a32 083d2a'),
  kraft: definePalette('c9a97e 201a14 f4ead5 d4552f 3d4f4a'),
  ice: definePalette('0c1420 eaf3fb bfe6f7 4aa8e0 1e4f8c'),
  blush: definePalette('f6e7dc 25352f f2b8a2 8fae92 3f6654'),
  white: definePalette('fbfbfa 202020 ececea c4c4c2 8a8a88'),
  grey: definePalette('8c8c8c 111111 dcdcdc b0b0b0 4d4d4d'),
  black: definePalette('0b0b0b f4f4f4 e2e2e2 8f8f8f 3d3d3d')
}
