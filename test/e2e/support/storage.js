/** Lists what the preview has stored in the browser. Runs in the page, so it uses nothing outside its own body. */
export async function readStorage () {
  const POOL_HEADER_BYTE_COUNT = 4096
  const getResult = request => new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result)
    request.onerror = () => reject(request.error)
  })

  async function listFiles (handle) {
    if (handle?.kind !== 'directory') return handle ? [handle] : []
    return (await Array.fromAsync(handle.values(), listFiles)).flat()
  }

  async function listKeys (databaseName) {
    const database = await getResult(indexedDB.open(databaseName))
    const [storeName] = database.objectStoreNames
    const keys = await getResult(database.transaction(storeName).objectStore(storeName).getAllKeys())
    database.close()
    return keys
  }

  const directories = Object.fromEntries(await Array.fromAsync(await navigator.storage.getDirectory()))
  const databaseFiles = await Array.fromAsync(await listFiles(directories.database), handle => handle.getFile())

  return {
    secureStoreKeys: Object.keys(localStorage),
    preferenceKeys: await listKeys('preferences'),
    imageFileNames: await listKeys('keyval-store'),
    databaseByteCount: databaseFiles.reduce((sum, file) => sum + Math.max(0, file.size - POOL_HEADER_BYTE_COUNT), 0)
  }
}
