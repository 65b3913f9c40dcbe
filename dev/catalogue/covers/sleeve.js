// Composes one gallery image of a release as an SVG document. Pressings of one master share their design and palette.

import { GENRE_PROFILES } from '../data/genre-profiles.js'
import { createRandom } from '../random.js'
import { formatArtistCredit, removeNamesakeSuffix } from '../releases/artist-credit.js'
import { GEOMETRIC_DESIGNS } from './designs/geometric.js'
import { ILLUSTRATION_DESIGNS } from './designs/illustrations.js'
import { LANDSCAPE_DESIGNS } from './designs/landscapes.js'
import { TEXTURE_DESIGNS } from './designs/textures.js'
import { TYPOGRAPHIC_DESIGNS } from './designs/typographic.js'
import { drawBackCover, drawMedium } from './gallery.js'
import { PALETTES } from './palettes.js'
import { CANVAS_SIZE, drawBackground, drawElement } from './svg.js'

export const DESIGNS = {
  ...GEOMETRIC_DESIGNS, ...ILLUSTRATION_DESIGNS, ...LANDSCAPE_DESIGNS, ...TEXTURE_DESIGNS, ...TYPOGRAPHIC_DESIGNS
}

// Mid grey is too dull for most designs, so a release has to name it.
const DEFAULT_PALETTE_NAMES = Object.keys(PALETTES).filter(name => name !== 'grey')

function createSleeve (release) {
  const random = createRandom(`sleeve:${release.masterId || release.id}`)
  const [label] = release.labels
  return {
    release,
    random,
    title: release.title,
    artist: formatArtistCredit(release.artists).replace(/^Various$/, 'Various Artists'),
    imprint: label ? `${removeNamesakeSuffix(label.name)} ${label.catno === 'none' ? '' : label.catno}` : '',
    palette: PALETTES[release.cover?.palette ?? random.pickItem(DEFAULT_PALETTE_NAMES)],
    designName: release.cover?.design ?? random.pickItem(GENRE_PROFILES[release.profileName].designs)
  }
}

function drawContent ({ sleeve, imageIndex }) {
  if (imageIndex === 0) return DESIGNS[sleeve.designName](sleeve)
  return imageIndex === 1 ? drawBackCover(sleeve) : drawMedium(sleeve, imageIndex % 2 === 0 ? 'A' : 'B')
}

export function drawImage ({ release, imageIndex, size }) {
  const sleeve = createSleeve(release)
  const viewBox = `0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`
  const layers = [drawBackground(sleeve.palette.background), drawContent({ sleeve, imageIndex })]
  return drawElement('svg', { xmlns: 'http://www.w3.org/2000/svg', width: size, height: size, viewBox }, layers)
}
