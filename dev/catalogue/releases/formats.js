// Invents the `formats` of a pressing from the media that existed in its year.

import { parseList } from '../data/parse-list.js'

const WRAPPER_FORMAT_NAMES = ['Box Set', 'All Media']
const VINYL_VARIANTS = parseList(`180 Gram, 180 Gram, Gatefold, Clear, White, Red Translucent, Blue Marbled, Gold, Sea Glass Green, Orange With Black Splatter,
  Hot Pink [Opaque], Oxblood, Coke Bottle Clear`)

export function countDiscs (formats) {
  return formats.filter(({ name }) => !WRAPPER_FORMAT_NAMES.includes(name)).reduce((sum, { qty }) => sum + Number(qty), 0)
}

export function hasFormat (release, name) {
  return release.formats.some(format => format.name === name || format.descriptions?.includes(name))
}

function getCompactDiscShare (year) {
  if (year < 1986) return 0
  return year < 2008 ? 0.5 : 0.12
}

export function generateFormats ({ album, year, random }) {
  if (album.singleSize) return [{ name: 'Vinyl', qty: '1', descriptions: [album.singleSize, '45 RPM', 'Single'] }]

  const isReissue = year - album.year > 2
  const descriptions = ['Album', ...(isReissue ? ['Reissue'] : []), ...(isReissue && year > 1994 && random.getBoolean(0.6) ? ['Remastered'] : [])]
  if (random.getBoolean(getCompactDiscShare(year))) return [{ name: 'CD', qty: '1', descriptions, ...(year > 1996 && random.getBoolean(0.3) && { text: 'Digipak' }) }]
  if (year >= 1978 && random.getBoolean(year < 1996 ? 0.16 : 0.04)) return [{ name: 'Cassette', qty: '1', descriptions, ...(random.getBoolean(0.4) && { text: 'Chrome, Dolby' }) }]

  const channels = year < 1970 ? [random.pickItem(year < 1958 ? ['Mono'] : ['Mono', 'Stereo'])] : []
  const text = year >= 2008 ? random.getBoolean(0.65) && random.pickItem(VINYL_VARIANTS) : year >= 1967 && random.getBoolean(0.14) && 'Gatefold'
  return [{ name: 'Vinyl', qty: album.year >= 1968 && random.getBoolean(0.1) ? '2' : '1', descriptions: ['LP', ...descriptions, ...channels], ...(text && { text }) }]
}
