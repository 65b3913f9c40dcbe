// FlashList props shared by every list of releases. A row has a string `key`, and a heading row has `isHeader`.

import { Keyboard } from 'react-native'

export const COMMON_LIST_PROPS = {
  keyExtractor: row => row.key,
  getItemType: row => row.isHeader ? 'header' : 'entry',
  keyboardShouldPersistTaps: 'handled',
  onScrollBeginDrag: () => Keyboard.dismiss(),
  // The default follows the first visible row to its new index after a sort or a search.
  maintainVisibleContentPosition: { disabled: true }
}
