<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Sleevecase preview</title>
  <script>if (location.pathname === '/' && innerWidth < 800) location.replace('/app')</script>
  <link rel="stylesheet" href="/preview/theme.css">
  <link rel="stylesheet" href="/preview/shell.css">
  <script type="module" src="/preview/shell.js"></script>
</head>
<body>
  <main id="phone" data-needs-phone>
    <iframe title="Sleevecase"></iframe>
  </main>
  <aside aria-label="Dev controls">
    <header>
      <h1>Sleevecase</h1>
      <p>The app and its backend, with an invented catalogue. <a href="/app">Open the app alone</a></p>
    </header>
    <div id="sections">
      <fieldset data-needs-phone>
        <legend>Device</legend>
        <label>Size
          <select id="size">
            <option value="320x640">Small, 320</option>
            <option value="390x844" selected>Phone, 390</option>
            <option value="430x932">Large, 430</option>
            <option value="820x1180">Tablet, 820</option>
          </select>
        </label>
        <label>Appearance
          <select id="appearance">
            <option value="">System</option>
            <option value="light">Light</option>
            <option value="dark">Dark</option>
          </select>
        </label>
        <button id="restart">Restart the app</button>
      </fieldset>
      <fieldset>
        <legend>Network</legend>
        <label>Offline <input type="checkbox" role="switch" data-setting="isOffline"></label>
        <label>Metered connection <input type="checkbox" role="switch" data-setting="isMetered"></label>
        <label>Backend unreachable <input type="checkbox" role="switch" data-setting="isBackendDown"></label>
      </fieldset>
      <fieldset>
        <legend>Camera</legend>
        <label>Permission
          <select data-setting="cameraPermission">
            <option value="undetermined">Not asked</option>
            <option value="granted">Granted</option>
            <option value="denied">Denied</option>
          </select>
        </label>
        <label>Camera fails to start <input type="checkbox" role="switch" data-setting="isCameraBroken"></label>
      </fieldset>
      <fieldset id="faults">
        <legend>Catalogue faults</legend>
        <template><label><input type="checkbox" role="switch"></label></template>
      </fieldset>
      <fieldset>
        <legend>Account</legend>
        <label>Not purchased <input type="checkbox" role="switch" data-setting="isPurchaseLocked"></label>
        <button id="expire">Expire the sign-in</button>
      </fieldset>
    </div>
    <p id="status" role="status"></p>
  </aside>
</body>
</html>
