// Subscribes to one image of the image cache, which gives its download the highest priority.

import { useCallback, useSyncExternalStore } from 'react'

import { useServices } from './use-services.js'

/** Returns `{ status, uri }`, where `status` is 'pending', 'ready' or 'unavailable'. */
export function useCachedImage (url) {
  const { imageCache } = useServices()
  const subscribe = useCallback(listener => imageCache.subscribe(url, listener), [imageCache, url])
  return useSyncExternalStore(subscribe, () => imageCache.getImageState(url))
}
