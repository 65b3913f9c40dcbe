// Array helpers.

export function splitIntoChunks (values, chunkSize) {
  const chunkCount = Math.ceil(values.length / chunkSize)
  return Array.from({ length: chunkCount }, (_, index) => values.slice(index * chunkSize, (index + 1) * chunkSize))
}
