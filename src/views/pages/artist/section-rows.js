// Lays out the sections of the Artist screen as list rows. A long section is cut, so that it does not bury the next.

import { splitIntoChunks } from '#core/runtime/arrays.js'
import { ARTIST_SECTION_TITLES } from '#views/text/artists.js'

const COLLAPSED_ROW_COUNTS = { owned: 3, wanted: 5, missing: 5, otherWanted: 5, ownedCredits: 10 }

function createEntryRows ({ sectionType, summaries, columnCount }) {
  const createRow = (id, properties) => ({ key: `${sectionType}:${id}`, rowType: sectionType, ...properties })
  if (sectionType !== 'owned') return summaries.map(summary => createRow(summary.id, { summary }))
  return splitIntoChunks(summaries, columnCount).map((chunk, index) => createRow(index, { summaries: chunk }))
}

/** A row is a heading, the button that expands its section, or has the type of its section. */
export function createSectionRows ({ sections, columnCount, expandedTypes, expandSection }) {
  const sectionTypes = Object.keys(ARTIST_SECTION_TITLES).filter(sectionType => sections[sectionType]?.length > 0)
  return sectionTypes.flatMap(sectionType => {
    const summaries = sections[sectionType]
    const title = ARTIST_SECTION_TITLES[sectionType]
    const heading = { key: sectionType, isHeader: true, title, count: summaries.length }
    const rows = createEntryRows({ sectionType, summaries, columnCount })
    const rowCount = COLLAPSED_ROW_COUNTS[sectionType]
    const isExpanded = sectionType === sectionTypes.at(-1) || expandedTypes.includes(sectionType)
    if (isExpanded || rows.length <= rowCount + 1) return [heading, ...rows]

    const hiddenCount = summaries.length - rowCount * (sectionType === 'owned' ? columnCount : 1)
    const onPress = () => expandSection(sectionType)
    const button = { key: `more:${sectionType}`, rowType: 'button', hiddenCount, onPress }
    return [heading, ...rows.slice(0, rowCount), button]
  })
}
