// Mounts its children in the background after the first paint. It suits content that starts below the viewport.

import { useDeferredValue } from 'react'

export function Deferred ({ children }) {
  const isMounted = useDeferredValue(true, false)
  return isMounted && children
}
