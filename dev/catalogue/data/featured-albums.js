// The builders of featured releases, and the albums that have several featured pressings.

import { EXAMPLE_MASTER } from '../examples.js'
import { BLUE_MERIDIAN_TRACKS } from './featured-tracklists.js'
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

/** Returns the runouts of both sides. `#` in `template` stands for the side's letter. */
export function defineRunouts (template) {
  return ['A', 'B'].map(side => template.replaceAll('#', side))
}

export const LP = defineFormat('Vinyl', 'LP, Album')
export const REISSUED_LP = defineFormat('Vinyl', 'LP, Album, Reissue')
export const REISSUED_CD = defineFormat('CD', 'Album, Reissue')

/** The credits of every album of the `owned` example's artist. */
export const QUARTET_CREDITS = [
  { name: 'Ada Okonkwo', role: 'Piano, Composed By' },
  { name: 'Wendell Pike', role: 'Double Bass' },
  { name: 'Horace Mabry', role: 'Drums' },
  { name: 'Ruth K. Mandel', role: 'Producer' }
]
const SAXOPHONE_CREDIT = { name: 'Dexter Amory', anv: 'Dex Lamont', role: 'Tenor Saxophone', tracks: 'A1 to A3, B2' }

export const BLUE_MERIDIAN = {
  ...defineAlbum('hardBop', 'Hard Bop, Modal', ['sunset', 'midnight']),
  masterId: 6_204_012,
  tracklist: BLUE_MERIDIAN_TRACKS,
  credits: QUARTET_CREDITS.toSpliced(1, 0, SAXOPHONE_CREDIT)
}
export const LATE_HARVEST = {
  ...defineAlbum('classicRock', 'Folk Rock, Prog Rock', ['rainbow', 'harvest']),
  masterId: 48_120
}
export const CARTOGRAPHY = {
  ...defineAlbum('indieRock', 'Indie Rock, Dream Pop', ['contours', 'lagoon']),
  masterId: 48_121
}
export const SNOWBLIND = { ...defineAlbum('ambient', 'Ambient', ['plain', 'white']), masterId: EXAMPLE_MASTER.id }
export const NORDLYS = { ...defineAlbum('ambient', 'Ambient, Drone', ['waves', 'pine']), masterId: 6_204_190 }
