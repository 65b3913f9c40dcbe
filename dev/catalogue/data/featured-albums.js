// The builders of featured releases, and the albums that have several featured pressings.

import { parseList } from './parse-list.js'

export function defineFormat (name, descriptions, options) {
  return { name, qty: '1', descriptions: parseList(descriptions), ...options }
}

export function definePressing (year, country, [name, catno], ...formats) {
  return { year, country, labels: [{ name, catno }], formats }
}

export function defineAlbum (profileName, styles, [design, palette] = []) {
  return { profileName, styles: parseList(styles), cover: { design, palette } }
}

export const LP = defineFormat('Vinyl', 'LP, Album')

export const LATE_HARVEST = {
  ...defineAlbum('classicRock', 'Folk Rock, Prog Rock', ['rainbow', 'harvest']),
  masterId: 48_120
}
export const CARTOGRAPHY = {
  ...defineAlbum('indieRock', 'Indie Rock, Dream Pop', ['contours', 'lagoon']),
  masterId: 48_121
}
export const SNOWBLIND = { ...defineAlbum('ambient', 'Ambient', ['plain', 'white']), masterId: 6_204_153 }
export const NORDLYS = { ...defineAlbum('ambient', 'Ambient, Drone', ['waves', 'pine']), masterId: 6_204_190 }
