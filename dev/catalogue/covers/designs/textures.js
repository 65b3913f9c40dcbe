// Sleeve designs made of lines, dots and soft colour.

import {
  createStroke, drawBackground, drawGlow, drawLine, drawPath, drawRect, getPolarPoint, joinPoints, mapGrid, mapRange
} from '../svg.js'
import { drawHeading } from '../typography.js'

function drawWaves (sleeve) {
  const { palette: { accents, background, dark }, random } = sleeve
  const [phase, wavelength] = [random.getFloat(0, 6), random.getFloat(60, 105)]
  const colors = background === dark ? accents : accents.toReversed()
  return [
    mapRange(15, row => {
      const getY = x => 235 + row * 28 + 36 * Math.sin(x / wavelength + phase + row * 0.24)
      const points = mapRange(63, index => [index * 10 - 10, getY(index * 10)])
      return drawLine(joinPoints(points), colors[Math.floor(row / 6)], 11)
    }),
    drawHeading(sleeve, { box: [40, 32, 520, 146], fontName: 'serif' })
  ]
}

function drawWaveform (sleeve) {
  const { palette: { accents, foreground }, random } = sleeve
  return [
    mapRange(44, index => {
      const height = 10 + 320 * Math.sin(Math.PI * (index + 0.5) / 44) * random.getFloat(0.12, 1)
      const fill = index % 7 === 3 ? accents[1] : foreground
      return drawRect([38 + index * 12, 380 - height / 2, 7, height], fill, { rx: 3.5 })
    }),
    drawHeading(sleeve, { box: [38, 36, 524, 150], fontName: 'boldCapitals', maxSize: 58 })
  ]
}

function drawRidgelines (sleeve) {
  const { palette: { background, foreground }, random } = sleeve
  const phase = random.getFloat(0, 6)
  return [
    mapRange(24, row => {
      const peakIndex = 26 + 13 * Math.sin(row / 4 + phase)
      const generateHeight = index => 72 * Math.exp(-(((index - peakIndex) / 7) ** 2)) * random.getFloat(0.6, 1)
      const points = mapRange(53, index => [40 + index * 10, 110 + row * 14 - generateHeight(index)])
      return drawPath(joinPoints(points), background, createStroke(foreground, 2.2, { 'stroke-linejoin': 'round' }))
    }),
    drawHeading(sleeve, { box: [40, 456, 520, 116], fontName: 'sans', maxSize: 50, verticalAlign: 'center' })
  ]
}

function drawContours (sleeve) {
  const { palette: { accents, background, foreground }, random } = sleeve
  const center = [random.getInteger(280, 420), random.getInteger(460, 500)]
  const phases = mapRange(3, () => random.getFloat(0, 7))

  function getContourPoint ({ level, turns }) {
    const distortion = phases.reduce((sum, phase, index) => {
      const radians = 2 * Math.PI * turns * (2 * index + 3) + phase + level * 0.16
      return sum + Math.sin(radians) * 0.07 / (index + 1)
    }, 1)
    const [x, y] = getPolarPoint([0, 0], (262 - level * 20) * distortion, turns)
    return [center[0] + x * 1.45, center[1] + y - level * 3]
  }

  return [
    mapRange(13, level => {
      const points = mapRange(120, index => getContourPoint({ level, turns: index / 120 }))
      const fill = [background, ...accents][Math.ceil((level - 1) / 4)]
      return drawPath(`${joinPoints(points)}Z`, fill, createStroke(foreground, 1.5))
    }),
    drawHeading(sleeve, { box: [40, 30, 520, 132], fontName: 'serif' })
  ]
}

function drawHalftone (sleeve) {
  const { palette: { accents, dark, light }, random } = sleeve
  const [centerX, centerY] = [random.getInteger(200, 440), random.getInteger(150, 220)]
  const dots = mapGrid([28, 22], (column, row) => {
    const [x, y] = [column * 22 + row % 2 * 11, row * 19]
    const radius = (13.5 * (1 - (Math.hypot(x - centerX, y - centerY) / 250) ** 1.5)).toFixed(1)
    return radius > 1 ? `M${x} ${y}m-${radius} 0a1 1 0 0 0 ${2 * radius} 0a1 1 0 0 0 -${2 * radius} 0` : ''
  })
  const headingStyle = { fontName: 'condensed', maxSize: 104, fill: light, artistFill: accents[0] }
  return [
    drawBackground(dark),
    drawPath(dots.join(''), accents[1]),
    drawHeading(sleeve, { box: [36, 410, 528, 160], verticalAlign: 'end', ...headingStyle })
  ]
}

function drawColorField (sleeve) {
  const { palette: { accents, dark, light }, random } = sleeve
  const generateCenter = () => [random.getInteger(120, 480), random.getInteger(120, 260)]
  return [
    drawBackground(dark),
    accents.toReversed().map((color, index) => drawGlow([...generateCenter(), 480 - index * 140], color)),
    drawHeading(sleeve, { box: [44, 420, 512, 140], fontName: 'italic', fill: light, verticalAlign: 'end' })
  ]
}

export const TEXTURE_DESIGNS = {
  waves: drawWaves,
  waveform: drawWaveform,
  ridgelines: drawRidgelines,
  contours: drawContours,
  halftone: drawHalftone,
  colorField: drawColorField
}
