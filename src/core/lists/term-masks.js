// Records which words of a query each entry of a list has, as one term mask per entry for each kind of text.

import { findAllIndexes, splitIntoChunks } from '#core/runtime/arrays.js'
import { findDocumentIdsByPatterns } from '#core/search/search-index.js'
import { findValueEntryIndexes } from '#core/search/value-index.js'
import { findEntryIndexes } from './filtering.js'

const TEXT_KINDS = ['name', 'attribute', 'note', 'line', 'role']
const STEP_ID_COUNT = 3000

export function createTermMasks (entryCount) {
  return Object.fromEntries(TEXT_KINDS.map(textKind => [textKind, new Int32Array(entryCount)]))
}

function createMaskWriter ({ list: { masks, sortOrder: { indexes, ranks } }, pivotBit }) {
  const pivotFlagsByRank = new Uint8Array(ranks.length)
  return {
    addTermMask ({ textKind, termMask }, entryIndexes) {
      const kindMasks = masks[textKind]
      const hasPivot = (termMask & pivotBit) !== 0
      for (let offset = entryIndexes.length - 1; offset >= 0; offset--) {
        const index = entryIndexes[offset]
        kindMasks[index] |= termMask
        if (hasPivot) pivotFlagsByRank[ranks[index]] = 1
      }
    },
    listPivotIndexes: () => findAllIndexes(pivotFlagsByRank, 1).map(rank => indexes[rank])
  }
}

async function matchVariant ({ list: { searchIndex, copyLinks, valueColumns }, writer, variant, pause }) {
  const { termMask, patterns } = variant
  const { releaseIds } = searchIndex
  const documentIds = findDocumentIdsByPatterns(searchIndex, patterns)
  await pause()
  writer.addTermMask({ textKind: 'name', termMask }, findEntryIndexes({ documentIds, releaseIds }, copyLinks))
  for (const { textKind, adaptVariant, valueIndex } of valueColumns) {
    const indexLists = findValueEntryIndexes(valueIndex, adaptVariant(variant).patterns)
    for (const entryIndexes of indexLists) writer.addTermMask({ textKind, termMask }, entryIndexes)
  }
  await pause()
}

function listCopyIndexes ({ firstIndexesByReleaseId, nextCopyIndexes }, releaseIds) {
  const entryIndexes = []
  for (let offset = releaseIds.length - 1; offset >= 0; offset--) {
    const firstIndex = firstIndexesByReleaseId.get(releaseIds[offset]) ?? -1
    for (let index = firstIndex; index !== -1; index = nextCopyIndexes[index]) entryIndexes.push(index)
  }
  return entryIndexes
}

/**
 * Adds the matches of `variants` in memory, and of `lookups` in the stored lines, to the `masks` of each list.
 * Returns for each list the indexes of the entries that got `pivotBit`, in its sort order.
 */
export async function addTermMasks ({ lists, variants, lookups, pivotBit, reader, pause }) {
  const targets = lists.map(list => ({ list, writer: createMaskWriter({ list, pivotBit }) }))

  async function matchInMemory () {
    for (const variant of variants) {
      for (const target of targets) await matchVariant({ ...target, variant, pause })
    }
  }

  // SQLite answers the lookups on its own thread meanwhile.
  const findIds = ({ alternatives }) => reader.findIds('textLines', [alternatives])
  const [idLists] = await Promise.all([Promise.all(lookups.map(findIds)), matchInMemory()])
  for (const [index, lookup] of lookups.entries()) {
    for (const releaseIds of splitIntoChunks(idLists[index], STEP_ID_COUNT)) {
      for (const { list, writer } of targets) writer.addTermMask(lookup, listCopyIndexes(list.copyLinks, releaseIds))
      await pause()
    }
  }
  return targets.map(({ writer }) => writer.listPivotIndexes())
}
