// The report's list of copies, with one table for each page. WebKit neither repeats a table's header nor keeps a row
// on one page, and Android prints without scripts, so pages are filled here from estimated row heights.

import { DEFAULT_CONDITION } from '@sleevecase/common/collection.js'
import escapeHtml from 'escape-html'

import { mapInSteps } from '#core/runtime/stepwise.js'
import { formatMoney } from '#core/text/money.js'
import { formatFormats, formatLabels, listVariants } from '#core/text/release-text.js'
import { formatCopyCount } from '#views/text/counts.js'
import { formatDate } from '#views/text/dates.js'
import { abbreviateCondition, getPriceBasisLabel, joinParts } from '#views/text/labels.js'

import { estimateLineCount } from './line-count.js'
import { TABLE_METRICS } from './report-style.js'

const COLUMNS = [
  { title: 'No.', widthShare: 0.055 },
  { title: 'Artist and title', widthShare: 0.265 },
  { title: 'Pressing', widthShare: 0.32 },
  { title: 'Discogs ID', widthShare: 0.095 },
  { title: 'Media', widthShare: 0.06 },
  { title: 'Sleeve', widthShare: 0.08 },
  { title: 'Value', widthShare: 0.125 }
]
const ABSENT_TEXT = '–'

const BASIS_LABEL_BUILDERS = {
  graded: row => getPriceBasisLabel({ basis: 'suggested', condition: row.mediaCondition }),
  defaultGrade: () => `${abbreviateCondition(DEFAULT_CONDITION)} assumed`,
  lowest: getPriceBasisLabel,
  noPrice: () => 'no price found',
  notLoaded: () => 'not looked up'
}

// A cell is an array of paragraphs, of which at most one has no tag.
const createParagraph = (text, tagName) => ({ text, tagName })
const createGradeCell = condition => [createParagraph(abbreviateCondition(condition) || ABSENT_TEXT)]

function createPressingCell ({ country, release: { labels, formats, year } }) {
  return [
    createParagraph(joinParts([formatLabels(labels), country, year && String(year)])),
    createParagraph(joinParts([formatFormats(formats), ...listVariants(formats)]), 'small')
  ]
}

function createValueCell (row) {
  return [
    row.currency ? createParagraph(formatMoney(row), 'b') : createParagraph(ABSENT_TEXT),
    createParagraph(BASIS_LABEL_BUILDERS[row.basis](row), 'small'),
    createParagraph(row.isPriceOld && formatDate(row.fetchedAt), 'small')
  ]
}

function createCopyCells (row, copyNumber) {
  const { id, artistCredit, title } = row.release
  return [
    [createParagraph(String(copyNumber), 'small')],
    [createParagraph(artistCredit, 'b'), createParagraph(title)],
    createPressingCell(row),
    [createParagraph(String(id))],
    createGradeCell(row.mediaCondition),
    createGradeCell(row.sleeveCondition),
    createValueCell(row)
  ]
}

function createTotalCells (total) {
  const scope = `${formatCopyCount(total.copyCount)} with a value in ${total.currency}`
  const amountText = total.copyCount > 0 ? formatMoney(total) : ABSENT_TEXT
  return [[], [createParagraph('Total', 'b')], [createParagraph(scope)], [], [], [], [createParagraph(amountText, 'b')]]
}

/** Returns `{ html, height }`. `lineWidths` has each column's text width in em. */
function renderRow (cells, lineWidths) {
  let html = ''
  let maxLineCount = 1
  cells.forEach((paragraphs, columnIndex) => {
    let lineCount = 0
    html += '<td>'
    for (const { text, tagName } of paragraphs) {
      if (!text) continue
      html += tagName ? `<${tagName}>${escapeHtml(text)}</${tagName}>` : escapeHtml(text)
      lineCount += estimateLineCount({ text, lineWidth: lineWidths[columnIndex], isBold: tagName === 'b' })
    }
    html += '</td>'
    maxLineCount = Math.max(maxLineCount, lineCount)
  })
  return { html: `<tr>${html}</tr>`, height: getRowHeight(maxLineCount) }
}

function getRowHeight (lineCount) {
  const { lineHeight, rowPadding, borderWidth } = TABLE_METRICS
  return lineCount * lineHeight + 2 * rowPadding + borderWidth
}

function splitIntoPages ({ rows, maxHeight }) {
  const pages = []
  let usedHeight = Infinity
  for (const { html, height } of rows) {
    if (usedHeight + height > maxHeight) {
      pages.push([])
      usedHeight = 0
    }
    pages.at(-1).push(html)
    usedHeight += height
  }
  return pages
}

const HEADER_HTML = COLUMNS
  .map(({ title, widthShare }) => `<th style="width: ${(widthShare * 100).toFixed(1)}%">${title}</th>`)
  .join('')

function renderTable (rows) {
  return `<table class="schedule"><thead><tr>${HEADER_HTML}</tr></thead><tbody>${rows.join('\n')}</tbody></table>`
}

/** A stepwise computation. Returns the HTML of each page's content. */
export function * renderSchedule ({ rows, total, part }, { contentWidth, contentHeight }) {
  const { cellGap, fontSize } = TABLE_METRICS
  const lineWidths = COLUMNS.map(({ widthShare }) => (contentWidth * widthShare - cellGap) / fontSize)
  const renderedRows = yield * mapInSteps(rows, (row, index) =>
    renderRow(createCopyCells(row, part.firstCopyNumber + index), lineWidths))
  if (part.partNumber === part.partCount) renderedRows.push(renderRow(createTotalCells(total), lineWidths))
  // The header has one line. The other two absorb a system font that is wider than estimated.
  const pages = splitIntoPages({ rows: renderedRows, maxHeight: contentHeight - getRowHeight(3) })
  return yield * mapInSteps(pages, renderTable)
}
