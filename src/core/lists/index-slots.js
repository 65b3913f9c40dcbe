// Fits the entries of a scroll index into slots of equal height. Adjacent entries share a slot when space is short,
// so none is dropped, and a slot's text always names the entry at which it starts.

import { abbreviateLabels } from './index-abbreviations.js'

const LETTER_PATTERN = /^\p{L}$/u
const FIRST_NON_LATIN_CODE = 0x370
// The capitals of another alphabet lie within one block of this many code points.
const SCRIPT_BLOCK_SIZE = 128

/** Returns one number for all letters of an alphabet, and null for a label that is not a letter. */
function getScriptId (label) {
  if (!LETTER_PATTERN.test(label)) return null
  const code = label.codePointAt(0)
  return code < FIRST_NON_LATIN_CODE ? 0 : Math.floor(code / SCRIPT_BLOCK_SIZE)
}

function findMainScriptId (groups) {
  const rowCounts = new Map()
  for (const { scriptId, rowCount } of groups) rowCounts.set(scriptId, (rowCounts.get(scriptId) ?? 0) + rowCount)
  return [...rowCounts.keys()].sort((first, second) => rowCounts.get(second) - rowCounts.get(first))[0]
}

/** The letters of other alphabets merge first, then those of the main one, and last those of different ones. */
function getMergeRank ({ first, second, mainScriptId }) {
  if (first.scriptId !== second.scriptId) return 2
  return first.scriptId === mainScriptId ? 1 : 0
}

/** Returns the index of the group that, with its successor, has the lowest merge rank and then the fewest rows. */
function findMergeIndex ({ groups, mainScriptId }) {
  let best = { rank: Infinity }
  for (let index = 0; index < groups.length - 1; index++) {
    const first = groups[index]
    const second = groups[index + 1]
    const rank = getMergeRank({ first, second, mainScriptId })
    const rowCount = first.rowCount + second.rowCount
    if (rank < best.rank || (rank === best.rank && rowCount < best.rowCount)) best = { index, rank, rowCount }
  }
  return best.index
}

function groupEntries ({ entries, maxGroupCount }) {
  const groups = entries.map(({ label, rowCount }, firstIndex) =>
    ({ firstIndex, entryCount: 1, rowCount, scriptId: getScriptId(label) }))
  const mainScriptId = findMainScriptId(groups)
  while (groups.length > maxGroupCount) {
    const index = findMergeIndex({ groups, mainScriptId })
    const [nextGroup] = groups.splice(index + 1, 1)
    groups[index].entryCount += nextGroup.entryCount
    groups[index].rowCount += nextGroup.rowCount
  }
  return groups
}

/** Returns `{ text, firstIndex, entryCount }` for each slot. Letters that share a slot read as a range, "X–Z". */
export function createIndexSlots ({ entries, maxSlotCount }) {
  const groups = groupEntries({ entries, maxGroupCount: Math.max(1, maxSlotCount) })
  const texts = abbreviateLabels(groups.map(group => entries[group.firstIndex].label))
  return groups.map(({ firstIndex, entryCount }, index) => {
    const endLabels = [entries[firstIndex].label, entries[firstIndex + entryCount - 1].label]
    const isRange = entryCount > 1 && endLabels.every(label => label.length === 1)
    return { text: isRange ? endLabels.join('–') : texts[index], firstIndex, entryCount }
  })
}

/** `position` counts slots from the top. Its fraction chooses among the entries of a shared slot. */
export function findEntryIndex ({ slots, position }) {
  const slotIndex = Math.max(0, Math.min(Math.floor(position), slots.length - 1))
  const { firstIndex, entryCount } = slots[slotIndex]
  const entryOffset = Math.floor((position - slotIndex) * entryCount)
  return firstIndex + Math.max(0, Math.min(entryOffset, entryCount - 1))
}
