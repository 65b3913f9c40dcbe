// The images that follow the front cover: the back cover and the medium.

import { hasFormat } from '../releases/formats.js'
import { getTracklist } from '../releases/tracklist.js'
import {
  CENTER, createStroke, drawBackground, drawCircle, drawPath, drawRect, drawRing, getPolarPoint, mapRange
} from './svg.js'
import { drawHeading, drawText } from './typography.js'

const MAX_TRACK_ROW_COUNT = 16
const SURFACE_COLOR = '#e7e3db'
const DISC_RADIUS = 286
const VINYL_COLORS = {
  Pink: '#f0529c',
  Clear: '#cdd8d8',
  White: '#f7f7f4',
  Red: '#c0232c',
  Blue: '#2c62b8',
  Gold: '#c79c35',
  Green: '#6fbfa0',
  Orange: '#ee7a23',
  Oxblood: '#5a1420'
}
const TRACK_COLUMNS = [
  { fieldName: 'position', x: 80, width: 44, align: 'start' },
  { fieldName: 'title', x: 130, width: 360, align: 'start' },
  { fieldName: 'duration', x: 496, width: 60, align: 'end' }
]

function drawTracklist ({ release, fill }) {
  const entries = getTracklist(release).flatMap(track => track.sub_tracks ?? [track])
  const tracks = entries.filter(entry => entry.type_ !== 'heading').slice(0, MAX_TRACK_ROW_COUNT)
  const rowHeight = Math.min(44, 340 / tracks.length)
  const maxSize = Math.min(22, rowHeight * 0.72)
  return tracks.map((track, index) => TRACK_COLUMNS.map(({ fieldName, x, width, align }) => {
    const box = [x, 182 + index * rowHeight, width, rowHeight]
    return drawText({ text: track[fieldName] ?? '', fontName: 'sans', box, maxSize, fill, align })
  }))
}

export function drawBackCover (sleeve) {
  const { release, imprint, palette: { accents, foreground: fill } } = sleeve
  return [
    accents.map((color, index) => drawRect([index * 14, 0, 14, 600], color)),
    drawHeading(sleeve, { box: [80, 36, 476, 116], fontName: 'serif', maxSize: 46, verticalAlign: 'center' }),
    [168, 532].map(y => drawRect([80, y, 476, 1.5], fill)),
    drawTracklist({ release, fill }),
    drawText({ text: imprint, fontName: 'spacedCapitals', box: [80, 548, 476, 20], fill })
  ]
}

function drawReflections (colors) {
  const getEdgePoint = turns => getPolarPoint([CENTER, CENTER], DISC_RADIUS, turns)
  return [0.08, 0.58].map(firstTurns => colors.map((color, index) => {
    const turns = firstTurns + index * 0.02
    const [start, end] = [getEdgePoint(turns), getEdgePoint(turns + 0.05)]
    return drawPath(`M300 300L${start}A${DISC_RADIUS} ${DISC_RADIUS} 0 0 1 ${end}Z`, color, { 'fill-opacity': 0.09 })
  }))
}

function drawGroove (index) {
  const strokeWidth = index % 6 === 0 ? 3 : 1
  return drawRing([CENTER, CENTER, 160 + index * 5], '#000', strokeWidth, { 'stroke-opacity': 0.25 })
}

function drawVinylRecord ({ release, title, artist, imprint, palette: { accents, dark: fill } }, sideName) {
  const variantText = release.formats.map(format => format.text).join(' ')
  const color = Object.entries(VINYL_COLORS).find(([name]) => variantText.includes(name))?.[1] ?? '#161616'
  const textStyle = { fill, align: 'center' }
  return [
    drawCircle([CENTER, CENTER, DISC_RADIUS], color),
    mapRange(24, drawGroove),
    drawReflections(['#fff', '#fff', '#fff']),
    drawCircle([CENTER, CENTER, 140], accents[0], createStroke(accents[1], 8)),
    drawCircle([CENTER, CENTER, 7], SURFACE_COLOR, createStroke(fill, 1)),
    drawText({ text: title, fontName: 'serif', box: [210, 206, 180, 74], maxSize: 30, ...textStyle }),
    drawText({ text: sideName, fontName: 'bold', box: [186, 284, 40, 32], fill }),
    drawText({ text: artist, fontName: 'sans', box: [200, 322, 200, 42], maxSize: 20, ...textStyle }),
    drawText({ text: imprint, fontName: 'spacedCapitals', box: [225, 372, 150, 28], maxSize: 11, ...textStyle })
  ]
}

function drawCompactDisc ({ title, artist, imprint, palette: { background, foreground: fill } }) {
  return [
    drawCircle([CENTER, CENTER, DISC_RADIUS], background, createStroke('#b9bec4', 7)),
    drawReflections(['#f6c', '#ff6', '#6df']),
    drawCircle([CENTER, CENTER, 82], '#cfd3d8', createStroke('#a4aab1', 6)),
    drawCircle([CENTER, CENTER, 36], SURFACE_COLOR, createStroke('#a4aab1', 2)),
    drawText({ text: title, fontName: 'bold', box: [140, 84, 320, 112], maxSize: 48, fill, align: 'center' }),
    drawText({ text: artist, fontName: 'sans', box: [130, 404, 340, 70], maxSize: 32, fill, align: 'center' }),
    drawText({ text: imprint, fontName: 'spacedCapitals', box: [170, 496, 260, 18], fill, align: 'center' })
  ]
}

function drawCassetteHub (x) {
  const teeth = drawRing([x, 298, 24], '#1c1b1a', 9, { 'stroke-dasharray': '7 18.1' })
  return [drawCircle([x, 298, 28], SURFACE_COLOR), teeth]
}

function drawCassette ({ title, artist, palette: { accents, dark: fill } }, sideName) {
  return [
    drawRect([30, 126, 540, 348], '#1c1b1a', { rx: 18 }),
    drawRect([60, 152, 480, 236], accents[0], { rx: 10 }),
    drawRect([60, 262, 480, 72], accents[1]),
    drawRect([150, 256, 300, 84], '#1c1b1a', { rx: 42 }),
    drawRect([246, 274, 108, 48], '#54392b'),
    [194, 406].map(drawCassetteHub),
    drawPath('M130 474L152 406H448L470 474Z', '#302e2c'),
    drawText({ text: title, fontName: 'bold', box: [84, 164, 432, 82], maxSize: 42, fill, align: 'center' }),
    drawText({ text: sideName, fontName: 'bold', box: [88, 276, 44, 44], fill }),
    drawText({ text: artist, fontName: 'spacedCapitals', box: [84, 348, 432, 32], maxSize: 20, fill, align: 'center' })
  ]
}

export function drawMedium (sleeve, sideName) {
  const drawDisc = hasFormat(sleeve.release, 'Vinyl') ? drawVinylRecord : drawCompactDisc
  const drawFormat = hasFormat(sleeve.release, 'Cassette') ? drawCassette : drawDisc
  return [drawBackground(SURFACE_COLOR), drawFormat(sleeve, sideName)]
}
