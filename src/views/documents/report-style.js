// The report's paper size, measurements and style sheet. Lengths are CSS pixels unless they are named as points.
// Margins are padding, because iOS does not apply those of @page. The fixed body width makes WebKit, which scales a
// page to fit the paper, print at Chromium's scale.

import { lightTheme } from '#styles/themes.js'

const A4_POINTS = { width: 595, height: 842 }
const LETTER_POINTS = { width: 612, height: 792 }
const LETTER_REGION_PATTERN = /-(?:US|CA|MX|PH|CL|CO)\b/
const PIXELS_PER_POINT = 4 / 3
// Keeps rounding in a print engine from adding an empty sheet after each page.
const PAGE_HEIGHT_TOLERANCE = 6
const MARGIN = 48
const FOOTER_HEIGHT = 28

export const TABLE_METRICS = { fontSize: 10, lineHeight: 13, rowPadding: 4, cellGap: 8, borderWidth: 1 }

/** `pageSize` is in points. */
export function getPageLayout (locale = new Intl.NumberFormat().resolvedOptions().locale) {
  const pageSize = LETTER_REGION_PATTERN.test(locale) ? LETTER_POINTS : A4_POINTS
  const width = Math.floor(pageSize.width * PIXELS_PER_POINT)
  const height = Math.floor(pageSize.height * PIXELS_PER_POINT) - PAGE_HEIGHT_TOLERANCE
  const contentHeight = height - 2 * MARGIN - FOOTER_HEIGHT
  return { pageSize, width, height, contentWidth: width - 2 * MARGIN, contentHeight }
}

export function createStyleSheet ({ width, height }) {
  const { text, textSecondary, border, accent } = lightTheme
  const { fontSize, lineHeight, rowPadding, cellGap, borderWidth } = TABLE_METRICS
  return `
    @page { margin: 0 }
    * { box-sizing: border-box; margin: 0 }
    html { -webkit-text-size-adjust: none }
    body { width: ${width}px; color: ${text}; font: 11px/15px Helvetica, Arial, sans-serif; overflow-wrap: anywhere }
    section { position: relative; min-height: ${height}px; padding: ${MARGIN}px }
    section { padding-bottom: ${MARGIN + FOOTER_HEIGHT}px }
    section + section { break-before: page }
    footer { position: absolute; left: ${MARGIN}px; right: ${MARGIN}px; bottom: ${MARGIN - 8}px; display: flex }
    footer { gap: 24px; font-size: 9px; color: ${textSecondary}; white-space: nowrap }
    footer :first-child { flex: 1; overflow: hidden; text-overflow: ellipsis }
    h1 { padding-bottom: 14px; border-bottom: 2px solid ${accent}; font-size: 26px; line-height: 32px }
    h2 { margin: 20px 0 4px; font-size: 13px }
    p + p { margin-top: 5px }
    table { width: 100%; table-layout: fixed; border-spacing: 0 }
    th, td { padding: ${rowPadding}px ${cellGap}px ${rowPadding}px 0; text-align: left; vertical-align: top }
    td { border-bottom: ${borderWidth}px solid ${border} }
    thead th { border-bottom: ${borderWidth}px solid ${text} }
    small { display: block; font-size: inherit; color: ${textSecondary} }
    .facts { margin-top: 14px }
    .facts th { width: 120px; font-weight: normal; color: ${textSecondary} }
    .facts th, .facts td { padding: 2px 0; border: 0 }
    .headline, .warning { margin-top: 16px; padding: 12px 16px; border: 1px solid ${border} }
    .headline b { display: block; font-size: 30px; line-height: 40px }
    .warning { border-color: ${accent} }
    .number { padding-right: 0; text-align: right }
    .total { font-weight: bold }
    .notes { font-size: 10px; line-height: 14px }
    .signature { display: flex; gap: 32px; margin-top: 48px; font-size: 10px }
    .signature small { flex: 1; border-top: 1px solid ${text} }
    .schedule { font-size: ${fontSize}px; line-height: ${lineHeight}px }
    .schedule b { display: block }
    .schedule tr > :last-child { padding-right: 0; text-align: right }
  `
}
