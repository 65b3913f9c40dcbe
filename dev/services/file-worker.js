// A service worker that answers /files/DIRECTORY/NAME from the origin private file system: the preview's file:// URIs.

async function readFile ({ directoryName, fileName }) {
  const rootDirectory = await navigator.storage.getDirectory()
  const directory = await rootDirectory.getDirectoryHandle(directoryName)
  const fileHandle = await directory.getFileHandle(fileName)
  return new Response(await fileHandle.getFile())
}

self.addEventListener('install', () => self.skipWaiting())
self.addEventListener('message', event => event.waitUntil(self.clients.claim()))
self.addEventListener('fetch', event => {
  const [, prefix, directoryName, fileName] = new URL(event.request.url).pathname.split('/')
  if (prefix !== 'files') return
  event.respondWith(readFile({ directoryName, fileName }).catch(() => new Response(null, { status: 404 })))
})
