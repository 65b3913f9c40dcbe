// Invents the `formats` of a pressing from the media that existed in its year.

import { parseList } from '../data/parse-list.js'

const WRAPPER_FORMAT_NAMES = ['Box Set', 'All Media']
const VINYL_VARIANTS = parseList(`180 Gram, 180 Gram, Gatefold, Clear, White, Red Translucent, Blue Marbled, Gold,
  Sea Glass Green, Orange With Black Splatter, Hot Pink [Opaque], Oxblood, Coke Bottle Clear`)

export function countDiscs (formats) {
  const mediaFormats = formats.filter(({ name }) => !WRAPPER_FORMAT_NAMES.includes(name))
  return mediaFormats.reduce((sum, { qty }) => sum + Number(qty), 0)
}

export function hasFormat (release, name) {
  return release.formats.some(format => format.name === name || format.descriptions?.includes(name))
}

function getCompactDiscShare (year) {
  if (year < 1986) return 0
  return year < 2008 ? 0.5 : 0.12
}

function generateAlbumDescriptions ({ album, year, random }) {
  const isReissue = year - album.year > 2
  if (!isReissue) return ['Album']
  const isRemastered = year > 1994 && random.getBoolean(0.6)
  return isRemastered ? ['Album', 'Reissue', 'Remastered'] : ['Album', 'Reissue']
}

function generateVinylText ({ year, random }) {
  if (year >= 2008) return random.getBoolean(0.65) ? random.pickItem(VINYL_VARIANTS) : null
  return year >= 1967 && random.getBoolean(0.14) ? 'Gatefold' : null
}

export function generateFormats ({ album, year, random }) {
  if (album.singleSize) return [{ name: 'Vinyl', qty: '1', descriptions: [album.singleSize, '45 RPM', 'Single'] }]

  const descriptions = generateAlbumDescriptions({ album, year, random })
  const isCompactDisc = random.getBoolean(getCompactDiscShare(year))
  if (isCompactDisc) {
    const isDigipak = year > 1996 && random.getBoolean(0.3)
    return [{ name: 'CD', qty: '1', descriptions, ...(isDigipak && { text: 'Digipak' }) }]
  }

  const isCassette = year >= 1978 && random.getBoolean(year < 1996 ? 0.16 : 0.04)
  if (isCassette) {
    const isChromeTape = random.getBoolean(0.4)
    return [{ name: 'Cassette', qty: '1', descriptions, ...(isChromeTape && { text: 'Chrome, Dolby' }) }]
  }

  const channels = year < 1970 ? [random.pickItem(year < 1958 ? ['Mono'] : ['Mono', 'Stereo'])] : []
  const text = generateVinylText({ year, random })
  const isDoubleAlbum = album.year >= 1968 && random.getBoolean(0.1)
  const qty = isDoubleAlbum ? '2' : '1'
  return [{ name: 'Vinyl', qty, descriptions: ['LP', ...descriptions, ...channels], ...(text && { text }) }]
}
