// The image cache's directory in memory. A file is a string with one character for each byte.

export function createJpegBody (byteCount = 100) {
  return `${'\xff\xd8\xff'.padEnd(byteCount - 2, 'x')}\xff\xd9`
}

/**
 * `createResponse(url)` stands for the image host: it returns `{ statusCode, body }`, both optional, or throws.
 * It cannot be aborted.
 */
export function createFakeFileSystem ({
  createResponse = () => ({}),
  files = new Map(),
  directoryPath = '/images'
} = {}) {
  const requestedUrls = []
  let hasDirectory = false

  function writeFile (fileName, text) {
    if (!hasDirectory) throw new Error(`ENOENT: ${directoryPath} does not exist`)
    files.set(fileName, text)
  }

  return {
    files,
    requestedUrls,
    getFileUri: fileName => `file://${directoryPath}/${fileName}`,
    listFileNames: async () => [...files.keys()],
    readBytes: async ({ fileName, position, length }) => files.get(fileName).slice(position, position + length),
    readText: async fileName => files.get(fileName) ?? null,
    writeText: async ({ fileName, text }) => writeFile(fileName, text),
    appendText: async ({ fileName, text }) => writeFile(fileName, (files.get(fileName) ?? '') + text),
    deleteFile: async fileName => { files.delete(fileName) },

    async createDirectory () {
      hasDirectory = true
    },

    async deleteDirectory () {
      hasDirectory = false
      files.clear()
    },

    async downloadFile ({ url, fileName }) {
      requestedUrls.push(url)
      const { statusCode = 200, body = createJpegBody() } = await createResponse(url)
      if (statusCode === 200) writeFile(fileName, body)
      return { statusCode, byteCount: body.length }
    }
  }
}
