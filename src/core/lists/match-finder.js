// Finds the entries that match an expanded query, first by the text in memory and then by their stored lines.
// A match is `{ entry, index, valueColumns, sectionType, lines }`. `lines` are the tracks, credits or runout that it
// needed, and `index` is the position of the entry in its list and in `valueColumns`.

import { splitIntoChunks } from '#core/runtime/arrays.js'
import { findLineCombination } from '#core/search/line-combination.js'
import { chooseLookupBits, createLineLookups, createRoleLookups } from '#core/search/line-lookups.js'
import { findMatchingLine } from '#core/search/matching-line.js'
import { SPELLING_BIT, countTerms } from '#core/search/query-variants.js'
import { addTermMasks } from './term-masks.js'

const STEP_ENTRY_COUNT = 1000
const READ_CHUNK_SIZE = 64
// A precise query, such as a full name, has few candidates and gets a complete answer whatever the limit.
const MAX_UNLIMITED_CANDIDATE_COUNT = 3 * READ_CHUNK_SIZE
const NO_LINES = []

function createMatch ({ entries, valueColumns }, index, sectionType, lines = NO_LINES) {
  return { entry: entries[index], index, valueColumns, sectionType, lines }
}

/**
 * Adds each of `entryIndexes` to `matches`, or as `{ list, index, missingMask, canCombineLines }` to the candidates.
 * The lines of `lineOnlyCandidates` may have every word that their names lack, and those of `lineAndValueCandidates`
 * every word that their attributes and notes lack too.
 */
function classifyEntries ({ list, entryIndexes, expandedQuery, lookupMask, output }) {
  const { requiredMask, distinctiveMask } = expandedQuery
  const { matches, lineOnlyCandidates, lineAndValueCandidates } = output
  const { unmatchedFlags, masks: { name, attribute, note, line, role } } = list
  for (let offset = 0; offset < entryIndexes.length; offset++) {
    const index = entryIndexes[offset]
    if (unmatchedFlags[index] === 0) continue
    const nonNameMask = requiredMask & ~name[index]
    const nonAttributeMask = nonNameMask & ~attribute[index]
    const noteMask = nonAttributeMask & note[index]
    if (noteMask === nonAttributeMask) {
      unmatchedFlags[index] = 0
      const valueKind = noteMask === 0 ? 'attribute' : 'note'
      matches.push(createMatch(list, index, nonNameMask === 0 ? 'wording' : valueKind))
      continue
    }

    // One common word of a note is no evidence: "good times" does not ask for copies graded Very Good.
    const usesNote = noteMask !== 0 && ((noteMask & distinctiveMask) !== 0 || countTerms(noteMask) > 1)
    const missingMask = usesNote ? nonAttributeMask & ~noteMask : nonAttributeMask
    if (line[index] === 0 && (missingMask & lookupMask) !== 0) continue
    const absentMask = lookupMask & ~(line[index] | role[index])
    if ((missingMask & absentMask) !== 0) continue
    const usesValues = missingMask !== nonNameMask
    if ((nonNameMask & absentMask) === 0) {
      lineOnlyCandidates.push({ list, index, missingMask: nonNameMask, canCombineLines: !usesValues })
    }
    if (usesValues) lineAndValueCandidates.push({ list, index, missingMask, canCombineLines: true })
  }
}

const getReleaseId = ({ list, index }) => list.entries[index].release.id

function findLines ({ lineGroups, expandedQuery, candidate: { missingMask, canCombineLines } }) {
  const line = findMatchingLine({ lineGroups, expandedQuery, missingMask })
  if (line) return [line]
  return canCombineLines ? findLineCombination({ lineGroups, expandedQuery, missingMask }) : NO_LINES
}

/**
 * Adds to `lineMatches` and `combinedMatches`. Returns false when it stopped with candidates left, at `maxMatchCount`
 * of `lineMatches`. Combinations do not count, so that they never displace a match in one line.
 */
function verifyChunk ({ chunk, records, expandedQuery, maxMatchCount, output: { lineMatches, combinedMatches } }) {
  const lineGroupsById = new Map(records.map(({ releaseId, lines }) => [releaseId, lines]))
  for (const candidate of chunk) {
    const { list, index } = candidate
    if (list.unmatchedFlags[index] === 0) continue
    if (lineMatches.length === maxMatchCount) return false
    const lineGroups = lineGroupsById.get(getReleaseId(candidate)) ?? []
    const lines = findLines({ lineGroups, expandedQuery, candidate })
    if (lines.length === 0) continue
    list.unmatchedFlags[index] = 0
    if (lines.length === 1) lineMatches.push(createMatch(list, index, lines[0].lineType, lines))
    else combinedMatches.push(createMatch(list, index, 'combination', lines))
  }
  return true
}

async function verifyCandidates ({ candidates, expandedQuery, maxMatchCount, reader, pause }) {
  const getChunk = start => candidates.slice(start, start + READ_CHUNK_SIZE)
  const readLines = async chunk => chunk.length > 0 ? reader.loadRecords('textLines', chunk.map(getReleaseId)) : []
  const output = { lineMatches: [], combinedMatches: [] }
  let nextRead = readLines(getChunk(0))
  for (let start = 0; start < candidates.length; start += READ_CHUNK_SIZE) {
    const records = await nextRead
    // SQLite reads the next chunk while this one is verified. If that chunk is not needed, neither is its error.
    nextRead = readLines(getChunk(start + READ_CHUNK_SIZE))
    nextRead.catch(() => {})
    const isComplete = verifyChunk({ chunk: getChunk(start), records, expandedQuery, maxMatchCount, output })
    if (!isComplete) return { ...output, isPartial: true }
    await pause()
  }
  return { ...output, isPartial: false }
}

/** Only the entries with `pivotBit` are examined. The words outside `lookupMask` may be in any line. */
async function runPass ({ search, variants, lookups, pivotBit, lookupMask }) {
  const { lists, expandedQuery, pause } = search
  const indexLists = await addTermMasks({ ...search, variants, lookups, pivotBit })
  const output = { matches: [], lineOnlyCandidates: [], lineAndValueCandidates: [] }
  for (const [listIndex, list] of lists.entries()) {
    for (const entryIndexes of splitIntoChunks(indexLists[listIndex], STEP_ENTRY_COUNT)) {
      await pause()
      classifyEntries({ list, entryIndexes, expandedQuery, lookupMask, output })
    }
  }

  // The track "Rock Me" must be found before the limit is spent on rock records with "me" in a track.
  const candidates = output.lineOnlyCandidates.concat(output.lineAndValueCandidates)
  const maxMatchCount = candidates.length > MAX_UNLIMITED_CANDIDATE_COUNT ? search.maxMatchCount : Infinity
  const { lineMatches, combinedMatches, isPartial } = await verifyCandidates({ ...search, candidates, maxMatchCount })
  lineMatches.sort((first, second) => second.lines[0].score - first.lines[0].score)
  return { matches: output.matches.concat(lineMatches, combinedMatches), isPartial, expandedQuery }
}

const combineMasks = termMasks => termMasks.reduce((combinedMask, termMask) => combinedMask | termMask)

/**
 * `search` is `{ lists, expandedQuery, maxMatchCount, reader, pause }`. Examines the entries that are set in the
 * `unmatchedFlags` of their list, and clears those that match. Resolves to `{ matches, isPartial, expandedQuery }`,
 * where `isPartial` means that reading lines stopped at the limit.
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
