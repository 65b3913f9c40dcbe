// Sleeve designs that show an object or a figure.

import {
  createStroke, drawCircle, drawGroup, drawLine, drawPath, drawRect, drawRing, getPolarPoint, mapGrid, mapRange
} from '../svg.js'
import { CENTERED, drawHeading } from '../typography.js'

const PROFILE_DATA = 'M-84 -70Q-104 -36 -98 -8Q-96 2 -104 16L-122 46Q-124 54 -102 58Q-112 72 -106 76' +
  'L-98 80Q-110 88 -96 98Q-102 130 -72 130Q-46 128 -30 120' +
  'Q-18 170 -44 192Q-110 214 -130 270H190Q170 200 84 178Q52 140 68 70L60 -70Z'

function drawPianoKeys (sleeve) {
  const { palette: { accents, dark, light }, random } = sleeve

  function drawWhiteKey (index) {
    const height = random.getInteger(250, 320)
    const fill = random.pickItem([light, light, light, ...accents])
    return drawRect([index * 62, 0, 62, height], fill, createStroke(dark, 4))
  }

  return [
    drawGroup(`translate(-90 ${random.getInteger(330, 350)}) rotate(-10)`, [
      mapRange(12, drawWhiteKey),
      mapRange(12, index => [2, 6].includes(index % 7) ? '' : drawRect([index * 62 + 43, 0, 38, 160], dark))
    ]),
    drawHeading(sleeve, { box: [38, 34, 500, 165], fontName: 'bold', artistFontName: 'sans', maxSize: 72 })
  ]
}

function drawCutouts (sleeve) {
  const { palette: { accents, dark, light }, random } = sleeve

  // A closed curve through the midpoints of alternating long and short radii.
  function drawFrond (center, color) {
    const pointCount = 2 * random.getInteger(6, 9)
    const generateRadius = index => index % 2 === 0 ? random.getFloat(88, 132) : random.getFloat(2, 26)
    const points = mapRange(pointCount, index => getPolarPoint(center, generateRadius(index), index / pointCount))
    const getNextPoint = index => points[(index + 1) % pointCount]
    const getMidpoint = index => points[index].map((value, axis) => (value + getNextPoint(index)[axis]) / 2)
    const curves = points.map((point, index) => `Q${point} ${getMidpoint(index)}`)
    return drawPath(`M${getMidpoint(pointCount - 1)}${curves.join('')}`, color)
  }

  const colorPairs = random.shuffleItems([
    [accents[0], accents[2]], [accents[1], light], [accents[2], accents[0]], [accents[1], dark]
  ])
  return [
    mapGrid([2, 2], (column, row) => {
      const [paperColor, shapeColor] = colorPairs[row * 2 + column]
      return drawGroup(
        `translate(${170 + column * 260} ${132 + row * 204}) rotate(${random.getFloat(-4, 4)})`,
        [drawRect([-128, -100, 256, 200], paperColor), drawFrond([random.getInteger(-14, 14), 0], shapeColor)]
      )
    }),
    drawHeading(sleeve, { box: [42, 454, 516, 124], ...CENTERED, fontName: 'script', maxSize: 72 })
  ]
}

function drawPortrait (sleeve) {
  const { palette: { accents }, random } = sleeve
  const black = '#1a1210'
  const curls = mapRange(22, index => drawCircle([...getPolarPoint([20, -48], 108, index / 22), 20], black))
  const hair = random.pickItem([
    [drawCircle([20, -48, 112], black), curls],
    [drawCircle([0, -22, 98], black), drawCircle([84, -112, 46], black)],
    [drawCircle([0, -14, 94], black), drawPath('M-150 -52L-84 -72L-66 -146Q10 -160 76 -122L88 -46L134 -16Z', black)]
  ])
  const earring = drawRing([4, 88, 22], accents[0], 5)
  const scaleX = random.pickItem([0.86, -0.86])
  return [
    accents.toReversed().map((color, index) => drawCircle([300, 430, 264 - index * 30], color)),
    drawGroup(`translate(300 400) scale(${scaleX} 0.86)`, [drawPath(PROFILE_DATA, black), hair, earring]),
    drawHeading(sleeve, { box: [36, 20, 528, 134], ...CENTERED, fontName: random.pickItem(['display', 'serif']) })
  ]
}

function drawBotanical (sleeve) {
  const { palette: { accents, foreground }, random } = sleeve
  const drawLeafPair = (index, color) => [1, -1].map(direction => drawGroup(
    `translate(0 ${-90 - index * 34}) scale(${direction * (1 - index * 0.075)} ${1 - index * 0.075}) rotate(-38)`,
    drawPath('M0 0Q36 -24 84 0Q36 24 0 0', color)
  ))
  const drawPlant = color => [
    drawLine('M0 0V-370', color, 4),
    mapRange(8, index => drawLeafPair(index, color)),
    drawCircle([0, -380, 15], accents[0], createStroke(color, 3))
  ]
  const plants = [[90, accents[2]], [510, accents[2]], [195, accents[1]], [405, accents[1]], [300, foreground]]
  return [
    plants.map(([x, color]) => drawGroup(
      `translate(${x} ${random.getInteger(610, 680)}) rotate(${(x - 300) / 22 + random.getFloat(-4, 4)})`,
      drawPlant(color)
    )),
    drawHeading(sleeve, { box: [44, 34, 512, 160], ...CENTERED, fontName: 'italic' })
  ]
}

function drawSpeakers (sleeve) {
  const { palette: { accents, dark }, random } = sleeve
  const drawCone = (x, y, radius) => [
    drawCircle([x, y, radius], '#141210'),
    drawRing([x, y, radius * 0.74], accents[0], 2),
    drawCircle([x, y, radius * 0.28], accents[0])
  ]
  const largeCone = drawCone(66, 66, 53)
  const smallCones = mapGrid([2, 2], (column, row) => drawCone(37 + column * 58, 37 + row * 58, 24))
  return [
    mapGrid([4, 3], (column, row) => row === 0 && random.getBoolean(0.35)
      ? ''
      : drawGroup(`translate(${36 + column * 132} ${204 + row * 132})`, [
        drawRect([0, 0, 132, 132], random.pickItem(accents), createStroke(dark, 5)),
        random.getBoolean(0.3 + row * 0.3) ? largeCone : smallCones
      ])),
    drawHeading(sleeve, { box: [36, 26, 528, 160], ...CENTERED, fontName: 'condensed', maxSize: 96 })
  ]
}

export const ILLUSTRATION_DESIGNS = {
  pianoKeys: drawPianoKeys,
  cutouts: drawCutouts,
  portrait: drawPortrait,
  botanical: drawBotanical,
  speakers: drawSpeakers
}
