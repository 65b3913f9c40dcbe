// FlashList's container of one row. A layout event can arrive after the list has shrunk, and FlashList 2.3.3 throws
// for its index (https://github.com/Shopify/flash-list/issues/2291), so such an event is discarded.

import { useFlashListContext } from '@shopify/flash-list'
import { View } from 'react-native'

export function ListCell ({ index, onLayout, ...viewProps }) {
  const listContext = useFlashListContext()
  function handleLayout (event) {
    if (listContext.getRef()?.getLayout(index)) onLayout(event)
  }
  return <View {...viewProps} onLayout={handleLayout} />
}
