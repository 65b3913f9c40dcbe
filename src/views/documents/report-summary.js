// The report's first page: owner, date, the total with its basis, and what the total leaves out.

import { DEFAULT_CONDITION } from '@sleevecase/common/collection.js'
import escapeHtml from 'escape-html'

import { OLD_PRICE_DAY_COUNT } from '#core/export/report.js'
import { isolateText } from '#core/text/direction.js'
import { formatMoney } from '#core/text/money.js'
import { formatCopyCount, formatCount, formatQuantity } from '#views/text/counts.js'
import { formatDate, formatDateTime } from '#views/text/dates.js'
import { DISCLAIMER, abbreviateCondition, quoteText } from '#views/text/labels.js'

export const REPORT_TITLE = 'Record collection valuation'

const BASIS_LABELS = {
  graded: 'Discogs’ suggested price for the copy’s media grade',
  defaultGrade: `Discogs’ suggested price with ${abbreviateCondition(DEFAULT_CONDITION)} assumed ` +
    '(no grade, or no price for it)',
  lowest: 'Lowest price listed on Discogs, in any condition',
  otherCurrency: 'Priced only in another currency',
  noPrice: 'No price found on Discogs',
  notLoaded: 'Not looked up: the price was not on the phone',
  total: 'Total'
}
const INCOMPLETE_WARNING = '<p class="warning"><b>This list may be incomplete.</b> ' +
  'The first sync with Discogs had not finished when the report was made.</p>'
const GRADE_NOTE = 'Grades are the owner’s: M Mint, NM Near Mint, VG+ Very Good Plus, VG Very Good, G+ Good Plus, ' +
  'G Good, F Fair, P Poor. A dash means not graded. Each pressing is described at discogs.com/release/ followed by ' +
  'its Discogs ID.'
const APPRAISAL_NOTE = 'Values are marketplace figures without shipping, not an appraisal. No currency was converted.'

const renderParagraphs = texts => texts.filter(Boolean).map(text => `<p>${escapeHtml(text)}</p>`).join('')

export function describeReportPart ({ partNumber, partCount, firstCopyNumber, lastCopyNumber }) {
  return `${partNumber} of ${partCount}: copies ${formatCount(firstCopyNumber)} to ${formatCount(lastCopyNumber)}`
}

function renderFacts ({ ownerName, username, createdAt, folderName, copyCount, part }) {
  const scope = folderName === null ? 'The whole collection' : `The folder ${quoteText(folderName)}`
  const facts = [
    ['Owner', ownerName ? `${isolateText(ownerName)} (Discogs user ${username})` : `Discogs user ${username}`],
    ['Date', formatDate(createdAt)],
    ['Records', `${scope}, ${formatCopyCount(copyCount)}`]
  ]
  if (part.partCount > 1) facts.push(['Part', `${describeReportPart(part)}. This page covers all parts.`])
  const tableRows = facts.map(([label, value]) => `<tr><th>${label}</th><td>${escapeHtml(value)}</td></tr>`)
  return `<table class="facts">${tableRows.join('')}</table>`
}

function describeCoverage ({ total, copyCount }) {
  const omittedCount = copyCount - total.copyCount
  if (omittedCount === 0) return 'Every copy in this report has a value.'
  const coverage = `${formatCount(total.copyCount)} of ${formatCopyCount(copyCount)}`
  return `This covers ${coverage}. It leaves out ${formatCount(omittedCount)} with no value in ${total.currency}.`
}

function renderHeadline (report) {
  const { total } = report
  const amountText = total.copyCount > 0 ? formatMoney(total) : 'Not known'
  return `<p class="headline"><small>Total value in ${escapeHtml(total.currency)}</small>
    <b>${escapeHtml(amountText)}</b>${escapeHtml(describeCoverage(report))}</p>`
}

function renderSubtotal ({ basis, copyCount, amount, currency }) {
  const amountText = currency ? formatMoney({ amount, currency }) : '–'
  return `<tr class="${basis}"><td>${BASIS_LABELS[basis]}</td>
    <td class="number">${formatCount(copyCount)}</td><td class="number">${escapeHtml(amountText)}</td></tr>`
}

function renderSubtotalTable (title, subtotals) {
  return `<h2>${title}</h2><table><thead><tr><th>Basis</th><th class="number" style="width: 10%">Copies</th>
    <th class="number" style="width: 20%">Value</th></tr></thead>${subtotals.map(renderSubtotal).join('')}</table>`
}

function renderIncludedSubtotals ({ subtotals, total }) {
  const included = subtotals.filter(({ currency }) => currency === total.currency)
  if (included.length === 0) return ''
  return renderSubtotalTable('How the total is made up', [...included, { ...total, basis: 'total' }])
}

function renderOmittedSubtotals ({ subtotals, total }) {
  const omitted = subtotals.filter(({ currency }) => currency !== total.currency)
  return omitted.length === 0 ? '' : renderSubtotalTable('Not in the total', omitted)
}

function renderEstimate ({ estimate }) {
  if (!estimate) return ''
  const { min, median, max, currency, fetchedAt, isOutdated } = estimate
  const formatAmount = amount => amount === null ? 'unknown' : formatMoney({ amount, currency })
  const range = `minimum ${formatAmount(min)}, median ${formatAmount(median)}, maximum ${formatAmount(max)}`
  const caveat = isOutdated ? ' It may not include the latest changes to the collection.' : ''
  const text = `Discogs’ own estimate of the whole collection on ${formatDate(fetchedAt)}: ${range}.${caveat}`
  return `<h2>For comparison</h2>${renderParagraphs([text])}`
}

function describePriceAges ({ oldestAt, newestAt, oldCount }) {
  if (!oldestAt) return null
  const [firstDate, lastDate] = [oldestAt, newestAt].map(formatDate)
  const period = firstDate === lastDate ? `on ${firstDate}` : `between ${firstDate} and ${lastDate}`
  const oldPrices = `${formatQuantity(oldCount, 'value is', 'values are')} over ${OLD_PRICE_DAY_COUNT} days old`
  return `Prices were read from Discogs ${period}.${oldCount > 0 ? ` ${oldPrices}, and dated in the list.` : ''}`
}

function describeSync ({ lastSyncAt, isSyncUnfinished, hasUnconfirmedChanges }) {
  return [
    lastSyncAt && `The list was last synced with the owner’s Discogs collection on ${formatDateTime(lastSyncAt)}.`,
    lastSyncAt && isSyncUnfinished && 'A later sync had not finished, so newer changes may be missing.',
    hasUnconfirmedChanges && 'The list may include changes that were still being sent to Discogs.'
  ].filter(Boolean).join(' ')
}

function renderNotes (report) {
  const notes = [describePriceAges(report.priceAges), describeSync(report), APPRAISAL_NOTE, GRADE_NOTE]
  return `<h2>Notes</h2><div class="notes">${renderParagraphs([...notes, `Made with Sleevecase. ${DISCLAIMER}`])}</div>`
}

export function renderSummary (report) {
  return [
    `<h1>${REPORT_TITLE}</h1>`,
    renderFacts(report),
    report.lastSyncAt ? '' : INCOMPLETE_WARNING,
    renderHeadline(report),
    renderIncludedSubtotals(report),
    renderOmittedSubtotals(report),
    renderEstimate(report),
    renderNotes(report),
    '<div class="signature"><small>Owner’s signature</small><small>Place and date</small></div>'
  ].join('\n')
}
