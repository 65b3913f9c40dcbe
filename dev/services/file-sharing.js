// Stands in for the share sheet with a browser download.

const objectUrls = []

export const fileSharing = {
  async shareTextFile ({ fileName, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }))
    objectUrls.push(href)
    Object.assign(document.createElement('a'), { href, download: fileName }).click()
  },

  async deleteSharedFiles () {
    for (const objectUrl of objectUrls.splice(0)) URL.revokeObjectURL(objectUrl)
  }
}
