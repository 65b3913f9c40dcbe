// Sleeve designs that show a scene.

import {
  CENTER, createStroke, drawBackground, drawCircle, drawGlow, drawGroup, drawLine, drawPath, drawRect, drawRing,
  drawSilhouette, drawVerticalGradient, getPolarPoint, joinPoints, mapGrid, mapRange
} from '../svg.js'
import { CENTERED, drawHeading, drawText } from '../typography.js'

function drawStars ({ palette, random }) {
  const generateCircle = () => [random.getFloat(0, 600), random.getFloat(0, 420), random.getFloat(0.5, 1.5)]
  return mapRange(50, () => drawCircle(generateCircle(), palette.light, { 'fill-opacity': 0.7 }))
}

export function drawRidge ({ random, baseY, amplitude, fill }) {
  const phases = mapRange(3, () => random.getFloat(0, 7))

  function getHeight (x) {
    const longWave = Math.abs(Math.sin(x / 130 + phases[0]))
    const mediumWave = Math.abs(Math.sin(x / 47 + phases[1]))
    const shortWave = Math.sin(x / 13 + phases[2])
    return longWave + 0.45 * mediumWave + 0.1 * shortWave
  }

  return drawSilhouette(mapRange(61, index => [index * 10, baseY + amplitude * getHeight(index * 10)]), fill)
}

function drawSunset (sleeve) {
  const { palette: { accents, background, dark }, random } = sleeve
  const centerX = random.pickItem([CENTER, 370])
  const align = centerX === CENTER ? 'center' : 'start'
  return [
    drawCircle([centerX, 380, 188], accents[background === dark ? 0 : 2]),
    mapRange(7, index => drawRect([0, 376 + index * 28, 600, 5 + index * 2.4], background)),
    drawHeading(sleeve, { box: [40, 36, 520, 140], align, fontName: 'boldCapitals', maxSize: 60 })
  ]
}

function drawMountains (sleeve) {
  const { palette: { accents, dark, light }, random } = sleeve
  const drawLayer = (fill, layer) => drawRidge({ random, baseY: 270 + layer * 100, amplitude: 100 - layer * 18, fill })
  return [
    drawVerticalGradient([0, 0, 600, 460], [light, light, accents[0]]),
    drawCircle([random.getInteger(120, 480), 280, 62], accents[2]),
    [accents[1], accents[2], dark].map(drawLayer),
    drawHeading(sleeve, { box: [44, 36, 512, 160], ...CENTERED, fontName: 'serif', fill: dark })
  ]
}

function drawHorizon (sleeve) {
  const { palette: { accents, dark, light }, random } = sleeve
  const horizonY = random.getInteger(400, 460)
  const sunX = random.getInteger(300, 470)
  return [
    drawVerticalGradient([44, 190, 512, horizonY - 190], accents.toReversed()),
    drawCircle([sunX, horizonY - random.getInteger(14, 90), 26], light),
    drawPath(`M44 ${horizonY}v-44q50 -18 90 6t70 20t60 18Z`, dark),
    drawVerticalGradient([44, horizonY, 512, 556 - horizonY], [accents[2], dark]),
    mapRange(10, index => {
      const width = random.getFloat(16, 50 + index * 7)
      const reflectionBox = [sunX - width / 2, horizonY + 5 + index * 9, width, 2]
      return drawRect(reflectionBox, light, { 'fill-opacity': 0.8 - index * 0.07 })
    }),
    drawHeading(sleeve, { box: [44, 40, 512, 132], fontName: 'sans', artistFontName: 'italic', maxSize: 50 })
  ]
}

function drawForest (sleeve) {
  const { palette: { accents, dark, light }, random } = sleeve
  const treeData = 'M0 0L13 34H6L24 72H12L34 116H18L46 170V400H-46V170L-18 116H-34L-12 72H-24L-6 34H-13Z'
  const drawLayer = (color, layer) => mapRange(13 - layer * 2, index => {
    const x = index * (50 + layer * 13) + random.getFloat(-10, 10)
    const y = 215 + layer * 95 + random.getFloat(0, 60)
    return drawGroup(`translate(${x} ${y}) scale(${0.8 + layer * 0.2})`, drawPath(treeData, color))
  })
  return [
    drawVerticalGradient([0, 0, 600, 600], [light, accents[0], accents[1]]),
    [accents[1], accents[2], dark].map(drawLayer),
    drawHeading(sleeve, { box: [44, 34, 512, 160], ...CENTERED, fontName: 'italic', fill: dark })
  ]
}

function drawSkyline (sleeve) {
  const { palette: { accents, dark, light }, random } = sleeve
  const drawWindow = (column, row) => drawRect([9 + column * 13, 12 + row * 20, 7, 10], accents[0])
  return [
    drawVerticalGradient([0, 0, 600, 600], [dark, accents[2], accents[1], accents[0]]),
    drawCircle([random.getInteger(130, 470), 320, 100], accents[0]),
    mapRange(14, index => drawRect([index * 44, random.getInteger(320, 420), 45, 300], accents[2])),
    mapRange(9, index => drawGroup(`translate(${index * 68} ${random.getInteger(370, 500)})`, [
      drawRect([0, 0, 65, 240], dark),
      mapGrid([4, 11], (column, row) => random.getBoolean(0.3) ? drawWindow(column, row) : '')
    ])),
    drawHeading(sleeve, { box: [36, 30, 528, 160], fontName: 'condensed', maxSize: 92, fill: light })
  ]
}

function drawSwimmingPool (sleeve) {
  const { palette: { accents, dark }, random } = sleeve
  const drawPalmLeaf = index => drawGroup(
    `scale(${index % 2 === 0 ? 1 : -1} 1) rotate(${index * 15 - 65})`,
    drawPath('M0 0Q44 -30 84 12Q44 -8 0 0', '#14503f')
  )
  const drawPalm = (x, y) => drawGroup(`translate(${x} ${y})`, [
    drawLine('M0 0Q18 110 8 220', '#12332e', 7),
    mapRange(9, drawPalmLeaf)
  ])

  function drawRipple () {
    const [x, y] = [random.getInteger(-40, 560), random.getInteger(468, 595)]
    return drawLine(`M${x} ${y}q16 -10 32 0t32 0t32 0`, '#fff', 2, { 'stroke-opacity': 0.5 })
  }

  const float = [random.getInteger(110, 470), 535, 30]
  return [
    drawVerticalGradient([0, 0, 600, 400], [random.pickItem(['#0b3a9e', dark]), '#2a74d4', accents[0]]),
    drawPalm(random.getInteger(470, 520), 235),
    drawPalm(random.getInteger(340, 400), 290),
    drawRect([0, 300, 230, 100], accents[1]),
    drawRect([0, 288, 250, 14], '#fdf8ee'),
    mapRange(3, index => drawRect([24 + index * 66, 324, 48, 76], dark)),
    drawRect([0, 396, 600, 60], '#fdf3e1'),
    drawVerticalGradient([0, 450, 600, 150], ['#59d0e6', '#1183c9']),
    mapRange(16, drawRipple),
    drawRing(float, '#fff', 20),
    drawRing(float, '#ef4b3f', 20, { 'stroke-dasharray': 23.56 }),
    drawHeading(sleeve, { box: [40, 26, 500, 150], fontName: 'script', maxSize: 84, fill: '#fff' })
  ]
}

function drawPerspectiveGrid (sleeve) {
  const { palette: { accents, dark, light } } = sleeve
  const headingStyle = { fontName: 'script', maxSize: 96, fill: light }
  return [
    drawVerticalGradient([0, 0, 600, 400], [dark, dark, accents[2]]),
    drawStars(sleeve),
    drawCircle([CENTER, 370, 140], accents[0]),
    drawRect([0, 400, 600, 200], dark),
    mapRange(21, index => drawLine(`M${index * 30} 400L${CENTER + (index - 10) * 130} 600`, accents[1], 2)),
    mapRange(8, index => drawLine(`M0 ${400 + 3.8 * index ** 2}H600`, accents[1], 2)),
    drawGroup('rotate(-5 300 120)', drawHeading(sleeve, { box: [50, 40, 500, 160], ...CENTERED, ...headingStyle }))
  ]
}

function drawEclipse (sleeve) {
  const { palette: { accents, dark, light }, random } = sleeve
  const center = [CENTER, 240]
  const stars = drawStars(sleeve)
  const rays = mapRange(120, index => {
    const radii = [120, random.getFloat(140, 205)]
    return joinPoints(radii.map(radius => getPolarPoint(center, radius, index / 120)))
  })
  const headingStyle = { fontName: 'serif', maxSize: 54, fill: light, artistFill: accents[0] }
  return [
    drawBackground(dark),
    stars,
    drawGlow([...center, 260], accents[1]),
    drawLine(rays.join(''), accents[0], 1.6),
    drawCircle([...center, 124], dark, createStroke(light, 3)),
    drawHeading(sleeve, { box: [40, 460, 520, 116], ...CENTERED, ...headingStyle })
  ]
}

function drawMonolith (sleeve) {
  const { title, artist, palette: { accents, light }, random } = sleeve
  const black = '#09080a'

  function drawStone (index) {
    const height = 210 - Math.abs(index - 2) * 52 + random.getInteger(-18, 18)
    const leftEdge = `l${random.getInteger(4, 14)} ${-height}`
    const topEdge = `l22 ${random.getInteger(-22, -6)}l18 ${random.getInteger(8, 26)}`
    return drawPath(`M${88 + index * 92} 510${leftEdge}${topEdge}l10 ${height}Z`, black)
  }

  const artistStyle = { fontName: 'blackletter', maxSize: 116, fill: light }
  const titleStyle = { fontName: 'spacedCapitals', maxSize: 32, fill: accents[0] }
  return [
    drawVerticalGradient([0, 0, 600, 600], [black, black, accents[2], accents[1]]),
    drawStars(sleeve),
    drawCircle([CENTER, 340, 135], accents[0]),
    mapRange(5, drawStone),
    drawRidge({ random, baseY: 462, amplitude: 22, fill: black }),
    drawText({ text: artist, box: [36, 26, 528, 150], align: 'center', ...artistStyle }),
    drawText({ text: title, box: [36, 516, 528, 64], align: 'center', ...titleStyle })
  ]
}

export const LANDSCAPE_DESIGNS = {
  sunset: drawSunset,
  mountains: drawMountains,
  horizon: drawHorizon,
  forest: drawForest,
  skyline: drawSkyline,
  swimmingPool: drawSwimmingPool,
  perspectiveGrid: drawPerspectiveGrid,
  eclipse: drawEclipse,
  monolith: drawMonolith
}
