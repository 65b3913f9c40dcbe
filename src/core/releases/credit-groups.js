// Groups the credits and the companies of a release by role.

import { addToGroup } from '#core/runtime/arrays.js'
import { getCatalogueNumber, joinDistinct } from '#core/text/release-text.js'

/**
 * @typedef {{ id: number, name: string, creditedName: ?string, detail: string, trackPositions: string[] }} CreditEntry
 *   `detail` is the bracketed part of a role, or a company's catalogue number.
 * @typedef {{ role: string, entries: CreditEntry[] }} CreditGroup
 */

// A role ends at a comma outside brackets.
const ROLE_PATTERN = /(?:\[[^\]]*\]?|[^,[])+/g
const DETAIL_PATTERN = /\[([^\]]*)\]?/g
const MIN_RANGE_LENGTH = 3

/** Returns `{ role, detail }` for each role in text such as "Bass [Fretless, Uncredited], Vocals". */
function splitRoles (text) {
  return (text.match(ROLE_PATTERN) ?? ['']).map(part => ({
    role: part.replace(DETAIL_PATTERN, '').trim(),
    detail: Array.from(part.matchAll(DETAIL_PATTERN), match => match[1].trim()).join(', ')
  }))
}

function groupByKey (elements, getKey) {
  const groups = new Map()
  for (const element of elements) addToGroup(groups, getKey(element), element)
  return [...groups.values()]
}

/** `entries` are those of one name in one role. One for the whole release includes the positions of the others. */
function mergeEntries (entries) {
  const [{ id, name, creditedName }] = entries
  const isForWholeRelease = entries.some(entry => entry.trackPositions.length === 0)
  const trackPositions = isForWholeRelease ? [] : [...new Set(entries.flatMap(entry => entry.trackPositions))]
  return { id, name, creditedName, detail: joinDistinct(entries.map(entry => entry.detail), ', '), trackPositions }
}

function createGroup (roleEntries) {
  const entries = groupByKey(roleEntries, entry => entry.id || entry.name).map(mergeEntries)
  return { role: roleEntries[0].role, entries }
}

// Roles with equal entries share one group, so that a musician with five instruments takes one row.
function groupByRole (entries) {
  const groups = groupByKey(entries, entry => entry.role).map(createGroup)
  return groupByKey(groups, group => JSON.stringify(group.entries)).map(equalGroups => ({
    role: joinDistinct(equalGroups.map(group => group.role), ', '),
    entries: equalGroups[0].entries
  }))
}

/** Returns CreditGroups, in the order in which their roles first occur. */
export function groupCredits (credits) {
  return groupByRole(credits.flatMap(({ artistId: id, name, creditedName, role: roleText, trackPositions }) =>
    splitRoles(roleText).map(({ role, detail }) => ({ id, name, creditedName, role, detail, trackPositions }))))
}

export function groupCompanies (companies) {
  return groupByRole(companies.map(company =>
    ({ ...company, creditedName: null, detail: getCatalogueNumber(company), trackPositions: [] })))
}

/** Returns, for example, "A1 to A3, B2". `tracklistPositions` gives the order, and other positions come last. */
export function formatTrackPositions ({ trackPositions, tracklistPositions }) {
  const remainingPositions = new Set(trackPositions)
  const runs = [[]]
  for (const position of tracklistPositions) {
    if (remainingPositions.delete(position)) runs.at(-1).push(position)
    else if (runs.at(-1).length > 0) runs.push([])
  }
  const texts = runs.flatMap(run => run.length >= MIN_RANGE_LENGTH ? `${run[0]} to ${run.at(-1)}` : run)
  return [...texts, ...remainingPositions].join(', ')
}
