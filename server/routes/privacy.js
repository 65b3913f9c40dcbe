// The privacy policy as a page, rendered once from the manual's source. It needs no session.

import { readFileSync } from 'node:fs'
import { marked } from 'marked'
import { HTML_PAGE, HTML_TYPE } from './schemas.js'

const POLICY_URL = new URL('../../docs/privacy.md', import.meta.url)

// The colours are those of the app's themes. With large text, the cells of a row wrap instead of breaking their words.
const STYLE_SHEET = `
  :root { --surface: #f7f7f4; --text: #23211d; --secondary: #5f5a54; --border: #d6cfc3; --accent: #c22e15 }
  @media (prefers-color-scheme: dark) {
    :root { --surface: #14100d; --text: #f3ede4; --secondary: #bdb4a8; --border: #40372f; --accent: #ff6a52 }
  }
  body {
    margin: 0; background: var(--surface); color: var(--text);
    font: 0.9375rem/1.55 ui-monospace, monospace; overflow-wrap: break-word
  }
  main { max-width: 680px; margin: 0 auto; padding: 8px 16px 32px }
  h1, h2, th { text-transform: uppercase; letter-spacing: 0.04em }
  h1 { font-size: 1.375rem }
  h2 { margin-top: 32px; color: var(--accent); font-size: inherit }
  a { color: var(--accent) }
  ul, ol { padding-left: 24px }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 0.8125rem }
  tr { display: flex; flex-wrap: wrap; gap: 4px 16px; padding: 8px 0; border-bottom: 1px solid var(--border) }
  th, td { flex: 1 1 8rem; padding: 0; font-weight: normal; text-align: left }
  th + th, td + td { color: var(--secondary) }`

function renderPolicyPage () {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Privacy · Sleevecase</title>
<link rel="icon" href="data:,">
<style>${STYLE_SHEET}</style>
<main>${marked.parse(readFileSync(POLICY_URL, 'utf8'))}</main>
</html>
`
}

export function registerPrivacyRoute (app) {
  const policyPage = renderPolicyPage()

  app.get('/privacy', {
    schema: { operationId: 'getPrivacyPage', summary: 'Show the privacy policy', response: { 200: HTML_PAGE } }
  }, (request, reply) => reply.type(HTML_TYPE).send(policyPage))
}
