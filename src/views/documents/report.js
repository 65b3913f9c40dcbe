// The insurance report as an HTML document whose sections are its printed pages.

import escapeHtml from 'escape-html'

import { mapInSteps } from '#core/runtime/stepwise.js'
import { formatProgress } from '#views/text/counts.js'
import { formatDate } from '#views/text/dates.js'
import { DATA_CREDIT, joinParts } from '#views/text/labels.js'

import { renderSchedule } from './report-schedule.js'
import { createStyleSheet, getPageLayout } from './report-style.js'
import { REPORT_TITLE, renderSummary } from './report-summary.js'

function renderPage ({ content, caption, pageNumber, pageCount }) {
  const footerTexts = [caption, DATA_CREDIT, `Page ${formatProgress({ count: pageNumber, totalCount: pageCount })}`]
  const footer = footerTexts.map(text => `<span>${escapeHtml(text)}</span>`).join('')
  return `<section>${content}<footer>${footer}</footer></section>`
}

/** A stepwise computation over the result of buildReport. Returns `{ html, pageSize }`. */
export function * renderReport (report, { locale } = {}) {
  const layout = getPageLayout(locale)
  const { createdAt, ownerName, username, part: { partNumber, partCount } } = report
  const partText = partCount > 1 && `part ${partNumber} of ${partCount}`
  const caption = joinParts([REPORT_TITLE, partText, formatDate(createdAt), ownerName || username])
  const contents = [renderSummary(report), ...(yield * renderSchedule(report, layout))]
  const pages = yield * mapInSteps(contents, (content, index) =>
    renderPage({ content, caption, pageNumber: index + 1, pageCount: contents.length }))
  const html = `<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
        <title>${escapeHtml(caption)}</title>
        <style>${createStyleSheet(layout)}</style>
      </head>
      <body>${pages.join('\n')}</body>
    </html>`
  return { html, pageSize: layout.pageSize }
}
