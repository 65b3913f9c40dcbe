// Gives a component the entry point's services and the image cache.

import { createContext, useContext } from 'react'

export const ServicesContext = createContext(null)

export function useServices () {
  return useContext(ServicesContext)
}
