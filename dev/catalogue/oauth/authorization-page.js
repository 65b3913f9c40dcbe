// The page on which a user approves or denies the app. It needs no script and no other resource.

import escapeHtml from 'escape-html'

const STYLE_SHEET = `
  :root {
    color-scheme: light dark;
    --surface: #fff; --selected: #f2f3f5; --text: #17181a; --secondary: #5a5e66; --border: #d3d6db
  }
  @media (prefers-color-scheme: dark) {
    :root { --surface: #17181a; --selected: #26282c; --text: #f2f3f5; --secondary: #a9aeb7; --border: #41454c }
  }
  * { box-sizing: border-box; margin: 0 }
  body {
    display: flex; flex-direction: column; min-height: 100vh;
    background: var(--surface); color: var(--text);
    font: 15px/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere
  }
  header {
    display: flex; align-items: center; gap: 10px; padding: 12px 16px;
    background: #000; color: #fff; font-weight: 700
  }
  main, form { display: flex; flex: 1; flex-direction: column }
  main { width: 100%; max-width: 480px; margin: 0 auto; padding: 20px 16px 0 }
  h1 { font-size: 22px; line-height: 1.2 }
  p { margin: 8px 0 16px; color: var(--secondary) }
  fieldset { flex: 1; min-width: 0; padding: 0 0 8px; border: 0 }
  legend { padding: 0 0 8px; font-weight: 700 }
  label {
    display: flex; align-items: center; gap: 12px; margin-bottom: 8px; padding: 10px 12px;
    border: 1px solid var(--border); border-radius: 8px; cursor: pointer
  }
  label:has(:checked) { border-color: var(--text); background: var(--selected) }
  input { flex: none; width: 20px; height: 20px; accent-color: var(--text); scroll-margin-bottom: 96px }
  small { display: block; color: var(--secondary); font-size: 13px }
  .actions {
    position: sticky; bottom: 0; display: flex; gap: 8px; padding: 12px 0 16px;
    border-top: 1px solid var(--border); background: var(--surface)
  }
  button {
    flex: 1; min-height: 48px; border: 1px solid var(--text); border-radius: 8px;
    background: none; color: inherit; font: inherit; font-weight: 700; cursor: pointer
  }
  button[value=approve] { flex: 2; background: var(--text); color: var(--surface) }
  button:active { opacity: .7 }`

const LOGO = '<svg width="24" height="24" viewBox="0 0 24 24" fill="none" stroke="#fff" aria-hidden="true">' +
  '<circle cx="12" cy="12" r="11"/><circle cx="12" cy="12" r="7.5"/>' +
  '<circle cx="12" cy="12" r="2.5" stroke-width="3"/></svg>'

function renderDocument ({ title, content }) {
  return `<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title}</title>
  <link rel="icon" href="data:,">
  <style>${STYLE_SHEET}</style>
</head>
<body><header>${LOGO}Demo catalogue</header><main><h1>${title}</h1>${content}</main></body>
</html>`
}

function renderAccountOption ({ username, description, collection, wantlist }, index) {
  const formatCount = items => items.length.toLocaleString('en-US')
  const counts = `${formatCount(collection)} records, ${formatCount(wantlist)} wanted`
  return `<label>
    <input type="radio" name="username" value="${escapeHtml(username)}"${index === 0 ? ' checked' : ''}>
    <span><b>${escapeHtml(username)}</b> <small>${counts}</small> <small>${escapeHtml(description)}</small></span>
  </label>`
}

export function renderAuthorizationPage (accounts) {
  return renderDocument({
    title: 'Connect Sleevecase?',
    content: `<p>Sleevecase will be able to see and change your collection and wantlist.</p>
      <form method="post">
        <fieldset><legend>Choose an account</legend>${accounts.map(renderAccountOption).join('')}</fieldset>
        <div class="actions">
          <button name="decision" value="approve">Approve</button>
          <button name="decision" value="deny">Deny</button>
        </div>
      </form>`
  })
}

export function renderExpiredPage () {
  return renderDocument({
    title: 'This request has expired',
    content: '<p>Go back to Sleevecase and connect your account again.</p>'
  })
}
