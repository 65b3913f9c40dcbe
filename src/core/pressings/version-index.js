// Prepares the versions of a master for narrowing, once per loaded list instead of once per keystroke.

import { UNKNOWN_VALUE, createFacetKey, createFormatKey, splitFacetKey } from '#core/entities/facet-keys.js'
import { compareTexts, compareYears } from '#core/lists/sorting.js'
import { convertToVersion, findApiOnlyVersions, hasCompleteMirrorList } from './version-lists.js'

/**
 * @typedef {{ key: number, version: Version, isNewer: boolean, facetValues: Object<string, string[]>,
 *   descriptions: string[], rank: number }} VersionEntry `isNewer` marks a version that the mirror lacks.
 */

export const FACETS = ['format', 'country', 'year', 'label']

const isFirstOccurrence = (value, index, values) => values.indexOf(value) === index
const listFacetValues = facetKey => splitFacetKey(facetKey).filter(isFirstOccurrence)

function createFacetValues ({ formats, country, year, labels }) {
  return {
    format: listFacetValues(createFormatKey(formats)),
    country: [country || UNKNOWN_VALUE],
    year: [String(year || UNKNOWN_VALUE)],
    label: listFacetValues(createFacetKey(labels.map(label => label.name)))
  }
}

function compareEntries ({ rank: firstRank, version: first }, { rank: secondRank, version: second }) {
  return firstRank - secondRank ||
    compareYears(first.year, second.year) ||
    compareTexts(first.country ?? '', second.country ?? '') ||
    first.id - second.id
}

function findAbsentVersions ({ versions, knownReleases }) {
  const releasesById = new Map(knownReleases.map(release => [release.id, release]))
  for (const { id } of versions) releasesById.delete(id)
  return Array.from(releasesById.values(), convertToVersion)
}

// The formats of an API row lack the variant and the quantity.
function applyKnownFormats ({ versions, knownReleases }) {
  const formatsById = new Map(knownReleases.map(({ id, formats }) => [id, formats]))
  return versions.map(version => {
    const formats = formatsById.get(version.id)
    return formats?.length > 0 ? { ...version, formats } : version
  })
}

/**
 * Returns a VersionEntry per version: `leadingIds` in their order, then the newer ones, then the rest by year.
 * `knownReleases` are pressings that the app already has. They are included even if `record` is too old to have them.
 */
export function createVersionEntries ({ record, leadingIds, knownReleases = [] }) {
  function createEntry (version, isNewer) {
    const leadingIndex = leadingIds.indexOf(version.id)
    const rank = leadingIndex === -1 ? leadingIds.length + Number(!isNewer) : leadingIndex
    const descriptions = version.formats.flatMap(format => format.descriptions).filter(isFirstOccurrence)
    return { key: version.id, version, isNewer, facetValues: createFacetValues(version), descriptions, rank }
  }
  const mirrorVersions = record.lists.mirror?.versions ?? []
  const apiVersions = applyKnownFormats({ versions: findApiOnlyVersions(record), knownReleases })
  const absentVersions = findAbsentVersions({ versions: mirrorVersions.concat(apiVersions), knownReleases })
  const mirrorEntries = mirrorVersions.map(version => createEntry(version, false))
  const otherEntries = apiVersions.concat(absentVersions)
    .map(version => createEntry(version, hasCompleteMirrorList(record)))
  return mirrorEntries.concat(otherEntries).sort(compareEntries)
}
