// A trie over the first characters of each word. Every node lists the slots (document numbers) that have a word with its prefix.

/** The longest needle, with its leading space, for which the trie's answer is exact. */
export const MAX_INDEXED_NEEDLE_LENGTH = 4

const NO_SLOTS = []

export function createPrefixTree () {
  return { slots: [], children: null }
}

/** `indexedLength` is the number of characters of `searchText` that earlier calls inserted for `slot`. */
export function insertSearchText (prefixTree, { slot, searchText, indexedLength }) {
  for (let start = searchText.indexOf(' ', indexedLength); start !== -1; start = searchText.indexOf(' ', start + 1)) {
    if (searchText[start + 1] === ' ') continue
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
      const { slots } = node
      const isListed = indexedLength === 0
        ? slots.length > 0 && slots[slots.length - 1] === slot
        : searchText.indexOf(searchText.slice(start, offset + 1)) < start
      if (!isListed) slots.push(slot)
    }
  }
}

/** Returns the slots whose text contains the first MAX_INDEXED_NEEDLE_LENGTH characters of `needle`. The array belongs to the trie. */
export function findCandidateSlots (prefixTree, needle) {
  let node = prefixTree
  for (let offset = 1; node && offset < Math.min(needle.length, MAX_INDEXED_NEEDLE_LENGTH); offset++) {
    node = node.children?.get(needle.charCodeAt(offset))
  }
  return node?.slots ?? NO_SLOTS
}
