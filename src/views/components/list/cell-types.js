// The ways to draw a list's entries: as a 'row', or as a tile with one of the COVER_SIZES.

/** In ascending order. */
const COVER_SIZES = ['wall', 'medium', 'large']

const GRIDS = {
  wall: { minColumnCount: 4, minTileWidth: 100 },
  medium: { minColumnCount: 3, minTileWidth: 150 },
  large: { minColumnCount: 2, minTileWidth: 240 }
}
// From this system font scale, tiles with captions get one column fewer, and a want's price its own lines.
export const LARGE_FONT_SCALE = 1.5

export function getCellType ({ layout, coverSize }) {
  return layout === 'grid' ? coverSize : 'row'
}

/** Returns the list options that give `cellType`. A row keeps the cover size, to which the grid button returns. */
export function getLayoutOptions (cellType) {
  return cellType === 'row' ? { layout: 'list' } : { layout: 'grid', coverSize: cellType }
}

export function getColumnCount ({ cellType, width, fontScale }) {
  if (cellType === 'row') return 1
  const { minColumnCount, minTileWidth } = GRIDS[cellType]
  const columnCount = Math.max(minColumnCount, Math.floor(width / minTileWidth))
  const hasLargeCaptions = cellType !== 'wall' && fontScale >= LARGE_FONT_SCALE
  return hasLargeCaptions ? columnCount - 1 : columnCount
}

/** A size is undefined at either end of COVER_SIZES, and both are for a row. */
export function getAdjacentCoverSizes (cellType) {
  const index = COVER_SIZES.indexOf(cellType)
  return index === -1 ? {} : { smallerSize: COVER_SIZES[index - 1], largerSize: COVER_SIZES[index + 1] }
}
