<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
  <title>Sleevecase</title>
  <!-- Started here, so that SQLite compiles while the bundle loads. -->
  <script>window.sqliteWorker = new Worker('/preview/services/sqlite-worker.js', { type: 'module' })</script>
  <link rel="stylesheet" href="/preview/theme.css">
  <style>
    html, body, #root { height: 100%; margin: 0; }
    body { overflow: hidden; overscroll-behavior: none; }
    * { scrollbar-width: none; }
    #root { display: flex; }
    #second-tab { margin: auto; padding: 32px; font: 15px/1.5 var(--font-body); text-align: center; }
    /* A browser scrolls a clipping view to reveal a control, which would shift a sheet. A phone does not. */
    [style*="overflow: hidden"] { overflow: clip !important; }
    /* A page cannot set env(), so ?insets overrides the padding of each element that is padded by the safe area. */
    .has-insets [style*="safe-area-inset-top"] { padding: var(--inset-top) 0 var(--inset-bottom) !important; }
  </style>
</head>
<body>
  <div id="root">
    <p id="second-tab" role="alert" hidden>
      Sleevecase is open in another tab, and the browser lets only one tab use its database. Close that tab and this one starts.
    </p>
  </div>
  <script>document.body.classList.toggle('has-insets', new URLSearchParams(location.search).has('insets'))</script>
  <script src="/dev/index.bundle?platform=web" onerror="root.textContent = 'The bundle did not build. The terminal shows the error.'"></script>
</body>
</html>
