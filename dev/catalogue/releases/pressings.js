// Invents albums and their pressings. An album holds what its pressings share; a pressing is a release record.

import { GENRE_PROFILES } from '../data/genre-profiles.js'
import { createRandom } from '../random.js'
import { generateBarcode, generateBarcodeSpellings } from './barcodes.js'
import { generateFormats } from './formats.js'

export const FIRST_BARCODE_YEAR = 1981
export const LAST_YEAR = 2025

const REISSUE_COUNTRIES = ['Europe', 'Europe', 'US', 'Japan', 'UK & Europe']

/** Returns the values that stay the same across one artist's albums. */
export function generateCareer ({ artistName, profileName }) {
  const random = createRandom(`career:${artistName}`)
  const { yearRange: [firstYear, lastYear], countries, labels, styles } = GENRE_PROFILES[profileName]
  return {
    profileName,
    artists: [{ name: artistName }],
    debutYear: random.getInteger(firstYear, lastYear - 4),
    country: random.pickItem(countries),
    label: random.pickItem(labels),
    style: random.pickItem(styles)
  }
}

export function generateAlbum ({ career: { debutYear, style, ...career }, albumIndex, masterId, title }) {
  const random = createRandom(`album:${masterId}:${title}`)
  const { genres, styles, singleSize, yearRange } = GENRE_PROFILES[career.profileName]
  return {
    ...career,
    masterId,
    title,
    genres,
    styles: [...new Set([style, random.pickItem(styles)])],
    year: Math.min(debutYear + albumIndex * 2 + random.getInteger(0, 1), yearRange[1]),
    singleSize: random.getBoolean(0.2) ? singleSize : undefined
  }
}

// Prices are in US dollars and rise with the ratio of want to have.
function generateMarket ({ formats, year, random }) {
  const have = Math.ceil(random.getLogNormal({ median: 620, sigma: 1.5 }))
  const demandRatio = random.getLogNormal({ median: 0.4 * (620 / have) ** 0.25, sigma: 0.7 })
  const basePrice = formats[0].descriptions.includes('LP') ? (year < 1970 ? 38 : 26) : 11
  const demandPrice = random.getLogNormal({ median: basePrice * demandRatio ** 0.55, sigma: 0.4 })
  const suggestedPrice = Number((1.5 + demandPrice).toFixed(2))
  return {
    have,
    want: Math.round(have * demandRatio),
    suggestedPrice,
    lowestPrice: Math.ceil(suggestedPrice * random.getFloat(0.4, 1.05) * 4) / 4,
    numForSale: Math.ceil(have * random.getFloat(0.004, 0.035))
  }
}

function generateReissueYear ({ album, pressingIndex, random }) {
  const earliestYear = pressingIndex % 2 === 1 ? 2009 : 1987
  return random.getInteger(Math.max(album.year, earliestYear), LAST_YEAR)
}

function generateCatalogueNumber ({ label, formats, year, random }) {
  if (year < 1990) return `${label.prefix} ${random.getInteger(1001, 9899)}`
  const infix = formats[0].name === 'CD' ? 'CD' : '-'
  return `${label.prefix}${infix}${random.getInteger(101, 489)}`
}

/** `pressingIndex` 0 is the original pressing. The result has a year, art and prices; `addDataGaps` removes some. */
export function generatePressing ({ id, album, pressingIndex = 0 }) {
  const random = createRandom(`pressing:${id}`)
  const { masterId, title, artists, genres, styles, profileName, label } = album
  const year = pressingIndex === 0 ? album.year : generateReissueYear({ album, pressingIndex, random })
  const country = pressingIndex === 0 ? album.country : random.pickItem(REISSUE_COUNTRIES)
  const formats = generateFormats({ album, year, random })
  const catalogueNumber = generateCatalogueNumber({ label, formats, year, random })
  const hasBarcode = year >= FIRST_BARCODE_YEAR
  return {
    id,
    masterId,
    title,
    artists,
    genres,
    styles,
    profileName,
    year,
    country,
    formats,
    labels: [{ name: label.name, catno: catalogueNumber }],
    barcodes: hasBarcode ? generateBarcodeSpellings({ barcode: generateBarcode({ id, country }), random }) : [],
    imageCount: random.getInteger(2, 4),
    primaryImageIndex: 0,
    ...generateMarket({ formats, year, random })
  }
}

/** Returns the edition of `pressing` for another country, which carries the same barcode. */
export function generateVariant ({ id, pressing }) {
  const random = createRandom(`variant:${id}`)
  const country = random.pickItem(REISSUE_COUNTRIES.filter(name => name !== pressing.country))
  const labels = pressing.labels.map(({ name, catno }) => ({ name, catno: catno.replace(/\d$/, '$&X') }))
  return { ...pressing, id, country, labels, ...generateMarket({ ...pressing, random }) }
}

/** Removes values at about the rates seen in real collections. */
export function addDataGaps (release) {
  const random = createRandom(`gaps:${release.id}`)
  return {
    ...release,
    ...(random.getBoolean(0.035) && { year: 0 }),
    ...(random.getBoolean(0.012) && { imageCount: 0 }),
    ...(random.getBoolean(0.15) && { primaryImageIndex: null }),
    ...(random.getBoolean(0.015) && { labels: [{ name: release.labels[0].name, catno: 'none' }] }),
    ...(random.getBoolean(release.have < 100 ? 0.3 : 0.02) && { lowestPrice: null }),
    ...(random.getBoolean(release.have < 100 ? 0.15 : 0.01) && { suggestedPrice: null })
  }
}
