// The track titles and runouts of a release, in the form that the repository stores for the second search index.

import { createCodeSearchText, createNameSearchText } from './search-text.js'

const RUNOUT_IDENTIFIER_TYPE = 'Matrix / Runout'
export const LINE_SEPARATOR = '\n'

// One string per group instead of one object per line keeps 20,000 tracklists small and quick to parse.
function createLineGroup ({ lineType, texts, createSearchText }) {
  const lines = [...new Set(texts.map(text => text.replace(/\s+/g, ' ').trim()))].filter(Boolean)
  return { lineType, text: lines.join(LINE_SEPARATOR), searchText: lines.map(createSearchText).join(LINE_SEPARATOR) }
}

/** Returns up to two groups `{ lineType, text, searchText }`. Line N of `searchText` belongs to line N of `text`. */
export function getTextLines ({ tracklist, identifiers }) {
  const trackTitles = tracklist.map(track => track.title)
  const runouts = identifiers.filter(({ type }) => type === RUNOUT_IDENTIFIER_TYPE).map(({ value }) => value)
  return [
    createLineGroup({ lineType: 'track', texts: trackTitles, createSearchText: createNameSearchText }),
    createLineGroup({ lineType: 'runout', texts: runouts, createSearchText: createCodeSearchText })
  ].filter(group => group.text !== '')
}
