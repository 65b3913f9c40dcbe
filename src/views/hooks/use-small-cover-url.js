// Chooses the image of a small cover. That of a listed release is already on disk; any other needs only its thumbnail.

import { useSelector } from 'react-redux'

import { selectSummaries } from '#core/entities/list-selectors.js'

export function useSmallCoverUrl ({ id, thumbnailUrl, coverUrl }) {
  const listedCoverUrl = useSelector(state => selectSummaries(state).get(id)?.coverUrl)
  return listedCoverUrl || thumbnailUrl || coverUrl
}
