// Names cached files, and recognizes a complete image from its first and last bytes.

const BOUNDARY_BYTE_COUNT = 64
const FORMATS = [
  // Some encoders pad a JPEG after its end marker. Compressed JPEG data never contains that marker.
  { signature: '\xff\xd8\xff', isComplete: ({ tail }) => tail.includes('\xff\xd9') },
  { signature: '\x89PNG', isComplete: ({ tail }) => tail.includes('IEND\xae\x42\x60\x82') },
  { signature: 'GIF8', isComplete: ({ tail }) => tail.endsWith('\x00;') },
  { signature: 'RIFF', isComplete: isCompleteWebp }
]

function readUint32 (bytes, offset) {
  return [3, 2, 1, 0].reduce((value, index) => value * 256 + bytes.charCodeAt(offset + index), 0)
}

// The size field at offset 4 counts the bytes after the 8-byte RIFF header.
function isCompleteWebp ({ head, byteCount }) {
  return head.startsWith('WEBP', 8) && readUint32(head, 4) + 8 <= byteCount
}

function formatHash (hash) {
  return (hash >>> 0).toString(16).padStart(8, '0')
}

/** The catalogue marks a release without art by an empty URL or by a transparent spacer.gif. */
export function isImageUrl (url) {
  return Boolean(url) && !url.endsWith('/spacer.gif')
}

/** Returns a 64-bit hash, because `url` can exceed the file name limit. Decoders detect the format from the content. */
export function createFileName (url) {
  let firstHash = 0x811c9dc5
  let secondHash = url.length
  for (let index = 0; index < url.length; index++) {
    const code = url.charCodeAt(index)
    firstHash = Math.imul(firstHash ^ code, 0x01000193)
    secondHash = Math.imul((secondHash ^ secondHash >>> 15) + code, 0x85ebca6b)
  }
  return `${formatHash(firstHash)}${formatHash(secondHash)}.jpg`
}

export async function isCompleteImage ({ fileSystem, fileName, byteCount }) {
  const length = Math.min(BOUNDARY_BYTE_COUNT, byteCount)
  const readBoundary = position => fileSystem.readBytes({ fileName, position, length })
  const [head, tail] = await Promise.all([readBoundary(0), readBoundary(byteCount - length)])
  const format = FORMATS.find(({ signature }) => head.startsWith(signature))
  return format !== undefined && format.isComplete({ head, tail, byteCount })
}
