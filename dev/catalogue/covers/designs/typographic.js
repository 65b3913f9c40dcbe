// Sleeve designs in which the lettering is the picture.

import {
  CENTER, createStroke, drawBackground, drawCircle, drawGroup, drawPath, drawRect, drawRing, drawVerticalGradient,
  joinPoints, mapRange
} from '../svg.js'
import { CENTERED, drawBlock, drawHeading, drawText, fitText } from '../typography.js'
import { drawRidge } from './landscapes.js'

function drawImprint ({ imprint }, { y, fill, align }) {
  return drawText({ text: imprint, fontName: 'spacedCapitals', box: [36, y, 528, 18], fill, align })
}

function drawColorBars (sleeve) {
  const { palette: { accents, foreground }, random } = sleeve
  const bars = mapRange(9, index => {
    const [y, height] = [random.getInteger(-60, 130), random.getInteger(190, 250)]
    return drawRect([36 + index * 60, y, 48, height], random.pickItem([...accents, foreground]))
  })
  const headingStyle = { fontName: 'condensed', artistFontName: 'bold', maxSize: 100 }
  return [
    bars,
    drawHeading(sleeve, { box: [36, 392, 528, 160], verticalAlign: 'end', ...headingStyle }),
    drawImprint(sleeve, { y: 562, fill: foreground, align: 'end' })
  ]
}

function drawLargeType (sleeve) {
  const { title, artist, palette: { accents, dark, light }, random } = sleeve
  const titleStyle = { fontName: 'condensed', maxSize: 230, fill: light }
  return [
    drawBackground(dark),
    drawCircle([random.getInteger(380, 520), random.getInteger(140, 320), random.getInteger(170, 230)], accents[2]),
    drawText({ text: title, box: [34, 56, 532, 420], verticalAlign: 'end', ...titleStyle }),
    drawRect([0, 492, 600, 108], accents[0]),
    drawText({ text: artist, fontName: 'bold', box: [36, 506, 528, 78], maxSize: 46, fill: dark }),
    drawImprint(sleeve, { y: 26, fill: light })
  ]
}

function drawRepeatedType ({ title, artist, palette: { accents, dark, light }, random }) {
  const fontName = random.pickItem(['condensed', 'boldCapitals'])
  const block = fitText({ text: title, fontName, width: 532, height: 112 })
  const rowCount = Math.floor(470 / Math.max(block.height, 40))
  const highlightIndex = random.getInteger(0, rowCount - 1)
  const getRowColor = index => [light, accents[1]][Math.abs(index - highlightIndex)] ?? accents[2]
  return [
    drawBackground(dark),
    mapRange(rowCount, index => drawBlock({ block, x: 34, y: 30 + index * 470 / rowCount, fill: getRowColor(index) })),
    drawText({ text: artist, fontName: 'italic', box: [36, 512, 528, 64], maxSize: 42, fill: light, align: 'end' })
  ]
}

function drawTornPaper ({ title, artist, palette: { accents, dark, light }, random }) {
  function drawScrap ([x, y, width, height], fill) {
    const getEdge = edgeY => mapRange(25, index => [x + width * index / 24, edgeY + random.getFloat(-4, 4)])
    return drawPath(joinPoints([...getEdge(y), ...getEdge(y + height).reverse()]), fill)
  }

  function drawCaption ({ y, angle, paperColor, fill, ...textOptions }) {
    const block = fitText({ ...textOptions, width: 440 })
    const [x, top] = [CENTER - block.width / 2, y - block.height / 2]
    const scrap = drawScrap([x - 24, top - 16, block.width + 48, block.height + 32], paperColor)
    return drawGroup(`rotate(${angle} 300 ${y})`, [scrap, drawBlock({ block, x, y: top, fill })])
  }

  const backgroundScraps = mapRange(9, index => {
    const angle = random.getInteger(-24, 24)
    const box = [random.getInteger(-120, 240), index * 70 - 40, random.getInteger(340, 560), random.getInteger(70, 150)]
    return drawGroup(`rotate(${angle} 300 300)`, drawScrap(box, accents[index % 3]))
  })
  const titleStyle = { fontName: 'condensed', maxSize: 124, paperColor: dark, fill: light }
  const artistStyle = { fontName: 'serif', maxSize: 48, paperColor: light, fill: dark }
  return [
    backgroundScraps,
    drawCaption({ text: title, y: 350, height: 220, angle: random.getInteger(-8, -3), ...titleStyle }),
    drawCaption({ text: artist, y: 130, height: 80, angle: random.getInteger(1, 5), ...artistStyle })
  ]
}

function drawCartouche (sleeve) {
  const { palette: { accents, dark }, random } = sleeve
  const [paperColor, inkColor] = ['#f8f0d8', '#241c14']
  const ridgeColors = [accents[1], accents[2], dark]
  const headingStyle = { fontName: 'serif', artistFontName: 'italic', maxSize: 54, fill: inkColor }
  return [
    drawVerticalGradient([0, 0, 600, 600], [accents[2], accents[1], accents[0], accents[0]]),
    ridgeColors.map((fill, index) => drawRidge({ random, baseY: 385 + index * 62, amplitude: 52, fill })),
    drawRect([56, 40, 488, 280], paperColor, { rx: 18 }),
    drawRect([67, 51, 466, 258], 'none', createStroke(inkColor, 3, { rx: 10 })),
    drawRect([74, 58, 452, 244], 'none', createStroke(inkColor, 1, { rx: 5 })),
    drawImprint(sleeve, { y: 74, fill: inkColor, align: 'center' }),
    drawHeading(sleeve, { box: [96, 102, 408, 184], ...CENTERED, ...headingStyle })
  ]
}

function drawDieCut (sleeve) {
  const { title, artist, palette: { accents, dark, foreground } } = sleeve
  const titleStyle = { fontName: 'boldCapitals', maxSize: 44, fill: dark }
  return [
    mapRange(5, index => drawRect([0, 214 + index * 38, 600, 20], accents[1])),
    drawCircle([CENTER, CENTER, 206], '#111'),
    mapRange(3, index => drawRing([CENTER, CENTER, 182 + index * 8], '#333', 1.5)),
    drawCircle([CENTER, CENTER, 172], accents[0]),
    drawCircle([CENTER, CENTER, 8], '#111'),
    drawText({ text: title, box: [184, 184, 232, 96], align: 'center', verticalAlign: 'end', ...titleStyle }),
    drawText({ text: artist, fontName: 'sans', box: [184, 324, 232, 70], maxSize: 30, fill: dark, align: 'center' }),
    drawImprint(sleeve, { y: 34, fill: foreground })
  ]
}

function drawPlain (sleeve) {
  const headingStyle = { fontName: 'sans', maxSize: 44 }
  return [
    drawHeading(sleeve, { box: [160, 280, 396, 170], align: 'end', verticalAlign: 'center', ...headingStyle }),
    drawImprint(sleeve, { y: 552, fill: sleeve.palette.accents[2] })
  ]
}

export const TYPOGRAPHIC_DESIGNS = {
  colorBars: drawColorBars,
  largeType: drawLargeType,
  repeatedType: drawRepeatedType,
  tornPaper: drawTornPaper,
  cartouche: drawCartouche,
  dieCut: drawDieCut,
  plain: drawPlain
}
