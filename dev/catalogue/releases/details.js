// Invents the identifiers, notes and date of a release on request, unless its record defines them.

import { createRandom } from '../random.js'
import { hasFormat } from './formats.js'
import { expandTemplate } from './templates.js'
import { getSideLetters } from './tracklist.js'

const RIGHTS_SOCIETIES_BY_COUNTRY = {
  US: 'BMI', UK: 'MCPS', Germany: 'GEMA', France: 'SACEM', Japan: 'JASRAC', Italy: 'SIAE', Europe: 'BIEM'
}
const RECORDING_NOTES = [
  'Recorded at [l={surname} Sound], {place}.',
  'Recorded and mixed at {adjective} {noun} Studios by [a={firstName} {surname}].',
  'Recorded live to tape over {two|three|four} {days|nights} in {place}.'
]
const PACKAGING_NOTES = [
  'Cover design by [a={firstName} {surname}].',
  'Includes a {printed insert|folded poster|four-page booklet} with {credits|photographs|liner notes}.',
  'Some copies carry a {gold|round|red} promotional sticker on the front.',
  'Liner notes by {firstName} {surname}.'
]

function generateInscription (random) {
  return expandTemplate({ template: ' {MIND THE|FOLLOW THE|ANOTHER|BLAME THE} {noun}', random }).toUpperCase()
}

function listBarcodeIdentifiers (barcodes) {
  return barcodes.map((value, index) => {
    const description = index === 0 ? 'Text' : 'Scanned'
    return { type: 'Barcode', value, ...(barcodes.length > 1 && { description }) }
  })
}

/** Returns one runout for each side of a record. */
function generateRunouts (release) {
  if (!hasFormat(release, 'Vinyl')) return []
  const random = createRandom(`identifiers:${release.id}`)
  const catalogueNumber = release.labels.find(({ catno }) => catno !== 'none')?.catno
  const matrixNumber = catalogueNumber?.replace(/ /g, '-') ?? random.getInteger(10000, 99999)
  const cutterMark = expandTemplate({ template: '{RKM|JT|HTM|Δ|LW|ORB|TY}', random })
  const inscription = random.getBoolean(0.2) ? generateInscription(random) : ''
  return getSideLetters(release).map((side, index) => (
    `${matrixNumber}-${side}${random.getInteger(1, 4)} ${cutterMark}${index === 0 ? inscription : ''}`
  ))
}

function listRunoutIdentifiers (release) {
  const sides = getSideLetters(release)
  return (release.runouts ?? generateRunouts(release)).map((value, index) => (
    { type: 'Matrix / Runout', value, ...(sides[index] && { description: `Side ${sides[index]}` }) }
  ))
}

export function getIdentifiers (release) {
  if (release.identifiers) return release.identifiers
  const rightsSociety = RIGHTS_SOCIETIES_BY_COUNTRY[release.country]
  return [
    ...listBarcodeIdentifiers(release.barcodes),
    ...listRunoutIdentifiers(release),
    ...(rightsSociety ? [{ type: 'Rights Society', value: rightsSociety }] : [])
  ]
}

export function getNotes (release) {
  if ('notes' in release) return release.notes ?? undefined
  const random = createRandom(`notes:${release.id}`)
  if (random.getBoolean(0.16)) return undefined
  const albumRandom = createRandom(`recording:${release.masterId || release.id}`)
  return [
    expandTemplate({ template: albumRandom.pickItem(RECORDING_NOTES), random: albumRandom }),
    expandTemplate({ template: random.pickItem(PACKAGING_NOTES), random }),
    ...(release.year && release.labels.length > 0 ? [`℗ ${release.year} [l=${release.labels[0].name}]`] : [])
  ].join('\r\n')
}

export function getReleaseDate ({ id, year }) {
  if (!year) return undefined
  const random = createRandom(`date:${id}`)
  const hasYearOnly = random.getBoolean(0.5)
  if (hasYearOnly) return String(year)
  return expandTemplate({ template: `${year}-{02|03|04|05|06|09|10|11}-{00|00|04|12|17|23|28}`, random })
}
