// SVG fragments for a square canvas. Attribute values are numbers and colours, never release text.

export const CANVAS_SIZE = 600
export const CENTER = CANVAS_SIZE / 2

function formatAttribute ([name, value]) {
  const roundedValue = typeof value === 'number' ? Number(value.toFixed(2)) : value
  return ` ${name}="${roundedValue}"`
}

export function drawElement (name, attributes, children = []) {
  const attributeText = Object.entries(attributes).map(formatAttribute).join('')
  return `<${name}${attributeText}>${[children].flat(Infinity).join('')}</${name}>`
}

export function drawRect ([x, y, width, height], fill, attributes) {
  return drawElement('rect', { x, y, width, height, fill, ...attributes })
}

export const drawCircle = ([cx, cy, r], fill, attributes) => drawElement('circle', { cx, cy, r, fill, ...attributes })
export const drawPath = (pathData, fill, attributes) => drawElement('path', { d: pathData, fill, ...attributes })
export const drawGroup = (transform, children) => drawElement('g', { transform }, children)
export const drawBackground = fill => drawRect([0, 0, CANVAS_SIZE, CANVAS_SIZE], fill)

export const createStroke = (color, width, attributes) => ({ stroke: color, 'stroke-width': width, ...attributes })
export const drawLine = (pathData, ...strokeParameters) => drawPath(pathData, 'none', createStroke(...strokeParameters))
export const drawRing = (circle, ...strokeParameters) => drawCircle(circle, 'none', createStroke(...strokeParameters))

export const mapRange = (count, mapIndex) => Array.from({ length: count }, (_, index) => mapIndex(index))

export function mapGrid ([columnCount, rowCount], mapCell) {
  return mapRange(columnCount * rowCount, index => mapCell(index % columnCount, Math.floor(index / columnCount)))
}

export function joinPoints (points) {
  const formatPoint = point => point.map(value => value.toFixed(1)).join(' ')
  return `M${points.map(formatPoint).join('L')}`
}

export function getPolarPoint ([x, y], radius, turns) {
  const radians = turns * 2 * Math.PI
  return [x + radius * Math.cos(radians), y + radius * Math.sin(radians)]
}

/** Fills the area between `points` and the bottom edge. */
export function drawSilhouette (points, fill, attributes) {
  return drawPath(`${joinPoints(points)}V${CANVAS_SIZE}H0Z`, fill, attributes)
}

function drawStop (offset, color, attributes) {
  return drawElement('stop', { offset, 'stop-color': color, ...attributes })
}

export function drawVerticalGradient (box, colors) {
  const id = `linear${colors.join('').replaceAll('#', '')}`
  const stops = colors.map((color, index) => drawStop(index / (colors.length - 1), color))
  return [drawElement('linearGradient', { id, x2: 0, y2: 1 }, stops), drawRect(box, `url(#${id})`)]
}

export function drawGlow (circle, color) {
  const id = `radial${color.slice(1)}`
  const opacities = [1, 0.85, 0.45, 0.12, 0]
  const stops = opacities.map((opacity, index) => drawStop(index / 4, color, { 'stop-opacity': opacity }))
  return [drawElement('radialGradient', { id }, stops), drawCircle(circle, `url(#${id})`)]
}
