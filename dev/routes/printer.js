// Prints the preview's HTML to PDF with the installed Chromium, the engine that Android's web view prints with.

import { chromium } from 'playwright-core'
import { getLaunchOptions } from '#test/e2e/support/chromium.js'

const MAX_HTML_BYTE_COUNT = 50_000_000
const POINTS_PER_INCH = 72

/** `pageSize` is in points. The page runs no script and loads nothing. */
async function printToPdf ({ html, pageSize: { width, height } }) {
  const browser = await chromium.launch(getLaunchOptions())
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true })
    await page.setContent(html, { timeout: 0 })
    return await page.pdf({ width: `${width / POINTS_PER_INCH}in`, height: `${height / POINTS_PER_INCH}in` })
  } finally {
    await browser.close()
  }
}

export async function addPrinterRoute (app) {
  app.post('/printer', { bodyLimit: MAX_HTML_BYTE_COUNT }, async ({ body }, reply) => {
    return reply.type('application/pdf').send(await printToPdf(body))
  })
}
