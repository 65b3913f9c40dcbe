// Sleeve designs built from repeated shapes. A design takes a sleeve and returns SVG fragments, back to front.

import {
  CENTER, createStroke, drawCircle, drawGroup, drawLine, drawPath, drawRect, drawRing, getPolarPoint, mapGrid, mapRange
} from '../svg.js'
import { CENTERED, drawHeading } from '../typography.js'

const BAUHAUS_SHAPES = [
  'M-75 -75H75A150 150 0 0 1 -75 75Z',
  'M-75 0A75 75 0 0 1 75 0ZM-75 75A75 75 0 0 1 75 75Z',
  'M-58 0A58 58 0 0 1 58 0A58 58 0 0 1 -58 0',
  'M-75 75A150 150 0 0 1 75 -75A150 150 0 0 1 -75 75'
]

function drawRainbow (sleeve) {
  const { palette: { accents, background }, random } = sleeve
  const centerX = random.pickItem([CENTER, CENTER, 90, 510])
  const colors = [...accents, random.pickItem([background, accents[1]])]
  return [
    mapRange(9, index => drawCircle([centerX, 620, 410 - index * 44], colors[index % colors.length])),
    drawHeading(sleeve, { box: [40, 30, 520, 160], ...CENTERED, fontName: 'display' })
  ]
}

function drawTriangles (sleeve) {
  const { palette: { accents, foreground }, random } = sleeve
  const triangles = mapGrid([6, 4], (column, row) => drawGroup(
    `translate(${column * 100 + 50} ${row * 100 + 250}) rotate(${random.getInteger(0, 3) * 90})`,
    drawPath('M-50 -50H50L-50 50Z', random.pickItem([...accents, accents[1], foreground]))
  ))
  const fontName = random.pickItem(['serif', 'boldCapitals'])
  return [triangles, drawHeading(sleeve, { box: [36, 24, 528, 156], verticalAlign: 'center', fontName })]
}

function drawNestedSquares (sleeve) {
  const { palette: { accents, foreground, background }, random } = sleeve
  const angle = random.getFloat(5, 11)
  const scale = 1 / (Math.cos(angle * Math.PI / 180) + Math.sin(angle * Math.PI / 180))
  return [
    mapRange(26, index => drawGroup(
      `translate(370 372) rotate(${index * angle}) scale(${scale ** index})`,
      drawRect([-190, -190, 380, 380], index % 2 === 0 ? foreground : index % 6 === 3 ? accents[1] : background)
    )),
    drawHeading(sleeve, { box: [40, 30, 520, 136], fontName: 'serif' })
  ]
}

function drawBauhaus (sleeve) {
  const { palette: { accents, dark, light }, random } = sleeve
  const headingStyle = { fontName: 'bold', artistFontName: 'sans', maxSize: 56 }
  return [
    mapGrid([4, 3], (column, row) => {
      const [tileColor, shapeColor] = random.shuffleItems([...accents, dark, light])
      return drawGroup(
        `translate(${column * 150 + 75} ${row * 150 + 75}) rotate(${random.getInteger(0, 3) * 90})`,
        [drawRect([-75, -75, 150, 150], tileColor), drawPath(random.pickItem(BAUHAUS_SHAPES), shapeColor)]
      )
    }),
    drawHeading(sleeve, { box: [32, 464, 536, 118], verticalAlign: 'center', ...headingStyle })
  ]
}

function drawOpArt (sleeve) {
  const { palette: { accents, foreground, background }, random } = sleeve
  const spacing = random.getInteger(20, 28)
  const distance = random.getInteger(40, 110)
  return [
    [[-distance, accents[1]], [distance, foreground]].map(([offset, color]) => (
      mapRange(26, index => drawRing([CENTER + offset, 225, (index + 0.5) * spacing], color, spacing * 0.36))
    )),
    drawRect([0, 450, 600, 150], background),
    drawHeading(sleeve, { box: [32, 464, 536, 118], ...CENTERED, fontName: 'boldCapitals', maxSize: 50 })
  ]
}

function drawSunburst (sleeve) {
  const { palette: { accents, dark, light }, random } = sleeve
  const rayCount = random.pickItem([18, 24, 36])
  const twist = random.pickItem([0, 0.09, -0.12])
  const getPoint = (radius, turns) => getPolarPoint([CENTER, CENTER], radius, turns)
  const headingStyle = { fontName: 'display', fill: light, artistFill: accents[0] }
  return [
    mapRange(rayCount, index => {
      const [start, end] = [index / rayCount, (index + 1.03) / rayCount]
      const outwardCurve = `Q${getPoint(280, start)} ${getPoint(480, start + twist)}`
      const inwardCurve = `Q${getPoint(280, end)} 300 300`
      return drawPath(`M300 300${outwardCurve}L${getPoint(480, end + twist)}${inwardCurve}`, accents[index % 3])
    }),
    drawCircle([CENTER, CENTER, 196], dark, createStroke(light, 8)),
    drawHeading(sleeve, { box: [148, 196, 304, 208], ...CENTERED, ...headingStyle })
  ]
}

function drawStripes (sleeve) {
  const { palette: { accents, foreground }, random } = sleeve
  const getPathData = random.pickItem([
    offset => `M0 ${400 + offset}H330A${90 + offset} ${90 + offset} 0 0 0 ${420 + offset} 310V0`,
    offset => `M0 ${370 + offset}H300A${190 - offset} ${190 - offset} 0 0 1 ${490 - offset} 560V600`,
    offset => `M-40 ${400 + offset * 1.1}C160 ${290 + offset * 1.1} 360 ${540 + offset * 1.1} 640 ${370 + offset * 1.1}`
  ])
  return [
    [...accents, foreground].map((color, index) => drawLine(getPathData(index * 40), color, 35)),
    drawHeading(sleeve, { box: [38, 40, 346, 280], fontName: 'display', maxSize: 74 })
  ]
}

function drawDotGrid (sleeve) {
  const { palette: { accents, foreground }, random } = sleeve
  return [
    mapGrid([7, 5], (column, row) => {
      const circle = [72 + column * 76, 72 + row * 76, random.pickItem([33, 33, 33, 22, 10])]
      const isRing = random.getBoolean(0.14)
      return isRing ? drawRing(circle, foreground, 3) : drawCircle(circle, random.pickItem([...accents, foreground]))
    }),
    drawHeading(sleeve, { box: [40, 436, 520, 132], fontName: 'bold', artistFontName: 'sans', verticalAlign: 'end' })
  ]
}

function drawCubes (sleeve) {
  const { palette: { accents, background }, random } = sleeve
  const faces = ['M0 0L-60 -35L0 -70L60 -35Z', 'M0 0L-60 -35V35L0 70Z', 'M0 0L60 -35V35L0 70Z']
  const drawFace = (face, index) => drawPath(face, random.getBoolean(0.07) ? background : accents[index])
  return [
    mapGrid([6, 4], (column, row) => drawGroup(
      `translate(${column * 120 + row % 2 * 60} ${270 + row * 105})`,
      row === 0 && random.getBoolean(0.4) ? [] : faces.map(drawFace)
    )),
    drawHeading(sleeve, { box: [36, 34, 528, 150], fontName: 'boldCapitals', maxSize: 60 })
  ]
}

function drawArches (sleeve) {
  const { palette: { accents, dark, light }, random } = sleeve
  return [
    [...random.shuffleItems(accents), dark].map((color, index) => {
      const radius = 220 - index * 38
      return drawPath(`M${CENTER - radius} 600V400A${radius} ${radius} 0 0 1 ${CENTER + radius} 400V600Z`, color)
    }),
    drawCircle([random.getInteger(270, 330), random.getInteger(370, 410), 36], accents[0]),
    mapRange(5, index => drawRect([274 - index * 20, 500 + index * 21, 52 + index * 40, 14], light)),
    drawHeading(sleeve, { box: [40, 22, 520, 142], ...CENTERED, fontName: 'italic' })
  ]
}

export const GEOMETRIC_DESIGNS = {
  rainbow: drawRainbow,
  triangles: drawTriangles,
  nestedSquares: drawNestedSquares,
  bauhaus: drawBauhaus,
  opArt: drawOpArt,
  sunburst: drawSunburst,
  stripes: drawStripes,
  dotGrid: drawDotGrid,
  cubes: drawCubes,
  arches: drawArches
}
