// Finds the entries that match an expanded query, first by the text in memory and then by their stored lines.
// A match is `{ entry, sectionType, line }`, where `line` is the track, credit or runout that it needed, if any.

import { splitIntoChunks } from '#core/runtime/arrays.js'
import { chooseLookupBits, createLineLookups, createRoleLookups } from '#core/search/line-lookups.js'
import { findMatchingLine } from '#core/search/matching-line.js'
import { SPELLING_BIT } from '#core/search/query-variants.js'
import { addTermMasks } from './term-masks.js'

const STEP_ENTRY_COUNT = 1000
const READ_CHUNK_SIZE = 64
// A precise query, such as a full name, has few candidates and gets a complete answer whatever the limit.
const MAX_UNLIMITED_CANDIDATE_COUNT = 3 * READ_CHUNK_SIZE

/**
 * Adds each of `entryIndexes` to `matches`, or as `{ list, index, missingMask }` to the candidates whose lines may
 * have every word that their names lack (`direct`), or every word that their attributes lack too (`narrowed`).
 */
function classifyEntries ({ list, entryIndexes, requiredMask, lookupMask, output: { matches, direct, narrowed } }) {
  const { entries, openMask, masks: { name, attribute, note, line, role } } = list
  for (let offset = 0; offset < entryIndexes.length; offset++) {
    const index = entryIndexes[offset]
    if (openMask[index] === 0) continue
    const missingMask = requiredMask & ~name[index]
    const narrowedMask = missingMask & ~attribute[index]
    if ((narrowedMask & ~note[index]) === 0) {
      openMask[index] = 0
      const valueKind = narrowedMask === 0 ? 'attribute' : 'note'
      matches.push({ entry: entries[index], sectionType: missingMask === 0 ? 'wording' : valueKind })
    } else if (line[index] !== 0 || (narrowedMask & lookupMask) === 0) {
      const absentMask = lookupMask & ~(line[index] | role[index])
      if ((narrowedMask & absentMask) !== 0) continue
      if ((missingMask & absentMask) === 0) direct.push({ list, index, missingMask })
      if (narrowedMask !== missingMask) narrowed.push({ list, index, missingMask: narrowedMask })
    }
  }
}

const getReleaseId = ({ list, index }) => list.entries[index].release.id

/** Adds to `matches`. Returns false when it stopped at `maxMatchCount` with candidates left. */
function verifyChunk ({ chunk, records, expandedQuery, maxMatchCount, matches }) {
  const lineGroupsById = new Map(records.map(({ releaseId, lines }) => [releaseId, lines]))
  for (const candidate of chunk) {
    const { list, index, missingMask } = candidate
    if (list.openMask[index] === 0) continue
    if (matches.length === maxMatchCount) return false
    const lineGroups = lineGroupsById.get(getReleaseId(candidate)) ?? []
    const line = findMatchingLine({ lineGroups, expandedQuery, missingMask })
    if (!line) continue
    list.openMask[index] = 0
    matches.push({ entry: list.entries[index], sectionType: line.lineType, line })
  }
  return true
}

async function verifyCandidates ({ candidates, expandedQuery, maxMatchCount, reader, pause }) {
  const getChunk = start => candidates.slice(start, start + READ_CHUNK_SIZE)
  const readLines = async chunk => chunk.length > 0 ? reader.loadRecords('textLines', chunk.map(getReleaseId)) : []
  const matches = []
  let nextRead = readLines(getChunk(0))
  for (let start = 0; start < candidates.length; start += READ_CHUNK_SIZE) {
    const records = await nextRead
    // SQLite reads the next chunk while this one is verified. If that chunk is not needed, neither is its error.
    nextRead = readLines(getChunk(start + READ_CHUNK_SIZE))
    nextRead.catch(() => {})
    const isComplete = verifyChunk({ chunk: getChunk(start), records, expandedQuery, maxMatchCount, matches })
    if (!isComplete) return { matches, isPartial: true }
    await pause()
  }
  return { matches, isPartial: false }
}

/** Only the entries with `pivotBit` are examined. The words outside `lookupMask` may be in any line. */
async function runPass ({ search, variants, lookups, pivotBit, lookupMask }) {
  const { lists, expandedQuery: { requiredMask }, pause } = search
  const indexLists = await addTermMasks({ ...search, variants, lookups, pivotBit })
  const output = { matches: [], direct: [], narrowed: [] }
  for (const [listIndex, list] of lists.entries()) {
    for (const entryIndexes of splitIntoChunks(indexLists[listIndex], STEP_ENTRY_COUNT)) {
      await pause()
      classifyEntries({ list, entryIndexes, requiredMask, lookupMask, output })
    }
  }

  // The track "Rock Me" must be found before the limit is spent on rock records with "me" in a track.
  const candidates = output.direct.concat(output.narrowed)
  const maxMatchCount = candidates.length > MAX_UNLIMITED_CANDIDATE_COUNT ? search.maxMatchCount : Infinity
  const { matches, isPartial } = await verifyCandidates({ ...search, candidates, maxMatchCount })
  matches.sort((first, second) => second.line.score - first.line.score)
  return { matches: output.matches.concat(matches), isPartial }
}

const combineMasks = termMasks => termMasks.reduce((combinedMask, termMask) => combinedMask | termMask)

/**
 * `search` is `{ lists, expandedQuery, maxMatchCount, reader, pause }`. Examines the entries that are set in the
 * `openMask` of their list, and clears those that match. `isPartial` means that reading lines stopped at the limit.
 */
export function findMatches (search) {
  const { requiredMask, literalVariants } = search.expandedQuery
  const variants = search.expandedQuery.variants.filter(({ termMask }) => (termMask & requiredMask) !== 0)
  const termMasks = chooseLookupBits(search.expandedQuery)
  const lookups = [...createLineLookups({ variants, termMasks }), ...createRoleLookups({ literalVariants, termMasks })]
  return runPass({ search, variants, lookups, pivotBit: termMasks[0], lookupMask: combineMasks(termMasks) })
}

/** Continues findMatches on the same lists, whose masks it reuses, with a query from addSpellings. */
export function findRespelledMatches (search) {
  const variants = search.expandedQuery.variants.filter(({ termMask }) => (termMask & SPELLING_BIT) !== 0)
  const lookups = createLineLookups({ variants, termMasks: [...new Set(variants.map(({ termMask }) => termMask))] })
  const lookupMask = combineMasks([...chooseLookupBits(search.expandedQuery), SPELLING_BIT])
  return runPass({ search, variants, lookups, pivotBit: SPELLING_BIT, lookupMask })
}
