// SVG fragments for a square canvas. Attribute values are numbers and colours, never release text.

export const CANVAS_SIZE = 600
export const CENTER = CANVAS_SIZE / 2

export function drawElement (name, attributes, children = []) {
  const attributeText = Object.entries(attributes).map(([key, value]) => ` ${key}="${typeof value === 'number' ? Number(value.toFixed(2)) : value}"`).join('')
  return `<${name}${attributeText}>${[children].flat(Infinity).join('')}</${name}>`
}

export const drawRect = ([x, y, width, height], fill, attributes) => drawElement('rect', { x, y, width, height, fill, ...attributes })
export const drawCircle = ([cx, cy, r], fill, attributes) => drawElement('circle', { cx, cy, r, fill, ...attributes })
export const drawPath = (pathData, fill, attributes) => drawElement('path', { d: pathData, fill, ...attributes })
export const drawGroup = (transform, children) => drawElement('g', { transform }, children)
export const drawBackground = fill => drawRect([0, 0, CANVAS_SIZE, CANVAS_SIZE], fill)

export const createStroke = (color, width, attributes) => ({ stroke: color, 'stroke-width': width, ...attributes })
export const drawLine = (pathData, ...strokeParameters) => drawPath(pathData, 'none', createStroke(...strokeParameters))
export const drawRing = (circle, ...strokeParameters) => drawCircle(circle, 'none', createStroke(...strokeParameters))

export const mapRange = (count, mapIndex) => Array.from({ length: count }, (_, index) => mapIndex(index))
export const mapGrid = ([columnCount, rowCount], mapCell) => mapRange(columnCount * rowCount, index => mapCell(index % columnCount, Math.floor(index / columnCount)))

export const joinPoints = points => `M${points.map(point => point.map(value => value.toFixed(1)).join(' ')).join('L')}`
export const getPolarPoint = ([x, y], radius, turns) => [x + radius * Math.cos(turns * 2 * Math.PI), y + radius * Math.sin(turns * 2 * Math.PI)]

/** Fills the area between `points` and the bottom edge. */
export const drawSilhouette = (points, fill, attributes) => drawPath(`${joinPoints(points)}V${CANVAS_SIZE}H0Z`, fill, attributes)

export function drawVerticalGradient (box, colors) {
  const id = `linear${colors.join('').replaceAll('#', '')}`
  const stops = colors.map((color, index) => drawElement('stop', { offset: index / (colors.length - 1), 'stop-color': color }))
  return [drawElement('linearGradient', { id, x2: 0, y2: 1 }, stops), drawRect(box, `url(#${id})`)]
}

export function drawGlow (circle, color) {
  const id = `radial${color.slice(1)}`
  const stops = [1, 0.85, 0.45, 0.12, 0].map((opacity, index) => drawElement('stop', { offset: index / 4, 'stop-color': color, 'stop-opacity': opacity }))
  return [drawElement('radialGradient', { id }, stops), drawCircle(circle, `url(#${id})`)]
}
