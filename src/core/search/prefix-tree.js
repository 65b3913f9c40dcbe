// A trie over the first characters of each word. Every node lists the documents that have a word with its prefix.

/** The longest word prefix, with its leading space, for which the trie's answer is exact. */
export const MAX_INDEXED_PREFIX_LENGTH = 4

const NO_DOCUMENT_IDS = []

export function createPrefixTree () {
  return { documentIds: [], children: null }
}

/** `indexedLength` is the number of characters of `searchText` that earlier calls inserted for `documentId`. */
export function insertSearchText (prefixTree, { documentId, searchText, indexedLength }) {
  for (let start = searchText.indexOf(' ', indexedLength); start !== -1; start = searchText.indexOf(' ', start + 1)) {
    if (searchText[start + 1] === ' ') continue
    const end = Math.min(start + MAX_INDEXED_PREFIX_LENGTH, searchText.length)
    let node = prefixTree
    for (let offset = start + 1; offset < end; offset++) {
      const children = node.children ??= new Map()
      const characterCode = searchText.charCodeAt(offset)
      node = children.get(characterCode)
      if (node === undefined) {
        node = createPrefixTree()
        children.set(characterCode, node)
      }
      const { documentIds } = node
      const isListed = indexedLength === 0
        ? documentIds.length > 0 && documentIds[documentIds.length - 1] === documentId
        : searchText.indexOf(searchText.slice(start, offset + 1)) < start
      if (!isListed) documentIds.push(documentId)
    }
  }
}

/**
 * Returns the ids of the documents whose text contains the first MAX_INDEXED_PREFIX_LENGTH characters of `wordPrefix`.
 * The array belongs to the trie.
 */
export function findCandidateDocumentIds (prefixTree, wordPrefix) {
  let node = prefixTree
  for (let offset = 1; node && offset < Math.min(wordPrefix.length, MAX_INDEXED_PREFIX_LENGTH); offset++) {
    node = node.children?.get(wordPrefix.charCodeAt(offset))
  }
  return node?.documentIds ?? NO_DOCUMENT_IDS
}
