// A service worker that answers /files/NAME with the files of file-system.js: the preview's file:// URIs.

self.importScripts('/preview/idb-keyval/umd.js')

async function readFile (fileName) {
  const data = await self.idbKeyval.get(fileName)
  return new Response(data, { status: data === undefined ? 404 : 200 })
}

self.addEventListener('install', () => self.skipWaiting())
self.addEventListener('message', event => event.waitUntil(self.clients.claim()))
self.addEventListener('fetch', event => {
  const [, prefix, fileName] = new URL(event.request.url).pathname.split('/')
  if (prefix === 'files') event.respondWith(readFile(fileName))
})
