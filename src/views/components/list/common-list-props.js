// FlashList props shared by every list of releases. A row has a unique `key`, and a heading row has `isHeader`.
// FlashList changes its layout table during render,
// so `data` must never change in a transition or through useDeferredValue.

import { Keyboard } from 'react-native'

import { ScreenScrollView } from '#views/components/screen-scroll-view.jsx'

import { ListCell } from './list-cell.jsx'

export const COMMON_LIST_PROPS = {
  CellRendererComponent: ListCell,
  renderScrollComponent: ScreenScrollView,
  keyExtractor: row => String(row.key),
  getItemType: row => row.isHeader ? 'header' : row.rowType ?? 'entry',
  keyboardShouldPersistTaps: 'handled',
  onScrollBeginDrag: () => Keyboard.dismiss(),
  // The default follows the first visible row to its new index after a sort or a search.
  maintainVisibleContentPosition: { disabled: true }
}
