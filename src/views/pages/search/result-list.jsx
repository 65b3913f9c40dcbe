// The virtualized list of search results, which returns to its top when the query changes.

import { FlashList } from '@shopify/flash-list'
import { useLayoutEffect, useRef } from 'react'

import { COMMON_LIST_PROPS } from '#views/components/list/common-list-props.js'

export function ResultList ({ query, ...listProps }) {
  const listRef = useRef(null)
  useLayoutEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false })
  }, [query])
  return <FlashList {...COMMON_LIST_PROPS} ref={listRef} testID='result-list' {...listProps} />
}
