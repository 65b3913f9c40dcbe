<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Sleevecase</title>
<p>Return to the preview. You can close this window.</p>
<script>
  new BroadcastChannel('app-callback').postMessage(location.search)
  window.close()
</script>
</html>
