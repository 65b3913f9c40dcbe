// Stands in for the share sheet with a browser download.

const objectUrls = []

async function shareFile ({ fileName, sourcePath: objectUrl }) {
  objectUrls.push(objectUrl)
  Object.assign(document.createElement('a'), { href: objectUrl, download: fileName }).click()
}

function shareTextFile ({ fileName, mimeType, text }) {
  return shareFile({ fileName, sourcePath: URL.createObjectURL(new Blob([text], { type: mimeType })) })
}

const shareText = ({ text }) => shareTextFile({ fileName: 'shared-text.txt', mimeType: 'text/plain', text })

async function deleteSharedFiles () {
  for (const objectUrl of objectUrls.splice(0)) URL.revokeObjectURL(objectUrl)
}

export const fileSharing = { shareText, shareTextFile, shareFile, deleteSharedFiles }
