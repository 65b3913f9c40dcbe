// A trie over the first characters of each word. Every node lists the releases that have a word with its prefix.

/** The longest needle, with its leading space, for which the trie's answer is exact. */
export const MAX_INDEXED_NEEDLE_LENGTH = 4

const NO_RELEASE_IDS = []

export function createPrefixTree () {
  return { releaseIds: [], children: null }
}

/** `indexedText` is the start of `searchText` that an earlier call inserted for `releaseId`, or ''. */
export function insertSearchText (prefixTree, { releaseId, searchText, indexedText }) {
  for (let start = searchText.indexOf(' ', indexedText.length); start !== -1; start = searchText.indexOf(' ', start + 1)) {
    if (!(searchText[start + 1] > ' ')) continue
    const end = Math.min(start + MAX_INDEXED_NEEDLE_LENGTH, searchText.length)
    let node = prefixTree
    for (let offset = start + 1; offset < end; offset++) {
      const children = node.children ??= new Map()
      const characterCode = searchText.charCodeAt(offset)
      node = children.get(characterCode)
      if (node === undefined) {
        node = createPrefixTree()
        children.set(characterCode, node)
      }
      const { releaseIds } = node
      if (releaseIds.length > 0 && releaseIds[releaseIds.length - 1] === releaseId) continue
      if (indexedText === '' || !indexedText.includes(searchText.slice(start, offset + 1))) releaseIds.push(releaseId)
    }
  }
}

/** Returns the releases whose text contains the first MAX_INDEXED_NEEDLE_LENGTH characters of `needle`. The array belongs to the trie. */
export function findCandidateIds (prefixTree, needle) {
  let node = prefixTree
  for (let offset = 1; node && offset < Math.min(needle.length, MAX_INDEXED_NEEDLE_LENGTH); offset++) {
    node = node.children?.get(needle.charCodeAt(offset))
  }
  return node?.releaseIds ?? NO_RELEASE_IDS
}
