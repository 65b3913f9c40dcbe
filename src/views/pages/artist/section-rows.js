// Lays out the sections of the Artist screen as list rows. A long section is collapsed if another follows it.

import { splitIntoChunks } from '#core/runtime/arrays.js'
import { ARTIST_SECTION_TITLES } from '#views/text/artists.js'

const SECTION_LAYOUTS = {
  owned: { rowType: 'tiles', collapsedRowCount: 3 },
  wanted: { rowType: 'pressing', collapsedRowCount: 5 },
  missing: { rowType: 'album', collapsedRowCount: 5 },
  otherWanted: { rowType: 'pressing', collapsedRowCount: 5 },
  ownedCredits: { rowType: 'credit', collapsedRowCount: 10 },
  wantedCredits: { rowType: 'credit', collapsedRowCount: 10 }
}

function createEntryRows ({ sectionType, summaries, columnCount }) {
  const { rowType } = SECTION_LAYOUTS[sectionType]
  const createRow = (id, properties) => ({ key: `${sectionType}:${id}`, rowType, ...properties })
  if (rowType !== 'tiles') return summaries.map(summary => createRow(summary.id, { summary }))
  return splitIntoChunks(summaries, columnCount).map((chunk, index) => createRow(index, { summaries: chunk }))
}

/** A row is a heading, the button that expands its section, or has the `rowType` of its section's layout. */
export function createSectionRows ({ sections, columnCount, expandedTypes, expandSection }) {
  const sectionTypes = Object.keys(ARTIST_SECTION_TITLES).filter(sectionType => sections[sectionType]?.length > 0)
  return sectionTypes.flatMap(sectionType => {
    const summaries = sections[sectionType]
    const title = ARTIST_SECTION_TITLES[sectionType]
    const heading = { key: sectionType, isHeader: true, title, count: summaries.length }
    const rows = createEntryRows({ sectionType, summaries, columnCount })
    const { rowType, collapsedRowCount } = SECTION_LAYOUTS[sectionType]
    const isExpanded = sectionType === sectionTypes.at(-1) || expandedTypes.includes(sectionType)
    if (isExpanded || rows.length <= collapsedRowCount + 1) return [heading, ...rows]

    const hiddenCount = summaries.length - collapsedRowCount * (rowType === 'tiles' ? columnCount : 1)
    const onPress = () => expandSection(sectionType)
    const button = { key: `more:${sectionType}`, rowType: 'button', hiddenCount, onPress }
    return [heading, ...rows.slice(0, collapsedRowCount), button]
  })
}
